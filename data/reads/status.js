import { NEWS_SECTIONS } from '../db/flags';
import { isNew } from '../db/fragments';
import { readSyncStates } from '../db/syncStates';

export const sectionStates = { tables: ['syncStates'], load: readSyncStates };

const countNews = (table) =>
  `(SELECT count(*) FROM ${table} WHERE profileId = $profileId AND ${isNew(table)}) AS ${table}`;

/** How many records of each section are new or changed. Every badge and count comes from here. */
export const newsCounts = {
  tables: [...NEWS_SECTIONS, 'flags'],
  load: (sql, profileId) => sql.first(`SELECT ${NEWS_SECTIONS.map(countNews)}`, { profileId }),
};
