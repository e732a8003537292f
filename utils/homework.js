import { dayOf, shiftDay } from './days.js';
import { nextUsualDay } from './timetable.js';

const SCHOOL_ENDS_AT_HOUR = 14;

/** The first day whose work is still ahead: today while school is on, and then tomorrow. */
export const firstDayAhead = (moment) =>
  shiftDay(dayOf(moment), moment.getHours() < SCHOOL_ENDS_AT_HOUR ? 0 : 1);

/** The earliest day from `from` on for which something is due, or null. */
export const nextDueDay = (items, from) =>
  items
    .map((item) => item.dueOn)
    .filter((day) => day !== null && day >= from)
    .sort()[0] ?? null;

/**
 * The day for homework that came without one: the subject's `nextLesson` that was recorded, or else
 * its next usual one, or null. A usual day that passed with no lesson was a holiday.
 */
export function inferDueDay({ subjectKey, assignedOn, nextLesson }, timetable, today) {
  if (nextLesson) return nextLesson;
  const yesterday = shiftDay(today, -1);
  return nextUsualDay(timetable, subjectKey, assignedOn > yesterday ? assignedOn : yesterday);
}

/** Ticks are for homework. A test is counted apart, since it is not over once it is ticked. */
export const countLeft = (items) => items.filter((item) => !item.isDone && !item.isTest).length;

/** The one thing that a day's dot says about its items. */
export function dotOf(items) {
  if (items.some((item) => item.isNew)) return 'new';
  if (items.some((item) => item.isTest)) return 'test';
  return countLeft(items) ? 'homework' : 'done';
}
