import { Pressable as NativePressable, StyleSheet } from 'react-native';

export { Text, Text as TextPart, View } from 'react-native';

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

export function Pressable({ style, ...props }) {
  return <NativePressable style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />;
}
