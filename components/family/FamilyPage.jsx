import { useMemo } from 'react';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { ProfileScope } from '../../context/profile';
import { childDigest } from '../../data/reads/family';
import { useFamily } from '../../hooks/useFamily';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useReadOfEach } from '../../hooks/useRead';
import { useIsOffline, useStore } from '../../hooks/useStore';
import { useRefresh } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { feedOf } from '../../utils/family';
import { DayHeading, rowsByDay } from '../agenda/dayRows';
import { Page } from '../shell/Page';
import { GlyphButton } from '../ui/Button';
import { GroupHeading } from '../ui/GroupHeading';
import { List } from '../ui/List';
import { Meta } from '../ui/Text';
import { ChildCard } from './ChildCard';
import { FeedRow } from './FeedRow';
import { ParentHeading } from './ParentHeading';

const CARDS_IN_VIEW = 3;

/** The rows that a card has room for, by the number of children, so that three cards fit a phone. */
const roomOfCard = (childCount) => ({ 1: 9, 2: 4 })[childCount] ?? 3;

/** A part with no rows has no heading, so the page never claims that nothing happened. */
const feedPart = (key, title, rows) =>
  rows.length ? [{ type: 'heading', key, title }, ...rowsByDay(rows, (row) => row.item.date)] : [];

function feedRows(family, digests, titles) {
  const rows = feedOf(family, digests).map((row) => ({
    ...row,
    type: 'feed',
    showsNames: family.length > 1,
  }));
  const isRecent = (row) => row.item.date >= digests[0].since;
  const earlier = rows.filter((row) => !isRecent(row));
  return [
    ...feedPart('recent', titles.feed, rows.filter(isRecent)),
    ...feedPart('earlier', titles.earlier, earlier),
  ];
}

const ROWS = {
  child: ({ child, room }) => (
    <ProfileScope key={child.id} value={child}>
      <ChildCard room={room} />
    </ProfileScope>
  ),
  footnote: ({ text }) => <Meta>{text}</Meta>,
  heading: ({ title }) => <GroupHeading variant="title" title={title} />,
  day: ({ day }) => <DayHeading day={day} />,
  feed: (row) => <FeedRow row={row} showsNames={row.showsNames} />,
};

const renderRow = (row) => ROWS[row.type](row);

function RefreshAll() {
  const { FAMILY } = useWording();
  const refresh = useRefresh({ everyone: true });
  const hasJobs = useStore(useDiary().sync.jobs, (jobs) => Object.values(jobs).some(Boolean));
  const isBusy = !useIsOffline() && hasJobs;
  return <GlyphButton icon="refresh" label={FAMILY.refreshAll} isBusy={isBusy} onPress={refresh} />;
}

export function FamilyPage() {
  const { FAMILY } = useWording();
  const family = useFamily();
  const digests = useReadOfEach(childDigest, family, { today: useToday() });
  const hasPainted = useHasPainted();
  const rows = useMemo(() => {
    const room = roomOfCard(family.length);
    const cards = family.map((child) => ({ type: 'child', key: child.id, child, room }));
    if (!hasPainted) return cards.slice(0, CARDS_IN_VIEW);
    return [
      ...cards,
      { type: 'footnote', key: 'footnote', text: FAMILY.footnote },
      ...(digests.every(Boolean) ? feedRows(family, digests, FAMILY) : []),
    ];
  }, [FAMILY, family, digests, hasPainted]);
  return (
    <Page
      title={FAMILY.title}
      subtitle={useIsOffline() && <Meta variant="compact">{FAMILY.offline}</Meta>}
      actions={<RefreshAll />}
    >
      <List isForEveryone rows={rows} renderRow={renderRow} header={<ParentHeading />} />
    </Page>
  );
}
