// The overall average is the mean of the unrounded subject averages. Marks come newest first.
import { averageOf, exclusionOf, meanOfAverages, roundAverage, withMark } from './averages.js';
import { shiftDay } from './days.js';
import { evenlyPicked, groupBy } from './lists.js';
import { bySubject } from './subjects.js';

const TREND_DAYS = 30;

/** Rounded once, or null when no mark counts. */
export const overallAverage = (marks, method) =>
  roundAverage(meanOfAverages([...bySubject(marks).values()].map((own) => averageOf(own, method))));

/**
 * How far the overall average has moved `since` a day: 30 days before the last mark that counts,
 * or the day of the first. Null while all of them share one day.
 */
export function overallTrend(marks, method) {
  const counted = marks.filter((mark) => !exclusionOf(mark, method));
  const [first, last] = [counted.at(-1)?.date, counted[0]?.date];
  if (first === last) return null;
  const monthBefore = shiftDay(last, -TREND_DAYS);
  const since = monthBefore > first ? monthBefore : first;
  const earlier = counted.filter((mark) => mark.date <= since);
  const change = overallAverage(counted, method) - overallAverage(earlier, method);
  return { since, change: Math.round(change * 100) / 100 };
}

/**
 * The overall `average` at the end of each `date` with a mark that counts, oldest first, or of an
 * even spread of `mostDays` of them.
 */
export function overallCourse(marks, method, mostDays = Infinity) {
  const counted = marks.filter((mark) => !exclusionOf(mark, method));
  const averages = new Map();
  const days = [...groupBy(counted.reverse(), (mark) => mark.date)];
  const picked = new Set(evenlyPicked(days, mostDays).map(([date]) => date));
  return days.flatMap(([date, ofDay]) => {
    for (const mark of ofDay) {
      averages.set(mark.subjectKey, withMark(averages.get(mark.subjectKey), mark, method));
    }
    if (!picked.has(date)) return [];
    return { date, average: roundAverage(meanOfAverages([...averages.values()])) };
  });
}
