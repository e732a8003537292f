import { useState } from 'react';
import { useWording } from '../../context/language';
import { Button } from '../ui/Button';
import { GuardedButton } from '../ui/GuardedButton';
import { Placeholder } from '../ui/Placeholder';
import { Centred } from './Centred';

/** After these the diary is whole, and will open without being erased. */
const PASSING_PROBLEMS = ['upgradeFailed', 'diskFull'];

function StartOver({ isLastResort, onConfirm }) {
  const { OPENING } = useWording();
  const [isWanted, setWanted] = useState(false);
  if (isLastResort && !isWanted) {
    return <Button variant="plain" title={OPENING.otherOptions} onPress={() => setWanted(true)} />;
  }
  return (
    <GuardedButton
      variant="plain"
      title={OPENING.startOver}
      asks={{
        title: OPENING.startOverTitle,
        message: OPENING.startOverMessage,
        confirmTitle: OPENING.startOverConfirm,
        onConfirm,
      }}
    />
  );
}

/** Why the diary is not open. It is never erased without asking. */
export function OpeningProblem({ isInOtherTab, errorCode, tryAgain, startOver }) {
  const { OPENING, SHELL } = useWording();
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
        title={OPENING.title}
        hint={OPENING.reasons[errorCode] ?? OPENING.reasons.unexpected}
        action={{ title: SHELL.tryAgain, onPress: tryAgain }}
      >
        <StartOver isLastResort={PASSING_PROBLEMS.includes(errorCode)} onConfirm={startOver} />
      </Placeholder>
    </Centred>
  );
}
