import { useRef } from 'react';

const SWIPE_DISTANCE = 30;

/** Props for a view that calls `onSwipe` with 1 for a swipe to the left, and -1 to the right. */
export function useSidewaysSwipe(onSwipe) {
  const start = useRef(null);
  return {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      start.current = { pageX, pageY };
      return false;
    },
    onMoveShouldSetResponderCapture: ({ nativeEvent: { pageX, pageY } }) =>
      Math.abs(pageX - start.current?.pageX) >
      Math.max(SWIPE_DISTANCE, 2 * Math.abs(pageY - start.current?.pageY)),
    onResponderRelease: ({ nativeEvent }) =>
      onSwipe(nativeEvent.pageX < start.current.pageX ? 1 : -1),
  };
}
