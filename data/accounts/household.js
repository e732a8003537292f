import { activeProfileOf } from '../../utils/profiles';
import { createStore } from '../../utils/store';
import { readHousehold } from '../db/household';
import { finishRemovals } from './removals';

const keepIfEqual = (previous, next) =>
  JSON.stringify(previous) === JSON.stringify(next) ? previous : next;

/** The accounts and profiles, held in memory so that a switch waits for nothing. */
export async function loadHousehold({ db, preferences }) {
  // A full disk must not keep the diary from opening.
  await finishRemovals(db).catch(() => {});
  const state = createStore({ ...(await db.read(readHousehold)), activeId: preferences.activeId });
  const active = () => activeProfileOf(state.get().profiles, state.get().activeId);
  let savedId = preferences.activeId;

  function publish(change) {
    const next = { ...state.get(), ...change };
    next.activeId = activeProfileOf(next.profiles, next.activeId)?.id ?? null;
    state.set(keepIfEqual(state.get(), next));
    if (next.activeId === savedId) return undefined;
    savedId = next.activeId;
    // Unsaved, the choice still holds, and the next change tries again.
    return preferences.saveActiveId(savedId).catch(() => (savedId = undefined));
  }

  /** Runs a transaction and shows its outcome. `chooseActive` may name a profile to move to. */
  async function change(work, chooseActive = () => null) {
    const { result, loaded } = await db.write(async (sql) => ({
      result: await work(sql),
      loaded: await readHousehold(sql),
    }));
    await publish({ ...loaded, activeId: chooseActive(result) ?? active()?.id });
    return result;
  }

  // The saved choice may be missing, as after a restored backup, or name a removed profile.
  publish({});

  return {
    state,
    active,
    change,
    find: (profileId) => state.get().profiles.find((profile) => profile.id === profileId),
    findAccount: (accountId) => state.get().accounts.find((account) => account.id === accountId),
    activate: (activeId) => publish({ activeId }),
    reload: async () => publish(await db.read(readHousehold)),
  };
}
