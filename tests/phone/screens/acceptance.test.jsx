import { screen } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { addAccount, find, openTab, press, quit, see, seeNo } from '../harness/app';
import { start, startSynced, type } from '../harness/app';
import { bytesAt } from '../harness/fileSystem';
import { everythingStored, filesUnder, phone, setConnected } from '../harness/phone';
import { controls, fillRegisters, grade, homework, PARENT, serve } from '../harness/register';
import { eventually } from '../harness/waiting';

const countOf = (table) => phone.database.prepare(`SELECT count(*) FROM ${table}`).pluck().get();

beforeEach(fillRegisters);

test('a fresh install shows Welcome and no data', async () => {
  start();
  await see(/^Your school must use the register platform/);
  await find('button', 'Add account');
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  expect(phone.requests.filter(({ url }) => !url.endsWith('/about'))).toEqual([]);
});

test('a parent with two children gets two profiles, and the first is active', async () => {
  start();
  await addAccount({ ...PARENT, schoolCode: ' demo01 ' });
  await see('Subject of Giulia');
  await press('Switch profile, Giulia Conti');
  expect((await find('button', 'Giulia Conti')).props.accessibilityLabel).toMatch(/Showing now/);
  expect((await find('button', 'Marco Conti')).props.accessibilityLabel).not.toMatch(/Showing/);
  expect(countOf('profiles')).toBe(2);
});

test('a wrong password is refused and stores no account', async () => {
  start();
  await addAccount({ ...PARENT, password: 'wrong' });
  await see('User code or password not accepted');
  expect(countOf('accounts')).toBe(0);
  expect(phone.keychain.size).toBe(0);
});

test('6, 8+ at weight 2 and a judgement average 7.50', async () => {
  const marks = [{ valueText: '6' }, { valueText: '8+', weight: 2 }, { valueText: 'good' }];
  await serve('s-1', { grades: marks.map((mark, id) => grade(id, mark)) });
  await startSynced(PARENT);
  await find('button', 'Maths, average 7.50');
  await see('7.50');
});

test('a switch shows the other child on every tab, without a request', async () => {
  const tabs = { Agenda: 'Homework', Attendance: 'Fever', Notes: 'Note', Grades: 'Subject' };
  async function expectEveryTabOf(name, other) {
    for (const [tab, word] of Object.entries(tabs)) {
      await openTab(tab);
      await see(`${word} of ${name}`);
      expect(screen.queryAllByText(new RegExp(`of ${other}`))).toHaveLength(0);
    }
  }
  await startSynced(PARENT);
  await expectEveryTabOf('Giulia', 'Marco');
  phone.requests.length = 0;
  await press('Switch profile');
  await press('Marco Conti');
  await expectEveryTabOf('Marco', 'Giulia');
  expect(phone.requests).toEqual([]);
});

test('an offline launch shows the cached events, with the banner and its time', async () => {
  await startSynced(PARENT);
  await quit();
  phone.storage.delete('settings');
  setConnected(false);
  phone.requests.length = 0;
  start();
  await openTab('Attendance');
  await see('Fever of Giulia');
  await seeNo('Subject of Giulia');
  await see(/^Offline – showing data from (today|yesterday), \d\d:\d\d$/);
  await press('Refresh');
  await see('You are offline');
  expect(phone.requests).toEqual([]);
});

test('a tick outlives a refresh that deletes other homework', async () => {
  await controls.addRecord('s-1', 'homework', homework(2, { text: 'Withdrawn' }));
  await startSynced(PARENT);
  await openTab('Agenda');
  await see('Withdrawn');
  await press('Homework of Giulia', 'checkbox');
  await controls.deleteRecord('s-1', 'homework', 2);
  await press('Refresh');
  await seeNo('Withdrawn');
  await quit();
  start();
  await openTab('Agenda');
  await find('checkbox', 'Homework of Giulia', { checked: true });
});

test('when only notes fail, the rest updates and Notes keeps its items with Retry', async () => {
  await startSynced(PARENT);
  await controls.fail('notes');
  await controls.editRecord('s-1', 'notes', 1, { text: 'Reworded' });
  await controls.addRecord('s-1', 'grades', grade(2, { subject: 'Physics' }));
  await press('Refresh');
  await see('Physics');
  await seeNo('Retry');
  await openTab('Notes');
  await see('Retry');
  await see('Note of Giulia');
  await controls.clearFaults();
  await find('button', 'Refresh', { busy: false });
  await press('Retry');
  await see('Reworded');
  await seeNo('Retry');
});

test('a changed password shows Sign in again over the cached data', async () => {
  await startSynced(PARENT);
  await controls.changePassword('parent', 'changed');
  await press('Refresh');
  await find('button', 'Sign in again');
  await see('Subject of Giulia');
  await press('Sign in again');
  await type('Password', 'changed');
  await press('Sign in again');
  await seeNo('Sign in again');
  await see('Subject of Giulia');
});

test('a removed account leaves nothing in the database or the secure store', async () => {
  const traces = /Giulia|Marco|DEMO01|Liceo|%PDF/;
  await startSynced(PARENT);
  expect(everythingStored()).toMatch(traces);
  expect([...phone.keychain.values()]).toContain('demo');
  await openTab('More');
  await press('Manage accounts');
  await press('Remove');
  await press('Remove account');
  await see(/^Your school must use the register platform/);
  await eventually(() =>
    expect([phone.keychain.size, filesUnder('documents').size]).toEqual([0, 0]),
  );
  expect(everythingStored()).not.toMatch(traces);
  expect([...phone.storage.keys()]).toEqual(['settings']);
});

const openedAddress = Platform.select({
  async ios() {
    const { props } = await eventually(() => screen.UNSAFE_getByType('WebView'));
    expect(props).toMatchObject({ originWhitelist: ['file://*'], javaScriptEnabled: false });
    await press('Back');
    return props.source.uri;
  },
  async android() {
    await eventually(() => expect(phone.intents).toHaveLength(1));
    const intent = phone.intents.pop();
    const viewing = { action: 'android.intent.action.VIEW', type: 'application/pdf', flags: 1 };
    expect(intent).toMatchObject(viewing);
    return intent.data;
  },
});

test('a report card opens online, and again offline after a relaunch', async () => {
  async function openDocument() {
    await openTab('More');
    await press('Report cards');
    await press('Open document');
    return bytesAt(await openedAddress()).toString('latin1');
  }
  await startSynced(PARENT);
  const online = await openDocument();
  expect(online).toMatch(/^%PDF-[^]*%%EOF\s*$/);
  await quit();
  setConnected(false);
  start();
  expect(await openDocument()).toBe(online);
});
