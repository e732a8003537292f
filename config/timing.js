export const TIMING = {
  requestTimeoutMs: 15_000,
  retryDelaysMs: [1_000, 3_000, 9_000],
  /** A longer `Retry-After` ends the sync instead of keeping it waiting. */
  longestRetryAfterMs: 60_000,
  /** A stored document opens after this long, if the register has not said by then that it changed. */
  documentCheckMs: 2_000,
  /** A return to the app syncs when the last sync is this old. */
  resyncAfterMs: 15 * 60_000,
  /** How long a shared backup is kept on Android, for the app that receives it. */
  sharedBackupMs: 10 * 60_000,
};

/** A section is fresh for this long after its last sync. Family's all-clear needs all to be. */
export const FRESH_HOURS = 24;

/** Work that the screen does not need waits this long, so that the screen is painted first. */
export const AFTER_PAINT_MS = 100;
