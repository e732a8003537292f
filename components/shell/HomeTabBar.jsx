import { useState } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../context/appearance';
import { useWording } from '../../context/language';
import { tapFeedback } from '../../data/device/haptics';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useNewsCounts } from '../../hooks/useSyncStatus';
import { ICON_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { sumOf } from '../../utils/lists';
import { accessibleName } from '../../utils/phrases';
import { CountBadge } from '../ui/Accented';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { GrowingPill } from './GrowingPill';

/** The tabs in their order, by the name of their route. A badge counts the news of `sections`. */
export const TABS = {
  index: { label: 'grades', icon: 'grade', sections: ['grades'] },
  agenda: { label: 'agenda', icon: 'event-note', sections: ['homework'] },
  attendance: { label: 'attendance', icon: 'how-to-reg', sections: ['attendance'] },
  notes: { label: 'notes', icon: 'feedback', sections: ['notes'], saysUnread: true },
  more: {
    label: 'more',
    icon: 'grid-view',
    sections: ['reportCards', 'communications'],
    saysUnread: true,
  },
};

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.cardHigh,
    backgroundColor: palette.cardLow,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  icon: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: {
    position: 'absolute',
    width: 64,
    height: 32,
    borderRadius: RADIUS.card,
    backgroundColor: palette.chosen,
  },
  // Beside the icon, so that it never hides it.
  badge: { position: 'absolute', top: SPACE.xs, left: '50%', marginLeft: ICON_SIZE.large / 2 - 1 },
}));

function TabButton({ name, isChosen, count, navigation }) {
  const { COMMON, SHELL } = useWording();
  const styles = useStyles();
  const { label, icon, saysUnread } = TABS[name];
  const describe = saysUnread ? COMMON.unreadCount : COMMON.newCount;
  const [wasTapped, setTapped] = useState(false);
  const isStill = useReducedMotion() || !wasTapped;
  const choose = () => {
    setTapped(true);
    tapFeedback();
    navigation.navigate(name);
  };
  return (
    <Tap
      role="tab"
      label={accessibleName(SHELL.tabs[label], count > 0 && describe(COMMON.badge(count)))}
      aria-selected={isChosen}
      onPress={choose}
      style={styles.tab}
    >
      <View style={styles.icon}>
        {isChosen && <GrowingPill isStill={isStill} style={styles.pill} />}
        <Icon name={icon} tone={isChosen ? 'onChosen' : 'secondary'} />
      </View>
      <Text variant="compactBold" tone={isChosen ? 'text' : 'secondary'}>
        {SHELL.tabs[label]}
      </Text>
      <CountBadge count={count} style={styles.badge} />
    </Tap>
  );
}

export function HomeTabBar({ state, navigation, insets }) {
  const news = useNewsCounts();
  return (
    <View role="tablist" style={[useStyles().bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => (
        <TabButton
          key={name}
          name={name}
          isChosen={index === state.index}
          count={sumOf(TABS[name].sections, (section) => news[section])}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
