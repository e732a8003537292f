// The table `records`: every record that the register has sent, as it came, with its fingerprints,
// history and standing. What screens read of them is in the sections' own tables.
import { itemValues, runInBatches } from './batches';
import { inList } from './fragments';

const words = (text) => text.trim().split(/\s+/);

export const FINGERPRINTS = words(`
  id sentPrint contentPrint placePrint textPrint newsPrint day kind hour term isExpiring valueText`);
const HISTORY = words('revision arrivedAt changedAt previousValueText');
export const STANDING = words('status withdrawnAt withdrawalSize emptied');
const COLUMNS = ['key', ...FINGERPRINTS, ...HISTORY, ...STANDING, 'isShown'];

const OF_SECTION = 'profileId = $profileId AND section = $section';

export const readRecords = (sql, profileId, section, { withSent }) =>
  sql.all(`SELECT ${COLUMNS}${withSent ? ', sent' : ''} FROM records WHERE ${OF_SECTION}`, {
    profileId,
    section,
  });

export const readSentRecords = (sql, profileId, section, keys) =>
  sql.all(
    `SELECT key, sent, ${HISTORY} FROM records WHERE ${OF_SECTION} AND ${inList('key', 'keys')}`,
    { profileId, section, keys },
  );

/** The withdrawn records, and the other unlisted ones that are not on the screens. */
export const readUnsettledRecords = (sql, profileId) =>
  sql.all(
    `SELECT section, key, ${STANDING}, isShown, sentPrint IS NOT NULL AS hasContent,
       lastSyncedAt IS NOT NULL AS isDownloaded
     FROM records INDEXED BY unlistedRecords LEFT JOIN syncStates USING (profileId, section)
     WHERE profileId = $profileId AND status != 'listed' AND (status = 'withdrawn' OR NOT isShown)`,
    { profileId },
  );

/** Whether a section in use, but for those in `except`, lists a record that arrived `until` then. */
export const listsRecordFrom = async (sql, profileId, { until, except }) =>
  Boolean(
    await sql.first(
      `SELECT 1 FROM records JOIN syncStates USING (profileId, section)
       WHERE profileId = $profileId AND NOT ${inList('section', 'except')} AND NOT isUnused
       AND status IN ('listed', 'unconfirmed') AND arrivedAt <= $until LIMIT 1`,
      { profileId, until, except },
    ),
  );

export async function storeRecords(sql, profileId, section, items) {
  const columns = [...COLUMNS, 'sent'];
  const source = `INSERT OR REPLACE INTO records (profileId, section, ${columns})
    SELECT $profileId, $section, ${itemValues(columns)} FROM json_each($items) AS item`;
  if (await runInBatches(sql, source, { profileId, section, columns, items })) {
    sql.changed(profileId, 'records');
  }
}

/** Sets the `changed` columns of each item's record. */
export async function updateRecords(sql, profileId, section, changed, items) {
  const columns = [...changed, 'key'];
  // Joined as it is, `json_each` would be read whole once for each record of the section.
  const source = `WITH changes (${columns}) AS MATERIALIZED (
      SELECT ${itemValues(columns)} FROM json_each($items) AS item)
    UPDATE records SET (${changed}) = (${changed.map((column) => `changes.${column}`)})
    FROM changes WHERE ${OF_SECTION} AND records.key = changes.key`;
  if (await runInBatches(sql, source, { profileId, section, columns, items })) {
    sql.changed(profileId, 'records');
  }
}

/** With their flags and files. A lesson's note has its own copy of the lesson, and stays. */
export async function eraseRecords(sql, profileId, section, keys) {
  const keyColumns = { records: 'key', flags: 'key', documents: 'recordKey' };
  for (const [table, key] of Object.entries(keyColumns)) {
    await sql.run(`DELETE FROM ${table} WHERE ${OF_SECTION} AND ${inList(key, 'keys')}`, {
      profileId,
      section,
      keys,
    });
  }
  sql.changed(profileId, 'records');
}
