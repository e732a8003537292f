import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { setAllCaughtUp } from '../../data/db/caughtUp';
import { openTab } from '../../hooks/navigation';
import { useMissedTitle } from '../../hooks/useMissedTitle';
import { useSectionHealth } from '../../hooks/useSyncStatus';
import { SPACE } from '../../theme/metrics';
import { progressOf } from '../../utils/catchUp';
import { accessibleName, metaLine } from '../../utils/phrases';
import { catchUpText } from '../../utils/sharedText';
import { lengthOf } from '../attendance/eventWords';
import { ShareButton } from '../lessons/ShareButton';
import { ThinBar } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Heading, Text } from '../ui/Text';
import { CaughtUpTick } from './CaughtUpTick';

/** With these remarks, the day's lessons are there for the student to judge. */
const LEADS_TO_THE_DAY = ['unknownHours', 'dayNotOver', 'noWholeLesson'];

const styles = StyleSheet.create({
  card: { marginTop: SPACE.sm, gap: SPACE.sm },
  day: { alignSelf: 'flex-start', marginLeft: -SPACE.md, marginVertical: -SPACE.sm },
});

const isKnown = ({ isDownloaded, isUnused }) => isDownloaded || isUnused;

function Progress({ timeAway, isComplete }) {
  const { MISSED } = useWording();
  const progress = progressOf(timeAway);
  const { lessons, homework } = progress;
  const [left, total] = [lessons.left + homework.left, lessons.total + homework.total];
  if (!total) return null;
  const done = isComplete ? MISSED.allCaughtUp : MISSED.allListedDone;
  return (
    <>
      <Text variant="strong">{left ? MISSED.left(progress) : done}</Text>
      <ThinBar fraction={1 - left / total} />
    </>
  );
}

/** The head of one time away: when it was, and how much of it is left to catch up. */
export function TimeAwayCard({ timeAway }) {
  const labels = useWording();
  const { ATTENDANCE, MISSED } = labels;
  const { days, events, isWhole, lessons, tests, stillDue, pastDue } = timeAway;
  const title = useMissedTitle();
  const health = useSectionHealth();
  if (!health) return null;
  const remark = isKnown(health.topics) ? timeAway.remark : 'notDownloaded';
  const span = ATTENDANCE.days(days);
  const lines = isWhole
    ? [MISSED.daysAway(days.length)]
    : events.map((event) => metaLine(ATTENDANCE.types[event.type], lengthOf(labels, event)));
  return (
    <Card variant="primary" style={styles.card}>
      <Row top>
        <Column fills>
          <Heading>{span}</Heading>
          <Text>{lines.join('\n')}</Text>
        </Column>
        {[lessons, tests, stillDue, pastDue].some((items) => items.length) && (
          <ShareButton
            label={MISSED.share(span)}
            compose={() => catchUpText(labels, title, span, { ...timeAway, remark })}
          />
        )}
      </Row>
      <Progress timeAway={timeAway} isComplete={[health.topics, health.homework].every(isKnown)} />
      {lessons.length > 0 && (
        <CaughtUpTick
          lessons={lessons}
          change={setAllCaughtUp}
          label={accessibleName(MISSED.tickAll, span)}
        >
          <Text variant="strong" fills>
            {MISSED.tickAll}
          </Text>
        </CaughtUpTick>
      )}
      {remark && <Text>{MISSED.remarks[remark]}</Text>}
      {LEADS_TO_THE_DAY.includes(remark) && (
        <Button
          variant="plain"
          title={MISSED.seeTheDay}
          label={accessibleName(MISSED.seeTheDay, span)}
          onPress={() => openTab(PATHS.agenda('topics', days[0]))}
          style={styles.day}
        />
      )}
    </Card>
  );
}
