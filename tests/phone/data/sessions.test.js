import { launch, QUICK, settle, signedIn } from '../harness/diary';
import { phone } from '../harness/phone';
import { tick } from '../harness/records';
import { controls, fillRegisters, PARENT, requestsTo } from '../harness/register';

beforeEach(fillRegisters);

const authErrorOf = (diary) => diary.household.active().account.lastAuthError;

async function relaunch(diary, timing) {
  await diary.close();
  const next = await launch(timing);
  await next.start();
  await settle(next);
  return next;
}

test('requests that get 401 together share exactly one sign-in', async () => {
  const diary = await signedIn(PARENT);
  await controls.expireTokens();
  await controls.editRecord('s-1', 'notes', 1, { text: 'Reworded' });
  await controls.slow('notes', 100, { times: 1 });
  await Promise.all(diary.profiles().map(({ id }) => diary.refresh(id)));
  expect(await diary.rows('notes')).toMatchObject([{ text: 'Reworded' }]);
  await relaunch(diary);
  expect(await requestsTo('login')).toHaveLength(1);
});

test('a rejected password is not sent again, not even after a relaunch', async () => {
  const diary = await signedIn(PARENT);
  await controls.changePassword('parent', 'changed');
  await diary.sync.syncEveryone();
  await diary.refresh();
  expect(authErrorOf(await relaunch(diary))).toBe('rejected');
  expect(await requestsTo('login')).toHaveLength(1);
});

test('a rejected password is not sent again when a full disk kept that from being stored', async () => {
  const diary = await signedIn(PARENT);
  await controls.changePassword('parent', 'changed');
  phone.trouble = { kind: 'fullDisk', after: 0 };
  await diary.refresh();
  await diary.refresh();
  phone.trouble = null;
  await diary.refresh();
  expect(authErrorOf(diary)).toBe('rejected');
  expect(await requestsTo('login')).toHaveLength(1);
});

test.each([
  ['gets 429', () => controls.fail('signIn', { status: 429 })],
  ['gets 500', () => controls.fail('signIn')],
  ['times out', () => controls.hold('signIn'), { requestTimeoutMs: 200, retryDelaysMs: [] }],
  ['meets a locked keychain', () => (phone.isLocked = true)],
])('a silent sign-in that %s is not "Sign in again"', async (_, arrange, timing = {}) => {
  const first = await signedIn(PARENT);
  await controls.expireTokens();
  await arrange();
  const diary = await relaunch(first, { ...QUICK, ...timing });
  expect(authErrorOf(diary)).toBeNull();
  expect((await diary.stateOf('grades')).errorCode).not.toBeNull();
  await controls.clearFaults();
  phone.isLocked = false;
  expect((await (await relaunch(diary)).stateOf('grades')).errorCode).toBeNull();
});

test('signing in again keeps the profiles, ticks, nicknames and the active child', async () => {
  const diary = await signedIn(PARENT);
  const marco = diary.profileOf('Marco');
  await diary.household.activate(marco.id);
  await diary.students.setNickname(marco.studentId, ' Marcolino ');
  await tick(diary, 1);
  const before = diary.household.state.get();
  await controls.changePassword('parent', 'changed');
  await diary.refresh();
  const signIn = (password) => diary.accounts.signInAgain(marco.accountId, password);
  await expect(signIn('wrong')).rejects.toMatchObject({ code: 'rejected' });
  expect(authErrorOf(diary)).toBe('rejected');
  await signIn('changed');
  expect(diary.household.state.get()).toEqual(before);
  expect(diary.household.active().nickname).toBe('Marcolino');
  expect(await diary.rows('flags')).toHaveLength(1);
});

test('a restored backup shows its data, with "Sign in again"', async () => {
  const first = await signedIn(PARENT);
  await first.close();
  phone.keychain.clear();
  phone.storage.clear();
  const diary = await relaunch(first);
  expect(diary.household.state.get().activeId).toBe(diary.profileOf('Giulia').id);
  expect(authErrorOf(diary)).toBe('rejected');
  expect(await diary.rows('grades')).toHaveLength(1);
  expect(await controls.requests()).toEqual([]);
});

test('secrets that outlived an uninstall or a failed delete go at the next launch', async () => {
  const diary = await signedIn(PARENT);
  phone.ignoresKeychainDeletes = true;
  await diary.accounts.remove(diary.accountIds()[0]);
  expect([...phone.keychain.values()]).toContain('demo');
  phone.ignoresKeychainDeletes = false;
  await relaunch(diary);
  expect(phone.keychain.size).toBe(0);
});
