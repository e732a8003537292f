import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { useIsSyncing, useRefresh, useSectionHealth } from '../../hooks/useSyncStatus';
import { canSync, isServed } from '../../utils/profiles';
import { Placeholder } from '../ui/Placeholder';

/** An empty list. It claims that there is nothing only once the section has been downloaded. */
export function SectionEmpty({ section, ...placeholder }) {
  const { STATUS } = useWording();
  const profile = useProfile();
  const health = useSectionHealth()?.[section];
  const isSyncing = useIsSyncing(section);

  const refresh = useRefresh();
  if (!health) return null;
  if (health.isUnused) {
    return (
      <Placeholder
        icon={placeholder.icon}
        title={STATUS.unused[section]}
        hint={STATUS.unusedHint}
      />
    );
  }
  if (health.isDownloaded) return <Placeholder {...placeholder} />;
  if (isSyncing) return <Placeholder icon="sync" title={STATUS.downloading} />;
  return (
    <Placeholder
      icon="cloud-download"
      title={STATUS.notDownloaded}
      hint={isServed(profile) ? STATUS.downloadHint : STATUS.neverDownloadedHint}
      action={canSync(profile) && !health.errorCode && { title: STATUS.download, onPress: refresh }}
    />
  );
}
