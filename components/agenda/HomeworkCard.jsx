import { StyleSheet } from 'react-native';
import { AGENDA } from '../../constants/labels/agenda';
import { metaLine, accessibleName } from '../../constants/labels/common';
import { useProfile } from '../../context/profile';
import { setFlags } from '../../data/db/flags';
import { useInstantToggle, useWrite } from '../../hooks/useWrite';
import { SPACE } from '../../theme/metrics';
import { subjectLook } from '../../theme/subjects';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { LinkedText } from '../ui/RichText';
import { Meta, Text } from '../ui/Text';
import { Tick } from '../ui/Tick';

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: SPACE.xs, padding: SPACE.xs, paddingRight: SPACE.gutter },
  words: { paddingVertical: SPACE.md },
  done: { textDecorationLine: 'line-through' },
});

/** Away from Agenda no heading gives the due day, so `showsDueDay` adds it. */
export function HomeworkCard({ homework, showsDueDay, remark }) {
  const { key, subject, subjectKey, text, dueOn, assignedOn } = homework;
  const { isPast } = useProfile();
  const flag = useWrite(setFlags);
  const [isDone, toggle] = useInstantToggle(key, homework.isDone, (isOn) =>
    flag({ section: 'homework', kind: 'done', keys: [key], isOn }),
  );
  return (
    <Card row style={styles.card}>
      <Tick
        label={accessibleName(text, subject, AGENDA.due(dueOn))}
        isChecked={isDone}
        onToggle={toggle}
        disabled={isPast}
      />
      <Column fills style={styles.words}>
        <Text variant="strong" tone={subjectLook(subjectKey).accent}>
          {subject ?? AGENDA.noSubject}
        </Text>
        <LinkedText tone={isDone ? 'secondary' : 'text'} style={isDone && styles.done}>
          {text}
        </LinkedText>
        <Meta>
          {metaLine(
            showsDueDay ? AGENDA.due(dueOn) : assignedOn && AGENDA.setOn(assignedOn),
            remark,
          )}
        </Meta>
      </Column>
    </Card>
  );
}
