import { isWholeDay } from './attendance.js';
import { groupBy, sumOf } from './lists.js';
import { missedPartOf, partOfHourMissed } from './missed.js';

const byDay = (events) => groupBy(events, (event) => event.date);

/** How many of a day's recorded hours its events cover, or of its lessons where they have no hours. */
function amountMissed(dayEvents) {
  const [{ lessonCount, recordedHours }] = dayEvents;
  if (dayEvents.some(isWholeDay)) return lessonCount;
  const unplaced = dayEvents.filter((event) => event.type === 'absence' || !recordedHours.length);
  return Math.min(
    lessonCount,
    sumOf(recordedHours, (hour) => partOfHourMissed(hour, dayEvents)) +
      sumOf(unplaced, (event) => event.hours ?? 0),
  );
}

const isMeasurable = (event) =>
  event.lessonCount > 0 &&
  (isWholeDay(event) ||
    (event.hours > 0 && (event.type !== 'earlyExit' || event.lastHour !== null)));

/**
 * The share attended of the `total` recorded hours or lessons, or null if there are none.
 * `uncounted` events have no length, or no recorded lesson on their day.
 */
export function shareAttended(events, { total, hasHours }) {
  if (!total) return null;
  const missed = sumOf([...byDay(events).values()], amountMissed);
  const rounded = Math.round((100 * (total - missed)) / total);
  return {
    percent: missed > 0 ? Math.min(rounded, 99) : rounded,
    total,
    missed,
    hasHours,
    uncounted: events.filter((event) => !isMeasurable(event)).length,
  };
}

/** A Map from each subject to what it lost: whole `hours`, and `lessons` that have no hours. */
export function missedBySubject(lessons, events) {
  const eventsByDay = byDay(events);
  const missed = lessons
    .map((lesson) => ({ ...lesson, ...missedPartOf(lesson, eventsByDay.get(lesson.date) ?? []) }))
    .filter((lesson) => lesson.away);
  return new Map(
    [...groupBy(missed, (lesson) => lesson.subjectKey)].map(([subjectKey, own]) => [
      subjectKey,
      {
        hours: sumOf(own, (lesson) => lesson.missedHours.length),
        lessons: own.filter((lesson) => !lesson.hours.length).length,
      },
    ]),
  );
}
