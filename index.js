import 'expo';
import { openEarly } from './hooks/opening';
import { loadTypefaces } from './hooks/useTypefaces';

// The database and the fonts load on other threads, so they start before the screens.
openEarly();
loadTypefaces();

require('expo-router/entry');
