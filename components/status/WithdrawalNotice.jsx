import { PATHS } from '../../constants/routes';
import { useWording } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { Notice } from '../ui/Notice';

/** One of `useWithdrawals`, with a way to see its records. */
export function WithdrawalNotice({ withdrawal: { section, count, withdrawnAt } }) {
  const { WITHDRAWN } = useWording();
  const action = { title: WITHDRAWN.show, onPress: () => openPage(PATHS.withdrawn(section)) };
  return (
    <Notice icon="history" accent="gold" action={action}>
      {WITHDRAWN.notice(section, count, withdrawnAt)}
    </Notice>
  );
}
