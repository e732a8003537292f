// A month is a `YYYY-MM` string.
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { dayOf, mondayOf, shiftDay } from './days.js';

export const monthOf = (day) => day.slice(0, 7);

export const shiftMonth = (month, count) => monthOf(dayOf(addMonths(parseISO(month), count)));

/** A day from each row of a month's calendar: the 1st, then every Monday. */
export function weekStartsOf(month) {
  const first = `${month}-01`;
  const mondays = [1, 2, 3, 4, 5].map((weeks) => shiftDay(mondayOf(first), 7 * weeks));
  return [first, ...mondays.filter((day) => monthOf(day) === month)];
}

/** The months that a year's calendar spans. It opens on the latest that has anything to show. */
export function calendarMonths([firstDay, lastDay], today, isPast) {
  const [first, latest, current] = [firstDay, lastDay, today].map(monthOf);
  return {
    first,
    opening: current >= first && current < latest ? current : latest,
    last: !isPast && current > latest ? current : latest,
  };
}
