import { MEGABYTE } from '../contract/limits.js';

export const MAX_NICKNAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_TASK_LENGTH = 2000;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_PHOTO_BYTES = 10 * MEGABYTE;
/** A restore holds the file in memory twice. */
export const MAX_BACKUP_BYTES = 200 * MEGABYTE;
/** How far back "lately" reaches. */
export const RECENT_DAYS = 14;
/** The days that Family lists in full, today included. */
export const FEED_DAYS = 7;
