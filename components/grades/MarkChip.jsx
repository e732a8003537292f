import { StyleSheet } from 'react-native';
import { useWording } from '../../context/language';
import { RADIUS, SPACE } from '../../theme/metrics';
import { levelOf } from '../../utils/marks';
import { useTintFills } from '../ui/Accented';
import { Text } from '../ui/Text';

const styles = StyleSheet.create({
  // A judgement may be a whole phrase, which wraps.
  chip: { flexShrink: 0, maxWidth: '100%', overflow: 'hidden', borderRadius: RADIUS.chip },
  small: { minWidth: 32, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.hair },
  large: { minWidth: 48, paddingHorizontal: SPACE.sm + SPACE.hair, paddingVertical: SPACE.md - 1 },
});

const VARIANTS = { small: 'strong', large: 'heading' };

/** A mark (`valueText` and `value`) or a rounded average (`value` alone), coloured by its value. */
export function MarkChip({ valueText, value, size = 'small', style }) {
  const { GRADES, averageText } = useWording();
  const level = levelOf(value);
  const text = valueText === undefined ? averageText(value) : GRADES.markText(valueText);
  return (
    <Text
      role="img"
      aria-label={GRADES.withLevel(text, level)}
      variant={VARIANTS[size]}
      tone={level}
      centred
      style={[styles.chip, styles[size], useTintFills()[level], style]}
    >
      {text}
    </Text>
  );
}
