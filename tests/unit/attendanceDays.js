// Events and lessons as the reads hand them to the rules. 2 March 2026 is a Monday.
import { withDayFacts } from '../../utils/attendance.js';
import { missedPartOf } from '../../utils/missed.js';

export const march = (day) => `2026-03-${`${day}`.padStart(2, '0')}`;
export const [THU, FRI, SAT, MON, TUE, WED] = [5, 6, 7, 9, 10, 11].map(march);
export const TODAY = march(20);
export const NO_HOURS = [null, null, null];

/** An event on a day of five hours that is over, unless `more` says otherwise. */
export const eventOn = (date, type = 'absence', hours = null, more = {}) =>
  withDayFacts(
    {
      date,
      type,
      hours,
      justified: true,
      lessonHours: [1, 2, 3, 4, 5],
      nextLessonDay: TODAY,
      ...more,
    },
    TODAY,
  );

export function lessonOn(date, subjectKey, hours, events, more) {
  const dayEvents = events.filter((event) => event.date === date);
  return {
    date,
    subjectKey,
    hours,
    topic: 'Limits',
    ...missedPartOf({ hours }, dayEvents),
    ...more,
  };
}
