import { PATHS } from '../../constants/routes';
import { useLabels } from '../../context/language';
import { openPage } from '../../hooks/navigation';
import { Notice } from '../ui/Notice';

/** One of `useWithdrawals`, with a way to see its records. */
export function WithdrawalNotice({ withdrawal: { section, count, withdrawnAt } }) {
  const { WITHDRAWN } = useLabels();
  const action = { title: WITHDRAWN.show, onPress: () => openPage(PATHS.withdrawn(section)) };
  return (
    <Notice icon="history" accent="gold" action={action}>
      {WITHDRAWN.notice(section, count, withdrawnAt)}
    </Notice>
  );
}
