import { SHELL } from '../../constants/labels/common';
import { GuardedButton } from '../ui/GuardedButton';
import { Placeholder } from '../ui/Placeholder';
import { Centred } from './Centred';

/** Why the diary is not open. It is never erased without asking. */
export function OpeningProblem({ isInOtherTab, errorCode, tryAgain, startOver }) {
  if (isInOtherTab) {
    return (
      <Centred>
        <Placeholder icon="tab" title={SHELL.otherTabTitle} hint={SHELL.otherTabHint} />
      </Centred>
    );
  }
  return (
    <Centred>
      <Placeholder
        icon="error-outline"
        title={SHELL.openFailedTitle}
        hint={errorCode === 'newerDatabase' ? SHELL.newerHint : SHELL.openFailedHint}
        action={{ title: SHELL.tryAgain, onPress: tryAgain }}
      >
        <GuardedButton
          variant="plain"
          title={SHELL.startOver}
          asks={{
            title: SHELL.startOverTitle,
            message: SHELL.startOverMessage,
            confirmTitle: SHELL.startOverConfirm,
            onConfirm: startOver,
          }}
        />
      </Placeholder>
    </Centred>
  );
}
