import { screen } from '@testing-library/react-native/pure';
import { PATHS } from '../../../constants/routes';
import { addAccount, find, go, press, see, seeNo, start, startSynced, type } from '../harness/app';
import { phone } from '../harness/phone';
import { controls, fillRegisters, PARENT, requestsTo } from '../harness/register';
import { eventually } from '../harness/waiting';

beforeEach(fillRegisters);

const signInIsWaiting = () =>
  eventually(async () => expect(await requestsTo('login')).toHaveLength(1));
const signInIsCancelled = () =>
  eventually(() =>
    expect(phone.requests.findLast(({ url }) => url.endsWith('login')).signal.aborted).toBe(true),
  );

test('Welcome names the platform, and a demo sign-in fills the form', async () => {
  start();
  await see(/^Your school must use the register platform “Demo register”/);
  await press('Add account');
  await press('Fill in a demo sign-in');
  await press('Demo parent at DEMO02');
  await press('Add account');
  await see('Subject of Sofia');
});

test('a backend that never says what it is holds nothing up', async () => {
  const { fetch } = phone;
  phone.fetch = (url, options) =>
    url.endsWith('/about') ? new Promise(() => {}) : fetch(url, options);
  start();
  await see('Your school must use the register platform for this app to work.');
  await addAccount(PARENT);
  await see('Subject of Giulia');
});

test('a parent who left the role on Student gets a hint, until the role changes', async () => {
  start();
  await addAccount({ ...PARENT, role: 'student' });
  await see('User code or password not accepted');
  await see(/choose Parent/);
  await press('Parent', 'radio');
  await seeNo(/choose (Parent|Student)/);
  await press('Add account');
  await see('Subject of Giulia');
});

test('Leave cancels a slow sign-in', async () => {
  await controls.hold('signIn');
  start();
  await addAccount(PARENT);
  await signInIsWaiting();
  await press('Back');
  await press('Leave');
  await signInIsCancelled();
  await controls.release();
  await seeNo('School code');
  await see(/^Your school must use/);
  expect(phone.keychain.size).toBe(0);
});

test('Back during a slow "Sign in again" closes one page only', async () => {
  await startSynced(PARENT);
  const { id } = phone.database.prepare('SELECT id FROM accounts').get();
  go(PATHS.accounts);
  await see('Parent account');
  go(PATHS.signInAgain(id));
  await controls.hold('signIn');
  await type('Password', 'demo');
  await press('Sign in again');
  await signInIsWaiting();
  await press('Back');
  await signInIsCancelled();
  await controls.release();
  await seeNo(/^Enter the current password/);
  await see('Parent account');
});

test('Remove says what goes, shows that it works, and says what to do on a full disk', async () => {
  await startSynced(PARENT);
  go(PATHS.accounts);
  await press('Remove');
  await see('The sign-in of “parent” at DEMO01 goes too.');
  expect(screen.getAllByText('The nickname, colour and photo go too.')).toHaveLength(2);
  phone.trouble = { kind: 'fullDisk', after: 0 };
  await press('Remove account');
  await find('button', 'Remove account', { busy: true });
  await see(/storage is full. Free some space/);
  phone.trouble = null;
  await press('Remove account');
  await see(/^Your school must use/);
});

test('Clear cache shows that it works, and says which failing section stayed', async () => {
  await startSynced(PARENT);
  go(PATHS.settings);
  await controls.hold('grades');
  await controls.fail('notes', { student: 's-2' });
  await press('Clear cache');
  await press('Clear now');
  await find('button', 'Clear cache', { busy: true });
  await controls.release();
  await see(/^This stayed/);
  const notes = () => phone.database.prepare('SELECT text FROM notes').pluck().all();
  expect(notes()).toEqual(['Note of Marco']);
  await press('Erase it anyway');
  await press('Erase now');
  await seeNo(/^This stayed/);
  expect(notes()).toEqual([]);
});
