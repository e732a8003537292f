import { useProfile } from '../context/profile';
import { homeworkAhead } from '../data/reads/homework';
import { revisionList } from '../data/reads/revision';
import { useRead } from './useRead';
import { useFirstDayAhead } from './useToday';
import { useTodayInYear } from './useTodayInYear';

const NOTHING_AHEAD = { items: [], tests: [], day: null };

/** The work and the tests that are still to come, or undefined until they are read. */
export function useHomeworkAhead() {
  const { isPast } = useProfile();
  const params = { today: useTodayInYear(), from: useFirstDayAhead() };
  const ahead = useRead(homeworkAhead, params, { enabled: !isPast, keepsPrevious: true });
  return isPast ? NOTHING_AHEAD : ahead;
}

/** How much of a subject's study list is revised. Its page then opens from this same read. */
export const useStudyProgress = (subjectKey) =>
  useRead(revisionList, { subjectKey }, { enabled: Boolean(subjectKey) })?.progress;
