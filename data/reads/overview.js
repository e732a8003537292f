import { RECENT_DAYS } from '../../config/limits';
import { daysWithEvents } from '../../utils/attendance';
import { shiftDay } from '../../utils/days';
import { groupBy } from '../../utils/lists';
import { subjectsMissed } from './attendance';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';
import { taughtSubjects, teacherList } from './subjectLessons';

/** The lessons missed lately. */
export const missedLately = {
  tables: LESSON_TABLES,
  async load(sql, profileId, { today }) {
    const events = await sql.all(
      'SELECT date FROM attendance WHERE profileId = $profileId AND date >= $since',
      { profileId, since: shiftDay(today, 1 - RECENT_DAYS) },
    );
    const { lessons } = await loadLessonDays(sql, profileId, daysWithEvents(events));
    return lessons.filter((lesson) => lesson.away);
  },
};

/**
 * Every subject with a lesson or a mark, with its teachers. What it `missed` is null if none of its
 * lessons is recorded.
 */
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
    const missedOf = (subjectKey) =>
      taught.some((each) => each.subjectKey === subjectKey)
        ? (missed.get(subjectKey) ?? { hours: 0, lessons: 0 })
        : null;
    return [...groupBy([...taught, ...markers], (each) => each.subjectKey)]
      .filter(([subjectKey]) => subjectKey)
      .map(([subjectKey, mentions]) => ({
        subjectKey,
        subject: mentions[0].subject,
        teachers: teacherList(mentions.flatMap((each) => each.teachers ?? [each.teacher])),
        missed: missedOf(subjectKey),
      }));
  },
};

export const allNotes = {
  tables: ['notes'],
  load: (sql, profileId) =>
    sql.all(
      `SELECT key, date, text, kind, teacher FROM notes WHERE profileId = $profileId
       ORDER BY date DESC, key DESC`,
      { profileId },
    ),
};

/** The user's questions, each as `{ subjectKey, text }`. */
export const allQuestions = {
  tables: ['questions'],
  load: (sql, profileId) =>
    sql.all(
      'SELECT subjectKey, text FROM questions WHERE profileId = $profileId ORDER BY subjectKey',
      {
        profileId,
      },
    ),
};
