import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { useToday } from '../../hooks/useToday';
import { SPACE } from '../../theme/metrics';
import { exclusionOf } from '../../utils/averages';
import { latestMarks } from '../../utils/latestMarks';
import { levelOf } from '../../utils/marks';
import { accessibleName, metaLine } from '../../utils/phrases';
import { Pill } from '../ui/Accented';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { GroupHeading } from '../ui/GroupHeading';
import { Column, Row } from '../ui/Layout';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { BesideMark } from './BesideMark';
import { changeText, newsText } from './MarkCard';

const styles = StyleSheet.create({
  section: { paddingTop: SPACE.sm },
  card: { padding: SPACE.md },
  line: { justifyContent: 'space-between', rowGap: 0 },
  subject: { flexShrink: 1, maxWidth: '100%' },
});

function LatestMark({ mark, before, after, period, method }) {
  const labels = useWording();
  const { COMMON, GRADES, shortDay } = labels;
  const day = mark.date === useToday() ? COMMON.today : shortDay(mark.date);
  const when = metaLine(day, changeText(labels, mark));
  const news = mark.isNew && newsText(labels, mark);
  const hasNoEffect = exclusionOf(mark, method) && before === after;
  const effect = hasNoEffect ? GRADES.notAveraged : GRADES.effect(before, after);
  const name = accessibleName(GRADES.markText(mark.valueText), mark.subject, news, when, effect);
  return (
    <Tap
      label={GRADES.withLevel(name, levelOf(mark.value))}
      onPress={() => openPage(PATHS.subject(mark.subjectKey, period))}
    >
      <BesideMark mark={mark}>
        <Row wraps gap="sm" style={styles.line}>
          <Text variant="strong" style={styles.subject}>
            {mark.subject}
          </Text>
          {news && <Pill accent="violet">{news}</Pill>}
        </Row>
        <Row wraps gap="sm" style={styles.line}>
          <Text tone="secondary" style={styles.subject}>
            {when}
          </Text>
          <Text>{effect}</Text>
        </Row>
      </BesideMark>
    </Tap>
  );
}

/** The latest of a period's marks, each with what it did to its subject's average. */
export function LatestMarks({ marks, period, method }) {
  const { GRADES } = useWording();
  const latest = useMemo(() => latestMarks(marks, method), [marks, method]);
  return (
    <Column style={styles.section}>
      <GroupHeading title={GRADES.latest}>
        <Button
          variant="plain"
          isPinned
          title={GRADES.allMarks}
          onPress={() => openPage(PATHS.marks(period))}
        />
      </GroupHeading>
      <Card style={styles.card}>
        {latest.map((each) => (
          <LatestMark key={each.mark.key} {...each} period={period} method={method} />
        ))}
      </Card>
    </Column>
  );
}
