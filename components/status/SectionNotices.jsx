import { SECTION_TITLES, accessibleName } from '../../constants/labels/common';
import { STATUS } from '../../constants/labels/status';
import { useProfile } from '../../context/profile';
import { useIsSyncing, useRefresh, useSectionHealth } from '../../hooks/useSyncStatus';
import { Spaced } from '../ui/List';
import { Notice } from '../ui/Notice';

export function useRetryAction(section) {
  const label = section ? accessibleName(STATUS.retry, SECTION_TITLES[section]) : STATUS.retry;
  return { title: STATUS.retry, label, isBusy: useIsSyncing(section), onPress: useRefresh() };
}

function StaleNotice({ section, errorCode, errorField }) {
  return (
    <Notice accent="bad" icon="error-outline" action={useRetryAction(section)}>
      {STATUS.stale(section, errorCode, errorField)}
    </Notice>
  );
}

/**
 * What is wrong with the `section` on screen: a failed sync, or records left out. A section that the
 * screen `alsoNeeds` is also named while it is not downloaded, since no empty list shows that.
 */
export function SectionNotices({ section, alsoNeeds = [], isInline }) {
  const health = useSectionHealth();
  const needsPassword = useProfile().account.lastAuthError;
  if (!health) return null;
  const notices = [section, ...alsoNeeds].flatMap((name) => {
    const { errorCode, errorField, skippedCount, skippedField, isDownloaded } = health[name];
    const isMissing = !isDownloaded && !errorCode && health[section].isDownloaded;
    return [
      errorCode && !needsPassword && (
        <StaleNotice key={name} section={name} errorCode={errorCode} errorField={errorField} />
      ),
      isMissing && <Notice key={`${name} missing`}>{STATUS.sectionMissing(name)}</Notice>,
      skippedCount > 0 && (
        <Notice key={`${name} skipped`} accent="gold">
          {STATUS.skipped(name, skippedCount, skippedField)}
        </Notice>
      ),
    ].filter(Boolean);
  });
  return isInline || !notices.length ? notices : <Spaced>{notices}</Spaced>;
}
