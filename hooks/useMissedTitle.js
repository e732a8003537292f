import { useWording } from '../context/language';
import { useProfile } from '../context/profile';

/** "What I missed" or, for a parent, the same with the child's name. */
export function useMissedTitle() {
  const { MISSED } = useWording();
  const { account, nickname, studentName } = useProfile();
  const childName = nickname ?? studentName.trim().split(/\s+/)[0];
  return MISSED.title(account.role === 'parent' ? childName : null);
}
