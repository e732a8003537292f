import { RECENT_DAYS } from '../config/limits';
import { withdrawals } from '../data/reads/withdrawn';
import { shiftDay } from '../utils/days';
import { useRead } from './useRead';
import { useToday } from './useToday';

/** What left each section wholesale: for a while or, if it emptied a section or a term, for good. */
export function useWithdrawals() {
  const since = shiftDay(useToday(), -RECENT_DAYS);
  const select = (all) => all.filter((each) => each.hasEmptied || each.withdrawnAt >= since);
  return useRead(withdrawals, undefined, { select });
}

/** The sections whose figures these leave in doubt. A lone record that went was simply deleted. */
export const useSectionsInDoubt = () =>
  useWithdrawals()
    ?.filter(({ count }) => count > 1)
    .map(({ section }) => section);
