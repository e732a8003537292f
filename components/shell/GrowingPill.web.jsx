import { StyleSheet, View } from 'react-native';

// In a browser `Animated` would render every frame.
const styles = StyleSheet.create({
  grows: { animationKeyframes: { from: { transform: 'scaleX(0.5)' } }, animationDuration: '150ms' },
});

export function GrowingPill({ isStill, style }) {
  return <View style={[style, !isStill && styles.grows]} />;
}
