import { Platform, Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});

/** In a browser, Space presses a button, but not a tab, a radio, a checkbox or a switch. */
const pressOnSpace = ({ onPress, disabled }) => ({
  onKeyDown(event) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!disabled && !event.repeat) onPress?.(event);
  },
});

/** Whatever can be pressed: large enough for a thumb, named, and showing that it was. */
export function Tap({ role = 'button', label, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...(Platform.OS === 'web' && role !== 'button' && pressOnSpace(props))}
      {...props}
    />
  );
}
