import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { HIGHEST_MARK, levelOf, PASS_MARK } from '../../utils/marks';
import { useInkFills } from '../ui/Accented';

const share = (value) => `${(value / HIGHEST_MARK) * 100}%`;

const useStyles = themedStyles((palette) => ({
  track: { alignSelf: 'stretch', height: 6, borderRadius: 3, backgroundColor: palette.hairline },
  bar: { height: 6, borderRadius: 3 },
  passLine: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    left: share(PASS_MARK),
    width: 2,
    borderRadius: 1,
    backgroundColor: palette.text,
  },
}));

/** A rounded average as a thin bar in its colour, with the line at 6. */
export function AverageBar({ average }) {
  const styles = useStyles();
  const fill = useInkFills()[levelOf(average)];
  return (
    <View style={styles.track}>
      <View style={[styles.bar, fill, { width: share(average ?? 0) }]} />
      <View style={styles.passLine} />
    </View>
  );
}
