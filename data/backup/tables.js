import { itemValues, runInBatches } from '../db/batches';

/**
 * The columns that a backup takes from each table, under the same names. Those that tie rows
 * together are this device's own, and the file has nesting and positions in their place.
 */
export const COLUMNS = Object.fromEntries(
  Object.entries({
    accounts: 'schoolCode userCode role',
    students: 'remoteStudentId nickname colour',
    parent: 'name',
    profiles:
      'studentName className schoolName schoolYear createdAt isPast isListed isClosed period',
    syncStates: 'firstSyncedAt lastSyncedAt isUnused skippedCount skippedField',
    records: `revision arrivedAt changedAt previousValueText status withdrawnAt withdrawalSize
      emptied isShown`,
    documents: 'slot type source version isOutdated',
    annotations: 'date subjectKey subject hour topic note isBookmarked',
    tasks: 'key subjectKey subject dueOn text isTest isDone',
    targets: 'subjectKey target nextWeight',
    questions: 'subjectKey text',
    revisionRanges: 'subjectKey range',
  }).map(([table, names]) => [table, names.split(/\s+/)]),
);

export const pick = (row, names) => Object.fromEntries(names.map((name) => [name, row[name]]));

export const readOfProfile = (sql, profileId, table) =>
  sql.all(`SELECT * FROM ${table} WHERE profileId = $profileId`, { profileId });

/** Adds rows to a profile's table. One that is there stays as it is, but for what `onConflict` sets. */
export async function insertRows(sql, profileId, table, columns, items, { onConflict } = {}) {
  const source = `INSERT INTO ${table} (profileId, ${columns})
    SELECT $profileId, ${itemValues(columns)} FROM json_each($items) AS item WHERE true
    ON CONFLICT DO ${onConflict ? `UPDATE SET ${onConflict}` : 'NOTHING'}`;
  if (await runInBatches(sql, source, { profileId, columns, items })) sql.changed(profileId, table);
}
