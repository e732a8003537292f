import { StyleSheet, View } from 'react-native';
import { metaLine, accessibleName } from '../../constants/labels/common';
import { shortDay } from '../../constants/labels/dates';
import { LESSONS } from '../../constants/labels/lessons';
import { PATHS } from '../../constants/routes';
import { openPage } from '../../hooks/navigation';
import { SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { hasLargeText } from '../../theme/typography';
import { Pill, useInkFills } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Highlighted } from '../ui/RichText';
import { Meta, Text } from '../ui/Text';

const TOPIC_LINES = 4;

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, alignItems: 'stretch', paddingVertical: SPACE.md },
  hours: { minWidth: 36, alignItems: 'center', justifyContent: 'center' },
  bar: { width: 4, borderRadius: 2 },
  tags: { paddingTop: SPACE.xs },
});

/** The words for what is special about a lesson, each with its accent. */
export function tagsOf(lesson, { showsNote, hasTick } = {}) {
  return [
    lesson.away && [LESSONS.away(lesson), lesson.away === 'missed' ? 'bad' : 'gold'],
    lesson.away && lesson.isCaughtUp && !hasTick && [LESSONS.caughtUp, 'good'],
    lesson.hasHomework && [LESSONS.homeworkSet, 'blue'],
    lesson.note && !showsNote && [LESSONS.hasNote, 'violet'],
    lesson.isBookmarked && [LESSONS.bookmarked, 'violet'],
  ].filter(Boolean);
}

export function LessonTags({ tags }) {
  if (!tags.length) return null;
  return (
    <Row wraps gap="xs" style={styles.tags}>
      {tags.map(([text, accent]) => (
        <Pill key={text} accent={accent}>
          {text}
        </Pill>
      ))}
    </Row>
  );
}

export const topicText = (lesson) =>
  lesson.topic ?? (lesson.isOrphan ? LESSONS.orphan : LESSONS.noTopic);

/**
 * A lesson in a list. Within one subject it `leadsWithDate`, and across days it `showsDate`.
 * A search passes the `words` to mark, and gets the whole topic so that no match is cut off.
 */
export function LessonCard({ lesson, leadsWithDate, showsDate, showsNote, hasTick, words }) {
  const { date, hours, subject, subjectKey, note } = lesson;
  const title = leadsWithDate ? shortDay(date) : subject;
  const meta = metaLine(showsDate && shortDay(date), lesson.teachers.join(', '));
  const tags = tagsOf(lesson, { showsNote, hasTick });
  const ownNote = showsNote && note && `${LESSONS.myNote}: ${note}`;
  const isStacked = hasLargeText();
  const fill = useInkFills()[subjectLook(subjectKey).accent];
  return (
    <Card
      row
      label={accessibleName(
        LESSONS.hours(hours),
        title,
        topicText(lesson),
        meta,
        ownNote,
        ...tags.map(([text]) => text),
      )}
      onPress={() => openPage(PATHS.lesson({ date, subjectKey, hour: hours[0] }))}
      style={styles.card}
    >
      {!isStacked && (
        <View style={styles.hours}>
          <Meta variant="compact">{LESSONS.hourWord(hours)}</Meta>
          <Text variant="tight">{LESSONS.hourSpan(hours)}</Text>
        </View>
      )}
      <View style={[styles.bar, fill]} />
      <Column fills>
        <Meta>{isStacked && LESSONS.hours(hours)}</Meta>
        <Highlighted variant="heading" words={words}>
          {title}
        </Highlighted>
        <Highlighted
          tone={lesson.topic ? 'text' : 'secondary'}
          numberOfLines={words || isStacked ? undefined : TOPIC_LINES}
          words={lesson.topic && words}
        >
          {topicText(lesson)}
        </Highlighted>
        {meta ? (
          <Highlighted variant="meta" tone="secondary" words={words}>
            {meta}
          </Highlighted>
        ) : null}
        {ownNote ? (
          <Highlighted tone="primary" words={words}>
            {ownNote}
          </Highlighted>
        ) : null}
        <LessonTags tags={tags} />
      </Column>
    </Card>
  );
}
