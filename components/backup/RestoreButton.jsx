import { useState } from 'react';
import { useDiary } from '../../context/diary';
import { useWording } from '../../context/language';
import { showToast } from '../../context/toasts';
import { failureCode } from '../../data/Failure';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Picks a backup and restores it. A refusal stays under the button, to be read in full. */
export function RestoreButton() {
  const { BACKUP, FAILURES } = useWording();
  const { backup, preferences, sync } = useDiary();
  const [{ isBusy = false, isRestoring, failure }, setProgress] = useState({});

  async function restore() {
    const outcome = await backup.restore(() => setProgress({ isBusy: true, isRestoring: true }));
    if (!outcome) return;
    showToast(({ BACKUP }) => BACKUP.restored(outcome.savedAt));
    if (preferences.settings.get().autoSync) sync.syncEveryone({ asksForStudents: true });
  }

  function start() {
    setProgress({ isBusy: true });
    restore().then(
      () => setProgress({}),
      (error) => setProgress({ failure: failureCode(error) }),
    );
  }

  return (
    <>
      <Button
        icon="settings-backup-restore"
        title={BACKUP.restore}
        isBusy={isBusy}
        disabled={isBusy}
        onPress={start}
      />
      {isRestoring && (
        <Notice icon="hourglass-empty" isNews>
          {BACKUP.restoring}
        </Notice>
      )}
      {failure && (
        <Notice accent="bad" icon="error-outline">
          {FAILURES[failure]}
        </Notice>
      )}
    </>
  );
}
