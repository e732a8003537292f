import { shareReadCirculars } from '../db/circulars';
import { readRecords, STANDING, storeRecords, updateRecords } from '../db/records';
import { storeRows } from '../db/rows';
import { readSyncState, updateSyncState } from '../db/syncStates';
import { compareReply } from '../records/compareReply';

async function storeChanges(sql, profileId, section, reply, state) {
  const { unreadable, skippedField } = reply;
  const { name } = section;
  const now = new Date();
  const stored = await readRecords(sql, profileId, name, { withSent: unreadable.length > 0 });
  const { listed, unlisted, lastKey } = compareReply(section, stored, reply, state, now);
  await storeRecords(sql, profileId, name, listed);
  await updateRecords(sql, profileId, name, STANDING, unlisted);
  await storeRows(sql, profileId, section, listed);
  if (name === 'communications') await shareReadCirculars(sql, profileId);
  const firstSyncedAt = state?.firstSyncedAt ?? now.toISOString();
  return { lastKey, firstSyncedAt, skippedCount: unreadable.length, skippedField };
}

/**
 * Stores a reply: one with `records`, one that `isUnchanged`, or one that says the section
 * `isUnused`. Its ETag and hash are stored with its records, and forgotten with them.
 */
export async function storeReply(sql, profileId, section, reply) {
  const { etag = null, hash = null, isUnused = false } = reply;
  const state = await readSyncState(sql, profileId, section.name);
  // The records that the reply agreed with have been cleared meanwhile.
  if (reply.isUnchanged && state?.hash !== hash) return;
  await updateSyncState(sql, profileId, section.name, {
    ...(reply.records && (await storeChanges(sql, profileId, section, reply, state))),
    lastSyncedAt: new Date().toISOString(),
    errorCode: null,
    etag,
    hash,
    isUnused,
  });
}
