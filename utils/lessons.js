import { distinctSpellings, spellingKey } from './folding.js';
import { ascending, distinct, groupBy, runsOf } from './lists.js';

/** An hour of a subject on a day. What the student adds to a lesson is tied to this. */
export const slotKey = ({ date, subjectKey }, hour) => `${date} ${hour} ${subjectKey}`;

const topicOf = (rows) => distinctSpellings(rows.map((row) => row.topic?.trim())).join('\n');

const byTopicAndTeacher = ascending(
  (row) => row.topic === null,
  (row) => spellingKey(row.topic ?? ''),
  (row) => row.teacher ?? '',
);

const bySubjectAndHour = ascending(
  (row) => row.date,
  (row) => row.subjectKey,
  (row) => row.hour,
);

/** By day and hour. In a shared hour, the lesson with a topic comes first. */
export const inTimetableOrder = ascending(
  (lesson) => lesson.date,
  (lesson) => lesson.hours[0],
  (lesson) => !lesson.topic,
  (lesson) => lesson.subjectKey,
);

/** Runs of neighbouring hours of one subject and day, for which `sameAs` gives one value. */
export const neighbouringHours = (slots, sameAs) =>
  runsOf(
    [...slots].sort(bySubjectAndHour),
    (before, slot) =>
      slotKey(before, before.hour + 1) === slotKey(slot, slot.hour) &&
      sameAs(before) === sameAs(slot),
  );

export function lessonOf(slots) {
  const [{ date, subjectKey, subject, hour }] = slots;
  const hours = slots.map((slot) => slot.hour);
  const keys = slots.flatMap((slot) => slot.keys ?? slot.key);
  return { key: slotKey(slots[0], hour), keys, date, subjectKey, subject, hours };
}

/**
 * The register's rows as lessons. All rows of one slot join, whoever signed them, so a slot is in
 * exactly one lesson. Neighbouring slots with one topic join too.
 */
export function mergeLessons(rows) {
  const slots = [...groupBy(rows, (row) => slotKey(row, row.hour)).values()].map((signed) => {
    signed.sort(byTopicAndTeacher);
    const teachers = signed.map((row) => row.teacher?.trim());
    return {
      ...signed[0],
      keys: signed.map((row) => row.key).sort(),
      topic: topicOf(signed),
      teachers,
    };
  });
  return neighbouringHours(slots, (slot) => spellingKey(slot.topic))
    .map((run) => ({
      ...lessonOf(run),
      topic: run[0].topic || null,
      teachers: distinctSpellings(run.flatMap((slot) => slot.teachers)),
    }))
    .sort(inTimetableOrder);
}

/** Hours on the clock: one that two subjects share counts once. */
export const countHours = (lessons) =>
  distinct(lessons.flatMap(({ date, hours }) => hours.map((hour) => `${date} ${hour}`))).length;
