import { READABLE_SECTIONS } from '../db/flags';
import { isFlagged } from '../db/fragments';
import { readSyncStates } from '../db/syncStates';

export const sectionStates = { tables: ['syncStates'], load: readSyncStates };

/** New marks, unread notes and unread communications. */
export const unreadCounts = {
  tables: READABLE_SECTIONS.flatMap((table) => [table, `${table}.flags`]),
  load: (sql, profileId) =>
    sql.first(
      `SELECT ${READABLE_SECTIONS.map(
        (table) =>
          `(SELECT count(*) FROM ${table} WHERE profileId = $profileId AND NOT ${isFlagged(table)})
           AS ${table}`,
      )}`,
      { profileId },
    ),
};
