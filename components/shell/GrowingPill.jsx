import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

const GROWTH = { toValue: 1, duration: 150, useNativeDriver: Platform.OS !== 'web' };

/** The chosen tab's pill, which grows into place unless it `isStill`. */
export function GrowingPill({ isStill, style }) {
  const [scaleX] = useState(() => new Animated.Value(isStill ? 1 : 0.5));
  useEffect(() => {
    const growth = Animated.timing(scaleX, GROWTH);
    growth.start();
    return growth.stop;
  }, [scaleX]);
  return <Animated.View style={[style, { transform: [{ scaleX }] }]} />;
}
