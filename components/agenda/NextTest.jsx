import { StyleSheet, useWindowDimensions } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { SPACE, TOUCH_TARGET } from '../../theme/metrics';
import { textScale } from '../../theme/typography';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TestCard } from './TestCard';

const ROOM_FOR_WHOLE_CARD = 760;

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', paddingTop: SPACE.sm },
  more: { width: TOUCH_TARGET, padding: 0, alignItems: 'center', justifyContent: 'center' },
});

/** The first of the coming `tests`, and the way to the others. */
export function NextTest({ tests: [next, ...later] }) {
  const { TESTS } = useWording();
  const isCompact = useWindowDimensions().height / textScale() < ROOM_FOR_WHOLE_CARD;
  return (
    <Row gap="xs" style={styles.row}>
      <TestCard test={next} lines={1} isCompact={isCompact} />
      {later.length > 0 && (
        <Card
          variant="primary"
          label={TESTS.moreName(later.length)}
          onPress={() => openPage(PATHS.tests)}
          style={styles.more}
        >
          <Text variant="tight" tone="onPrimaryContainer">
            {TESTS.more(later.length)}
          </Text>
        </Card>
      )}
    </Row>
  );
}
