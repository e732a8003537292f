import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const useStyles = themedStyles((palette) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.sheet,
    padding: SPACE.hair,
    backgroundColor: palette.cardHigh,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    paddingHorizontal: SPACE.sm,
  },
  // Four would otherwise wrap as three and one.
  twoToARow: { flexBasis: '40%' },
  chosenSegment: { backgroundColor: palette.primary },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.chip,
    paddingHorizontal: SPACE.md - SPACE.hair,
    backgroundColor: palette.card,
  },
  chosenChip: { backgroundColor: palette.primary },
}));

/** One of a few `options`, which maps each value to its label. As tabs, or as radios in a form. */
export function Segments({ label, options, value, onChange, role = 'tab' }) {
  const styles = useStyles();
  const isMany = Object.keys(options).length > 3;
  const state = role === 'tab' ? 'aria-selected' : 'aria-checked';
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.segments}
    >
      {Object.entries(options).map(([option, text]) => (
        <Tap
          key={option}
          role={role}
          label={text}
          {...{ [state]: option === value }}
          onPress={() => onChange(option)}
          style={[
            styles.segment,
            isMany && styles.twoToARow,
            option === value && styles.chosenSegment,
          ]}
        >
          <Text variant="control" tone={option === value ? 'onPrimary' : 'secondary'} centred>
            {text}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

/** A small button or, with `isChosen`, one of a group of radios. */
export function Chip({ title, icon, isChosen, ...props }) {
  const styles = useStyles();
  return (
    <Tap
      label={title}
      {...(isChosen !== undefined && { role: 'radio', 'aria-checked': isChosen })}
      style={[styles.chip, isChosen && styles.chosenChip]}
      {...props}
    >
      {icon && <Icon name={icon} size="small" tone="primary" />}
      <Text variant="strong" tone={isChosen ? 'onPrimary' : 'text'}>
        {title}
      </Text>
    </Tap>
  );
}
