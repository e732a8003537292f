import { View } from 'react-native';
import { PATHS } from '../../constants/routes';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { RADIUS, SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { hasLargeText } from '../../theme/typography';
import { accessibleName, metaLine } from '../../utils/phrases';
import { excerptOf } from '../../utils/search';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Heading, Meta, Text } from '../ui/Text';

const LEAD_WIDTH = 36;

// An outline with no fill, so that a guess never looks like a recorded lesson.
const useStyles = themedStyles((palette) => ({
  frame: {
    padding: SPACE.md,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  heading: { justifyContent: 'space-between' },
  lesson: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
  lead: { minWidth: LEAD_WIDTH, alignSelf: 'flex-start', alignItems: 'center' },
  indented: { marginLeft: LEAD_WIDTH + SPACE.md },
  alsoDue: { paddingVertical: SPACE.sm },
  test: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginBottom: SPACE.xs,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.chip,
    backgroundColor: palette.accents.orange.tint,
  },
}));

/** Large text would be cut after a few words, so it is not. */
const linesFor = (count) => (hasLargeText() ? undefined : count);
const dueText = ({ TIMETABLE }, item) => TIMETABLE.dueItem({ ...item, text: excerptOf(item.text) });
const isToRevise = (item) => item.isTest && item.subjectKey;

function DueLine({ item, subject }) {
  const labels = useWording();
  return (
    <Text tone={item.isDone ? 'secondary' : 'primary'} numberOfLines={linesFor(3)}>
      {metaLine(subject, dueText(labels, item))}
    </Text>
  );
}

function TestLink({ test, subject }) {
  const { REVISION, TIMETABLE } = useWording();
  const styles = useStyles();
  const kind = metaLine(TIMETABLE.test(test), subject);
  const text = excerptOf(test.text);
  return (
    <Tap
      label={accessibleName(kind, text, REVISION.title)}
      onPress={() => openPage(PATHS.revise(test.subjectKey))}
      style={[styles.test, !hasLargeText() && styles.indented]}
    >
      <Column fills>
        <Text variant="label" tone="orange">
          {kind}
        </Text>
        <Text variant="strong" numberOfLines={linesFor(3)}>
          {text}
        </Text>
      </Column>
      <Icon name="chevron-right" size="medium" tone="orange" />
    </Tap>
  );
}

/** It opens the subject's last lesson, which is where the class left off. */
function UsualLesson({ lesson: { subjectKey, subject, hours, last, isRepeat, due } }) {
  const labels = useWording();
  const { LESSONS, TIMETABLE } = labels;
  const styles = useStyles();
  const { icon, accent } = subjectLook(subjectKey);
  const lastTopic = last && !isRepeat && TIMETABLE.lastTopic(excerptOf(last.topic));
  const homework = due.filter((item) => !isToRevise(item));
  return (
    <>
      <Tap
        label={accessibleName(
          TIMETABLE.usually,
          LESSONS.hours(hours),
          subject,
          lastTopic,
          ...homework.map((item) => dueText(labels, item)),
        )}
        onPress={() => openPage(last ? PATHS.lesson(last) : PATHS.subjectYear(subjectKey))}
        style={styles.lesson}
      >
        {!hasLargeText() && (
          <View style={styles.lead}>
            {hours.length ? (
              <Text variant="control" tone={accent}>
                {LESSONS.hourSpan(hours)}
              </Text>
            ) : (
              <Icon name={icon} size="medium" tone={accent} />
            )}
          </View>
        )}
        <Column fills>
          <Meta>{hasLargeText() && LESSONS.hours(hours)}</Meta>
          <Text variant="strong">{subject}</Text>
          {lastTopic ? (
            <Text tone="secondary" numberOfLines={linesFor(2)}>
              {lastTopic}
            </Text>
          ) : null}
          {homework.map((item) => (
            <DueLine key={item.key} item={item} />
          ))}
        </Column>
      </Tap>
      {due.filter(isToRevise).map((test) => (
        <TestLink key={test.key} test={test} />
      ))}
    </>
  );
}

function AlsoDue({ items }) {
  const { TIMETABLE } = useWording();
  const styles = useStyles();
  return (
    <>
      <Column style={[styles.alsoDue, !hasLargeText() && styles.indented]}>
        <Text variant="strong">{TIMETABLE.alsoDue}</Text>
        {items
          .filter((item) => !isToRevise(item))
          .map((item) => (
            <DueLine key={item.key} item={item} subject={item.subject} />
          ))}
      </Column>
      {items.filter(isToRevise).map((test) => (
        <TestLink key={test.key} test={test} subject={test.subject} />
      ))}
    </>
  );
}

/** What a day usually holds, with where each subject left off and what is due. */
export function UsualDay({ lessons, alsoDue }) {
  const { TIMETABLE } = useWording();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Row wraps gap="sm" style={styles.heading}>
        <Heading level={4} variant="strong" tone="primary">
          {TIMETABLE.usually}
        </Heading>
        <Meta>{TIMETABLE.guess}</Meta>
      </Row>
      {lessons.map((lesson) => (
        <UsualLesson key={`${lesson.hours} ${lesson.subjectKey}`} lesson={lesson} />
      ))}
      {alsoDue.length > 0 && <AlsoDue items={alsoDue} />}
    </View>
  );
}
