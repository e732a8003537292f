import { quarterText } from '../../../utils/marks.js';
import { averageText, GRADES } from './grades.js';

function termLabels(term, shortTerm) {
  const namesWith = (word) => ({
    T1: `1° ${word}`,
    T2: `2° ${word}`,
    T3: `3° ${word}`,
    year: 'Anno',
  });
  const names = namesWith(term);
  const inPeriod = (period) => (period === 'year' ? 'nell’anno' : `nel ${names[period]}`);
  return {
    names,
    shortNames: namesWith(shortTerm),
    standing: ({ average, period, isBelowSix }) =>
      `${isBelowSix ? 'Sotto il 6:' : 'Sale a'} ${averageText(average)} ${inPeriod(period)}`,
    toReach: (target, period) => `per arrivare a ${quarterText(target)} ${inPeriod(period)}`,
    toKeep: (target, period) => `per non scendere sotto ${quarterText(target)} ${inPeriod(period)}`,
    wouldBe: (period) => `La media ${inPeriod(period)} sarebbe`,
    move({ change, fromPeriod, since }) {
      const from = fromPeriod ? `dal ${names[fromPeriod]}` : GRADES.trendSince(since);
      return `${GRADES.trendFigure(change)} ${from}`;
    },
  };
}

/** What names a term, by the number of terms in the school's year. */
export const TERMS_BY_COUNT = {
  2: termLabels('quadrimestre', 'quad.'),
  3: termLabels('trimestre', 'trim.'),
};
