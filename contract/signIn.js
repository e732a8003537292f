import { z } from 'zod/v3';
import { identifier, optional, optionalList, optionalText, trimmedText } from './fields.js';
import { MAX_PASSWORD_LENGTH, MAX_USER_CODE_LENGTH } from './limits.js';

export const ROLES = ['student', 'parent'];

/** The rules of the Add account form and of `POST /auth/login`. A fault's message is a code. */
export const credentialsSchema = z.object({
  schoolCode: z
    .string()
    .trim()
    .min(1, 'schoolCodeMissing')
    .regex(/^[A-Za-z0-9]{4,12}$/, 'schoolCodeInvalid')
    .toUpperCase(),
  userCode: z
    .string()
    .trim()
    .min(1, 'userCodeMissing')
    .max(MAX_USER_CODE_LENGTH, 'userCodeTooLong'),
  password: z.string().min(1, 'passwordMissing').max(MAX_PASSWORD_LENGTH, 'passwordTooLong'),
  role: z.enum(ROLES, { message: 'roleInvalid' }),
});

/** `GET /about`. Only the stand-in names sign-ins. */
export const aboutSchema = z.object({
  platform: optional(trimmedText),
  signIns: optionalList(credentialsSchema.extend({ students: optionalList(trimmedText) })),
});

export const sessionSchema = z.object({
  token: z.string().min(1),
  students: z.array(
    z.object({
      remoteStudentId: identifier,
      name: trimmedText,
      class: optionalText,
      school: optionalText,
      year: optionalText.transform((year) => year?.trim() ?? null),
    }),
  ),
});
