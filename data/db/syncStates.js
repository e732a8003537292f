export const readSyncStates = (sql, profileId) =>
  sql.all('SELECT * FROM syncStates WHERE profileId = $profileId', { profileId });

/** The reply's ETag and hash are stored with its rows, and forgotten with them. */
export async function recordSuccess(sql, profileId, section, { etag, hash, skippedCount }) {
  await sql.run(
    `INSERT OR REPLACE INTO syncStates
     VALUES ($profileId, $section, $now, NULL, $etag, $hash, $skippedCount)`,
    { profileId, section, now: new Date().toISOString(), etag, hash, skippedCount },
  );
  sql.changed(profileId, 'syncStates');
}

/** Does nothing if the rows that the reply agreed with have been cleared meanwhile. */
export async function recordUnchanged(sql, profileId, section, { etag, hash }) {
  await sql.run(
    `UPDATE syncStates SET lastSyncedAt = $now, errorCode = NULL, etag = $etag
     WHERE profileId = $profileId AND section = $section AND hash = $hash`,
    { profileId, section, now: new Date().toISOString(), etag, hash },
  );
  sql.changed(profileId, 'syncStates');
}

export async function recordFailure(sql, profileId, section, errorCode) {
  await sql.run(
    `INSERT INTO syncStates (profileId, section, errorCode) VALUES ($profileId, $section, $errorCode)
     ON CONFLICT DO UPDATE SET errorCode = excluded.errorCode`,
    { profileId, section, errorCode },
  );
  sql.changed(profileId, 'syncStates');
}
