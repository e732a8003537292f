import { dayOf, mondayOf, shiftDay } from './days.js';
import { ascending } from './lists.js';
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

/** How long homework with no known day is kept in view: longer than any holiday in the year. */
export const WAITING_DAYS = 28;
const NEXT_LESSON_WITHIN_DAYS = 6;

/**
 * Whether an item belongs to the days from `first` to `last`. One that waits for its lesson stands
 * from the day that set it to the coming week. A past year has no `today`.
 */
export function fallsIn({ dueOn, assignedOn }, [first, last], today) {
  if (dueOn) return dueOn >= first && dueOn <= last;
  const isCarriedOn = today && assignedOn >= shiftDay(today, -WAITING_DAYS);
  const isAhead = isCarriedOn && first <= shiftDay(today, NEXT_LESSON_WITHIN_DAYS);
  return assignedOn <= last && Boolean(assignedOn >= first || isAhead);
}

/** The day on which Homework opens, or null for this week. It never skips work that has no day. */
export function openingDay(items, from, today) {
  const day = nextDueDay(items, from);
  const hidesSome = (item) => !item.dueOn && !fallsIn(item, [mondayOf(day), day], today);
  return day && items.some(hidesSome) ? null : day;
}

/** By due day, with what has none last. Within a day, tests come first. */
export const inAgendaOrder = ascending(
  (item) => item.dueOn === null,
  (item) => item.dueOn,
  (item) => !item.isTest,
  (item) => item.subjectKey ?? '',
  (item) => item.text,
  (item) => item.key,
);
