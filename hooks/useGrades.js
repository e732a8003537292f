import { useMemo } from 'react';
import { useWording } from '../context/language';
import { allMarks, subjectNames } from '../data/reads/grades';
import { overallAverage, overallTrend } from '../utils/overall';
import {
  marksOfPeriod,
  offeredPeriod,
  summariseSubjects,
  termCountOf,
  WHOLE_YEAR,
} from '../utils/subjects';
import { useRead } from './useRead';
import { useSetting } from './useStore';

/** The figures of the profile in scope for a period, by the chosen method, or undefined until read. */
export function useGradeSummary(wantedPeriod = WHOLE_YEAR) {
  const yearMarks = useRead(allMarks);
  const method = useSetting('averageMethod');
  return useMemo(() => {
    if (!yearMarks) return undefined;
    const period = offeredPeriod(yearMarks, wantedPeriod);
    const marks = marksOfPeriod(yearMarks, period);
    const subjects = summariseSubjects(yearMarks, period, method);
    return {
      period,
      method,
      yearMarks,
      marks,
      subjects,
      belowSix: subjects.filter(({ standing }) => standing.isBelowSix),
      average: overallAverage(marks, method),
      trend: overallTrend(marks, method),
    };
  }, [yearMarks, wantedPeriod, method]);
}

/** The labels that name a term, which depend on how many the profile's year has. */
export const useTermLabels = () =>
  useWording().TERMS_BY_COUNT[termCountOf(useRead(allMarks) ?? [])];

export const useSubjectName = (subjectKey) =>
  useRead(subjectNames)?.find((each) => each.subjectKey === subjectKey)?.subject;
