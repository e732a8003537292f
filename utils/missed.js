import { isWholeDay } from './attendance.js';
import { isWeekendDay, shiftDay } from './days.js';
import { ascending, groupBy, runsOf } from './lists.js';

/** False where the register gives no hours, or a number of them without saying which. */
export const hasKnownHours = (event) =>
  isWholeDay(event) || (event.type !== 'absence' && event.hours !== null);

/**
 * Whether a day's events took the student out of an hour: 'missed', 'probably' or null.
 * An early exit counts back from `lastHour`, the day's last recorded one, which may not be its last.
 */
function awayAt(hour, events) {
  const known = events.filter(hasKnownHours);
  const isCertain = (event) => isWholeDay(event) || (event.type === 'late' && hour <= event.hours);
  if (known.some(isCertain)) return 'missed';
  const hasLeft = (event) => event.type === 'earlyExit' && hour > event.lastHour - event.hours;
  return known.some(hasLeft) ? 'probably' : null;
}

export function missedPartOf(lesson, dayEvents) {
  const verdicts = lesson.hours.map((hour) => awayAt(hour, dayEvents));
  return {
    missedHours: lesson.hours.filter((_, index) => verdicts[index]),
    away: verdicts.includes('missed') ? 'missed' : (verdicts.find(Boolean) ?? null),
  };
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
