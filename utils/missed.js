import { isWholeDay } from './attendance.js';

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
