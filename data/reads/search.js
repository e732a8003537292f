import { descending, distinct } from '../../utils/lists';
import { holdsEveryWord, withoutPunctuation } from '../../utils/search';
import { HOMEWORK_TABLES, loadHomework } from './homework';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';

const IN_SCOPE = 'profileId = $profileId AND ($subjectKey IS NULL OR subjectKey = $subjectKey)';

/** The day at which homework stands among the lessons found. */
const dayOfHomework = (item) => item.assignedOn ?? item.dueOn;

/**
 * The newest places that may match: a subject's day whose rows hold every word between them, as a
 * merged lesson's may, or the `key` of a homework item.
 */
function selectCandidates(sql, profileId, { words, subjectKey, limit }) {
  const holdsAll = (text) => words.map((_, index) => `instr(${text}, $word${index})`).join(' AND ');
  return sql.all(
    `SELECT * FROM (
       SELECT date, NULL AS key FROM topics WHERE ${IN_SCOPE} GROUP BY date, subjectKey
       HAVING ${holdsAll("group_concat(search, ' ')")} ORDER BY date DESC, subjectKey DESC LIMIT $limit)
     UNION ALL SELECT coalesce(assignedOn, dueOn), key FROM homework
       WHERE ${IN_SCOPE} AND ${holdsAll('search')}
     ORDER BY date DESC, key LIMIT $limit`,
    {
      profileId,
      subjectKey,
      limit,
      ...Object.fromEntries(words.map((word, index) => [`word${index}`, word])),
    },
  );
}

/** The same among the student's own notes and tasks, which are few enough to read whole. */
async function selectOwnCandidates(sql, profileId, { words, subjectKey }) {
  const rows = await sql.all(
    `SELECT date, NULL AS key, search, topic AS text, subject FROM annotations WHERE ${IN_SCOPE}
     UNION ALL SELECT dueOn, key, '', text, subject FROM tasks WHERE ${IN_SCOPE}`,
    { profileId, subjectKey },
  );
  // The other words may be in the lesson that a note belongs to.
  return rows.filter(({ search, text, subject }) =>
    words.some((word) => search.includes(word) || holdsEveryWord([text, subject], [word])),
  );
}

async function findMatches(sql, profileId, query) {
  const { words, subjectKey, today, limit } = query;
  const [ofSchool, own] = await Promise.all([
    selectCandidates(sql, profileId, query),
    selectOwnCandidates(sql, profileId, query),
  ]);
  const hasMore = ofSchool.length === limit;
  const oldestDay = hasMore ? ofSchool.at(-1).date : '';
  const candidates = [...ofSchool, ...own.filter(({ date }) => date >= oldestDay)];
  const days = distinct(candidates.map(({ date, key }) => !key && date));
  const keys = distinct(candidates.map(({ key }) => key));
  const [lessons, homework] = await Promise.all([
    days.length ? loadLessonDays(sql, profileId, days, subjectKey) : { withOrphans: [] },
    keys.length ? loadHomework(sql, profileId, { today, keys }) : [],
  ]);
  const matches = [
    ...lessons.withOrphans
      .filter((each) =>
        holdsEveryWord([each.topic, each.subject, ...each.teachers, each.note], words),
      )
      .reverse()
      .map((lesson) => ({ key: `lesson ${lesson.key}`, date: lesson.date, lesson })),
    ...homework
      .filter((item) => holdsEveryWord([item.text, item.subject], words))
      .map((item) => ({
        key: `homework ${item.key}`,
        date: dayOfHomework(item),
        homework: item,
      })),
  ].sort(descending((match) => match.date));
  // On these days the words were spread over different lessons.
  if (hasMore && !matches.length)
    return findMatches(sql, profileId, { ...query, limit: limit * 4 });
  return { words, subjectKey, matches, hasMore };
}

/** Lessons and homework that hold every word, newest first. A match has one or the other. */
export const lessonSearch = {
  tables: [...LESSON_TABLES, ...HOMEWORK_TABLES],
  async load(sql, profileId, query) {
    const asTyped = await findMatches(sql, profileId, query);
    const words = !asTyped.matches.length && withoutPunctuation(query.words);
    return words ? findMatches(sql, profileId, { ...query, words }) : asTyped;
  },
};
