import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';
import { dayOf, shiftDay } from '../../../utils/days.js';
import { capitalised, inText } from './grammar.js';

const formatted = (iso, pattern) => capitalised(format(parseISO(iso), pattern, { locale: it }));

const written = (iso, pattern) =>
  formatted(iso, isThisYear(parseISO(iso)) ? pattern : `${pattern} yyyy`);

export const shortDay = (day) => written(day, 'EEE d MMM');
export const longDay = (day) => written(day, 'EEEE d MMMM');
export const dayAndMonth = (day) => formatted(day, 'd MMM');
export const weekdayOf = (day) => formatted(day, 'EEE');
export const weekdayName = (day) => formatted(day, 'EEEE');
export const shortMonth = (day) => formatted(day, 'MMM');
export const monthName = (month) => formatted(month, 'MMMM yyyy');

export const daySpan = (first, last) =>
  first === last ? shortDay(first) : `${shortDay(first)} – ${inText(shortDay(last))}`;

export const weekSpan = (monday, sunday) => `${dayAndMonth(monday)} – ${written(sunday, 'd MMM')}`;

export function momentText(instant, today) {
  const nearDays = { [today]: 'oggi', [shiftDay(today, -1)]: 'ieri' };
  const day = nearDays[dayOf(parseISO(instant))] ?? inText(shortDay(instant));
  return `${day}, ${formatted(instant, 'HH:mm')}`;
}
