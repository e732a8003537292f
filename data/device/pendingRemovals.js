import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'pendingRemovals';

/** Removals that the user has confirmed. They are kept apart from the database, which may be busy. */
export const pendingRemovals = {
  read: async () => JSON.parse((await AsyncStorage.getItem(KEY)) ?? '[]'),
  save: (removals) =>
    removals.length
      ? AsyncStorage.setItem(KEY, JSON.stringify(removals))
      : AsyncStorage.removeItem(KEY),
};
