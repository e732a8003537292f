import { Tabs } from 'expo-router/js-tabs';
import { createContext, useContext, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AFTER_PAINT_MS } from '../../config/timing';
import { SHELL } from '../../constants/labels/common';
import { useDiary } from '../../context/diary';
import { ProfileScope, useProfile } from '../../context/profile';
import { CrashGuard } from './CrashGuard';
import { HomeHeader } from './HomeHeader';
import { HomeTabBar } from './HomeTabBar';

const styles = StyleSheet.create({
  fills: { flex: 1 },
  // In a browser the other tabs only lie underneath, where the keyboard would still reach them.
  behind: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});

// The router's own hooks tell of a new tab only after the render that shows it.
const ChosenTab = createContext(null);

/** The tabs that are out of sight follow a switch of child once it is on screen. */
function TabFrame({ name, children }) {
  const isChosen = useContext(ChosenTab) === name;
  const { household } = useDiary();
  const profile = useProfile();
  const [drawn, setDrawn] = useState(profile);
  if (drawn !== profile && (isChosen || !household.find(drawn.id))) setDrawn(profile);
  useEffect(() => {
    if (drawn === profile) return undefined;
    const timer = setTimeout(setDrawn, AFTER_PAINT_MS, profile);
    return () => clearTimeout(timer);
  }, [drawn, profile]);
  return (
    <View style={[styles.fills, !isChosen && styles.behind]}>
      <ProfileScope value={drawn}>
        <CrashGuard profileId={drawn.id}>{children}</CrashGuard>
      </ProfileScope>
    </View>
  );
}

const nameChosenTab = ({ state, children }) => (
  <ChosenTab value={state.routes[state.index].name}>{children}</ChosenTab>
);
const frameTab = ({ route, children }) => <TabFrame name={route.name}>{children}</TabFrame>;
const drawTabBar = (props) => <HomeTabBar {...props} />;
const TAB_OPTIONS = { headerShown: false };

export function HomeTabs() {
  return (
    <View style={styles.fills}>
      <HomeHeader />
      <Tabs
        screenOptions={TAB_OPTIONS}
        layout={nameChosenTab}
        screenLayout={frameTab}
        tabBar={drawTabBar}
      >
        {Object.keys(SHELL.tabs).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </View>
  );
}
