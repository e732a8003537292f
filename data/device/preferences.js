import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../../utils/store';

const SETTINGS_KEY = 'settings';
const ACTIVE_PROFILE_KEY = 'activeProfile';
const DEFAULT_SETTINGS = { autoSync: true, averageMethod: 'weighted', opensOnFamily: false };

export async function loadPreferences() {
  const [stored, activeId] = await Promise.all(
    [SETTINGS_KEY, ACTIVE_PROFILE_KEY].map((key) => AsyncStorage.getItem(key)),
  );
  /** Only what the user has set is stored, so that a backup can fill in the rest. */
  let chosen = { ...JSON.parse(stored) };
  const settings = createStore({ ...DEFAULT_SETTINGS, ...chosen });

  function choose(all) {
    chosen = all;
    settings.set({ ...DEFAULT_SETTINGS, ...chosen });
    return AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(chosen));
  }

  return {
    settings,
    activeId,
    chosenSettings: () => chosen,
    changeSettings: (change) => choose({ ...chosen, ...change }),
    adoptSettings: (others) => choose({ ...others, ...chosen }),
    saveActiveId: async (id) =>
      id
        ? AsyncStorage.setItem(ACTIVE_PROFILE_KEY, id)
        : AsyncStorage.removeItem(ACTIVE_PROFILE_KEY),
  };
}
