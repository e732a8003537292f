import { COMMON } from '../../constants/labels/common';
import { setAllSeen } from '../../data/db/flags';
import { useNewsCounts } from '../../hooks/useSyncStatus';
import { useWrite } from '../../hooks/useWrite';
import { Spaced } from '../ui/List';
import { Notice } from '../ui/Notice';

export function UnreadNotice({ section, describe }) {
  const count = useNewsCounts()[section];
  const markAll = useWrite(setAllSeen);
  if (!count) return null;
  const action = { title: COMMON.markAllRead, onPress: () => markAll({ section }) };
  return (
    <Spaced>
      <Notice icon="done-all" accent="violet" action={action}>
        {describe(count)}
      </Notice>
    </Spaced>
  );
}
