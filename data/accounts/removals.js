import { yearsOf } from '../../utils/profiles';
import { scopeOfRemoval } from '../../utils/removals';
import { applyRemoval } from '../db/household';
import { files } from '../device/files';
import { pendingRemovals } from '../device/pendingRemovals';
import { isDiskFull } from '../Failure';
import { keepOnlySecretsOf } from './secrets';

/** Finishes, before anything shows, the removals that closing the app cut short. */
export async function finishRemovals(db) {
  const removals = await pendingRemovals.read();
  if (!removals.length) return;
  try {
    for (const removal of removals) await db.write((sql) => applyRemoval(sql, removal));
    await db.compact();
  } finally {
    // One that fails again stays on screen, where the user may go on using it.
    await pendingRemovals.save([]);
  }
}

async function deleteFilesOf({ profiles, students }) {
  const owners = [
    ...profiles.map(({ id }) => id),
    ...students.filter(({ staysOnDevice }) => !staysOnDevice).map(({ studentId }) => studentId),
  ];
  const isTheirs = (folder) => owners.includes(folder.split('/')[0]);
  await Promise.all((await files.listFolders()).filter(isTheirs).map(files.removeFolder));
}

export function createRemovals({ db, household, sessions, fileStore }) {
  const pending = new Set();
  // On a full disk the removal goes ahead without this record.
  const savePending = () => pendingRemovals.save([...pending]).catch(() => {});

  async function erase(removal) {
    const { profiles, activeId } = household.state.get();
    const scope = scopeOfRemoval(profiles, removal);
    if (scope.accountId) sessions.end(scope.accountId);
    // Deleting the year on screen leads to the same student's current one.
    const next = activeId === removal.profileId && yearsOf(profiles, household.active())[0];
    const deleteRows = () =>
      household.change(
        (sql) => applyRemoval(sql, removal),
        () => next?.id,
      );
    await deleteRows().catch(async (error) => {
      if (!isDiskFull(error)) throw error;
      // Deleting rows needs room for a journal. Deleting files needs none, and makes some.
      await deleteFilesOf(scope);
      await deleteRows();
    });
    // The next launch deletes any file or secret that is left over here.
    await Promise.allSettled([
      keepOnlySecretsOf(household.state.get().accounts),
      fileStore.sweep(),
      db.compact(),
    ]);
  }

  async function remove(removal) {
    pending.add(removal);
    await savePending();
    try {
      await sessions.inTurn(() => erase(removal));
    } finally {
      pending.delete(removal);
      await savePending();
    }
  }

  return {
    remove: (accountId) => remove({ accountId }),
    deleteProfile: (profileId) => remove({ profileId }),
  };
}
