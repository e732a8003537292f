import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Tap } from './Tap';

const useStyles = themedStyles((palette) => ({
  card: { borderRadius: RADIUS.card, padding: SPACE.gutter, gap: SPACE.md },
  usual: { backgroundColor: palette.card },
  low: { backgroundColor: palette.cardLow },
  primary: { backgroundColor: palette.primaryContainer },
  row: { flexDirection: 'row', alignItems: 'center' },
}));

export function Card({ variant = 'usual', row, style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Tap : View;
  return <Surface style={[styles.card, styles[variant], row && styles.row, style]} {...props} />;
}
