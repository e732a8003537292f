import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { useProfile } from '../../context/profile';
import { setFlags } from '../../data/db/flags';
import { openPage } from '../../hooks/navigation';
import { useInstantToggle, useWrite } from '../../hooks/useWrite';
import { SPACE } from '../../theme/metrics';
import { distinct } from '../../utils/lists';
import { accessibleName } from '../../utils/phrases';
import { Pill } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Meta, Text } from '../ui/Text';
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
  const { REVISION } = useWording();
  const { key, keys, topic, lessons } = item;
  const { isPast } = useProfile();
  const flag = useWrite(setFlags);
  const [isRevised, toggle] = useInstantToggle(key, item.isRevised, (isOn) =>
    flag({ section: 'topics', kind: 'revised', keys, isOn }),
  );
  const dates = REVISION.lessons(lessons);
  const missed = lessons.filter((lesson) => lesson.away);
  const homework = distinct(item.homework.map(({ text }) => text));
  const notes = item.notes.map(REVISION.note);
  return (
    <Card row variant={isRevised ? 'low' : 'usual'} style={styles.card}>
      <Tick label={topic} isChecked={isRevised} onToggle={toggle} disabled={isPast} />
      <Tap
        label={accessibleName(
          topic,
          dates,
          ...missed.map(REVISION.missed),
          homework.length > 0 && REVISION.homework,
          ...homework,
          ...notes,
        )}
        onPress={() => openPage(PATHS.lesson(lessons.at(-1)))}
        style={styles.link}
      >
        <Column fills gap="xs">
          <Text variant="heading" tone={isRevised ? 'secondary' : 'text'}>
            {topic}
          </Text>
          <Text tone="secondary">{dates}</Text>
          {missed.length > 0 && (
            <Row wraps gap="xs">
              {missed.map((lesson) => (
                <Pill key={lesson.key} accent={lesson.isCaughtUp ? 'good' : 'bad'}>
                  {REVISION.missed(lesson)}
                </Pill>
              ))}
            </Row>
          )}
          <Meta variant="label">{homework.length > 0 && REVISION.homework}</Meta>
          {homework.map((text) => (
            <Aside key={text}>{REVISION.bullet(text)}</Aside>
          ))}
          {notes.map((text) => (
            <Aside key={text} tone="primary">
              {text}
            </Aside>
          ))}
        </Column>
        <Icon name="chevron-right" />
      </Tap>
    </Card>
  );
}
