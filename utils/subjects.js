import { averageOf, meanOfAverages, roundAverage } from './averages.js';
import { ascending, groupBy } from './lists.js';

export const WHOLE_YEAR = 'year';
export const PERIODS = ['T1', 'T2', WHOLE_YEAR];
const LATEST_MARKS = 3;

export const marksOfPeriod = (marks, period) =>
  period === WHOLE_YEAR ? marks : marks.filter((mark) => mark.period === period);

/**
 * Each subject's average in a period, and the mean of those. `marks` come newest first.
 * A subject with marks in another period only stays listed, without an average.
 */
export function summariseSubjects(marks, period, method) {
  const exactAverages = [];
  const subjects = [...groupBy(marks, (mark) => mark.subjectKey)].map(([subjectKey, all]) => {
    const shown = marksOfPeriod(all, period);
    exactAverages.push(averageOf(shown, method));
    return {
      subjectKey,
      subject: all[0].subject,
      average: roundAverage(exactAverages.at(-1)),
      markCount: shown.length,
      newCount: shown.filter((mark) => mark.isNew).length,
      latestMarks: shown.slice(0, LATEST_MARKS).map((mark) => mark.valueText),
    };
  });
  return {
    subjects: subjects.sort(ascending((subject) => subject.subjectKey)),
    mean: roundAverage(meanOfAverages(exactAverages)),
  };
}
