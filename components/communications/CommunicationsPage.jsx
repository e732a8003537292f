import { COMMON, metaLine, SECTION_TITLES, accessibleName } from '../../constants/labels/common';
import { shortDay } from '../../constants/labels/dates';
import { COMMUNICATIONS } from '../../constants/labels/messages';
import { PATHS } from '../../constants/routes';
import { communicationsPage } from '../../data/reads/messages';
import { openPage } from '../../hooks/navigation';
import { usePagedRead } from '../../hooks/useRead';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { UnreadNotice } from '../status/UnreadNotice';
import { UnreadDot } from '../ui/Accented';
import { LinkRow } from '../ui/LinkRow';
import { List } from '../ui/List';

const NOTICES_PER_PAGE = 40;

function CommunicationRow({
  notice: { key, title, date, sender, isNew: isUnread, hasAttachments },
}) {
  const shownTitle = title || COMMUNICATIONS.untitled;
  const meta = metaLine(shortDay(date), sender, hasAttachments && COMMUNICATIONS.hasAttachments);
  return (
    <LinkRow
      icon={hasAttachments ? 'attach-file' : 'campaign'}
      accent={isUnread ? 'blue' : 'neutral'}
      title={shownTitle}
      titleVariant={isUnread ? 'strong' : 'body'}
      meta={meta}
      label={accessibleName(shownTitle, meta, isUnread && COMMON.unread)}
      trailing={isUnread ? <UnreadDot /> : undefined}
      onPress={() => openPage(PATHS.communication(key))}
    />
  );
}

const renderRow = (notice) => <CommunicationRow notice={notice} />;

export function CommunicationsPage() {
  const [page, loadMore] = usePagedRead(communicationsPage, {}, NOTICES_PER_PAGE);
  return (
    <StudentPage title={SECTION_TITLES.communications} section="communications">
      <List
        rows={page?.items}
        renderRow={renderRow}
        onEndReached={loadMore}
        header={
          <>
            <SectionNotices section="communications" />
            <UnreadNotice section="communications" describe={COMMON.unreadCount} />
          </>
        }
        empty={
          <SectionEmpty
            section="communications"
            icon="campaign"
            title={COMMUNICATIONS.empty}
            hint={COMMUNICATIONS.emptyHint}
          />
        }
      />
    </StudentPage>
  );
}
