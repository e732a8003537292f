import { RECENT_DAYS } from '../../config/limits';
import { attendanceTotals, daysWithEvents } from '../../utils/attendance';
import { shiftDay } from '../../utils/days';
import { ascending, groupBy } from '../../utils/lists';
import { selectEvents, subjectsMissed } from './attendance';
import { HOMEWORK_TABLES, loadHomework } from './homework';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';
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

/** Every subject with a lesson or a mark, with its teachers and what it missed. */
export const subjectOverview = {
  tables: [...subjectsMissed.tables, 'grades', 'subjects'],
  async load(sql, profileId) {
    const [taught, markers, missed] = await Promise.all([
      taughtSubjects.load(sql, profileId),
      sql.all(
        `SELECT DISTINCT subjectKey, subject, teacher FROM grades
         JOIN subjects USING (profileId, subjectKey) WHERE profileId = $profileId`,
        { profileId },
      ),
      subjectsMissed.load(sql, profileId),
    ]);
    return [...groupBy([...taught, ...markers], (each) => each.subjectKey)]
      .filter(([subjectKey]) => subjectKey)
      .map(([subjectKey, mentions]) => ({
        subjectKey,
        subject: mentions[0].subject,
        teachers: teacherList(mentions.flatMap((each) => each.teachers ?? [each.teacher])),
        missed: missed.get(subjectKey) ?? { hours: 0, lessons: 0 },
      }))
      .sort(ascending((each) => each.subjectKey));
  },
};
