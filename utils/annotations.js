// An annotation is the student's note and bookmark on one row of a lesson. A change is written to
// every row of the lesson and read back from any, so it outlives merges and splits.
import { inTimetableOrder, lessonOf } from './lessons.js';
import { ascending, distinct, groupBy } from './lists.js';

const combine = (annotations) => ({
  note: distinct(annotations.map((annotation) => annotation.note)).join('\n\n'),
  isBookmarked: annotations.some((annotation) => annotation.isBookmarked),
});

export const isSaved = ({ note, isBookmarked }) => Boolean(note.trim() || isBookmarked);

/** The lessons with their annotations, and an orphan for each group whose rows are all gone. */
export function annotateLessons(lessons, annotations) {
  const byKey = new Map(annotations.map((each) => [each.key, each]));
  const groups = groupBy(annotations, (each) => each.groupId);
  const annotated = lessons.map((lesson) => {
    const own = distinct(lesson.keys.map((key) => byKey.get(key)));
    own.forEach((each) => groups.delete(each.groupId));
    return { ...lesson, ...combine(own), isOrphan: false };
  });
  const orphans = [...groups.values()].map((group) => ({
    ...lessonOf(group.sort(ascending((each) => each.hour))),
    ...combine(group),
    topic: group[0].topic,
    teachers: [],
    isOrphan: true,
  }));
  return [...annotated, ...orphans].sort(inTimetableOrder);
}
