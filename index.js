import 'expo';
import { openEarly } from './hooks/opening';

// SQLite works on another thread, so the diary opens while the screens load.
openEarly();

if (process.env.EXPO_OS === 'web') import('expo-router/entry');
else require('expo-router/entry');
