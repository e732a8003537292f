import { StyleSheet } from 'react-native';
import { ATTENDANCE } from '../../constants/labels/attendance';
import { metaLine, accessibleName } from '../../constants/labels/common';
import { daySpan } from '../../constants/labels/dates';
import { catchUpText, MISSED } from '../../constants/labels/missed';
import { PATHS } from '../../constants/routes';
import { openTab } from '../../hooks/navigation';
import { SPACE } from '../../theme/metrics';
import { ThinBar } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Heading, Text } from '../ui/Text';
import { AnnotationTick } from './AnnotationTick';
import { ShareButton } from './ShareButton';

const styles = StyleSheet.create({ card: { marginTop: SPACE.sm, gap: SPACE.sm } });

const describeEvent = (event) => metaLine(ATTENDANCE.types[event.type], ATTENDANCE.hours(event));

function Progress({ lessons, span }) {
  const left = lessons.filter((lesson) => !lesson.isCaughtUp).length;
  return (
    <>
      <Text variant="strong">{MISSED.left(left, lessons.length)}</Text>
      <ThinBar fraction={1 - left / lessons.length} />
      <AnnotationTick
        lessons={lessons}
        field="isCaughtUp"
        title={MISSED.wholeSpell}
        label={accessibleName(MISSED.wholeSpell, span)}
      />
    </>
  );
}

/** The head of one spell away: when it was, and how much of it is left to catch up. */
export function SpellCard({ spell }) {
  const { days, events, lessons, homework, isWhole, hasUnknownHours, hasRecordedLessons } = spell;
  const span = daySpan(days[0], days.at(-1));
  return (
    <Card variant="primary" style={styles.card}>
      <Row top>
        <Column fills>
          <Heading>{span}</Heading>
          <Text>
            {isWhole ? MISSED.daysAway(days.length) : events.map(describeEvent).join(', ')}
          </Text>
        </Column>
        {lessons.length + homework.length > 0 && (
          <ShareButton label={MISSED.share(span)} compose={() => catchUpText(span, spell)} />
        )}
      </Row>
      {lessons.length > 0 && <Progress lessons={lessons} span={span} />}
      {hasUnknownHours && <Text>{MISSED.unknownHours}</Text>}
      {hasUnknownHours && hasRecordedLessons && (
        <Button
          variant="filled"
          title={MISSED.seeTheDay}
          onPress={() => openTab(PATHS.agenda('topics', days[0]))}
        />
      )}
      {!lessons.length && !hasUnknownHours && (
        <Text>{hasRecordedLessons ? MISSED.noneInHours : MISSED.noneRecorded}</Text>
      )}
    </Card>
  );
}
