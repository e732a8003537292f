import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';
import { Pressable } from './elements';

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  disabled: { opacity: 0.5 },
});

/** Whatever can be pressed: large enough for a thumb, named, and showing that it was. */
export function Tap({ role = 'button', label, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={[styles.target, style, props.disabled && styles.disabled]}
      {...props}
    />
  );
}
