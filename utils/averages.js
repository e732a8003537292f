// Averages are exact fractions of BigInts, rounded once: in floating point 6.075 rounds to 6.07.
export const AVERAGE_METHODS = ['weighted', 'simple'];

const SCALE = 1e9;
const scaled = (number) => BigInt(Math.round(number * SCALE));

/** Why a mark is left out of the average, or null when it counts. */
export function exclusionOf({ value, weight, isCounted = true }, method) {
  if (!isCounted) return 'notCounted';
  if (value === null) return 'noValue';
  if (method === 'simple' || weight > 0) return null;
  if (weight === null) return 'unreadableWeight';
  return weight < 0 ? 'negativeWeight' : 'zeroWeight';
}

export const countedWeight = (mark, method) => (method === 'simple' ? 1 : mark.weight);

/** The average as a fraction, or null when no mark counts. */
export function averageOf(marks, method) {
  let total = 0n;
  let weights = 0n;
  for (const mark of marks) {
    if (exclusionOf(mark, method)) continue;
    const weight = scaled(countedWeight(mark, method));
    total += scaled(mark.value) * weight;
    weights += weight;
  }
  return weights ? { numerator: total, denominator: weights * scaled(1) } : null;
}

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

export const averageText = (rounded) => (rounded === null ? '—' : rounded.toFixed(2));
