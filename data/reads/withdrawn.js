import { readSent } from '../records/readSent';
import { sectionNamed } from '../sections';

const WHOLESALE = `profileId = $profileId AND status != 'listed' AND withdrawalSize IS NOT NULL
  AND NOT isShown AND sentPrint IS NOT NULL`;

/** By section, what the register has withdrawn wholesale: how many records, and when the last. */
export const withdrawals = {
  tables: ['records'],
  load: (sql, profileId) =>
    sql.all(
      `SELECT section, count(*) AS count, max(withdrawnAt) AS withdrawnAt,
         count(emptied) > 0 AS hasEmptied
       FROM records INDEXED BY unlistedRecords WHERE ${WHOLESALE} GROUP BY section`,
      { profileId },
    ),
};

/** Those records as rows, newest first. */
export const withdrawnRecords = {
  tables: ['records'],
  async load(sql, profileId, { section, limit }) {
    const stored = await sql.all(
      `SELECT key, day, sent FROM records WHERE ${WHOLESALE} AND section = $section
       ORDER BY day DESC, key DESC LIMIT $limit`,
      { profileId, section, limit },
    );
    const items = stored.map(({ key, day, sent }) => ({
      ...readSent(sectionNamed(section), JSON.parse(sent)).row,
      key,
      day,
    }));
    return { items, hasMore: items.length === limit };
  },
};
