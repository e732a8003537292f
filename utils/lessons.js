import { distinctSpellings, spellingKey } from './folding.js';
import { ascending, distinct, groupBy, runsOf } from './lists.js';

const hasHour = (row) => row.hour !== null;

/** An hour of a subject on a day. A row without an hour is a slot of its own. */
const slotOf = (row) => (hasHour(row) ? `${row.date} ${row.hour} ${row.subjectKey}` : row);

export const topicOf = (rows) => distinctSpellings(rows.map((row) => row.topic?.trim())).join('\n');

const byTopicAndTeacher = ascending(
  (row) => row.topic === null,
  (row) => spellingKey(row.topic ?? ''),
  (row) => row.teacher ?? '',
);

const bySubjectAndHour = ascending(
  (slot) => slot.date,
  (slot) => slot.subjectKey,
  (slot) => slot.hour ?? Infinity,
);

/** By day and hour, those without an hour last. In a shared hour, a lesson with a topic leads. */
export const inTimetableOrder = ascending(
  (lesson) => lesson.date,
  (lesson) => lesson.hours[0] ?? Infinity,
  (lesson) => !lesson.topic,
  (lesson) => lesson.subjectKey,
  (lesson) => lesson.topic,
  (lesson) => lesson.key,
);

const continues = (before, slot) =>
  hasHour(before) &&
  slot.hour === before.hour + 1 &&
  slot.date === before.date &&
  slot.subjectKey === before.subjectKey &&
  spellingKey(slot.topic) === spellingKey(before.topic);

/** What names the lesson made of these rows. Its `key` is one of its rows' `keys`. */
export function lessonOf(rows) {
  const [{ date, subjectKey, subject }] = rows;
  const keys = rows.map((row) => row.key).sort();
  const hours = [...new Set(rows.filter(hasHour).map((row) => row.hour))].sort((a, b) => a - b);
  return { key: keys[0], keys, date, subjectKey, subject, hours };
}

/**
 * The register's rows as lessons. All rows of one slot join, whoever signed them, so a slot is in
 * exactly one lesson. Neighbouring slots with one topic join too.
 */
export function mergeLessons(rows) {
  const slots = [...groupBy(rows, slotOf).values()].map((signed) => {
    signed.sort(byTopicAndTeacher);
    return { ...signed[0], signed, topic: topicOf(signed) };
  });
  return runsOf(slots.sort(bySubjectAndHour), continues)
    .map((run) => {
      const signed = run.flatMap((slot) => slot.signed);
      return {
        ...lessonOf(signed),
        topic: run[0].topic || null,
        teachers: distinctSpellings(signed.map((row) => row.teacher?.trim())),
      };
    })
    .sort(inTimetableOrder);
}

/** Hours on the clock, where one that two subjects share counts once, and the lessons that have none. */
export const totalOf = (lessons) => ({
  hours: distinct(lessons.flatMap(({ date, hours }) => hours.map((hour) => `${date} ${hour}`)))
    .length,
  lessonsWithoutHour: lessons.filter((lesson) => !lesson.hours.length).length,
});
