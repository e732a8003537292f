import { StyleSheet } from 'react-native';
import { useWording } from '../../context/language';
import { SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { metaLine } from '../../utils/phrases';
import { IconSquare } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

const styles = StyleSheet.create({ card: { padding: SPACE.md } });

export function MissedTestRow({ test: { text, subject, date, guessed } }) {
  const { MISSED, shortDay } = useWording();
  return (
    <Card row accessible style={styles.card}>
      {!hasLargeText() && <IconSquare icon="assignment-late" accent="bad" />}
      <Column fills>
        <Text variant="strong">{text}</Text>
        <Text tone="secondary">{metaLine(subject, shortDay(date), MISSED.guesses[guessed])}</Text>
      </Column>
    </Card>
  );
}
