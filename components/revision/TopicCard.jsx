import { StyleSheet } from 'react-native';
import { accessibleName } from '../../constants/labels/common';
import { REVISION } from '../../constants/labels/revision';
import { PATHS } from '../../constants/routes';
import { useProfile } from '../../context/profile';
import { setFlags } from '../../data/db/flags';
import { openPage } from '../../hooks/navigation';
import { useInstantToggle, useWrite } from '../../hooks/useWrite';
import { SPACE } from '../../theme/metrics';
import { Pill } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { Tick } from '../ui/Tick';

const ASIDE_LINES = 2;

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: 0, padding: SPACE.xs },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md },
});

function Aside({ tone, children }) {
  return (
    <Text tone={tone} numberOfLines={ASIDE_LINES}>
      {children}
    </Text>
  );
}

/** A topic of the study list. It opens its latest lesson, from which the others are a tap away. */
export function TopicCard({ item }) {
  const { key, keys, topic, lessons } = item;
  const { isPast } = useProfile();
  const flag = useWrite(setFlags);
  const [isRevised, toggle] = useInstantToggle(key, item.isRevised, (isOn) =>
    flag({ section: 'topics', kind: 'revised', keys, isOn }),
  );
  const dates = lessons.map(REVISION.lesson);
  const homework = item.homework.map(({ text }) => REVISION.homework(text));
  const notes = item.notes.map(REVISION.note);
  const toCatchUp = lessons.some((lesson) => lesson.away && !lesson.isCaughtUp);
  return (
    <Card row variant={isRevised ? 'low' : 'usual'} style={styles.card}>
      <Tick label={topic} isChecked={isRevised} onToggle={toggle} disabled={isPast} />
      <Tap
        label={accessibleName(
          topic,
          ...dates,
          ...homework,
          ...notes,
          toCatchUp && REVISION.toCatchUp,
        )}
        onPress={() => openPage(PATHS.lesson(lessons.at(-1)))}
        style={styles.link}
      >
        <Column fills gap="xs">
          <Text variant="heading" tone={isRevised ? 'secondary' : 'text'}>
            {topic}
          </Text>
          <Text tone="secondary">{dates.join('\n')}</Text>
          {homework.map((text, index) => (
            <Aside key={index}>{text}</Aside>
          ))}
          {notes.map((text) => (
            <Aside key={text} tone="primary">
              {text}
            </Aside>
          ))}
          {toCatchUp && (
            <Row>
              <Pill accent="bad">{REVISION.toCatchUp}</Pill>
            </Row>
          )}
        </Column>
        <Icon name="chevron-right" />
      </Tap>
    </Card>
  );
}
