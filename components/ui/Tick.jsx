import { StyleSheet } from 'react-native';
import BouncyCheckbox from 'react-native-bouncy-checkbox';
import { usePalette } from '../../context/appearance';
import { tapFeedback } from '../../data/device/haptics';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SPACE } from '../../theme/metrics';
import { Icon } from './Icon';
import { Tap } from './Tap';

const NO_BOUNCE = { bounceEffectIn: 1, bounceVelocityIn: 0, bounceVelocityOut: 0 };

const styles = StyleSheet.create({
  row: { gap: SPACE.md },
  alone: { justifyContent: 'center' },
  ring: { borderWidth: 2 },
});

/** A checkbox. Its children are part of the target, and `label` must hold their text. */
export function Tick({ label, isChecked, onToggle, children, style, ...props }) {
  const { primary } = usePalette();
  const stillness = useReducedMotion() && NO_BOUNCE;
  const toggle = () => {
    tapFeedback();
    onToggle();
  };
  return (
    <BouncyCheckbox
      TouchableComponent={Tap}
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      isChecked={isChecked}
      useBuiltInState={false}
      onPress={toggle}
      fillColor={primary}
      innerIconStyle={styles.ring}
      iconComponent={isChecked ? <Icon name="check" size="small" tone="onPrimary" /> : <></>}
      textComponent={children ?? <></>}
      style={[children ? styles.row : styles.alone, style]}
      {...stillness}
      {...props}
    />
  );
}
