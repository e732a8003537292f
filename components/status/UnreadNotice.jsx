import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useWording } from '../../context/language';
import { setAllSeen } from '../../data/db/flags';
import { useNewsCounts } from '../../hooks/useSyncStatus';
import { useWrite } from '../../hooks/useWrite';
import { Spaced } from '../ui/List';
import { Notice } from '../ui/Notice';

/**
 * Counts what is new, if that `isNeeded`. Once shown it keeps its room for the visit, or a row would
 * slide under a finger that taps twice.
 */
export function UnreadNotice({ section, describe, isNeeded = true }) {
  const { COMMON, STATUS } = useWording();
  const count = useNewsCounts()[section];
  const markAll = useWrite(setAllSeen);
  const [isShown, setShown] = useState(false);
  const [minHeight, setMinHeight] = useState(0);
  if (count && isNeeded && !isShown) setShown(true);
  useFocusEffect(useCallback(() => setShown(false), []));
  if (!isShown) return null;
  const action = { title: COMMON.markAllRead, onPress: () => markAll({ section }) };
  return count ? (
    <Spaced onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}>
      <Notice icon="done-all" accent="violet" action={action}>
        {describe(count)}
      </Notice>
    </Spaced>
  ) : (
    <View style={{ minHeight }}>
      <Spaced>
        <Notice icon="done-all" accent="good">
          {STATUS.allRead}
        </Notice>
      </Spaced>
    </View>
  );
}
