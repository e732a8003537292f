import { isWeekendDay, shiftDay } from './days.js';
import { ascending, descending, distinct, groupBy, runsOf, sumOf } from './lists.js';

/**
 * An event with what the recorded lessons say about its day. `lessonHours` has the hour of each of
 * them, or null. `usualLastHour` is where that weekday ended in the weeks before.
 */
export function withDayFacts({ lessonHours, usualLastHour, ...event }, today) {
  const recordedHours = [...new Set(lessonHours)].filter((hour) => hour !== null);
  const lastRecorded = Math.max(0, ...recordedHours);
  // Until a later day has lessons, this day's last ones may still be to come.
  const isComplete = event.date < today && Boolean(event.nextLessonDay);
  const isEndKnown = event.date < today || Boolean(usualLastHour);
  const lastHour = isComplete ? lastRecorded : Math.max(lastRecorded, usualLastHour ?? 0);
  return {
    ...event,
    recordedHours,
    lessonCount: recordedHours.length || lessonHours.length,
    firstHour: Math.min(1, ...recordedHours),
    lastHour: isEndKnown ? lastHour : null,
  };
}

/** An absence with no hours, with 0, or with as many as its day has. */
export function isWholeDay({ type, hours, lessonCount, recordedHours = [] }) {
  if (type !== 'absence') return false;
  if (!hours) return true;
  return (
    lessonCount > 0 && (hours === lessonCount || hours >= Math.max(lessonCount, ...recordedHours))
  );
}

/** An event with no status is not waiting for anything. */
export const isToJustify = (event) => event.justified === false;

export const daysWithEvents = (events) => distinct(events.map((event) => event.date));

/** The events to justify. A whole day that the register lists twice is there once. */
export const eventsToJustify = (events) =>
  [
    ...groupBy(events.filter(isToJustify), (event) =>
      isWholeDay(event) ? event.date : event,
    ).values(),
  ].map(([event]) => event);

export function attendanceTotals(events) {
  const wholeDays = new Set(daysWithEvents(events.filter(isWholeDay)));
  const ofType = (type) => events.filter((event) => event.type === type);
  const partDays = ofType('absence').filter((event) => !wholeDays.has(event.date));
  return {
    daysAbsent: wholeDays.size,
    lateEntries: ofType('late').length,
    earlyExits: ofType('earlyExit').length,
    hoursAbsent: sumOf(partDays, (event) => event.hours),
    toJustify: eventsToJustify(events).length,
  };
}

/** Whether no school day lies between an event and a later `day`. A weekend with lessons is one. */
export function isDayAfter(event, day) {
  if (event.nextLessonDay && event.nextLessonDay < day) return false;
  return day <= nextSchoolDay(event);
}

export function nextSchoolDay({ date, nextLessonDay }) {
  let next = shiftDay(date, 1);
  while (isWeekendDay(next) && next !== nextLessonDay) next = shiftDay(next, 1);
  return next;
}

const statusOf = ({ justified, justifiedOn, reason, justifiedBy }) =>
  JSON.stringify([justified, justifiedOn, reason, justifiedBy]);

/**
 * The events as Attendance lists them, newest first. Whole days in a row are one entry where their
 * status and justification agree. An entry has the fields of its first event.
 */
export function entriesOf(events) {
  const oldestFirst = [...events].sort(ascending((event) => event.date));
  const wholeDayRuns = [...groupBy(oldestFirst.filter(isWholeDay), statusOf).values()].flatMap(
    (agreeing) => runsOf(agreeing, (before, event) => isDayAfter(before, event.date)),
  );
  const partDays = oldestFirst.filter((event) => !isWholeDay(event)).map((event) => [event]);
  return [...wholeDayRuns, ...partDays]
    .map((run) => ({ ...run[0], events: run, days: daysWithEvents(run) }))
    .sort(ascending((entry) => entry.type))
    .sort(descending((entry) => entry.date));
}
