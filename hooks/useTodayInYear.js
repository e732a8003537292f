import { useProfile } from '../context/profile';
import { useToday } from './useToday';

/** Today for the reads that look ahead from it, or null in a past year, which has nothing ahead. */
export function useTodayInYear() {
  const today = useToday();
  return useProfile().isPast ? null : today;
}
