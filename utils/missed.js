import { isWholeDay } from './attendance.js';
import { isWeekendDay, shiftDay } from './days.js';
import { ascending, groupBy, runsOf } from './lists.js';

export const hasKnownHours = (event) =>
  isWholeDay(event) || (event.type !== 'absence' && event.hours !== null);

const between0And1 = (value) => Math.max(0, Math.min(1, value));

/** A late entry counts from the start of its day, and an early exit back from the end. */
function partOfHour(hour, { type, hours, firstHour = 1, lastHour }) {
  if (type === 'late') return between0And1(firstHour + hours - hour);
  if (type === 'earlyExit' && lastHour !== null) return between0And1(hour + hours - lastHour);
  return 0;
}

/** How much of an hour, from 0 to 1, late entries and early exits took. */
export const partOfHourMissed = (hour, events) =>
  Math.max(0, ...events.filter((event) => event.hours).map((event) => partOfHour(hour, event)));

/**
 * The hours of a lesson that its day's events took whole, and `away`: 'missed', null, or 'probably'
 * for an early exit, since the day's last recorded hour may not have been its last.
 */
export function missedPartOf({ hours }, dayEvents) {
  if (dayEvents.some(isWholeDay)) return { missedHours: hours, away: 'missed' };
  const takenBy = (events) => hours.filter((hour) => partOfHourMissed(hour, events) === 1);
  const missedHours = takenBy(dayEvents);
  if (!missedHours.length) return { missedHours, away: null };
  const isCertain = takenBy(dayEvents.filter((event) => event.type === 'late')).length > 0;
  return { missedHours, away: isCertain ? 'missed' : 'probably' };
}

function nextSchoolDay(day, hasLessons) {
  let next = shiftDay(day, 1);
  while (isWeekendDay(next) && !hasLessons(next)) next = shiftDay(next, 1);
  return next;
}

/**
 * Spells away, newest first. Whole days in a row are one spell, also across a weekend without
 * lessons. A part of a day is a spell of its own.
 */
export function spellsOf(events, hasLessons) {
  const days = [...groupBy(events, (event) => event.date)]
    .map(([date, own]) => ({ date, events: own, isWhole: own.some(isWholeDay) }))
    .sort(ascending((day) => day.date));
  const continues = (before, day) =>
    before.isWhole && day.isWhole && day.date <= nextSchoolDay(before.date, hasLessons);
  return runsOf(days, continues)
    .map((run) => ({
      days: run.map((day) => day.date),
      isWhole: run[0].isWhole,
      events: run.flatMap((day) => day.events),
    }))
    .reverse();
}

/** The last due day on which homework with no date of setting may stem from a spell. */
export function undatedHomeworkHorizon({ days, isWhole }, hasLessons) {
  const returnDay = isWhole ? nextSchoolDay(days.at(-1), hasLessons) : days[0];
  return shiftDay(returnDay, 7);
}

export const isHomeworkOfSpell = (homework, days, horizon) =>
  homework.assignedOn
    ? days.includes(homework.assignedOn)
    : homework.dueOn >= days[0] && homework.dueOn <= horizon;
