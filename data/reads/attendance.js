import { attendanceTotals, entriesOf, withDayFacts } from '../../utils/attendance';
import { missedBySubject, shareAttended } from '../../utils/attendanceShare';
import { dayOf } from '../../utils/days';
import { distinct } from '../../utils/lists';
import { inList, isNew } from '../db/fragments';

export const ATTENDANCE_TABLES = ['attendance', 'topics', 'flags'];

const WEEKS_BEFORE = [7, 14, 21].map((days) => `date(attendance.date, '-${days} days')`);

// Left to choose, SQLite would read the whole year's lessons for each event.
const ofLessons = (value, condition) =>
  `(SELECT ${value} FROM topics INDEXED BY topicsByDate
    WHERE topics.profileId = attendance.profileId AND topics.date ${condition})`;

/** The events of some `days`, or of the year, newest first and ready for `utils/attendance`. */
export async function selectEvents(sql, profileId, days) {
  const rows = await sql.all(
    `SELECT key, revision, changedAt, ${isNew('attendance')} AS isNew,
       date, type, hours, justified, justifiedOn, reason, justifiedBy,
       ${ofLessons('json_group_array(hour)', '= attendance.date')} AS lessonHours,
       ${ofLessons('min(date)', '> attendance.date')} AS nextLessonDay,
       iif(type = 'earlyExit', ${ofLessons('max(hour)', `IN (${WEEKS_BEFORE})`)}, NULL) AS usualLastHour
     FROM attendance WHERE profileId = $profileId ${days ? `AND ${inList('date', 'days')}` : ''}
     ORDER BY date DESC, key DESC`,
    { profileId, ...(days && { days }) },
  );
  const today = dayOf(new Date());
  return rows.map((row) =>
    withDayFacts({ ...row, lessonHours: JSON.parse(row.lessonHours) }, today),
  );
}

/** A day counts its hours, or its lessons if they have none. */
const selectRecorded = (sql, profileId) =>
  sql.first(
    `SELECT sum(iif(hours, hours, lessons)) AS total, max(hours) > 0 AS hasHours,
       min(date) AS firstDay, max(date) AS lastDay
     FROM (SELECT date, count(DISTINCT hour) AS hours, count(*) AS lessons
       FROM topics INDEXED BY topicsByDate WHERE profileId = $profileId GROUP BY date)`,
    { profileId },
  );

/** The year's `events`, their `totals`, and the `share` attended, which is null without lessons. */
export const attendanceRecord = {
  tables: ATTENDANCE_TABLES,
  async load(sql, profileId) {
    const [events, recorded] = await Promise.all([
      selectEvents(sql, profileId),
      selectRecorded(sql, profileId),
    ]);
    const ends = [recorded.firstDay, recorded.lastDay, events[0]?.date, events.at(-1)?.date];
    const days = distinct(ends).sort();
    return {
      events,
      entries: entriesOf(events),
      totals: attendanceTotals(events),
      share: shareAttended(events, recorded),
      recordedDays: [days[0], days.at(-1)],
    };
  },
};

/** What each subject lost, by its key: `{ hours, lessons }`, the latter for lessons without hours. */
export const subjectsMissed = {
  tables: ATTENDANCE_TABLES,
  async load(sql, profileId) {
    const [events, rows] = await Promise.all([
      selectEvents(sql, profileId),
      // Rows of one subject and hour are one lesson, and each row without an hour is its own.
      sql.all(
        `SELECT date, subjectKey, hour FROM topics INDEXED BY topicsByDate
         WHERE profileId = $profileId
           AND date IN (SELECT date FROM attendance WHERE profileId = $profileId)
         GROUP BY date, subjectKey, coalesce(hour, 'row' || rowid)`,
        { profileId },
      ),
    ]);
    const lessons = rows.map((row) => ({ ...row, hours: row.hour === null ? [] : [row.hour] }));
    return missedBySubject(lessons, events);
  },
};
