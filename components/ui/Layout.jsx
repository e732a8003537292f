import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wraps: { flexWrap: 'wrap' },
  centred: { alignItems: 'center' },
  fills: { flex: 1 },
});

export function Row({ gap = 'md', top, wraps, fills, style, ...props }) {
  const layout = [styles.row, top && styles.top, wraps && styles.wraps, fills && styles.fills];
  return <View style={[layout, gaps[gap], style]} {...props} />;
}

export function Column({ gap = 'hair', centred, fills, style, ...props }) {
  return (
    <View style={[centred && styles.centred, fills && styles.fills, gaps[gap], style]} {...props} />
  );
}
