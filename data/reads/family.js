import { parseISO } from 'date-fns/parseISO';
import { FEED_DAYS } from '../../config/limits';
import { dayOf, shiftDay } from '../../utils/days';
import { CIRCULAR_PRINT } from '../db/circulars';
import { isNew, withSubjectName } from '../db/fragments';
import { ATTENDANCE_TABLES, selectEvents } from './attendance';

/** A section's rows that are new, whatever their date, or are dated from `$start` on. */
function newOrRecent(table, fields, { from = table, date = 'date', start = '$since' } = {}) {
  const keysWhere = (condition) =>
    `SELECT key FROM ${table} WHERE profileId = $profileId AND ${condition}`;
  const pairs = Object.entries(fields).map(([name, value]) => `'${name}', ${value}`);
  return `SELECT '${table}' AS section, key, ${date} AS date, changedAt,
      ${isNew(table)} AS isNew, json_object(${pairs}) AS fields
    FROM ${from} WHERE profileId = $profileId
      AND key IN (${keysWhere(isNew(table))} UNION ALL ${keysWhere(`${date} >= ${start}`)})`;
}

const columns = (...names) => Object.fromEntries(names.map((name) => [name, name]));

// One statement for four sections, since each statement is a round trip for each child.
const LATEST_RECORDS = `${[
  newOrRecent('grades', columns('subject', 'valueText', 'value', 'previousValueText'), {
    from: withSubjectName('grades'),
  }),
  newOrRecent('notes', columns('text', 'kind')),
  newOrRecent('reportCards', columns('period'), { date: 'publishedOn' }),
  newOrRecent('communications', { title: 'title', print: CIRCULAR_PRINT }, { start: '$instant' }),
].join(' UNION ALL ')} ORDER BY date DESC, key DESC`;

/** A child's new and recent `records`, newest first, and the year's attendance `events`. */
export const childDigest = {
  tables: [
    ...ATTENDANCE_TABLES,
    ...['grades', 'subjects', 'notes', 'reportCards', 'communications', 'records'],
  ],
  async load(sql, profileId, { today }) {
    const since = shiftDay(today, 1 - FEED_DAYS);
    const [rows, events] = await Promise.all([
      sql.all(LATEST_RECORDS, { profileId, since, instant: parseISO(since).toISOString() }),
      selectEvents(sql, profileId),
    ]);
    const records = rows.map(({ fields, date, ...row }) => ({
      ...row,
      ...JSON.parse(fields),
      date: row.section === 'communications' ? dayOf(parseISO(date)) : date,
    }));
    return { since, records, events };
  },
};

export const parentDetails = {
  tables: ['parent'],
  load: async (sql) =>
    (await sql.first('SELECT name, photoPath FROM parent')) ?? { name: null, photoPath: null },
};
