// An annotation is the student's note and bookmark on one row of a lesson. A change is written to
// every row of the lesson and read back from any, so it outlives merges and splits.
import { inTimetableOrder, lessonOf, topicOf } from './lessons.js';
import { ascending, distinct, groupBy } from './lists.js';

const combine = (annotations) => ({
  note: distinct(annotations.map((annotation) => annotation.note)).join('\n\n'),
  isBookmarked: annotations.some((annotation) => annotation.isBookmarked),
});

export const isSaved = ({ note, isBookmarked }) => Boolean(note.trim() || isBookmarked);

const byHour = ascending(
  (annotation) => annotation.hour,
  (annotation) => annotation.key,
);

/**
 * The lessons with their annotations. Those of a row that has gone stay with the rest of their
 * group or, when all of it has gone, make an orphan.
 */
export function annotateLessons(lessons, annotations) {
  const listedKeys = new Set(lessons.flatMap((lesson) => lesson.keys));
  const byKey = new Map(annotations.map((each) => [each.key, each]));
  const strays = groupBy(
    annotations.filter((each) => !listedKeys.has(each.key)).sort(byHour),
    (each) => each.groupId,
  );
  const annotated = lessons.map((lesson) => {
    const own = distinct(lesson.keys.map((key) => byKey.get(key))).sort(byHour);
    const inherited = own.flatMap(({ groupId }) => strays.get(groupId) ?? []);
    own.forEach(({ groupId }) => strays.delete(groupId));
    return { ...lesson, ...combine([...own, ...inherited]), isOrphan: false };
  });
  const orphans = [...strays.values()].map((group) => ({
    ...lessonOf(group),
    ...combine(group),
    topic: topicOf(group) || null,
    teachers: [],
    isOrphan: true,
  }));
  return [...annotated, ...orphans.filter(isSaved)].sort(inTimetableOrder);
}
