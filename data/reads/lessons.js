import { isSaved } from '../../utils/annotations';
import { distinct } from '../../utils/lists';
import { nextUsualDay } from '../../utils/timetable';
import { subjectMarks } from './grades';
import { HOMEWORK_TABLES, loadHomework } from './homework';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';
import { loadTimetable } from './timetable';

const nearestDay = (pick, comparison) =>
  `(SELECT ${pick}(date) FROM topics WHERE profileId = $profileId
    AND subjectKey = place.subjectKey AND date ${comparison} place.date)`;

/** Where a row stands or, if only its note is left, stood, with its subject's days on each side. */
const selectPlace = (sql, profileId, key) =>
  sql.first(
    `SELECT date, subjectKey, ${nearestDay('max', '<')} AS dayBefore, ${nearestDay('min', '>')} AS dayAfter
     FROM (
       SELECT date, subjectKey FROM topics WHERE profileId = $profileId AND key = $key
       UNION ALL
       SELECT date, subjectKey FROM annotations WHERE profileId = $profileId AND key = $key
       LIMIT 1) AS place`,
    { profileId, key },
  );

/** The lesson that has the row with this `key`, with all that belongs to its day. Null if there is none. */
export const oneLesson = {
  tables: [...LESSON_TABLES, ...HOMEWORK_TABLES, ...subjectMarks.tables],
  async load(sql, profileId, { key, today }) {
    const place = await selectPlace(sql, profileId, key);
    if (!place) return null;
    const { date, subjectKey, dayBefore, dayAfter } = place;
    const timetable = await loadTimetable(sql, profileId, today);
    const homework = async (days) =>
      subjectKey ? loadHomework(sql, profileId, { today, timetable, subjectKey, ...days }) : [];
    const [{ withOrphans }, homeworkSet, homeworkDue, marks] = await Promise.all([
      loadLessonDays(sql, profileId, distinct([dayBefore, date, dayAfter]), subjectKey),
      homework({ setOn: [date] }),
      homework({ due: [date, date] }),
      subjectMarks.load(sql, profileId, { subjectKey, date }),
    ]);
    const isSought = (lesson) => lesson.keys.includes(key);
    const lessons = withOrphans.filter((lesson) => !lesson.isOrphan || isSought(lesson));
    const index = lessons.findIndex(isSought);
    if (index < 0) return null;
    return {
      lesson: lessons[index],
      previous: lessons[index - 1] ?? null,
      next: lessons[index + 1] ?? null,
      usualNextDay: today && nextUsualDay(timetable, subjectKey, date > today ? date : today),
      homeworkSet,
      homeworkDue: homeworkDue.filter((item) => item.dueOn === date && item.assignedOn !== date),
      marks,
    };
  },
};

export const savedLessons = {
  tables: LESSON_TABLES,
  async load(sql, profileId) {
    const days = await sql.column(
      'SELECT DISTINCT date FROM annotations WHERE profileId = $profileId',
      { profileId },
    );
    return (await loadLessonDays(sql, profileId, days)).withOrphans.filter(isSaved).reverse();
  },
};
