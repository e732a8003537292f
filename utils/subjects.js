import { roundedAverageOf } from './averages.js';
import { ascending, groupBy } from './lists.js';
import { isFailing } from './marks.js';

export const WHOLE_YEAR = 'year';
const LATEST_TERM_FIRST = ['T3', 'T2', 'T1'];
const LAST_MARKS = 3;

/** Most schools have two terms, so a third needs a mark to show. */
export const termCountOf = (marks) => (marks.some((mark) => mark.period === 'T3') ? 3 : 2);

/** The periods to choose from. */
export const periodsOf = (marks) => [
  ...['T1', 'T2', 'T3'].slice(0, termCountOf(marks)),
  WHOLE_YEAR,
];

/** The period that was asked for, or the whole year if these marks do not offer it. */
export const offeredPeriod = (marks, period) =>
  periodsOf(marks).includes(period) ? period : WHOLE_YEAR;

export const marksOfPeriod = (marks, period) =>
  period === WHOLE_YEAR ? marks : marks.filter((mark) => mark.period === period);

export const bySubject = (marks) => groupBy(marks, (mark) => mark.subjectKey);

/**
 * Where a subject stands: the average of its latest term that has one, and whether that is below
 * 6. Give it all of the subject's marks. If no term has an average, the year's stands in.
 */
export function standingOf(marks, method) {
  for (const period of [...LATEST_TERM_FIRST, WHOLE_YEAR]) {
    const average = roundedAverageOf(marksOfPeriod(marks, period), method);
    if (average !== null) return { period, average, isBelowSix: isFailing(average) };
  }
  return { period: WHOLE_YEAR, average: null, isBelowSix: false };
}

/**
 * Each subject's average in a period, and its standing, which no period changes. `marks` come
 * newest first. A subject with marks in another period only stays listed, without an average.
 */
export function summariseSubjects(marks, period, method) {
  const subjects = [...bySubject(marks)].map(([subjectKey, all]) => {
    const shown = marksOfPeriod(all, period);
    return {
      key: subjectKey,
      subjectKey,
      subject: all[0].subject,
      average: roundedAverageOf(shown, method),
      standing: standingOf(all, method),
      markCount: shown.length,
      newCount: shown.filter((mark) => mark.isNew).length,
      lastMarks: shown.slice(0, LAST_MARKS),
    };
  });
  return subjects.sort(ascending((subject) => subject.subjectKey));
}

/** Whether a subject's `average` on screen tells the same as its standing. */
export const agreesWithStanding = ({ average, standing }) =>
  isFailing(average) === standing.isBelowSix;
