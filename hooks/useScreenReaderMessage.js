import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsDrawnAhead } from '../context/drawnAhead';

/** Has a phone's screen reader say a message as it appears. A browser goes by the role instead. */
export function useScreenReaderMessage(message) {
  const isAhead = useIsDrawnAhead();
  useEffect(() => {
    if (message && !isAhead) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isAhead]);
}
