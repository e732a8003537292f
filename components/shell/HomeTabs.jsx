import { Tabs } from 'expo-router/js-tabs';
import { createContext, useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { HomeHeader } from './HomeHeader';
import { HomeTabBar, TABS } from './HomeTabBar';
import { KeyedByProfile } from './Stacks';

const styles = StyleSheet.create({
  fills: { flex: 1 },
  // In a browser the router only covers the other tabs, so the keyboard would still reach them.
  behind: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});

// The router's own hooks name the chosen tab one render late, which would show it blank first.
const ChosenTab = createContext(null);

function TabFrame({ name, children }) {
  const isChosen = useContext(ChosenTab) === name;
  return (
    <View style={[styles.fills, !isChosen && styles.behind]}>
      <KeyedByProfile>{children}</KeyedByProfile>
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
        {Object.keys(TABS).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </View>
  );
}
