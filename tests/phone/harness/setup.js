import { setMaxListeners } from 'node:events';
import { format } from 'node:util';
import { AppState, Share } from 'react-native';
import { FileSystem } from './fileSystem';
import { phoneFetch } from './network';
import { discardPhone, newPhone, phone } from './phone';
import { ExpoSecureStore } from './services';
import { ExpoSQLite } from './sqlite';
import { runCleanups } from './cleanups';

const NATIVE_MODULES = { ExpoSQLite, FileSystem, ExpoSecureStore };
const core = require('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = (name) => NATIVE_MODULES[name] ?? requireNativeModule(name);

jest.mock('@react-native-async-storage/async-storage', () => require('./services').asyncStorage);
jest.mock('@react-native-community/netinfo', () => require('./services').netInfo);
jest.mock('expo-crypto', () => require('./services').crypto);
jest.mock('expo-document-picker', () => require('./services').documentPicker);
jest.mock('expo-image-picker', () => require('./services').imagePicker);
jest.mock('expo-intent-launcher', () => require('./services').intentLauncher);
jest.mock('expo-sharing', () => require('./services').sharing);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'standalone', expoConfig: require('../../../app.json').expo },
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});
// Only Metro has `require.context`.
jest.mock('../../../data/readFiles', () => ({
  readFiles: require('expo-router/build/testing-library/mock-config').getMockContext('data/reads'),
}));
jest.mock('../../../constants/labels/languageFiles', () => ({
  languageFiles: require('expo-router/build/testing-library/require-context-ponyfill').default(
    require('node:path').resolve('constants/labels'),
    true,
    /\/(index\.js|language\.json)$/,
  ),
}));
// In development, expo-sqlite would look for the bundler's debugger.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => null }));

process.env.EXPO_PUBLIC_API_URL = globalThis.host.url;
// Only Node warns when many requests share one abort signal.
setMaxListeners(0);
globalThis.fetch = phoneFetch;
globalThis.performance = globalThis.host.performance;

Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
AppState.addEventListener = (event, listener) => {
  if (event === 'change') phone.appStateListeners.add(listener);
  return { remove: () => phone.appStateListeners.delete(listener) };
};
Share.share = async (content) => phone.shared.push(content);
for (const level of ['debug', 'log', 'info', 'warn', 'error']) {
  console[level] = (...parts) => phone.consoleLines.push(format(...parts));
}

newPhone();
beforeEach(async () => {
  newPhone();
  await globalThis.host.controls.reset();
});
afterEach(async () => {
  await runCleanups();
  // A warning is a fault, and a log line could hold a secret.
  expect(phone.consoleLines.map((line) => line.slice(0, 600))).toEqual([]);
});
afterAll(discardPhone);
