import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SHELL } from '../../constants/labels/common';
import { useProfile } from '../../context/profile';
import { CrashGuard } from './CrashGuard';
import { HomeHeader } from './HomeHeader';
import { HomeTabBar } from './HomeTabBar';

const styles = StyleSheet.create({
  fills: { flex: 1 },
  // In a browser the other tabs only lie underneath, where the keyboard would still reach them.
  behind: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});

/** After a switch of child, a tab that is out of sight waits to be chosen before it draws again. */
function TabFrame({ name, children }) {
  const isChosen = useNavigationState(({ routes, index }) => routes[index].name === name);
  const { id } = useProfile();
  const [drawnFor, setDrawnFor] = useState(id);
  const shouldDraw = isChosen || drawnFor === id;
  if (drawnFor !== (shouldDraw ? id : null)) setDrawnFor(shouldDraw ? id : null);
  return (
    <View style={[styles.fills, !isChosen && styles.behind]}>
      {shouldDraw && <CrashGuard>{children}</CrashGuard>}
    </View>
  );
}

const frameTab = ({ route, children }) => <TabFrame name={route.name}>{children}</TabFrame>;
const drawTabBar = (props) => <HomeTabBar {...props} />;
const TAB_OPTIONS = { headerShown: false };

export function HomeTabs() {
  return (
    <View style={styles.fills}>
      <HomeHeader />
      <Tabs screenOptions={TAB_OPTIONS} screenLayout={frameTab} tabBar={drawTabBar}>
        {Object.keys(SHELL.tabs).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </View>
  );
}
