/** An expected failure. Its code names a message in the labels' `FAILURES`. */
export class Failure extends Error {
  constructor(code, { isTemporary = false, retryAfterMs = null } = {}) {
    super(code);
    this.code = code;
    this.isTemporary = isTemporary;
    this.retryAfterMs = retryAfterMs;
  }
}

// Native modules and the browser's database worker pass on a text, and no code.
const FULL_DISK_TEXTS = [
  /database or disk is full/, // SQLite, which also holds Android's AsyncStorage
  /ENOSPC|No space left on device/, // files
  /NSCocoaErrorDomain Code=640|isn.t enough space|is out of space/, // files and AsyncStorage on iOS
  /QuotaExceededError/, // all of a browser's stores
];
// V8 and Hermes write "  at name (place)", Safari and Firefox "name@place".
const STACK_FRAME = /^\s+at |@.*:\d+$/;

const logged = new WeakSet();

export const isDiskFull = (error) =>
  FULL_DISK_TEXTS.some((text) => text.test(`${error?.name} ${error?.message}`));

/** Logs an error's type and stack, once. Its message is left out: it can quote school data. */
export function logUnexpected(thrown) {
  const error = Object(thrown);
  if (logged.has(error)) return;
  logged.add(error);
  const lines = `${error.stack ?? ''}`.replace(error.message, '').split('\n');
  const frames = lines.filter((line) => STACK_FRAME.test(line));
  console.error([`Unexpected ${error.name ?? typeof thrown}`, ...frames].join('\n'));
}

/** The code of whatever was thrown. What the app did not expect is logged. */
export function failureCode(error) {
  if (error instanceof Failure) return error.code;
  if (isDiskFull(error)) return 'diskFull';
  logUnexpected(error);
  return 'unexpected';
}
