export const MEGABYTE = 1024 * 1024;

export const MAX_REPLY_BYTES = 20 * MEGABYTE;
export const MAX_REPLY_RECORDS = 50_000;
/** A larger document is downloaded only when the user taps it. */
export const MAX_AUTOMATIC_DOCUMENT_BYTES = 20 * MEGABYTE;
export const MAX_USER_CODE_LENGTH = 200;
export const MAX_PASSWORD_LENGTH = 500;
/** Where the stand-in listens unless told otherwise, and where a phone in development looks. */
export const STAND_IN_PORT = 4173;
