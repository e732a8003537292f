import { useMemo } from 'react';
import { allMarks, subjectNames } from '../data/reads/grades';
import { overallAverage, overallCourse, overallTrend } from '../utils/overall';
import { marksOfPeriod, offeredPeriod, summariseSubjects, WHOLE_YEAR } from '../utils/subjects';
import { useRead } from './useRead';
import { useSetting } from './useStore';

/**
 * The figures of the profile in scope for a period, by the chosen method, or undefined until read.
 * The `course` costs a mean for every day, so it is worked out only `withCourse`.
 */
export function useGradeSummary(wantedPeriod = WHOLE_YEAR, { withCourse = false } = {}) {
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
      course: withCourse ? overallCourse(marks, method) : undefined,
    };
  }, [yearMarks, wantedPeriod, method, withCourse]);
}

export const useSubjectName = (subjectKey) =>
  useRead(subjectNames)?.find((each) => each.subjectKey === subjectKey)?.subject;
