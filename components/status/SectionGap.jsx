import { useLabels } from '../../context/language';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { Notice } from '../ui/Notice';

/** Why a page that sums up several sections has nothing from one of them. */
export function SectionGap({ section }) {
  const { STATUS } = useLabels();
  const health = useSectionHealth()?.[section];
  if (!health) return null;
  return (
    <Notice>{health.isUnused ? STATUS.unused[section] : STATUS.sectionMissing(section)}</Notice>
  );
}
