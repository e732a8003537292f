import { Failure } from '../Failure';

export const SIGN_IN_CODES = { 400: 'badRequest', 401: 'rejected', 404: 'unknownSchool' };
export const READ_CODES = { 401: 'expired', 403: 'forbidden', 404: 'missing' };

/** `Retry-After` is a number of seconds or a date. */
function retryAfterMs({ headers }) {
  const value = headers.get('retry-after') ?? '';
  const wait = /^\d+$/.test(value) ? value * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(wait) ? null : Math.max(0, wait);
}

/** Throws the failure that a status other than 200 stands for. */
export function expectSuccess(response, codes) {
  const { status } = response;
  if (status === 200) return;
  if (status === 429) {
    throw new Failure('tooManyAttempts', {
      isTemporary: true,
      retryAfterMs: retryAfterMs(response),
    });
  }
  if (status >= 500 || status === 408) throw new Failure('unreachable', { isTemporary: true });
  throw new Failure(codes[status] ?? 'unreadable');
}
