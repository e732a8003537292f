import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** New rows take a moment to be measured, and rows that fly past have not been in view. */
const SETTLE_MS = 80;

function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppInFront = () => AppState.currentState !== 'background';

/**
 * Calls `onItemsInView` with the rows that the user can see, when they change and when the screen
 * comes back. Gives the function that the list calls with its first row in view and their count.
 */
export function useItemsInView(rows, onItemsInView) {
  const [first, setFirst] = useState(0);
  const [count, setCount] = useState(0);
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(watchAppState, isAppInFront);
  const isWatched = Boolean(onItemsInView) && isFocused && isInFront;

  const report = useEffectEvent(() => onItemsInView(rows.slice(first, first + count)));
  useEffect(() => {
    if (!isWatched) return undefined;
    const timer = setTimeout(report, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isWatched, rows, first, count]);

  function setRange(firstInView, countInView) {
    setFirst(firstInView);
    setCount(countInView);
  }
  return onItemsInView && setRange;
}
