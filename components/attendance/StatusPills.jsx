import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Pill } from '../ui/Accented';
import { Row } from '../ui/Layout';

const styles = StyleSheet.create({ pills: { paddingVertical: SPACE.hair } });

/** Each of `pills` is `{ text, accent }`. */
export function StatusPills({ pills }) {
  if (!pills.length) return null;
  return (
    <Row wraps gap="xs" style={styles.pills}>
      {pills.map(({ text, accent }) => (
        <Pill key={text} accent={accent}>
          {text}
        </Pill>
      ))}
    </Row>
  );
}
