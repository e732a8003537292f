import { inList } from './fragments';
import { findServedProfile } from './household';
import { updateSyncState } from './syncStates';

const OF_SECTION = 'profileId = $profileId AND section = $section';

/** The sections in which a profile has something that the register could send again. */
export const readDownloadedSections = (sql, profileId) =>
  sql.column(
    `SELECT DISTINCT section FROM records
     WHERE profileId = $profileId AND status = 'listed' AND isShown`,
    { profileId },
  );

/**
 * Takes a section off the screens, and deletes what the register lists of it. What the matcher
 * needs stays, and so does each record that the next reply may not have.
 */
async function clearSection(sql, profileId, section) {
  const scope = { profileId, section };
  await sql.run(
    `UPDATE records SET status = 'unconfirmed' WHERE ${OF_SECTION} AND status = 'listed' AND isExpiring`,
    scope,
  );
  await sql.run(
    `UPDATE records SET isShown = false, sent = iif(status = 'listed', NULL, sent),
       sentPrint = iif(status = 'listed', NULL, sentPrint)
     WHERE ${OF_SECTION} AND isShown`,
    scope,
  );
  await sql.run(`DELETE FROM ${section} WHERE profileId = $profileId`, { profileId });
  const forgotten = { lastSyncedAt: null, errorCode: null, etag: null, hash: null };
  await updateSyncState(sql, profileId, section, { ...forgotten, skippedCount: 0 });
  sql.changed(profileId, section, 'records');
}

/** Clears `sections`, and forgets the files at `paths`. A year that has ended meanwhile stays. */
export async function clearDownloads(sql, profileId, { sections, paths }) {
  const profile = await findServedProfile(sql, profileId);
  if (!profile || profile.isClosed) return;
  for (const section of sections) await clearSection(sql, profileId, section);
  await sql.run(
    `DELETE FROM documents WHERE profileId = $profileId AND (path IS NULL OR ${inList('path', 'paths')})`,
    { profileId, paths },
  );
  sql.changed(profileId, 'documents');
}
