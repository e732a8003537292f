import { useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { FALLBACK_LANGUAGE, labelsOf, LANGUAGES } from '../constants/labels/languages';
import { languageChoice } from '../data/device/languageChoice';
import { declareLanguage } from '../data/device/pageLanguage';

const LanguageContext = createContext(FALLBACK_LANGUAGE);

/** The first language that the app has, of the one chosen in Settings and then the device's. */
export function LanguageProvider({ children }) {
  const choice = useSyncExternalStore(languageChoice.subscribe, languageChoice.get);
  const wanted = [choice, ...useLocales().map((locale) => locale.languageCode)];
  const language = wanted.find((code) => LANGUAGES.includes(code)) ?? FALLBACK_LANGUAGE;
  useEffect(() => declareLanguage(language), [language]);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export const useLanguage = () => useContext(LanguageContext);

/** Every word, date and number format of the language in use. */
export const useWording = () => labelsOf(useLanguage());
