import { isSaved } from '../../utils/annotations';
import { isWholeDay } from '../../utils/attendance';
import { daysOfWeek } from '../../utils/days';
import { subjectMarks } from './grades';
import { HOMEWORK_TABLES, selectHomework } from './homework';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';

export const lessonWeek = {
  tables: LESSON_TABLES,
  async load(sql, profileId, { monday }) {
    const days = daysOfWeek(monday);
    const { lessons, events } = await loadLessonDays(sql, profileId, days);
    return { monday, lessons, absentDays: events.filter(isWholeDay).map((event) => event.date) };
  },
};

const neighbouringSlot = (sql, parameters, comparison, order) =>
  sql.first(
    `SELECT date, hour, subjectKey FROM topics
     WHERE profileId = $profileId AND subjectKey = $subjectKey
     AND (date, hour) ${comparison} ($date, $hour) ORDER BY date ${order}, hour ${order} LIMIT 1`,
    parameters,
  );

export const oneLesson = {
  tables: [...LESSON_TABLES, ...HOMEWORK_TABLES, 'grades'],
  async load(sql, profileId, { date, subjectKey, hour }) {
    const { withOrphans } = await loadLessonDays(sql, profileId, [date], subjectKey);
    const lesson = withOrphans.find((each) => each.hours.includes(hour));
    if (!lesson) return null;
    const scope = { profileId, date, subjectKey };
    const [homework, marks, previous, next] = await Promise.all([
      selectHomework(sql, 'assignedOn = $date AND subjectKey = $subjectKey', scope),
      subjectMarks.load(sql, profileId, { subjectKey, date }),
      neighbouringSlot(sql, { ...scope, hour: lesson.hours[0] }, '<', 'DESC'),
      neighbouringSlot(sql, { ...scope, hour: lesson.hours.at(-1) }, '>', 'ASC'),
    ]);
    return { lesson, homework, marks, previous, next };
  },
};

export const savedLessons = {
  tables: LESSON_TABLES,
  async load(sql, profileId) {
    const days = await sql.column(
      `SELECT DISTINCT date FROM annotations
       WHERE profileId = $profileId AND (note != '' OR isBookmarked)`,
      { profileId },
    );
    return (await loadLessonDays(sql, profileId, days)).withOrphans.filter(isSaved).reverse();
  },
};
