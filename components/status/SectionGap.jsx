import { useWording } from '../../context/language';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { useWithdrawals } from '../../hooks/useWithdrawals';
import { Notice } from '../ui/Notice';
import { WithdrawalNotice } from './WithdrawalNotice';

/** Why a page that sums up several sections has nothing from one of them. */
export function SectionGap({ section }) {
  const { STATUS } = useWording();
  const health = useSectionHealth()?.[section];
  const withdrawals = useWithdrawals();
  if (!health || !withdrawals) return null;
  const withdrawal = withdrawals.find((each) => each.section === section);
  if (withdrawal) return <WithdrawalNotice withdrawal={withdrawal} />;
  return (
    <Notice>{health.isUnused ? STATUS.unused[section] : STATUS.sectionMissing(section)}</Notice>
  );
}
