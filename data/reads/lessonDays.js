import { annotateLessons } from '../../utils/annotations';
import { mergeLessons } from '../../utils/lessons';
import { groupBy } from '../../utils/lists';
import { missedPartOf } from '../../utils/missed';
import { hasFlag, inList, withSubjectName } from '../db/fragments';
import { selectEvents } from './attendance';

export const LESSON_TABLES = [
  'topics',
  'subjects',
  'annotations',
  'flags',
  'attendance',
  'homework',
];

/**
 * Everything about the lessons of some days, oldest first, in one subject or all. Every view of
 * lessons picks its days and then reads them here. `withOrphans` adds the notes whose lesson is gone.
 */
export async function loadLessonDays(sql, profileId, days, subjectKey = null) {
  const parameters = { profileId, days, subjectKey };
  const onTheDays = `profileId = $profileId AND ${inList('date', 'days')}`;
  const inScope = `${onTheDays} AND ($subjectKey IS NULL OR subjectKey = $subjectKey)`;
  const [rows, annotations, events] = await Promise.all([
    sql.all(
      `SELECT key, date, hour, subjectKey, subject, topic, teacher,
         ${hasFlag('topics', 'caughtUp')} AS isCaughtUp, EXISTS (
         SELECT 1 FROM homework INDEXED BY homeworkByDaySet WHERE homework.profileId = topics.profileId
         AND assignedOn = topics.date AND homework.subjectKey = topics.subjectKey) AS hasHomework
       FROM ${withSubjectName('topics')} WHERE ${inScope}`,
      parameters,
    ),
    sql.all(`SELECT * FROM annotations WHERE ${inScope}`, parameters),
    selectEvents(sql, profileId, days),
  ]);
  const eventsByDay = groupBy(events, (event) => event.date);
  const subjectDay = (each) => each.date + each.subjectKey;
  const withHomework = new Set(rows.filter((row) => row.hasHomework).map(subjectDay));
  const caughtUp = new Set(rows.filter((row) => row.isCaughtUp).map((row) => row.key));
  const withOrphans = annotateLessons(mergeLessons(rows), annotations).map((lesson) => ({
    ...lesson,
    ...missedPartOf(lesson, lesson.isOrphan ? [] : (eventsByDay.get(lesson.date) ?? [])),
    isCaughtUp: lesson.keys.some((key) => caughtUp.has(key)),
    hasHomework: withHomework.has(subjectDay(lesson)),
  }));
  return { lessons: withOrphans.filter((lesson) => !lesson.isOrphan), withOrphans, events };
}

/** SQLite's way to say no limit. */
export const NO_LIMIT = -1;
