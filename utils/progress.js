// How a student's year has gone, from the same averages that Grades shows. Marks come newest first.
import { spellingKey, tidySpaces } from './folding.js';
import { ascending, descending } from './lists.js';
import { isFailing } from './marks.js';
import { overallAverage, overallTrend } from './overall.js';
import { ordinaryName } from './subjectNames.js';
import { bySubject, marksOfPeriod, periodsOf, WHOLE_YEAR } from './subjects.js';

/** A subject is slipping once its average has fallen this far. */
const SLIP = 0.5;
const MOST_STRONGEST = 3;

const difference = (after, before) => Math.round((after - before) * 100) / 100;

/** Each term that has an `average`, in order, with its `change` from the one before. */
export function termAverages(marks, method) {
  return periodsOf(marks)
    .filter((period) => period !== WHOLE_YEAR)
    .map((period) => ({ period, average: overallAverage(marksOfPeriod(marks, period), method) }))
    .filter(({ average }) => average !== null)
    .map((term, place, terms) => ({
      ...term,
      change: place ? difference(term.average, terms[place - 1].average) : null,
    }));
}

/** A subject's latest `change`: against the term before, `fromPeriod`, or else `since` a day. */
function moveOf(marks, terms, method) {
  if (terms.length > 1) return { change: terms.at(-1).change, fromPeriod: terms.at(-2).period };
  return overallTrend(marksOfPeriod(marks, terms[0]?.period ?? WHOLE_YEAR), method);
}

/** The year's `subjects`, from `summariseSubjects`, each with its `terms` and its `move`. */
export function withProgress({ subjects, yearMarks, method }) {
  const marksOf = bySubject(yearMarks);
  return subjects.map((subject) => {
    const marks = marksOf.get(subject.subjectKey);
    const terms = termAverages(marks, method);
    return { ...subject, terms, move: moveOf(marks, terms, method) };
  });
}

export const isSlipping = ({ move }) => Boolean(move) && move.change <= -SLIP;

/** By the latest term, as "below 6" is. Subjects without an average come last. */
export const weakestFirst = ascending(
  ({ standing }) => standing.average ?? Infinity,
  ({ subjectKey }) => subjectKey,
);

/** Which subjects to name. One that is below 6 is in no other list. */
export function highlightsOf(subjects) {
  const averaged = subjects.filter(({ average }) => average !== null);
  const passing = averaged.filter(({ standing }) => !standing.isBelowSix);
  return {
    belowSix: averaged.filter(({ standing }) => standing.isBelowSix).sort(weakestFirst),
    slipping: passing.filter(isSlipping).sort(ascending(({ move }) => move.change)),
    // Only the upper half can be called strongest.
    strongest: passing
      .filter(({ average }) => !isFailing(average))
      .sort(descending(({ average }) => average))
      .slice(0, Math.min(MOST_STRONGEST, Math.floor(averaged.length / 2))),
  };
}

/** Each subject with its `reportMark`, then those that only the report card has, such as conduct. */
export function withReportMarks(subjects, card) {
  const given = (card?.marks ?? []).filter(({ subject, mark }) => subject && mark);
  const unplaced = new Set(given);
  const placed = subjects.map((subject) => {
    const reportMark = given.find((each) => spellingKey(each.subject) === subject.subjectKey);
    unplaced.delete(reportMark);
    return { ...subject, reportMark };
  });
  const others = [...unplaced].map((reportMark) => ({
    subject: ordinaryName(tidySpaces(reportMark.subject)),
    average: null,
    terms: [],
    reportMark,
  }));
  return [...placed, ...others];
}
