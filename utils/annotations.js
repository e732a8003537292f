// An annotation is the student's note, bookmark and "Caught up" on one slot. A change is written
// to every hour of a lesson and read back from any, so it outlives merges and splits.
import { inTimetableOrder, lessonOf, neighbouringHours, slotKey } from './lessons.js';
import { distinct } from './lists.js';

const combine = (annotations) => ({
  note: distinct(annotations.map((annotation) => annotation.note)).join('\n\n'),
  isBookmarked: annotations.some((annotation) => annotation.isBookmarked),
  isCaughtUp: annotations.some((annotation) => annotation.isCaughtUp),
});

export const isSaved = ({ note, isBookmarked }) => Boolean(note.trim() || isBookmarked);

/** The lessons with their annotations, and an orphan for each saved one whose lesson is gone. */
export function annotateLessons(lessons, annotations) {
  const unclaimed = new Map(annotations.map((each) => [slotKey(each, each.hour), each]));
  const annotated = lessons.map((lesson) => {
    const keys = lesson.hours.map((hour) => slotKey(lesson, hour));
    const own = distinct(keys.map((key) => unclaimed.get(key)));
    keys.forEach((key) => unclaimed.delete(key));
    return { ...lesson, ...combine(own), isOrphan: false };
  });
  const orphans = neighbouringHours([...unclaimed.values()].filter(isSaved), (each) => each.note)
    .map((run) => ({ ...lessonOf(run), ...combine(run), topic: null, teachers: [] }))
    // A double hour cut to one leaves a copy of a note that its lesson still shows.
    .filter((orphan) => !annotated.some((lesson) => isShortened(lesson, orphan)))
    .map((orphan) => ({ ...orphan, isOrphan: true }));
  return [...annotated, ...orphans].sort(inTimetableOrder);
}

const isShortened = (lesson, orphan) =>
  lesson.date === orphan.date &&
  lesson.subjectKey === orphan.subjectKey &&
  (lesson.hours[0] === orphan.hours.at(-1) + 1 || lesson.hours.at(-1) === orphan.hours[0] - 1) &&
  lesson.note === orphan.note &&
  lesson.isBookmarked === orphan.isBookmarked;
