import { Platform, View } from 'react-native';
import { themedStyles, usePalette } from '../../context/appearance';
import { useWording } from '../../context/language';
import { RADIUS } from '../../theme/metrics';
import { accessibleName } from '../../utils/phrases';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

// A browser allows no selected button, and a phone knows no pressed one.
const CHOSEN_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** Dots differ in shape as well as in colour. */
const DOTS = {
  homework: { shape: 'solid', accent: 'violet' },
  lessons: { shape: 'solid', accent: 'violet' },
  done: { shape: 'ring', accent: 'good' },
  usual: { shape: 'ring', accent: 'violet' },
  new: { shape: 'large', accent: 'bad' },
  test: { shape: 'diamond', accent: 'orange' },
  absent: { shape: 'dash', accent: 'bad' },
};

const useStyles = themedStyles((palette) => ({
  day: {
    alignItems: 'center',
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.primary },
  chosen: { backgroundColor: palette.primary },
  weekday: { marginBottom: -2 },
  dotLine: { height: 12, marginTop: -2, justifyContent: 'center' },
  solid: { width: 6, height: 6, borderRadius: 3 },
  ring: { width: 6, height: 6, borderRadius: 3, borderWidth: 1.5, backgroundColor: 'transparent' },
  large: { width: 8, height: 8, borderRadius: 4 },
  diamond: { width: 7, height: 7, transform: [{ rotate: '45deg' }] },
  dash: { width: 12, height: 3, borderRadius: 2 },
}));

export function StripDay({ marking: { day, dot, isToday, isChosen }, onPress }) {
  const { AGENDA, shortDay, weekdayOf } = useWording();
  const styles = useStyles();
  const { accents, onPrimary } = usePalette();
  const ink = dot && (isChosen ? onPrimary : accents[DOTS[dot].accent].ink);
  return (
    <Tap
      label={accessibleName(shortDay(day), isToday && AGENDA.currentDay, AGENDA.dots[dot])}
      {...{ [CHOSEN_STATE]: isChosen }}
      onPress={() => onPress(day)}
      style={[styles.day, isToday && styles.today, isChosen && styles.chosen]}
    >
      <Text variant="compact" tone={isChosen ? 'onPrimary' : 'secondary'} style={styles.weekday}>
        {weekdayOf(day)}
      </Text>
      <Text variant="tight" tone={isChosen ? 'onPrimary' : 'text'}>
        {Number(day.slice(-2))}
      </Text>
      <View style={styles.dotLine}>
        {dot && (
          <View style={[{ backgroundColor: ink, borderColor: ink }, styles[DOTS[dot].shape]]} />
        )}
      </View>
    </Tap>
  );
}
