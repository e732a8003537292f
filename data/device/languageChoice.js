import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../../utils/store';

const KEY = 'language';

export const DEVICE_LANGUAGE = 'device';

/**
 * A language's code or `DEVICE_LANGUAGE`, and null until it is read. It is kept apart from the
 * diary's settings, since a diary that does not open must say so in that language.
 */
export const languageChoice = createStore(null);

export async function loadLanguageChoice() {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  languageChoice.set(stored ?? DEVICE_LANGUAGE);
}

export function chooseLanguage(choice) {
  languageChoice.set(choice);
  return AsyncStorage.setItem(KEY, choice);
}
