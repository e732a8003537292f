import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { useIsOffline } from '../../hooks/useStore';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { useWithdrawals } from '../../hooks/useWithdrawals';
import { Spaced } from '../ui/List';
import { Notice } from '../ui/Notice';
import { StaleNotice } from './StaleNotice';
import { WithdrawalNotice } from './WithdrawalNotice';

/**
 * What the `section` on screen lacks: after a failed sync, or with records left out or withdrawn. A
 * section that the screen `alsoNeeds` is also named while it is not downloaded.
 */
export function SectionNotices({ section, alsoNeeds = [], isInline }) {
  const { STATUS } = useWording();
  const health = useSectionHealth();
  const withdrawals = useWithdrawals() ?? [];
  // Then a banner says why nothing is updated, and Retry could not help.
  const isHeldUp = [useProfile().account.lastAuthError, useIsOffline()].some(Boolean);
  if (!health) return null;
  const noticesOf = (name) => {
    const { errorCode, errorField, skippedCount, skippedField, isDownloaded } = health[name];
    const withdrawal = withdrawals.find((each) => each.section === name);
    const isStale = errorCode && !isHeldUp;
    return [
      isStale && (
        <StaleNotice key={name} section={name} errorCode={errorCode} errorField={errorField} />
      ),
      !isDownloaded && !isStale && health[section].isDownloaded && (
        <Notice key={`${name} missing`}>{STATUS.sectionMissing(name)}</Notice>
      ),
      withdrawal && <WithdrawalNotice key={`${name} withdrawn`} withdrawal={withdrawal} />,
      skippedCount > 0 && (
        <Notice key={`${name} skipped`} accent="gold">
          {STATUS.skipped(name, skippedCount, skippedField)}
        </Notice>
      ),
    ];
  };
  const isFrozen = health[section].isUnused && health[section].wasUsed;
  const notices = [
    ...[section, ...alsoNeeds].flatMap(noticesOf),
    isFrozen && <Notice key="unused">{STATUS.unusedWithRecords(section)}</Notice>,
  ].filter(Boolean);
  return isInline || !notices.length ? notices : <Spaced>{notices}</Spaced>;
}
