import { useState } from 'react';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { communicationsPage } from '../../data/reads/messages';
import { openPage } from '../../hooks/navigation';
import { usePagedRead } from '../../hooks/useRead';
import { accessibleName, metaLine } from '../../utils/phrases';
import { StudentPage } from '../shell/Page';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { UnreadNotice } from '../status/UnreadNotice';
import { UnreadDot } from '../ui/Accented';
import { LinkRow } from '../ui/LinkRow';
import { List, Pinned } from '../ui/List';
import { SearchField } from '../ui/SearchField';

const COMMUNICATIONS_PER_PAGE = 40;

function CommunicationRow({ communication }) {
  const { COMMON, COMMUNICATIONS, NEWS, shortDay } = useWording();
  const { key, title, date, sender, isNew, changedAt, hasAttachments } = communication;
  const shownTitle = title || COMMUNICATIONS.untitled;
  const meta = metaLine(
    isNew && changedAt && NEWS.changed,
    shortDay(date),
    sender,
    hasAttachments && COMMUNICATIONS.hasAttachments,
  );
  return (
    <LinkRow
      icon={hasAttachments ? 'attach-file' : 'campaign'}
      accent={isNew ? 'blue' : 'neutral'}
      title={shownTitle}
      titleVariant={isNew ? 'strong' : 'body'}
      meta={meta}
      label={accessibleName(shownTitle, meta, isNew && COMMON.unread)}
      trailing={isNew ? <UnreadDot /> : undefined}
      onPress={() => openPage(PATHS.communication(key))}
    />
  );
}

const renderRow = (communication) => <CommunicationRow communication={communication} />;

export function CommunicationsPage() {
  const { COMMON, COMMUNICATIONS, SECTION_TITLES } = useWording();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const [page, loadMore] = usePagedRead(communicationsPage, { query }, COMMUNICATIONS_PER_PAGE);
  return (
    <StudentPage title={SECTION_TITLES.communications} section="communications">
      <Pinned>
        <SearchField label={COMMUNICATIONS.search} value={typed} onChange={setTyped} />
      </Pinned>
      <List
        rows={page?.items}
        showing={query}
        renderRow={renderRow}
        onEndReached={loadMore}
        header={
          <>
            <SectionNotices section="communications" />
            {!query && <UnreadNotice section="communications" describe={COMMON.unreadCount} />}
          </>
        }
        empty={
          <SectionEmpty
            section="communications"
            icon={query ? 'search-off' : 'campaign'}
            title={query ? COMMUNICATIONS.noMatch : COMMUNICATIONS.empty}
            hint={query ? COMMUNICATIONS.noMatchHint : COMMUNICATIONS.emptyHint}
          />
        }
      />
    </StudentPage>
  );
}
