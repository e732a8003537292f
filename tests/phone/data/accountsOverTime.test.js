import { launch, settle, signedIn } from '../harness/diary';
import { everythingStored, filesUnder, phone } from '../harness/phone';
import { controls, fillRegisters, OTHER_SCHOOL, PARENT, requestsTo } from '../harness/register';
import { eventually } from '../harness/waiting';

beforeEach(fillRegisters);

const signIns = () => requestsTo('login');
const storedToken = () => [...phone.keychain].find(([key]) => key.endsWith('.token'))[1];
const lastSignIn = () => phone.requests.findLast(({ url }) => url.endsWith('login'));

/** As in a browser after a reload. */
function forgetPasswords() {
  for (const key of [...phone.keychain.keys()]) {
    if (key.endsWith('.password')) phone.keychain.delete(key);
  }
}

async function askForStudents(diary) {
  await diary.sync.syncEveryone({ asksForStudents: true });
  await settle(diary);
}

describe('a read that answers 403', () => {
  test('shows in the same refresh that the child has left, and keeps the records', async () => {
    const diary = await signedIn(PARENT);
    await controls.removeStudent('parent', 's-1');
    await diary.refresh();
    expect(diary.household.active()).toMatchObject({ isListed: false });
    expect(await diary.rows('notes')).toMatchObject([{ text: 'Note of Giulia' }]);
    expect((await diary.stateOf('notes')).errorCode).toBeNull();
    expect(await signIns()).toHaveLength(1);
  });

  test('fails after one sign-in if the child is still listed', async () => {
    const diary = await signedIn(PARENT);
    await controls.fail('sections', { status: 403 });
    await diary.refresh();
    expect(diary.household.active().isListed).toBe(true);
    expect((await diary.stateOf('notes')).errorCode).toBe('forbidden');
    expect(await signIns()).toHaveLength(1);
  });

  test('does not end a session that has no password to renew it', async () => {
    const diary = await signedIn(PARENT);
    forgetPasswords();
    await controls.fail('notes', { status: 403 });
    await diary.refresh();
    expect(diary.household.active().account.lastAuthError).toBeNull();
    expect((await diary.stateOf('notes')).errorCode).toBe('forbidden');
  });
});

describe('refreshing everyone', () => {
  test('finds a sibling, a new class, and a child who was missing once', async () => {
    const diary = await signedIn(PARENT);
    await controls.addStudent('parent', { remoteStudentId: 's-9', name: 'Elena Conti' });
    await controls.editStudent('s-1', { class: '3B' });
    await controls.removeStudent('parent', 's-2');
    await askForStudents(diary);
    const marco = diary.profileOf('Marco');
    expect(marco.isListed).toBe(false);
    await controls.addStudent('parent', { remoteStudentId: 's-2' });
    await askForStudents(diary);
    expect(diary.profiles()).toMatchObject([
      { className: '3B' },
      { id: marco.id, isListed: true },
      { studentName: 'Elena Conti' },
    ]);
  });

  test('shares its sign-in with expired reads, and sends a rejected password once', async () => {
    const diary = await signedIn(PARENT);
    await controls.expireTokens();
    await askForStudents(diary);
    expect(await signIns()).toHaveLength(1);
    await controls.changePassword('parent', 'changed');
    await askForStudents(diary);
    await askForStudents(diary);
    expect((await signIns()).map(({ status }) => status)).toEqual([200, 401]);
  });

  test.each([
    ['there is no password', forgetPasswords],
    ['the sign-in is not answering', () => controls.fail('signIn')],
  ])('goes on with the token where %s', async (_, arrange) => {
    const diary = await signedIn(PARENT);
    await arrange();
    await controls.editRecord('s-1', 'notes', 1, { text: 'Reworded' });
    await askForStudents(diary);
    expect(diary.household.active().account.lastAuthError).toBeNull();
    expect(await diary.rows('notes')).toMatchObject([{ text: 'Reworded' }]);
  });
});

test('a known account signs in with its earlier token, and no other account does', async () => {
  const diary = await signedIn(PARENT);
  const [accountId] = diary.accountIds();
  for (const signIn of [
    () => controls.expireTokens().then(() => diary.refresh()),
    () => diary.accounts.signInAgain(accountId, 'demo').then(() => settle(diary)),
    () => diary.add(PARENT),
  ]) {
    const earlier = storedToken();
    await signIn();
    expect(lastSignIn().headers.Authorization).toBe(`Bearer ${earlier}`);
  }
  await diary.add(OTHER_SCHOOL);
  expect(lastSignIn().headers.Authorization).toBeUndefined();
});

test('a stranger’s wrong guesses do not stop the family’s updates', async () => {
  const diary = await signedIn(PARENT);
  const guess = () =>
    phone.fetch(lastSignIn().url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...PARENT, password: 'guess' }),
    });
  for (let count = 0; count < 10; count++) await guess();
  expect((await guess()).status).toBe(429);
  await controls.expireTokens();
  await controls.editRecord('s-1', 'notes', 1, { text: 'Reworded' });
  await diary.refresh();
  expect(await diary.rows('notes')).toMatchObject([{ text: 'Reworded' }]);
});

describe('a confirmed removal', () => {
  test('is finished by the next launch if the app closes while the database is busy', async () => {
    const first = await signedIn(OTHER_SCHOOL);
    await first.add(PARENT);
    let finishWriting;
    const busy = first.db.write(() => new Promise((resolve) => (finishWriting = resolve)));
    const removal = first.accounts.remove(first.household.active().accountId);
    await eventually(() => expect(phone.storage.has('pendingRemovals')).toBe(true));
    const storageAtClosing = new Map(phone.storage);
    phone.trouble = { kind: 'crash', after: 0 };
    finishWriting();
    await Promise.allSettled([busy, removal]);
    await first.close();
    Object.assign(phone, { trouble: null, storage: storageAtClosing });

    const diary = await launch();
    expect(diary.profiles()).toMatchObject([{ studentName: 'Sofia Conti' }]);
    await diary.start();
    await settle(diary);
    expect(everythingStored()).not.toMatch(/Giulia|Marco|pendingRemovals/);
    expect([filesUnder('documents').size, phone.keychain.size]).toEqual([1, 3]);
  });

  test('makes room on a full disk by deleting the account’s own files first', async () => {
    const diary = await signedIn(OTHER_SCHOOL);
    await diary.add(PARENT);
    const { accountId } = diary.household.active();
    const fullDisk = { kind: 'fullDisk', after: -2 };
    Object.defineProperty(phone, 'trouble', {
      configurable: true,
      get: () => (filesUnder('documents').size > 1 ? { ...fullDisk } : null),
    });
    try {
      await diary.accounts.remove(accountId);
    } finally {
      delete phone.trouble;
    }
    expect(diary.profiles()).toMatchObject([{ studentName: 'Sofia Conti' }]);
    expect([...filesUnder('documents').keys()]).toEqual([expect.stringContaining('Sofia')]);
  });
});
