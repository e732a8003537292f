import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/**
 * While it `isOn`, the browser's own Reload asks first too, and so does its Back where the browser
 * has the Navigation API. The router lets both pass.
 */
export function useBrowserExits(isOn) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isOn) return undefined;
    const pageKey = window.navigation?.currentEntry.key;
    function goBackInApp(event) {
      const isLeaving = event.navigationType === 'traverse' && event.destination.key !== pageKey;
      if (!isLeaving || !event.cancelable || !navigation.isFocused()) return;
      event.preventDefault();
      navigation.goBack();
    }
    const listening = new AbortController();
    const { signal } = listening;
    window.navigation?.addEventListener('navigate', goBackInApp, { signal });
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
    return () => listening.abort();
  }, [isOn, navigation]);
}
