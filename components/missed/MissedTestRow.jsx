import { StyleSheet } from 'react-native';
import { metaLine } from '../../constants/labels/common';
import { shortDay } from '../../constants/labels/dates';
import { MISSED } from '../../constants/labels/missed';
import { SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { IconSquare } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

const styles = StyleSheet.create({ card: { padding: SPACE.md } });

export function MissedTestRow({ test: { text, subject, date, guessed } }) {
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
