import { shiftDay } from '../../utils/days';
import { HISTORY_DAYS, usualTimetable } from '../../utils/timetable';
import { withSubjectName } from '../db/fragments';

export const TIMETABLE_TABLES = ['topics', 'subjects'];

/** The usual week as it stands `today`. A past year has no today, and so no timetable. */
export async function loadTimetable(sql, profileId, today) {
  if (!today) return [];
  const rows = await sql.all(
    `SELECT DISTINCT date, hour, subjectKey, subject, topic IS NOT NULL AS hasTopic
     FROM ${withSubjectName('topics')}
     WHERE profileId = $profileId AND date >= $from AND date < $today`,
    { profileId, today, from: shiftDay(today, -HISTORY_DAYS) },
  );
  return usualTimetable(rows, today);
}

export const usualWeek = {
  tables: TIMETABLE_TABLES,
  load: (sql, profileId, { today }) => loadTimetable(sql, profileId, today),
};
