import { MAX_PASSWORD_LENGTH, MAX_USER_CODE_LENGTH } from '../contract/limits.js';
import { credentialsSchema } from '../contract/signIn.js';
import { Refusal } from './refusals.js';

const FAULTS = {
  schoolCodeMissing: 'must not be empty',
  schoolCodeInvalid: 'must be 4 to 12 letters or digits',
  userCodeMissing: 'must not be empty',
  userCodeTooLong: `must have at most ${MAX_USER_CODE_LENGTH} characters`,
  passwordMissing: 'must not be empty',
  passwordTooLong: `must have at most ${MAX_PASSWORD_LENGTH} characters`,
  roleInvalid: 'must be "student" or "parent"',
};

/** A sign-in's body as the contract reads it, or a refusal that names its first fault. */
export function readCredentials(body) {
  const { data, error } = credentialsSchema.safeParse(body);
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new Refusal('bad_request', {
    message: `${path[0] ?? 'body'}: ${FAULTS[message] ?? message}`,
  });
}
