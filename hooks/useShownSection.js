import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { shownSection } from '../context/shownSection';

/** Tells the header which section this tab shows. */
export function useShownSection(section) {
  useFocusEffect(useCallback(() => shownSection.set(section), [section]));
}
