import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useLabels } from '../../context/language';
import { setAllSeen } from '../../data/db/flags';
import { useNewsCounts } from '../../hooks/useSyncStatus';
import { useWrite } from '../../hooks/useWrite';
import { Spaced } from '../ui/List';
import { Notice } from '../ui/Notice';

/** Once shown it stays for the visit, or a row would slide under a finger that taps twice. */
export function UnreadNotice({ section, describe }) {
  const { COMMON, STATUS } = useLabels();
  const count = useNewsCounts()[section];
  const markAll = useWrite(setAllSeen);
  const [isShown, setShown] = useState(false);
  if (count && !isShown) setShown(true);
  useFocusEffect(useCallback(() => setShown(false), []));
  if (!isShown) return null;
  const action = {
    title: COMMON.markAllRead,
    disabled: !count,
    onPress: () => markAll({ section }),
  };
  return (
    <Spaced>
      <Notice icon="done-all" accent={count ? 'violet' : 'neutral'} action={action}>
        {count ? describe(count) : STATUS.nothingElseUnread}
      </Notice>
    </Spaced>
  );
}
