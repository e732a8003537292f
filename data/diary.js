import { TIMING } from '../config/timing';
import { createAccounts } from './accounts/accounts';
import { loadHousehold } from './accounts/household';
import { createParent } from './accounts/parent';
import { createSessions } from './accounts/sessions';
import { createStudents } from './accounts/students';
import { createRegisterApi } from './api/register';
import { createBackup } from './backup/backup';
import { clearConfirmed } from './cache';
import { openDatabase } from './db/database';
import { discardPickedBackups } from './device/backupPicker';
import { watchConnection } from './device/connection';
import { createNotificationChannel } from './device/NotificationChannel';
import { discardPickersCopies } from './device/photos';
import { loadPreferences } from './device/preferences';
import { createDocuments } from './documents/documents';
import { createFileStore } from './documents/fileStore';
import { settleEveryYear } from './records/settleYear';
import { startAutoSync } from './sync/autoSync';
import { createSync } from './sync/sync';

/** Opens everything that the device holds. Nothing touches the network before `start`. */
export async function openDiary({ timing = TIMING } = {}) {
  const [db, preferences] = await Promise.all([openDatabase(), loadPreferences()]);
  const parts = { db, preferences, timing, api: createRegisterApi(timing) };
  parts.household = await loadHousehold(parts).catch(async (error) => {
    await db.close();
    throw error;
  });
  parts.connection = await watchConnection();
  parts.fileStore = createFileStore(parts);
  parts.sessions = createSessions({
    ...parts,
    onNewProfiles: (profileIds) => profileIds.forEach(parts.sync.syncProfile),
  });
  parts.documents = createDocuments(parts);
  parts.sync = createSync(parts);
  const { household, connection, fileStore, sessions, documents, sync } = parts;
  const accounts = createAccounts(parts);
  const backup = createBackup(parts);
  let stopAutoSync;

  return {
    db,
    preferences,
    household,
    connection,
    accounts,
    backup,
    documents,
    sync,
    students: createStudents(parts),
    parent: createParent(parts),
    notifications: createNotificationChannel(),

    async start() {
      stopAutoSync ??= startAutoSync(parts);
      // A locked keychain or a full disk only puts this off until the next launch.
      await Promise.allSettled([
        accounts.tidyUp(),
        db.write(settleEveryYear, { isBackground: true }).finally(fileStore.sweep),
        discardPickersCopies(),
        discardPickedBackups(),
      ]);
    },

    clearCache: (options) => clearConfirmed(parts, options),

    async close() {
      stopAutoSync?.();
      connection.stop();
      sessions.close();
      await backup.close();
      await Promise.all(Object.values(sync.jobs.get()).map((job) => job?.done));
      await db.close();
    },
  };
}
