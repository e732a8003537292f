import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { AFTER_PAINT_MS } from '../../config/timing';
import { usePalette } from '../../context/appearance';
import { useDiary } from '../../context/diary';
import { ProfileScope } from '../../context/profile';
import { showToast } from '../../context/toasts';
import { keepAppOffline } from '../../data/device/offlineShell';
import { useHousehold } from '../../hooks/useStore';
import { useEndOfLaunch } from '../family/StartPage';
import { Pages } from './Stacks';

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/** Starts syncing and the rest of the background work, once the first screen is painted. */
function useDiaryServices() {
  const diary = useDiary();
  useEffect(() => {
    const start = () => {
      diary.start();
      diary.notifications.register();
      keepAppOffline();
    };
    const timer = setTimeout(start, AFTER_PAINT_MS);
    const stopListening = diary.notifications.onMessage(() =>
      showToast(({ SETTINGS }) => SETTINGS.testMessage),
    );
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [diary]);
}

/** A route in one of the groups needs a profile. One outside them is open to everyone. */
export function Navigator() {
  useDiaryServices();
  useEndOfLaunch();
  const profile = useHousehold(useDiary().household.active);
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: usePalette().page } };
  return (
    <ThemeProvider value={theme}>
      <ProfileScope value={profile}>
        <Pages>
          <Stack.Protected guard={Boolean(profile)}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="(student)" />
            <Stack.Screen name="(household)" />
            <Stack.Screen name="(sheets)" options={SHEET_OPTIONS} />
          </Stack.Protected>
          <Stack.Protected guard={!profile}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
        </Pages>
      </ProfileScope>
    </ThemeProvider>
  );
}
