import { StyleSheet } from 'react-native';
import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { SPACE } from '../../theme/metrics';
import { hasLargeText } from '../../theme/typography';
import { accessibleName, metaLine } from '../../utils/phrases';
import { IconSquare } from '../ui/Accented';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { EVENT_LOOKS, lengthOf, statusOf } from './eventWords';
import { StatusPills } from './StatusPills';

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, paddingRight: SPACE.sm },
  status: { rowGap: SPACE.hair },
  when: { flexShrink: 1 },
});

/** An entry, which opens its own page. `news` is its pill while it is new or changed. */
export function AttendanceRow({ entry, news }) {
  const labels = useWording();
  const { ATTENDANCE } = labels;
  const title = ATTENDANCE.types[entry.type];
  const when = metaLine(ATTENDANCE.days(entry.days), lengthOf(labels, entry));
  const pills = [statusOf(labels, entry), news].filter(Boolean);
  const justification = ATTENDANCE.justification(entry);
  return (
    <Card
      row
      label={accessibleName(title, when, ...pills.map((pill) => pill.text), justification)}
      onPress={() => openPage(PATHS.attendanceEvent(entry.key))}
      style={styles.card}
    >
      {!hasLargeText() && <IconSquare {...EVENT_LOOKS[entry.type]} />}
      <Column fills>
        <Text variant="heading">{title}</Text>
        <Row wraps gap="sm" style={styles.status}>
          <Text style={styles.when}>{when}</Text>
          <StatusPills pills={pills} />
        </Row>
        {Boolean(justification) && <Text tone="secondary">{justification}</Text>}
      </Column>
      <Icon name="chevron-right" />
    </Card>
  );
}
