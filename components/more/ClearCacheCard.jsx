import { useState } from 'react';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { showFailure, showToast } from '../../context/toasts';
import { useHousehold, useIsOffline } from '../../hooks/useStore';
import { displayName } from '../../utils/profiles';
import { Card } from '../ui/Card';
import { GuardedButton } from '../ui/GuardedButton';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Meta, Text } from '../ui/Text';

function UnconfirmedList({ unconfirmed }) {
  const { SETTINGS } = useWording();
  const { profiles } = useHousehold();
  return unconfirmed.map(({ profileId, sections }) => {
    const profile = profiles.find(({ id }) => id === profileId);
    return (
      profile && (
        <Column key={profileId}>
          <Text variant="strong">{displayName(profile)}</Text>
          <Meta>{SETTINGS.sectionList(sections)}</Meta>
        </Column>
      )
    );
  });
}

/** Clears what the register confirms. Erasing the rest is a second choice. */
export function ClearCacheCard() {
  const { SETTINGS } = useWording();
  const { clearCache } = useDiary();
  const isOffline = useIsOffline();
  const [isChecking, setChecking] = useState(false);
  const [unconfirmed, setUnconfirmed] = useState([]);

  async function clear(options) {
    const outcome = await clearCache(options);
    setUnconfirmed(outcome.unconfirmed);
    showToast(({ SETTINGS }) =>
      outcome.unconfirmed.length ? SETTINGS.notAllCleared : SETTINGS.cleared,
    );
  }

  // A slow register can take a minute, so the wait shows here and not in a dialog.
  function clearConfirmed() {
    setChecking(true);
    setUnconfirmed([]);
    clear()
      .catch(showFailure)
      .finally(() => setChecking(false));
  }

  return (
    <Card>
      <GuardedButton
        icon="delete"
        title={SETTINGS.clearCache}
        isBusy={isChecking}
        disabled={isChecking}
        asks={{
          title: SETTINGS.clearTitle,
          message: SETTINGS.clearMessage,
          children: isOffline && <Notice icon="cloud-off">{SETTINGS.clearOffline}</Notice>,
          confirmTitle: SETTINGS.clearConfirm,
          onConfirm: clearConfirmed,
        }}
      />
      <Meta>{isChecking ? SETTINGS.clearing : SETTINGS.clearHint}</Meta>
      {unconfirmed.length > 0 && (
        <>
          <Notice accent="gold">{SETTINGS.stayed}</Notice>
          <UnconfirmedList unconfirmed={unconfirmed} />
          <GuardedButton
            variant="danger"
            title={SETTINGS.eraseAnyway}
            asks={{
              title: SETTINGS.eraseTitle,
              message: SETTINGS.eraseMessage,
              children: <UnconfirmedList unconfirmed={unconfirmed} />,
              confirmTitle: SETTINGS.eraseConfirm,
              onConfirm: () => clear({ evenUnconfirmed: true }),
            }}
          />
        </>
      )}
    </Card>
  );
}
