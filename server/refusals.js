const REFUSALS = {
  bad_request: [400, 'The request is malformed'],
  wrong_credentials: [401, 'User code or password not accepted'],
  session_expired: [401, 'The session has expired. Sign in again'],
  year_changed: [401, 'The school year has changed. Sign in again'],
  not_your_student: [403, 'This account cannot see that student'],
  unknown_school: [404, 'School not found on the register platform'],
  // Only the register's own word: on a section, the app takes it for one that is not used.
  not_found: [404, 'The school has no such section or document'],
  unknown_address: [404, 'There is nothing at this address'],
  too_large: [413, 'The request is too large'],
  too_many_requests: [429, 'Too many attempts. Try again later'],
  internal: [500, 'The server could not answer'],
  register_failed: [502, 'The register is not answering'],
  register_timeout: [504, 'The register took too long to answer'],
};

/** An error reply. Its wording is fixed, so that nothing a user or a register sent can leak. */
export class Refusal extends Error {
  constructor(code, { message, retryAfter, cause } = {}) {
    const [status, usualMessage] = REFUSALS[code];
    super(message ?? usualMessage, { cause });
    Object.assign(this, { code, status, retryAfter });
  }
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode < 500) return new Refusal('bad_request');
  return new Refusal('internal', { cause: error });
}

export function sendRefusal(error, request, reply) {
  const { code, status, message, retryAfter, cause } = asRefusal(error);
  if (status >= 500) request.log.error({ err: cause }, code);
  if (status === 429) reply.header('retry-after', retryAfter ?? 60);
  return reply.code(status).header('cache-control', 'no-store').send({ error: code, message });
}
