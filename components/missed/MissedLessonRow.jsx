import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { setCaughtUp } from '../../data/db/caughtUp';
import { openPage } from '../../hooks/navigation';
import { SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { hasLargeText } from '../../theme/typography';
import { accessibleName, metaLine } from '../../utils/phrases';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { CaughtUpTick } from './CaughtUpTick';

const TOPIC_LINES = 2;

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.xs, paddingRight: SPACE.sm },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.xs },
});

/** A lesson to tick off or to open. */
export function MissedLessonRow({ lesson }) {
  const { LESSONS, shortDay } = useWording();
  const subject = LESSONS.subjectName(lesson);
  const [day, hours] = [shortDay(lesson.date), LESSONS.hours(lesson.hours)];
  const topic = lesson.topic ?? LESSONS.noTopic;
  // That a lesson here was missed needs saying only when it is not all there is to it.
  const isPlain = lesson.away === 'missed' && lesson.missedHours.length === lesson.hours.length;
  const away = !isPlain && LESSONS.away(lesson);
  return (
    <Card row style={styles.card}>
      <CaughtUpTick
        lessons={[lesson]}
        change={setCaughtUp}
        label={accessibleName(LESSONS.caughtUp, subject, day, hours, topic)}
      />
      <Tap
        label={accessibleName(topic, metaLine(subject, hours, away))}
        onPress={() => openPage(PATHS.lesson(lesson))}
        style={styles.link}
      >
        <Column fills>
          <Text
            variant={lesson.topic ? 'strong' : 'body'}
            tone={lesson.topic && !lesson.isCaughtUp ? 'text' : 'secondary'}
            numberOfLines={hasLargeText() ? undefined : TOPIC_LINES}
          >
            {topic}
          </Text>
          <Text tone={subjectLook(lesson.subjectKey).accent}>{metaLine(subject, hours, away)}</Text>
        </Column>
        <Icon name="chevron-right" />
      </Tap>
    </Card>
  );
}
