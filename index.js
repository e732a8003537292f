import 'expo';
import { openEarly } from './hooks/opening';

// SQLite works on another thread, so the diary opens while the screens load.
openEarly();

require('expo-router/entry');
