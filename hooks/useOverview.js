import { useMemo } from 'react';
import { attendanceRecord } from '../data/reads/attendance';
import { allNotes, allQuestions, subjectOverview } from '../data/reads/overview';
import { eveningOf } from '../utils/evening';
import { highlightsOf, termAverages, withProgress } from '../utils/progress';
import { useGradeSummary } from './useGrades';
import { useRead } from './useRead';
import { useSectionHealth } from './useSyncStatus';
import { useSectionsInDoubt } from './useWithdrawals';

/** Whether a count of nothing in these sections would be true. Undefined until that is read. */
export function useIsKnown(...sections) {
  const health = useSectionHealth();
  const inDoubt = useSectionsInDoubt();
  const isRead = ({ isDownloaded, isUnused, wasUsed }) => isDownloaded && (!isUnused || wasUsed);
  const isKnown = (section) => isRead(health[section]) && !inDoubt.includes(section);
  return health && inDoubt && sections.every(isKnown);
}

/** The year's grade summary, with its `terms`, each subject's progress, and the `highlights`. */
export function useProgress() {
  const summary = useGradeSummary();
  return useMemo(() => {
    if (!summary) return undefined;
    const subjects = withProgress(summary);
    const terms = termAverages(summary.yearMarks, summary.method);
    return { ...summary, subjects, terms, highlights: highlightsOf(subjects) };
  }, [summary]);
}

/** The few figures that stand for a year. Each is null where the app does not know it. */
export function useYearFigures() {
  const grades = useGradeSummary();
  const attendance = useRead(attendanceRecord);
  const knowsAttendance = useIsKnown('attendance');
  if (!grades || !attendance || knowsAttendance === undefined) return undefined;
  return {
    average: grades.average,
    belowSixCount: grades.average === null ? null : grades.belowSix.length,
    daysAbsent: knowsAttendance ? attendance.totals.daysAbsent : null,
    percentAttended: (knowsAttendance ? attendance.share?.percent : null) ?? null,
  };
}

/** `eveningOf` for the profile in scope, with the year's `average`. Undefined until all is read. */
export function useEvening() {
  const progress = useProgress();
  const overview = useRead(subjectOverview);
  const notes = useRead(allNotes);
  // Without their texts, so that typing one does not draw the whole page again.
  const select = (questions) => questions.map((question) => question.subjectKey);
  const askedAbout = useRead(allQuestions, undefined, { select });
  const knowsAttendance = useIsKnown('attendance');
  return useMemo(() => {
    if ([progress, overview, notes, askedAbout, knowsAttendance].includes(undefined))
      return undefined;
    const taught = knowsAttendance ? overview : overview.map((each) => ({ ...each, missed: null }));
    const evening = eveningOf({ marked: progress.subjects, taught, askedAbout, notes });
    return { ...evening, average: progress.average };
  }, [progress, overview, notes, askedAbout, knowsAttendance]);
}
