import { useMemo } from 'react';
import { allMarks, subjectNames } from '../data/reads/grades';
import { summariseSubjects } from '../utils/subjects';
import { useRead } from './useRead';
import { useSetting } from './useStore';

/** Every subject's average in a period, by the chosen method, and the mean of those. */
export function useSubjectSummaries(period) {
  const marks = useRead(allMarks);
  const method = useSetting('averageMethod');
  return useMemo(() => marks && summariseSubjects(marks, period, method), [marks, period, method]);
}

export const useSubjectName = (subjectKey) =>
  useRead(subjectNames)?.find((each) => each.subjectKey === subjectKey)?.subject;
