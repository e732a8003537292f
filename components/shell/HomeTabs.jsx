import { Tabs } from 'expo-router/js-tabs';
import { createContext, startTransition, useContext, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DrawnAhead } from '../../context/drawnAhead';
import { HomeHeader } from './HomeHeader';
import { HomeTabBar, TABS } from './HomeTabBar';
import { KeyedByProfile } from './Stacks';

const TAB_NAMES = Object.keys(TABS);
/** The tabs behind the chosen one are drawn this far apart, after as long a wait. */
const TURN_MS = 200;

const styles = StyleSheet.create({
  fills: { flex: 1 },
  // In a browser the router only covers the other tabs, so the keyboard would still reach them.
  behind: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
});

// The router's own hooks name the chosen tab one render late, which would show it blank first.
const ChosenTab = createContext(null);

/** Draws a tab when it is chosen or, so that the first visit is quick, when its turn comes. */
function InTurn({ name, chosen, children }) {
  const isChosen = name === chosen;
  const [wasChosen, setWasChosen] = useState(isChosen);
  if (isChosen && !wasChosen) setWasChosen(true);
  const [hasTurnCome, setTurnCome] = useState(false);
  useEffect(() => {
    // The wait starts again for each chosen tab, and a transition gives way to a touch.
    const wait = (TAB_NAMES.indexOf(name) + 1) * TURN_MS;
    const timer = setTimeout(startTransition, wait, () => setTurnCome(true));
    return () => clearTimeout(timer);
  }, [name, chosen]);
  return <DrawnAhead value={!wasChosen}>{(wasChosen || hasTurnCome) && children}</DrawnAhead>;
}

function TabFrame({ name, children }) {
  const chosen = useContext(ChosenTab);
  return (
    <View style={[styles.fills, name !== chosen && styles.behind]}>
      <KeyedByProfile>
        <InTurn name={name} chosen={chosen}>
          {children}
        </InTurn>
      </KeyedByProfile>
    </View>
  );
}

const nameChosenTab = ({ state, children }) => (
  <ChosenTab value={state.routes[state.index].name}>{children}</ChosenTab>
);
const frameTab = ({ route, children }) => <TabFrame name={route.name}>{children}</TabFrame>;
const drawTabBar = (props) => <HomeTabBar {...props} />;
const TAB_OPTIONS = { headerShown: false, lazy: false };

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
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </View>
  );
}
