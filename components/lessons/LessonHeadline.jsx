import { StyleSheet } from 'react-native';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { annotate } from '../../data/db/annotations';
import { setCaughtUp } from '../../data/db/caughtUp';
import { useInstantToggle, useWrite } from '../../hooks/useWrite';
import { SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { hasLargeText } from '../../theme/typography';
import { metaLine } from '../../utils/phrases';
import { CaughtUpTick } from '../missed/CaughtUpTick';
import { IconSquare } from '../ui/Accented';
import { GlyphButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { LinkedText } from '../ui/RichText';
import { Meta, Text } from '../ui/Text';
import { awayTag, LessonTags, useOrphanTag } from './LessonTags';

/** A longer topic is a paragraph, and is set as one. */
const LONGEST_TITLE = 120;

const styles = StyleSheet.create({ bookmark: { marginRight: -SPACE.sm } });

function Bookmark({ lesson: { key, keys, isBookmarked } }) {
  const { LESSONS } = useWording();
  const save = useWrite(annotate);
  const [isOn, toggle] = useInstantToggle(key, isBookmarked, (value) =>
    save({ keys, isBookmarked: value }),
  );
  return (
    <Column style={styles.bookmark}>
      <GlyphButton
        role="checkbox"
        aria-checked={isOn}
        label={LESSONS.bookmark}
        icon={isOn ? 'bookmark' : 'bookmark-border'}
        tone="onPrimaryContainer"
        disabled={useProfile().isPast}
        onPress={toggle}
      />
    </Column>
  );
}

/** The top of a lesson's page: its topic as the title, when it was, and the bookmark. */
export function LessonHeadline({ lesson }) {
  const labels = useWording();
  const { LESSONS, listOf, longDay } = labels;
  const orphanTag = useOrphanTag();
  const topic = lesson.topic ?? LESSONS.noTopic;
  return (
    <Card variant="primary">
      <LinkedText
        role="heading"
        aria-level={2}
        variant={topic.length > LONGEST_TITLE ? 'large' : 'title'}
        tone={lesson.topic ? 'onPrimaryContainer' : 'secondary'}
      >
        {topic}
      </LinkedText>
      <Row>
        {!hasLargeText() && <IconSquare {...subjectLook(lesson.subjectKey)} />}
        <Column fills>
          <Text variant="strong" tone="onPrimaryContainer">
            {longDay(lesson.date)}
          </Text>
          <Meta tone="onPrimaryContainer">
            {metaLine(LESSONS.hours(lesson.hours), listOf(lesson.teachers))}
          </Meta>
        </Column>
        <Bookmark lesson={lesson} />
      </Row>
      <LessonTags tags={[lesson.isOrphan && orphanTag, awayTag(labels, lesson)].filter(Boolean)} />
      {lesson.away && (
        <CaughtUpTick lessons={[lesson]} change={setCaughtUp} label={LESSONS.caughtUp}>
          <Text variant="strong" tone="onPrimaryContainer" fills>
            {LESSONS.caughtUp}
          </Text>
        </CaughtUpTick>
      )}
    </Card>
  );
}
