import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { FONT_FILES } from '../theme/fontFiles';
import { createStore } from '../utils/store';
import { useStore } from './useStore';

const isSettled = createStore(false);
let loading;

/** If they fail to load, the system's font stands in. */
export function loadTypefaces() {
  loading ??= Promise.allSettled([loadAsync(FONT_FILES)]).then(() => isSettled.set(true));
}

/** Whether text can be drawn: a phone measures it once, with the font that it has at the time. */
export function useTypefaces() {
  useEffect(loadTypefaces, []);
  return useStore(isSettled);
}
