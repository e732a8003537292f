import { holdsEveryWord } from '../../utils/search';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';

/** The newest days on which one subject's lessons and notes hold every word between them. */
function candidateDays(sql, profileId, { words, subjectKey, limit }) {
  const holdsAll = (text) => words.map((_, index) => `instr(${text}, $word${index})`).join(' AND ');
  const inScope = `profileId = $profileId AND ($subjectKey IS NULL OR subjectKey = $subjectKey)`;
  return sql.column(
    `SELECT * FROM (
       SELECT DISTINCT date FROM topics WHERE ${holdsAll('search')} AND ${inScope}
       ORDER BY date DESC LIMIT $limit)
     UNION SELECT date FROM (
       SELECT date, group_concat(search) || ' ' || subjectKey || ' ' || coalesce((
         SELECT search FROM topics WHERE topics.profileId = annotations.profileId
         AND topics.date = annotations.date AND topics.subjectKey = annotations.subjectKey), '') AS text
       FROM annotations WHERE note != '' AND ${inScope} GROUP BY date, subjectKey)
     WHERE ${holdsAll('text')}
     ORDER BY date DESC LIMIT $limit`,
    {
      profileId,
      subjectKey,
      limit,
      ...Object.fromEntries(words.map((word, index) => [`word${index}`, word])),
    },
  );
}

async function findLessons(sql, profileId, query) {
  const { words, subjectKey, limit } = query;
  const days = await candidateDays(sql, profileId, query);
  const { withOrphans } = await loadLessonDays(sql, profileId, days, subjectKey);
  const lessons = withOrphans.filter(({ topic, subject, teachers, note }) =>
    holdsEveryWord([topic, subject, ...teachers, note], words),
  );
  const hasMore = days.length === limit;
  // On these days the words were spread over different lessons.
  if (hasMore && !lessons.length)
    return findLessons(sql, profileId, { ...query, limit: limit * 4 });
  return { lessons: lessons.reverse().map((lesson) => ({ ...lesson, words })), hasMore };
}

/** `limit` counts days. */
export const lessonSearch = { tables: LESSON_TABLES, load: findLessons };
