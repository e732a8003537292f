import { useState } from 'react';
import { COMMON } from '../../constants/labels/common';
import { FAMILY } from '../../constants/labels/family';
import { useDiary } from '../../context/diary';
import { ProfileScope } from '../../context/profile';
import { childDigest } from '../../data/reads/family';
import { useReadOfEach } from '../../hooks/useRead';
import { useHousehold, useIsOffline, useStore } from '../../hooks/useStore';
import { useRefresh } from '../../hooks/useSyncStatus';
import { useToday } from '../../hooks/useToday';
import { descending } from '../../utils/lists';
import { displayName, familyOf } from '../../utils/profiles';
import { DayHeading, rowsByDay } from '../agenda/dayRows';
import { Page } from '../shell/Page';
import { Pill } from '../ui/Accented';
import { Button } from '../ui/Button';
import { GroupHeading } from '../ui/GroupHeading';
import { Row } from '../ui/Layout';
import { List, Spaced } from '../ui/List';
import { Notice } from '../ui/Notice';
import { Meta } from '../ui/Text';
import { ChildCard } from './ChildCard';
import { ChildLine } from './ChildLine';
import { ChildOrder } from './ChildOrder';
import { feedLine } from './digestLines';

function familyRows(family, digests) {
  const feed = family
    .flatMap((child, index) =>
      digests[index].feed.map((item) => ({
        type: 'feed',
        key: `${child.id} ${item.section} ${item.key}`,
        child,
        item,
      })),
    )
    .sort(descending((row) => row.item.date));
  return [
    ...family.map((child, index) => ({
      type: 'child',
      key: child.id,
      child,
      digest: digests[index],
    })),
    { type: 'feedHeading', key: 'feed', isQuiet: !feed.length },
    ...rowsByDay(feed, (row) => row.item.date),
  ];
}

const ROWS = {
  child: ({ child, digest }) => (
    <ProfileScope value={child}>
      <ChildCard digest={digest} />
    </ProfileScope>
  ),
  feedHeading: ({ isQuiet }) => (
    <>
      <Meta>{FAMILY.deviceNote}</Meta>
      <Spaced>
        <GroupHeading variant="title" title={FAMILY.feed} />
        <Meta>{isQuiet && FAMILY.quietWeek}</Meta>
      </Spaced>
    </>
  ),
  day: ({ day }) => <DayHeading day={day} />,
  feed: ({ child, item }) => (
    <ChildLine child={child} line={feedLine(item)}>
      <Row>
        <Pill accent={child.colour}>{displayName(child)}</Pill>
      </Row>
    </ChildLine>
  ),
};

const renderRow = (row) => ROWS[row.type](row);

function FamilyControls({ family }) {
  const [isOrdering, setOrdering] = useState(false);
  const refreshAll = useRefresh({ everyone: true });
  const isSyncing = useStore(useDiary().sync.jobs, (jobs) => Object.values(jobs).some(Boolean));
  return (
    <Spaced>
      {useIsOffline() && <Notice icon="cloud-off">{FAMILY.offline}</Notice>}
      <Row wraps gap="sm">
        <Button icon="refresh" title={FAMILY.refreshAll} isBusy={isSyncing} onPress={refreshAll} />
        {family.length > 1 && (
          <Button
            variant="plain"
            icon={isOrdering ? 'check' : 'swap-vert'}
            title={isOrdering ? COMMON.done : FAMILY.reorder}
            onPress={() => setOrdering(!isOrdering)}
          />
        )}
      </Row>
      {isOrdering && <ChildOrder family={family} />}
    </Spaced>
  );
}

export function FamilyPage() {
  const family = familyOf(useHousehold().profiles);
  const digests = useReadOfEach(childDigest, family, { today: useToday() });
  return (
    <Page title={FAMILY.title}>
      <List
        isForEveryone
        rows={digests.every(Boolean) ? familyRows(family, digests) : undefined}
        renderRow={renderRow}
        header={<FamilyControls family={family} />}
      />
    </Page>
  );
}
