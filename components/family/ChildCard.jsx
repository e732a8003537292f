import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { useChildOverview, useOpenChild } from '../../hooks/useFamily';
import { useIsSyncing, useRefresh } from '../../hooks/useSyncStatus';
import { SPACE } from '../../theme/metrics';
import { isAllClear, isSerious } from '../../utils/family';
import { displayName } from '../../utils/profiles';
import { BelowSixLink } from '../grades/BelowSixLink';
import { StandingNotice } from '../status/Banners';
import { useRetryAction } from '../status/StaleNotice';
import { Pill } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Tap } from '../ui/Tap';
import { ChildHeading } from './ChildHeading';
import { ChildLine } from './ChildLine';
import { concernLine } from './lines';

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.hair,
    gap: SPACE.xs + SPACE.hair,
  },
  lines: { gap: 0 },
  fills: { flex: 1 },
  more: { alignItems: 'flex-end', justifyContent: 'center' },
});

/** Why the card may not tell everything, with what could mend that. */
function GapNotice({ gap }) {
  const { FAMILY } = useWording();
  const retry = useRetryAction();
  const update = { title: FAMILY.refresh, isBusy: useIsSyncing(), onPress: useRefresh() };
  if (gap === 'standing') return <StandingNotice />;
  const look = {
    failed: { accent: 'bad', icon: 'error-outline', action: retry },
    skipped: { accent: 'gold' },
    withdrawn: { accent: 'gold', icon: 'history' },
    old: { icon: 'history', action: update },
  }[gap] ?? { icon: 'cloud-download', action: update };
  return (
    <Notice isPinned {...look}>
      {FAMILY.gaps[gap]}
    </Notice>
  );
}

/** The first `room` of the concerns, with the rest behind a button that says how serious they are. */
function Concerns({ concerns, room }) {
  const labels = useWording();
  const { FAMILY } = labels;
  const child = useProfile();
  const [isOpen, setOpen] = useState(false);
  const shown = isOpen ? concerns : concerns.slice(0, room);
  const hidden = concerns.slice(shown.length);
  return (
    <Column style={styles.lines}>
      {shown.map((concern, place) => {
        const hasMore = hidden.length > 0 && place === shown.length - 1;
        return (
          <Row key={`${concern.kind} ${concern.items[0].key}`} gap="xs">
            <ChildLine
              child={child}
              line={concernLine(labels, concern)}
              trailing={hasMore ? false : undefined}
              style={styles.fills}
            />
            {hasMore && (
              <Tap
                label={FAMILY.moreName(hidden.length, displayName(child))}
                aria-expanded={false}
                onPress={() => setOpen(true)}
                style={styles.more}
              >
                <Pill accent={hidden.some(isSerious) ? 'bad' : 'violet'}>
                  {FAMILY.more(hidden.length)}
                </Pill>
              </Tap>
            )}
          </Row>
        );
      })}
      {shown.length > room && (
        <Button variant="plain" title={FAMILY.less} onPress={() => setOpen(false)} />
      )}
    </Column>
  );
}

/** The child in scope. It has `room` for so many rows under its heading, and shows at least one. */
export function ChildCard({ room }) {
  const { FAMILY } = useWording();
  const child = useProfile();
  const open = useOpenChild();
  const overview = useChildOverview();
  const { gap, belowSix = [], concerns = [] } = overview ?? {};
  const isClear = Boolean(overview) && isAllClear(overview);
  const taken = [gap, belowSix.length, isClear].filter(Boolean).length;
  return (
    <Card role="group" aria-label={displayName(child)} style={styles.card}>
      <ChildHeading overview={overview} />
      {gap && <GapNotice gap={gap} />}
      {isClear && (
        <Notice isPinned accent="good" icon="check-circle">
          {FAMILY.allClear}
        </Notice>
      )}
      {concerns.length > 0 && <Concerns concerns={concerns} room={Math.max(1, room - taken)} />}
      {belowSix.length > 0 && (
        <BelowSixLink
          subjects={belowSix}
          whose={displayName(child)}
          onOpen={(page) => open(child, page)}
        />
      )}
    </Card>
  );
}
