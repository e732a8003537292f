import { useMemo } from 'react';
import { FRESH_HOURS } from '../config/timing';
import { useDiary } from '../context/diary';
import { useProfile } from '../context/profile';
import { childDigest, parentDetails } from '../data/reads/family';
import { homeworkNews } from '../data/reads/homework';
import { sectionStates } from '../data/reads/status';
import { concernsOf, gapOf } from '../utils/family';
import { familyOf } from '../utils/profiles';
import { openPage } from './navigation';
import { useGradeSummary } from './useGrades';
import { useHomeworkAhead } from './useHomework';
import { useRead, useReadOfEach } from './useRead';
import { useHousehold } from './useStore';
import { useNewsCounts, useSectionHealth } from './useSyncStatus';
import { useClock, useToday } from './useToday';
import { useSectionsInDoubt } from './useWithdrawals';

const HOUR_MS = 3_600_000;
const NONE = [];

export function useFamily() {
  const profiles = useHousehold((household) => household.profiles);
  return useMemo(() => familyOf(profiles), [profiles]);
}

/** The parent's `name` and `photoPath`, whichever child is active, or undefined until read. */
export const useParent = () => useReadOfEach(parentDetails, useFamily().slice(0, 1))[0];

/** A function that makes a child the active one, and opens one of its pages. */
export function useOpenChild() {
  const { household } = useDiary();
  return (child, page) => {
    household.activate(child.id);
    openPage(page);
  };
}

const syncTimes = (states) =>
  states.filter((state) => !state.isUnused).map((state) => Date.parse(state.lastSyncedAt));

/** A time that lies far ahead was stored by a wrong clock, and says nothing either. */
function useIsOld() {
  const times = useRead(sectionStates, undefined, { select: syncTimes }) ?? NONE;
  return useClock(() => times.some((time) => Math.abs(Date.now() - time) > FRESH_HOURS * HOUR_MS));
}

function useNewHomework(today) {
  const hasNews = useNewsCounts().homework > 0;
  const items = useRead(homeworkNews, { today, keys: NONE }, { enabled: hasNews });
  return hasNews ? items : NONE;
}

/** All that the card of the child in scope says, from the hooks of the child's own screens. */
export function useChildOverview() {
  const profile = useProfile();
  const today = useToday();
  const digest = useRead(childDigest, { today });
  const grades = useGradeSummary();
  const homework = useHomeworkAhead()?.items;
  const newHomework = useNewHomework(today);
  const health = useSectionHealth();
  const isOld = useIsOld();
  const inDoubt = useSectionsInDoubt();
  if (!digest || !grades || !homework || !health || !inDoubt) return undefined;
  return {
    average: grades.average,
    trend: grades.trend,
    belowSix: grades.belowSix,
    concerns: concernsOf(digest, { today, homework, newHomework }),
    gap: gapOf(profile, Object.values(health), { isOld, hasLostRecords: inDoubt.length > 0 }),
  };
}
