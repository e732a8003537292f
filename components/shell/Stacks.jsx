import { Stack } from 'expo-router';
import { useProfile } from '../../context/profile';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { CrashGuard } from './CrashGuard';

/** Starts afresh for another profile, so no row, typed text or choice crosses to another child. */
export function KeyedByProfile({ children }) {
  return <CrashGuard key={useProfile().id}>{children}</CrashGuard>;
}

const guardScreen = ({ children }) => <CrashGuard>{children}</CrashGuard>;
const keyScreenByProfile = ({ children }) => <KeyedByProfile>{children}</KeyedByProfile>;

/** A stack of pages, each of which draws its own header. */
export function Pages({ screenLayout = guardScreen, children }) {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack screenOptions={{ headerShown: false, animation }} screenLayout={screenLayout}>
      {children}
    </Stack>
  );
}

export function StudentPages() {
  return <Pages screenLayout={keyScreenByProfile} />;
}
