import { RECENT_DAYS } from '../../config/limits';
import { PATHS } from '../../constants/routes';
import { useLabels } from '../../context/language';
import { useProfile } from '../../context/profile';
import { withdrawals } from '../../data/reads/withdrawn';
import { openPage } from '../../hooks/navigation';
import { useRead } from '../../hooks/useRead';
import { useIsOffline } from '../../hooks/useStore';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { shiftDay } from '../../utils/days';
import { Spaced } from '../ui/List';
import { Notice } from '../ui/Notice';
import { StaleNotice } from './StaleNotice';

/** What left the section wholesale: for a while or, if it emptied the section or a term, for good. */
function useWithdrawalNotice(section) {
  const { WITHDRAWN } = useLabels();
  const since = shiftDay(useToday(), -RECENT_DAYS);
  const select = (all) =>
    all.find(
      (each) => each.section === section && (each.hasEmptied || each.withdrawnAt >= since),
    ) ?? null;
  const withdrawal = useRead(withdrawals, undefined, { select });
  const action = { title: WITHDRAWN.show, onPress: () => openPage(PATHS.withdrawn(section)) };
  return (
    withdrawal && (
      <Notice key="withdrawn" icon="history" accent="gold" action={action}>
        {WITHDRAWN.notice(section, withdrawal.count, withdrawal.withdrawnAt)}
      </Notice>
    )
  );
}

/**
 * What the `section` on screen lacks: after a failed sync, or with records left out or withdrawn. A
 * section that the screen `alsoNeeds` is also named while it is not downloaded.
 */
export function SectionNotices({ section, alsoNeeds = [], isInline }) {
  const { STATUS } = useLabels();
  const health = useSectionHealth();
  const withdrawn = useWithdrawalNotice(section);
  // Then a banner says why nothing is updated, and Retry could not help.
  const isHeldUp = [useProfile().account.lastAuthError, useIsOffline()].some(Boolean);
  if (!health) return null;
  const noticesOf = (name) => {
    const { errorCode, errorField, skippedCount, skippedField, isDownloaded } = health[name];
    const isStale = errorCode && !isHeldUp;
    return [
      isStale && (
        <StaleNotice key={name} section={name} errorCode={errorCode} errorField={errorField} />
      ),
      !isDownloaded && !isStale && health[section].isDownloaded && (
        <Notice key={`${name} missing`}>{STATUS.sectionMissing(name)}</Notice>
      ),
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
    withdrawn,
  ].filter(Boolean);
  return isInline || !notices.length ? notices : <Spaced>{notices}</Spaced>;
}
