import { Platform, Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});

/** react-native-web lets Space press only what has the role of a button. */
const spaceKeyProps = (onPress) =>
  Platform.OS === 'web' && {
    onKeyDown(event) {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      onPress();
    },
  };

/** Whatever can be pressed: large enough for a thumb, named, and showing that it was. */
export function Tap({ role = 'button', label, style, ...props }) {
  const { disabled, onPress } = props;
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(role !== 'button' && !disabled && spaceKeyProps(onPress))}
      {...props}
    />
  );
}
