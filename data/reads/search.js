import { holdsEveryWord } from '../../utils/search';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';

/** The newest days on which one subject's lessons and notes hold every word between them. */
function candidateDays(sql, profileId, { words, subjectKey, limit }) {
  const holdsAll = (text) => words.map((_, index) => `instr(${text}, $word${index})`).join(' AND ');
  const inScope = `profileId = $profileId AND ($subjectKey IS NULL OR subjectKey = $subjectKey)`;
  return sql.column(
    `SELECT * FROM (
       SELECT DISTINCT date FROM topics WHERE ${inScope}
       GROUP BY date, subjectKey HAVING ${holdsAll('group_concat(search)')}
       ORDER BY date DESC LIMIT $limit)
     UNION SELECT date FROM (
       SELECT date, group_concat(search) || ' ' || subjectKey || ' ' || coalesce((
         SELECT group_concat(search) FROM topics WHERE topics.profileId = annotations.profileId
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

const matching = (lessons, words) =>
  lessons
    .filter(({ topic, subject, teachers, note }) =>
      holdsEveryWord([topic, subject, ...teachers, note], words),
    )
    .map((lesson) => ({ ...lesson, words }));

async function findLessons(sql, profileId, query) {
  const { words, subjectKey, limit } = query;
  const days = await candidateDays(sql, profileId, query);
  const { withOrphans } = await loadLessonDays(sql, profileId, days, subjectKey);
  const lessons = matching(withOrphans, words).reverse();
  const hasMore = days.length === limit;
  // On these days the words were spread over different lessons.
  if (hasMore && !lessons.length)
    return findLessons(sql, profileId, { ...query, limit: limit * 4 });
  return { words, subjectKey, lessons, hasMore };
}

const SCREENFUL = 5;

/** More letters only take matches away, so the newest of them are among those already read. */
function narrowed(previous, { words, subjectKey }) {
  const isKept = (before) => words.some((word) => word.includes(before));
  if (previous.subjectKey !== subjectKey || !previous.words.every(isKept)) return null;
  const lessons = matching(previous.lessons, words);
  return previous.hasMore && lessons.length < SCREENFUL ? null : { ...previous, words, lessons };
}

/** `limit` counts days. */
export const lessonSearch = { tables: LESSON_TABLES, load: findLessons, fromPrevious: narrowed };
