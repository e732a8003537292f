import { useSyncExternalStore } from 'react';
import { useDiary } from '../context/diary';

const whole = (value) => value;

/** A store's value. `select` must give a primitive or a part of the value, never a new object. */
export function useStore(store, select = whole) {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}

export const useHousehold = (select) => useStore(useDiary().household.state, select);

export const useSetting = (name) => useStore(useDiary().preferences.settings, (all) => all[name]);

export const useIsOffline = () => useStore(useDiary().connection.isOffline);
