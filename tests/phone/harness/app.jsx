// The app's real routes, with only what draws natively replaced.
import { act, fireEvent, render, screen } from '@testing-library/react-native/pure';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { TIMING } from '../../../config/timing';
import { afterThisTest } from './cleanups';
import { QUICK, signedIn } from './diary';
import { phone } from './phone';
import { eventually } from './waiting';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

// Android's date dialog stays open until the test answers it.
NativeModules.RNCDatePicker = {
  open: (request) => new Promise((answer) => phone.dialogs.push({ request, answer })),
};
for (const name of ['RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = {};
}

Object.assign(TIMING, QUICK);
// Answers come from a real database and server, at their own time.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

export const ROUTES = getMockContext('app');

export async function quit() {
  screen.unmount();
  await eventually(() => expect(phone.database?.open).toBeFalsy());
}

export function start(location = '/', routes = ROUTES) {
  render(<ExpoRoot context={routes} location={location} />);
  afterThisTest(quit);
}

/** Starts the app on a phone that has synced this account, and that does not sync by itself. */
export async function startSynced(credentials, routes) {
  const diary = await signedIn(credentials);
  await diary.preferences.changeSettings({ autoSync: false });
  await diary.close();
  start('/', routes);
  await find('button', 'Switch profile');
}

const textsOnScreen = () =>
  screen
    .queryAllByText(/\w/)
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));

const lastOf = (wanted, query) =>
  eventually(() => {
    const found = query().at(-1);
    if (!found) throw new Error(`No ${wanted}`);
    return found;
  }).catch(({ message }) => {
    throw new Error(`${message} among: ${textsOnScreen().join(' | ')}`);
  });

const startingWith = (name) => new RegExp(`^${name.replace(/[.+?()]/g, '\\$&')}($|,)`);

/** The control whose accessible name is `name`, or goes on after it. The topmost one wins. */
export const find = (role, name, options) =>
  lastOf(`${role} "${name}"`, () =>
    screen.queryAllByRole(role, { name: startingWith(name), ...options }),
  );

export const press = async (name, role = 'button') => void fireEvent.press(await find(role, name));
export const openTab = (name) => press(name, 'tab');
export const go = (path) => act(() => router.push(path));
export const see = (text) => lastOf(text, () => screen.queryAllByText(text));
export const labelled = (label) => lastOf(label, () => screen.queryAllByLabelText(label));
export const seeNo = (text) =>
  eventually(() => expect(screen.queryAllByText(text)).toHaveLength(0));

export const type = async (label, text) => fireEvent.changeText(await labelled(label), text);

export async function addAccount({ schoolCode, userCode, password, role }) {
  await press('Add account');
  await type('School code', schoolCode);
  await type('User code', userCode);
  await type('Password', password);
  await press(role === 'parent' ? 'Parent' : 'Student', 'radio');
  await press('Add account');
}
