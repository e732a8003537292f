export const TIMING = {
  requestTimeoutMs: 15_000,
  retryDelaysMs: [1_000, 3_000, 9_000],
  /** A longer `Retry-After` ends the sync instead of keeping it waiting. */
  longestRetryAfterMs: 60_000,
  /** A return to the app syncs when the last sync is this old. */
  resyncAfterMs: 15 * 60_000,
};
