import { StyleSheet, View } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { hasLargeText } from '../../theme/typography';
import { accessibleName, metaLine } from '../../utils/phrases';
import { excerptOf } from '../../utils/search';
import { useInkFills } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Highlighted } from '../ui/RichText';
import { Meta, Text } from '../ui/Text';
import { awayTag, LessonTags, useOrphanTag } from './LessonTags';

const TOPIC_LINES = 4;
const NOTE_LINES = 3;

const styles = StyleSheet.create({
  card: { alignItems: 'stretch', paddingVertical: SPACE.md, paddingLeft: SPACE.md },
  lead: { minWidth: 36, alignItems: 'center', justifyContent: 'center' },
  bar: { width: 4, borderRadius: 2 },
});

/** The card's first column: the day, the hours or, with neither, the subject's icon. */
function Lead({ lesson: { date, hours, subjectKey }, leadsWithDate }) {
  const { LESSONS, shortMonth, weekdayOf } = useWording();
  if (!leadsWithDate && !hours.length) {
    const { icon, accent } = subjectLook(subjectKey);
    return <Icon name={icon} tone={accent} />;
  }
  return (
    <>
      <Meta variant="compact">{leadsWithDate ? weekdayOf(date) : LESSONS.hourWord(hours)}</Meta>
      <Text variant="tight">
        {leadsWithDate ? Number(date.slice(-2)) : LESSONS.hourSpan(hours)}
      </Text>
      <Meta variant="compact">{leadsWithDate && shortMonth(date)}</Meta>
    </>
  );
}

const tagsOf = (labels, lesson, showsNote) => {
  const { LESSONS } = labels;
  return [
    awayTag(labels, lesson),
    lesson.away && lesson.isCaughtUp && [LESSONS.caughtUp, 'good'],
    lesson.hasHomework && [LESSONS.homeworkSet, 'blue'],
    lesson.note && !showsNote && [LESSONS.hasNote, 'violet'],
    lesson.isBookmarked && [LESSONS.bookmarked, 'violet'],
  ];
};

function LessonFace({ lesson, leadsWithDate, showsDate, showsNote, words, orphanTag }) {
  const labels = useWording();
  const { LESSONS, listOf, shortDay } = labels;
  const isStacked = hasLargeText();
  const hours = LESSONS.hours(lesson.hours);
  const day = shortDay(lesson.date);
  const lead = leadsWithDate ? day : hours;
  const subject = !leadsWithDate && lesson.subject;
  const topic = lesson.topic ?? LESSONS.noTopic;
  const meta = metaLine(leadsWithDate ? hours : showsDate && day, listOf(lesson.teachers));
  const note = showsNote && lesson.note && LESSONS.ownNote(excerptOf(lesson.note, words));
  const tags = [orphanTag, ...tagsOf(labels, lesson, showsNote)].filter(Boolean);
  const fill = useInkFills()[subjectLook(lesson.subjectKey).accent];
  return (
    <Card
      row
      label={accessibleName(lead, subject, topic, meta, note, ...tags.map(([text]) => text))}
      onPress={() => openPage(PATHS.lesson(lesson))}
      style={styles.card}
    >
      {!isStacked && (
        <View style={styles.lead}>
          <Lead lesson={lesson} leadsWithDate={leadsWithDate} />
        </View>
      )}
      <View style={[styles.bar, fill]} />
      <Column fills>
        <Meta>{isStacked && lead}</Meta>
        {subject ? (
          <Highlighted variant="heading" words={words}>
            {subject}
          </Highlighted>
        ) : null}
        <Highlighted
          variant={subject || !lesson.topic ? 'body' : 'heading'}
          tone={lesson.topic ? 'text' : 'secondary'}
          numberOfLines={words || isStacked ? undefined : TOPIC_LINES}
          words={lesson.topic && words}
        >
          {topic}
        </Highlighted>
        {meta ? (
          <Highlighted variant="meta" tone="secondary" words={words}>
            {meta}
          </Highlighted>
        ) : null}
        {note ? (
          <Highlighted tone="primary" numberOfLines={words ? undefined : NOTE_LINES} words={words}>
            {note}
          </Highlighted>
        ) : null}
        <LessonTags tags={tags} />
      </Column>
    </Card>
  );
}

function OrphanFace(props) {
  return <LessonFace {...props} orphanTag={useOrphanTag()} />;
}

/**
 * A lesson in a list. Within one subject it `leadsWithDate`, and its topic is its title. Across
 * days it `showsDate`. A search passes the `words` to mark, and gets the whole topic.
 */
export function LessonCard(props) {
  return props.lesson.isOrphan ? <OrphanFace {...props} /> : <LessonFace {...props} />;
}
