import { RECENT_DAYS } from '../../config/limits';
import { attendanceTotals, daysWithEvents } from '../../utils/attendance';
import { shiftDay } from '../../utils/days';
import { countHours } from '../../utils/lessons';
import { groupBy } from '../../utils/lists';
import { hasKnownHours } from '../../utils/missed';
import { selectEvents } from './attendance';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';
import { taughtSubjects, teacherList } from './subjectLessons';

const hoursMissed = (lessons) =>
  countHours(lessons.map((lesson) => ({ ...lesson, hours: lesson.missedHours })));

/** The figures of a student's profile, but for the averages. */
export const studentOverview = {
  tables: [...LESSON_TABLES, 'grades'],
  async load(sql, profileId, { today }) {
    const [events, taught, markers, [homeworkDue]] = await Promise.all([
      selectEvents(sql, profileId),
      taughtSubjects.load(sql, profileId),
      sql.all(
        `SELECT DISTINCT subjectKey, subject, teacher FROM grades
         JOIN subjects USING (profileId, subjectKey) WHERE profileId = $profileId`,
        { profileId },
      ),
      sql.column('SELECT count(*) FROM homework WHERE profileId = $profileId AND dueOn >= $today', {
        profileId,
        today,
      }),
    ]);
    const awayDays = daysWithEvents(events.filter(hasKnownHours));
    const { lessons } = await loadLessonDays(sql, profileId, awayDays);
    const missed = lessons.filter((lesson) => lesson.away);
    const missedBySubject = groupBy(missed, (lesson) => lesson.subjectKey);
    const since = shiftDay(today, 1 - RECENT_DAYS);
    const subjects = [...groupBy([...taught, ...markers], (each) => each.subjectKey)].map(
      ([subjectKey, mentions]) => ({
        subjectKey,
        subject: mentions[0].subject,
        teachers: teacherList(mentions.flatMap((each) => each.teachers ?? [each.teacher])),
        hoursMissed: hoursMissed(missedBySubject.get(subjectKey) ?? []),
      }),
    );
    return {
      ...attendanceTotals(events),
      homeworkDue,
      missedLately: missed.filter((lesson) => lesson.date >= since).length,
      subjects,
    };
  },
};
