import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Column } from './Layout';
import { Tap } from './Tap';
import { Meta, Text } from './Text';

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: {
    width: 52,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: palette.page },
}));

/** A switch whose whole row is the target: the system's switch is smaller than a thumb. */
export function Toggle({ label, hint, isOn, onChange }) {
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Column fills>
        <Text variant="strong">{label}</Text>
        <Meta>{hint}</Meta>
      </Column>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}
