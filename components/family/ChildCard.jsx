import { metaLine } from '../../constants/labels/common';
import { FAMILY } from '../../constants/labels/family';
import { STATUS } from '../../constants/labels/status';
import { PATHS } from '../../constants/routes';
import { useProfile } from '../../context/profile';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { displayName } from '../../utils/profiles';
import { Avatar } from '../profiles/Avatar';
import { StandingNotice, useAgeText } from '../status/Banners';
import { useRetryAction } from '../status/StaleNotice';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Meta } from '../ui/Text';
import { ChildLine } from './ChildLine';
import { attentionLines } from './digestLines';

/** "Nothing needs attention" is said only of a child whose every section is here. */
function Completeness({ isQuiet }) {
  const { account } = useProfile();
  const sections = Object.values(useSectionHealth() ?? {});
  const retry = useRetryAction();
  if (!sections.length) return null;
  if (sections.some((section) => section.errorCode) && !account.lastAuthError) {
    return (
      <Notice accent="bad" icon="error-outline" action={retry}>
        {FAMILY.partlyStale}
      </Notice>
    );
  }
  const downloaded = sections.filter((section) => section.isDownloaded).length;
  if (downloaded < sections.length) {
    return (
      <Notice icon="cloud-download">
        {downloaded ? FAMILY.partlyDownloaded : STATUS.notDownloaded}
      </Notice>
    );
  }
  return (
    isQuiet && (
      <Notice accent="good" icon="check-circle">
        {FAMILY.allClear}
      </Notice>
    )
  );
}

/** The child in scope, and what needs a parent's attention. */
export function ChildCard({ digest }) {
  const child = useProfile();
  const lines = digest ? attentionLines(digest) : [];
  const age = useAgeText();
  const meta = metaLine(child.className, child.schoolName);
  return (
    <Card role="group" aria-label={displayName(child)}>
      <ChildLine
        isBare
        child={child}
        line={{ title: displayName(child), meta, page: PATHS.profile }}
        label={metaLine(displayName(child), meta, age)}
        titleVariant="heading"
        leading={<Avatar profile={child} />}
      >
        <Meta>{age}</Meta>
      </ChildLine>
      <StandingNotice />
      <Completeness isQuiet={Boolean(digest) && !lines.length} />
      <Column>
        {lines.map((line, index) => (
          <ChildLine key={index} isBare child={child} line={line} />
        ))}
      </Column>
    </Card>
  );
}
