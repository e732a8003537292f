import { isWholeDay } from '../../utils/attendance';
import { comingDaysOf, comingLessons } from '../../utils/comingLessons';
import { daysOfWeek } from '../../utils/days';
import { distinct } from '../../utils/lists';
import { HOMEWORK_TABLES, loadHomework } from './homework';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';
import { loadTimetable } from './timetable';

const selectLastTopics = (sql, profileId, subjectKeys, today) =>
  sql.all(
    `SELECT key, subjectKey, topic FROM topics WHERE profileId = $profileId AND key IN (
       SELECT (SELECT key FROM topics
         WHERE profileId = $profileId AND subjectKey = subject.value AND date <= $today
         AND topic IS NOT NULL ORDER BY date DESC, hour DESC LIMIT 1)
       FROM json_each($subjectKeys) AS subject)`,
    { profileId, subjectKeys, today },
  );

/** All that `comingLessons` needs of these days, or null if nothing is usual on them. */
async function loadOutlook(sql, profileId, days, today) {
  const timetable = days.length ? await loadTimetable(sql, profileId, today) : [];
  if (!timetable.length) return null;
  const subjectKeys = distinct(timetable.map((lesson) => lesson.subjectKey));
  const [lastTopics, homework] = await Promise.all([
    selectLastTopics(sql, profileId, subjectKeys, today),
    loadHomework(sql, profileId, { today, timetable, due: [days[0], days.at(-1)] }),
  ]);
  return { days, today, timetable, lastTopics, homework };
}

/** A week's recorded lessons and, from `today` on, those that are usually `coming`. */
export const lessonWeek = {
  tables: [...LESSON_TABLES, ...HOMEWORK_TABLES],
  async load(sql, profileId, { monday, today }) {
    const [{ lessons, events }, outlook] = await Promise.all([
      loadLessonDays(sql, profileId, daysOfWeek(monday)),
      loadOutlook(sql, profileId, comingDaysOf(monday, today), today),
    ]);
    return {
      monday,
      lessons,
      coming: outlook ? comingLessons({ ...outlook, recorded: lessons }) : [],
      absentDays: events.filter(isWholeDay).map((event) => event.date),
    };
  },
};
