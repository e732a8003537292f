import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { AFTER_PAINT_MS } from '../../config/timing';
import { usePalette } from '../../context/appearance';
import { useDiary } from '../../context/diary';
import { ProfileScope } from '../../context/profile';
import { SETTINGS } from '../../constants/labels/more';
import { showToast } from '../../context/toasts';
import { keepAppOffline } from '../../data/device/offlineShell';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useHousehold } from '../../hooks/useStore';
import { CrashGuard } from './CrashGuard';

const SHEETS = ['switcher', 'years'];
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};
const HOUSEHOLD_PAGES = ['family', 'accounts', 'sign-in', 'settings'];
const STUDENT_PAGES = [
  'profile',
  'subject',
  'report-cards',
  'communications',
  'communication',
  ...['lesson', 'subjects', 'subject', 'missed', 'revise', 'saved'].map(
    (page) => `lessons/${page}`,
  ),
];
const OPEN_PAGES = ['welcome', 'add-account', '+not-found'];

function ScreenFrame({ name, children }) {
  const profile = useHousehold(useDiary().household.active);
  if (!profile && !OPEN_PAGES.includes(name)) return null;
  return (
    <ProfileScope value={profile}>
      {/* A student's page starts afresh for another student, so no typed text or choice crosses over. */}
      <CrashGuard key={STUDENT_PAGES.includes(name) && profile.id}>{children}</CrashGuard>
    </ProfileScope>
  );
}

const frameScreen = ({ route, children }) => (
  <ScreenFrame name={route.name}>{children}</ScreenFrame>
);

/** The first screen needs no service, so it is painted before they start. */
function useDiaryServices() {
  const diary = useDiary();
  useEffect(() => {
    const start = () => {
      diary.start();
      diary.notifications.register();
      keepAppOffline();
    };
    const timer = setTimeout(start, AFTER_PAINT_MS);
    const stopListening = diary.notifications.onMessage(() => showToast(SETTINGS.testMessage));
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [diary]);
}

export function Navigator() {
  useDiaryServices();
  const hasProfile = useHousehold(({ profiles }) => profiles.length > 0);
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: usePalette().page } };
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation }} screenLayout={frameScreen}>
        <Stack.Protected guard={hasProfile}>
          {['(tabs)', ...HOUSEHOLD_PAGES, ...STUDENT_PAGES].map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {SHEETS.map((name) => (
            <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Screen name="add-account" />
      </Stack>
    </ThemeProvider>
  );
}
