// A day is a `YYYY-MM-DD` string, so that no time zone can move it.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** The day on which a moment falls on this device. */
export const dayOf = (moment) => formatISO(moment, { representation: 'date' });

export const shiftDay = (day, count) => dayOf(addDays(parseISO(day), count));

export const daysBetween = (first, last) =>
  differenceInCalendarDays(parseISO(last), parseISO(first));

export const mondayOf = (day) => dayOf(startOfISOWeek(parseISO(day)));

export const daysOfWeek = (monday) =>
  [0, 1, 2, 3, 4, 5, 6].map((offset) => shiftDay(monday, offset));

export const isWeekendDay = (day) => parseISO(day).getDay() % 6 === 0;

export function isCalendarDay(day) {
  const match = /^(\d{4})-(\d\d)-(\d\d)$/.exec(day);
  return match !== null && isExists(Number(match[1]), match[2] - 1, Number(match[3]));
}
