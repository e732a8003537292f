import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { dayOf, shiftDay } from '../../../utils/days.js';

function written(iso, pattern) {
  const date = parseISO(iso);
  return format(date, isThisYear(date) ? pattern : `${pattern} yyyy`);
}

export const shortDay = (day) => written(day, 'EEE d MMM');
export const longDay = (day) => written(day, 'EEEE d MMMM');
export const dayAndMonth = (day) => format(parseISO(day), 'd MMM');
export const weekdayOf = (day) => format(parseISO(day), 'EEE');
export const weekdayName = (day) => format(parseISO(day), 'EEEE');
export const shortMonth = (day) => format(parseISO(day), 'MMM');
export const monthName = (month) => format(parseISO(month), 'MMMM yyyy');

export const daySpan = (first, last) =>
  first === last ? shortDay(first) : `${shortDay(first)} – ${shortDay(last)}`;

export const weekSpan = (monday, sunday) => `${dayAndMonth(monday)} – ${written(sunday, 'd MMM')}`;

export function momentText(instant, today) {
  const date = parseISO(instant);
  const nearDays = { [today]: 'today', [shiftDay(today, -1)]: 'yesterday' };
  return `${nearDays[dayOf(date)] ?? shortDay(instant)}, ${format(date, 'HH:mm')}`;
}
