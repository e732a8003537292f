import { quarterText } from '../../../utils/marks.js';
import { averageText, GRADES } from './grades.js';

const NAMES = { T1: 'First term', T2: 'Second term', T3: 'Third term', year: 'Whole year' };

const inPeriod = (period) =>
  period === 'year' ? 'over the year' : `in the ${NAMES[period].toLowerCase()}`;

const TERMS = {
  names: NAMES,
  shortNames: NAMES,
  standing: ({ average, period, isBelowSix }) =>
    `${isBelowSix ? 'Below 6:' : 'Up to'} ${averageText(average)} ${inPeriod(period)}`,
  toReach: (target, period) => `to reach ${quarterText(target)} ${inPeriod(period)}`,
  toKeep: (target, period) => `to keep ${quarterText(target)} ${inPeriod(period)}`,
  wouldBe: (period) => `The average ${inPeriod(period)} would be`,
  move({ change, fromPeriod, since }) {
    const from = fromPeriod
      ? `from the ${NAMES[fromPeriod].toLowerCase()}`
      : GRADES.trendSince(since);
    return `${GRADES.trendFigure(change)} ${from}`;
  },
};

/** What names a term, by the number of terms in the school's year. */
export const TERMS_BY_COUNT = { 2: TERMS, 3: TERMS };
