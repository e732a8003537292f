import { Platform } from 'react-native';
import { dayOf } from '../../utils/days';
import { pickBackup } from '../device/backupPicker';
import { shareFile } from '../device/sharing';
import { mergeBackup } from './mergeBackup';
import { readBackup } from './readBackup';
import { writeBackup } from './writeBackup';

const TYPE = 'application/zip';

export function createBackup({ db, household, preferences, sessions, fileStore, timing }) {
  let discardShared = async () => {};

  /** Keeps a shared file for a while, but not past the removal of a profile that is in it. */
  function keepForReceiver(path, profiles) {
    const discard = fileStore.hold(path);
    const isRemoved = ({ id }) => !household.find(id);
    const timer = setTimeout(() => discardShared(), timing.sharedBackupMs);
    const stopWatching = household.state.subscribe(
      () => profiles.some(isRemoved) && discardShared(),
    );
    discardShared = () => {
      clearTimeout(timer);
      stopWatching();
      // A file that stays is swept later.
      return discard().catch(() => {});
    };
  }

  /** Writes a backup and opens the share sheet. The database never names the file, so it is swept. */
  async function save() {
    await discardShared();
    const { profiles, activeId } = household.state.get();
    const choices = { settings: preferences.chosenSettings(), activeId };
    await fileStore.add(
      { owner: 'backup', name: `school-grade-diary-${dayOf(new Date())}.zip`, type: TYPE },
      (append) => db.read((sql) => writeBackup(sql, append, choices)),
      async (path) => {
        await shareFile({ path, type: TYPE });
        // There the receiving app reads the file after the share sheet has closed.
        if (Platform.OS === 'android') keepForReceiver(path, profiles);
      },
    );
  }

  /** Lets the user pick a backup, and merges it. Gives when it was saved, or null if none was picked. */
  async function restore(onPicked) {
    const bytes = await pickBackup();
    if (!bytes) return null;
    onPicked?.();
    const backup = await readBackup(bytes);
    const activeInBackup = (profileIds) =>
      household.active() ? null : profileIds[backup.years.findIndex((year) => year.isActive)];
    try {
      await sessions.inTurn(() =>
        household.change((sql) => mergeBackup(sql, backup), activeInBackup),
      );
    } finally {
      await fileStore.sweep().catch(() => {});
    }
    // The diary is restored by now. Settings that cannot be stored hold until the app closes.
    await preferences.adoptSettings(backup.settings).catch(() => {});
    return { savedAt: backup.savedAt };
  }

  return { save, restore, close: () => discardShared() };
}
