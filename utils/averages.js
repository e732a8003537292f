// Averages are exact fractions of BigInts, rounded once: in floating point 6.075 rounds to 6.07.
export const AVERAGE_METHODS = ['weighted', 'simple'];

const SCALE = 1e9;
const scaled = (number) => BigInt(Math.round(number * SCALE));
const ONE = scaled(1);

/** Why a mark is left out of the average, or null when it counts. */
export function exclusionOf({ value, weight, isCounted = true }, method) {
  if (!isCounted) return 'notCounted';
  if (value === null) return 'noValue';
  if (method === 'simple' || weight > 0) return null;
  if (weight === null) return 'unreadableWeight';
  return weight < 0 ? 'negativeWeight' : 'zeroWeight';
}

export const countedWeight = (mark, method) => (method === 'simple' ? 1 : mark.weight);

/** An average with one more mark. The fraction is never reduced, so it keeps its total weight. */
export function withMark(average, mark, method) {
  if (exclusionOf(mark, method)) return average;
  const weight = scaled(countedWeight(mark, method));
  if (!weight) return average;
  return {
    numerator: (average?.numerator ?? 0n) + scaled(mark.value) * weight,
    denominator: (average?.denominator ?? 0n) + ONE * weight,
  };
}

/** The average as a fraction, or null when no mark counts. */
export const averageOf = (marks, method) =>
  marks.reduce((average, mark) => withMark(average, mark, method), null);

export function meanOfAverages(averages) {
  const present = averages.filter(Boolean);
  if (!present.length) return null;
  const sum = present.reduce((a, b) => ({
    numerator: a.numerator * b.denominator + b.numerator * a.denominator,
    denominator: a.denominator * b.denominator,
  }));
  return { numerator: sum.numerator, denominator: sum.denominator * BigInt(present.length) };
}

/** Half up, to two decimals. */
export function roundAverage(average) {
  if (!average) return null;
  const { numerator, denominator } = average;
  return Number((numerator * 200n + denominator) / (denominator * 2n)) / 100;
}

/** The average as it is shown. Colours and verdicts go by this one, so they agree with the figure. */
export const roundedAverageOf = (marks, method) => roundAverage(averageOf(marks, method));

/** The rounded average after each of these marks, in their order. */
export function runningAverages(marks, method) {
  let average = null;
  return marks.map((mark) => {
    average = withMark(average, mark, method);
    return roundAverage(average);
  });
}
