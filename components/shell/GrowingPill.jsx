import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

/** The chosen tab's pill, which grows into place unless it `isStill`. */
export function GrowingPill({ isStill, style }) {
  const [scaleX] = useState(() => new Animated.Value(isStill ? 1 : 0.5));
  useEffect(() => {
    const growth = Animated.timing(scaleX, { toValue: 1, duration: 150, useNativeDriver: true });
    growth.start();
    return growth.stop;
  }, [scaleX]);
  return <Animated.View style={[style, { transform: [{ scaleX }] }]} />;
}
