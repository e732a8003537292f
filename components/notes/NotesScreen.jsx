import { useWording } from '../../context/language';
import { notesPage } from '../../data/reads/messages';
import { usePagedRead } from '../../hooks/useRead';
import { useSeen } from '../../hooks/useSeen';
import { useShownSection } from '../../hooks/useShownSection';
import { metaLine } from '../../utils/phrases';
import { NewsPill } from '../status/NewsPill';
import { SectionEmpty } from '../status/SectionEmpty';
import { SectionNotices } from '../status/SectionNotices';
import { UnreadNotice } from '../status/UnreadNotice';
import { Pill, UnreadDot } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { List } from '../ui/List';
import { LinkedText } from '../ui/RichText';
import { Meta } from '../ui/Text';

const NOTES_PER_PAGE = 30;
/** So many are in view as the tab opens, and are read with no help from the notice. */
const FIRST_NOTES = 3;

const mayHideUnread = ({ items, hasMore }) =>
  hasMore || items.slice(FIRST_NOTES).some((note) => note.isNew);

export function NoteCard({ note, isUnread }) {
  const { NOTES, shortDay } = useWording();
  return (
    <Card>
      <Row gap="sm">
        <Row fills wraps gap="sm">
          <Pill accent={note.kind === 'individual' ? 'orange' : 'neutral'}>
            {NOTES.kind(note.kind)}
          </Pill>
          {isUnread && note.changedAt && <NewsPill record={note} />}
        </Row>
        {isUnread && <UnreadDot />}
      </Row>
      <LinkedText variant={isUnread ? 'strong' : 'body'}>{note.text}</LinkedText>
      <Meta>{metaLine(shortDay(note.date), note.teacher)}</Meta>
    </Card>
  );
}

export function NotesScreen() {
  const { NOTES } = useWording();
  useShownSection('notes');
  const [page, loadMore] = usePagedRead(notesPage, {}, NOTES_PER_PAGE);
  const { onItemsInView, isShownAsNew } = useSeen('notes');
  return (
    <List
      rows={page?.items}
      renderRow={(note) => <NoteCard note={note} isUnread={isShownAsNew(note)} />}
      onEndReached={loadMore}
      onItemsInView={onItemsInView}
      header={
        <>
          <SectionNotices section="notes" />
          <UnreadNotice
            section="notes"
            describe={NOTES.unreadCount}
            isNeeded={Boolean(page) && mayHideUnread(page)}
          />
        </>
      }
      empty={
        <SectionEmpty section="notes" icon="feedback" title={NOTES.empty} hint={NOTES.emptyHint} />
      }
    />
  );
}
