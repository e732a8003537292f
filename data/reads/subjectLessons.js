import { distinctSpellings } from '../../utils/folding';
import { sumOf } from '../../utils/lists';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';

// `totalOf` in SQL, since a year's lessons are too many to read for a count.
const TOTAL = 'count(DISTINCT date || hour) AS hours, sum(hour IS NULL) AS lessonsWithoutHour';
const TEACHERS = 'json_group_array(DISTINCT teacher) AS teachers';
const OF_SUBJECT = 'profileId = $profileId AND subjectKey = $subjectKey';

export const teacherList = (names) => distinctSpellings(names.map((name) => name?.trim())).sort();

/** Every subject with lessons, with its teachers and total. Lessons of no subject come last, as ''. */
export const taughtSubjects = {
  tables: ['topics', 'subjects'],
  async load(sql, profileId) {
    const subjects = await sql.all(
      `SELECT subjectKey, subject, hours, lessonsWithoutHour, teachers FROM (
         SELECT profileId, subjectKey, ${TOTAL}, ${TEACHERS} FROM topics
         WHERE profileId = $profileId GROUP BY subjectKey)
       LEFT JOIN subjects USING (profileId, subjectKey) ORDER BY subjectKey = '', subjectKey`,
      { profileId },
    );
    return subjects.map((each) => ({ ...each, teachers: teacherList(JSON.parse(each.teachers)) }));
  },
};

/** A subject's lessons, newest first. `limit` counts days. */
export const subjectYear = {
  tables: LESSON_TABLES,
  async load(sql, profileId, { subjectKey, limit }) {
    const scope = { profileId, subjectKey, limit };
    const [months, days] = await Promise.all([
      sql.all(
        `SELECT substr(date, 1, 7) AS month, ${TOTAL}, ${TEACHERS} FROM topics
         WHERE ${OF_SUBJECT} GROUP BY month`,
        scope,
      ),
      sql.column(
        `SELECT DISTINCT date FROM topics WHERE ${OF_SUBJECT} ORDER BY date DESC LIMIT $limit`,
        scope,
      ),
    ]);
    const { lessons } = await loadLessonDays(sql, profileId, days, subjectKey);
    return {
      total: {
        hours: sumOf(months, (month) => month.hours),
        lessonsWithoutHour: sumOf(months, (month) => month.lessonsWithoutHour),
      },
      totalsByMonth: Object.fromEntries(months.map((total) => [total.month, total])),
      teachers: teacherList(months.flatMap((month) => JSON.parse(month.teachers))),
      lessons: lessons.reverse(),
      hasMore: days.length === limit,
    };
  },
};
