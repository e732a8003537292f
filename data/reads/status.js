import { isFlagged } from '../db/fragments';
import { readSyncStates } from '../db/syncStates';

export const sectionStates = { tables: ['syncStates'], load: readSyncStates };

const COUNTED = ['grades', 'notes', 'communications'];

/** New marks, unread notes and unread communications. */
export const unreadCounts = {
  tables: COUNTED.flatMap((table) => [table, `${table}.flags`]),
  load: (sql, profileId) =>
    sql.first(
      `SELECT ${COUNTED.map(
        (table) =>
          `(SELECT count(*) FROM ${table} WHERE profileId = $profileId AND NOT ${isFlagged(table)})
           AS ${table}`,
      )}`,
      { profileId },
    ),
};
