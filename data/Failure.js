/** An expected failure. Its code names a message in `constants/labels/failures.js`. */
export class Failure extends Error {
  constructor(code, { isTemporary = false, retryAfterMs = null } = {}) {
    super(code);
    this.code = code;
    this.isTemporary = isTemporary;
    this.retryAfterMs = retryAfterMs;
  }
}

/** Whatever is not a `Failure` came from the device: the database, its files or its keychain. */
export const failureCode = (error) => (error instanceof Failure ? error.code : 'storage');
