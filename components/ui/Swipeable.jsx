// The library's index and its GestureDetector load all of reanimated, which a swipe does not need.
import { StyleSheet, View } from 'react-native';
import GestureRoot from 'react-native-gesture-handler/src/components/GestureHandlerRootView';
import { PanGestureHandler } from 'react-native-gesture-handler/src/handlers/PanGestureHandler';

const SIDEWAYS = [-30, 30];
/** A finger that first moves this far up or down is scrolling the list. */
const UP_OR_DOWN = [-20, 20];

const styles = StyleSheet.create({ fitsContent: { flexGrow: 0 } });

/** Calls `onSwipe` with 1 for a swipe to the left, and with -1 for one to the right. */
export function Swipeable({ onSwipe, ...props }) {
  return (
    <GestureRoot style={styles.fitsContent}>
      <PanGestureHandler
        testID="swipe"
        touchAction="pan-y"
        activeOffsetX={SIDEWAYS}
        failOffsetY={UP_OR_DOWN}
        onEnded={({ nativeEvent }) => onSwipe(nativeEvent.translationX < 0 ? 1 : -1)}
      >
        <View {...props} />
      </PanGestureHandler>
    </GestureRoot>
  );
}
