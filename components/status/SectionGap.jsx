import { STATUS } from '../../constants/labels/status';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { Notice } from '../ui/Notice';

/** Why a page that sums up several sections has nothing from one of them. */
export function SectionGap({ section }) {
  const health = useSectionHealth()?.[section];
  if (!health) return null;
  return (
    <Notice>{health.isUnused ? STATUS.unused[section] : STATUS.sectionMissing(section)}</Notice>
  );
}
