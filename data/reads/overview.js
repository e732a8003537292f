import { RECENT_DAYS } from '../../config/limits';
import { attendanceTotals, daysWithEvents } from '../../utils/attendance';
import { shiftDay } from '../../utils/days';
import { ascending, groupBy } from '../../utils/lists';
import { missedPartOf } from '../../utils/missed';
import { selectEvents } from './attendance';
import { HOMEWORK_TABLES, loadHomework } from './homework';
import { LESSON_TABLES, loadLessonDays, selectEventsWithLastHour } from './lessonDays';
import { taughtSubjects, teacherList } from './subjectLessons';

/** The figures on a profile's tiles, but for the mean. */
export const studentFigures = {
  tables: [...LESSON_TABLES, ...HOMEWORK_TABLES],
  async load(sql, profileId, { today }) {
    const [events, due] = await Promise.all([
      selectEvents(sql, profileId),
      loadHomework(sql, profileId, { today, due: [today, null] }),
    ]);
    const since = shiftDay(today, 1 - RECENT_DAYS);
    const recentDays = daysWithEvents(events).filter((day) => day >= since);
    const { lessons } = await loadLessonDays(sql, profileId, recentDays);
    const missedLately = lessons.filter((lesson) => lesson.away).length;
    return {
      ...attendanceTotals(events),
      homeworkDue: due.length,
      homeworkTicked: due.filter((item) => item.isDone).length,
      missedLately,
    };
  },
};

async function hoursMissedBySubject(sql, profileId) {
  const [events, taught] = await Promise.all([
    selectEventsWithLastHour(sql, 'profileId = $profileId', { profileId }),
    sql.all(
      `SELECT date, subjectKey, json_group_array(DISTINCT hour) AS hours FROM topics
       WHERE profileId = $profileId
       AND date IN (SELECT date FROM attendance WHERE profileId = $profileId)
       GROUP BY date, subjectKey`,
      { profileId },
    ),
  ]);
  const eventsByDay = groupBy(events, (event) => event.date);
  const totals = new Map();
  for (const { date, subjectKey, hours } of taught) {
    const { missedHours } = missedPartOf({ hours: JSON.parse(hours) }, eventsByDay.get(date));
    totals.set(subjectKey, (totals.get(subjectKey) ?? 0) + missedHours.length);
  }
  return totals;
}

/** Every subject with a lesson or a mark, with its teachers and the hours missed. */
export const subjectOverview = {
  tables: ['topics', 'grades', 'subjects', 'attendance'],
  async load(sql, profileId) {
    const [taught, markers, hoursMissed] = await Promise.all([
      taughtSubjects.load(sql, profileId),
      sql.all(
        `SELECT DISTINCT subjectKey, subject, teacher FROM grades
         JOIN subjects USING (profileId, subjectKey) WHERE profileId = $profileId`,
        { profileId },
      ),
      hoursMissedBySubject(sql, profileId),
    ]);
    return [...groupBy([...taught, ...markers], (each) => each.subjectKey)]
      .map(([subjectKey, mentions]) => ({
        subjectKey,
        subject: mentions[0].subject,
        teachers: teacherList(mentions.flatMap((each) => each.teachers ?? [each.teacher])),
        hoursMissed: hoursMissed.get(subjectKey) ?? 0,
      }))
      .sort(ascending((each) => each.subjectKey));
  },
};
