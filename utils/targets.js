// "What I need". A target is reached when the average, rounded as it is shown, is at least that.
import { averageOf, roundAverage, withMark } from './averages.js';
import { ascending, distinct, range } from './lists.js';
import { HIGHEST_MARK, PASS_MARK } from './marks.js';
import { marksOfPeriod, standingOf } from './subjects.js';

export const DEFAULT_TARGET = { target: PASS_MARK, nextWeight: 1 };
/** A subject seldom has more marks than this left in a year. */
export const MOST_MARKS_AHEAD = 10;

export const QUARTERS = range(0, HIGHEST_MARK * 4).map((step) => step / 4);
export const TARGETS = QUARTERS.filter((value) => value >= 4 && Number.isInteger(value * 2));
const USUAL_WEIGHTS = [0.25, 0.5, 0.75, 1, 1.5, 2, 3];

/** The weights to choose from: the usual ones, and those of the subject's own marks. */
export const weightChoices = (marks, chosen) =>
  distinct([...USUAL_WEIGHTS, chosen, ...marks.map((mark) => mark.weight)])
    .filter((weight) => weight > 0)
    .sort(ascending((weight) => weight));

/**
 * What it takes for the average of `marks` to reach the target, or to keep it (`isReached`): the
 * fewest next marks, `count`, and the lowest `value` for them, in quarter steps. Both are null
 * when it is out of reach.
 */
export function whatIsNeeded(marks, method, { target, nextWeight: weight }) {
  const now = averageOf(marks, method);
  const reaches = (average) => average !== null && roundAverage(average) >= target;
  const after = (count, value) =>
    range(1, count).reduce((average) => withMark(average, { value, weight }, method), now);
  const count = range(1, MOST_MARKS_AHEAD).find((each) => reaches(after(each, HIGHEST_MARK)));
  return {
    average: roundAverage(now),
    isReached: reaches(now),
    count: count ?? null,
    value: count ? QUARTERS.find((value) => reaches(after(count, value))) : null,
  };
}

/** The periods to answer for: the chosen one, after a term in which the subject is below 6. */
export function periodsToAnswer(marks, period, method) {
  const standing = standingOf(marks, method);
  const [failing, chosen] = [standing.period, period].map((each) => marksOfPeriod(marks, each));
  const areTheSame =
    failing.length === chosen.length && failing.every((mark, index) => mark === chosen[index]);
  return standing.isBelowSix && !areTheSame ? [standing.period, period] : [period];
}
