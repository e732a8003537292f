import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../../utils/store';

const SETTINGS_KEY = 'settings';
const ACTIVE_PROFILE_KEY = 'activeProfile';
const DEFAULT_SETTINGS = { autoSync: true, averageMethod: 'weighted', opensOnFamily: false };

export async function loadPreferences() {
  const [stored, activeId] = await Promise.all(
    [SETTINGS_KEY, ACTIVE_PROFILE_KEY].map((key) => AsyncStorage.getItem(key)),
  );
  const settings = createStore({ ...DEFAULT_SETTINGS, ...JSON.parse(stored) });
  return {
    settings,
    activeId,
    changeSettings(change) {
      settings.set({ ...settings.get(), ...change });
      return AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings.get()));
    },
    saveActiveId: async (id) =>
      id
        ? AsyncStorage.setItem(ACTIVE_PROFILE_KEY, id)
        : AsyncStorage.removeItem(ACTIVE_PROFILE_KEY),
  };
}
