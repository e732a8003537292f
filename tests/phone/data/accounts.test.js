import { familyOf } from '../../../utils/profiles';
import { launch, settle, signedIn } from '../harness/diary';
import { everythingStored, filesUnder, phone } from '../harness/phone';
import { tick } from '../harness/records';
import { controls, fillRegister, fillRegisters, OTHER_SCHOOL, PARENT } from '../harness/register';
import { requestsTo, STUDENT } from '../harness/register';
import { eventually } from '../harness/waiting';

beforeEach(fillRegisters);

const names = (profiles) => profiles.map(({ studentName }) => studentName.split(' ')[0]);
const noteOf = async (diary, name) => (await diary.rows('notes', diary.profileOf(name).id))[0].text;

async function holdSync(diary) {
  await controls.hold('sections');
  const done = diary.refresh();
  await eventually(async () => expect(await controls.requests()).toHaveLength(7));
  return () => Promise.all([controls.release(), done]);
}

async function signInSilently(diary) {
  await controls.expireTokens();
  await diary.sync.syncEveryone();
  await settle(diary);
}

test('a switch during a sync leaves each row under its own child, and is remembered', async () => {
  const diary = await signedIn(PARENT);
  await controls.editRecord('s-1', 'notes', 1, { text: 'Hers' });
  const finish = await holdSync(diary);
  await diary.household.activate(diary.profileOf('Marco').id);
  await finish();
  expect([await noteOf(diary, 'Giulia'), await noteOf(diary, 'Marco')]).toEqual([
    'Hers',
    'Note of Marco',
  ]);
  await diary.close();
  expect((await launch()).household.active().studentName).toBe('Marco Conti');
});

test('siblings, and students of two schools, share ids and nothing else', async () => {
  const diary = await signedIn(PARENT);
  await tick(diary, 1);
  await diary.add(OTHER_SCHOOL);
  expect(diary.household.active().studentName).toBe('Sofia Conti');
  const family = familyOf(diary.profiles());
  const ticks = await Promise.all(family.map(({ id }) => diary.rows('flags', id)));
  const homework = await Promise.all(family.map(({ id }) => diary.rows('homework', id)));
  expect(ticks.map(({ length }) => length)).toEqual([1, 0, 0]);
  expect(homework.flat().map(({ text }) => text)).toEqual([
    'Homework of Giulia',
    'Homework of Marco',
    'Homework of Sofia',
  ]);
  expect(new Set(family.map(({ colour }) => colour)).size).toBe(3);
});

test('adding an account twice at once, and again later, makes one', async () => {
  const diary = await launch();
  await Promise.all([diary.add(PARENT), diary.add(PARENT)]);
  await tick(diary, 1);
  const before = diary.profiles();
  await controls.changePassword('parent', 'changed');
  await diary.add({ ...PARENT, password: 'changed' });
  await signInSilently(diary);
  expect(names(before)).toEqual(['Giulia', 'Marco']);
  expect(diary.profiles()).toEqual(before);
  expect(await diary.rows('flags')).toHaveLength(1);
  expect([...phone.keychain.values()]).not.toContain('demo');
});

test('a first sign-in without students says so, and stores nothing', async () => {
  await controls.removeStudent('student', 's-1');
  const diary = await launch();
  await expect(diary.add(STUDENT)).rejects.toMatchObject({ code: 'noStudents' });
  expect([diary.accountIds(), phone.keychain.size]).toEqual([[], 0]);
});

test('an account whose students all left finds them when they return', async () => {
  const diary = await signedIn(STUDENT);
  await controls.removeStudent('student', 's-1');
  await signInSilently(diary);
  expect(diary.profiles()).toMatchObject([{ isListed: false }]);
  await controls.addStudent('student', { remoteStudentId: 's-1' });
  await controls.editRecord('s-1', 'notes', 1, { text: 'Back' });
  await diary.sync.syncEveryone();
  await settle(diary);
  expect(diary.profiles()).toMatchObject([{ isListed: true }]);
  expect(await noteOf(diary, 'Giulia')).toBe('Back');
});

test('removing the active account while it syncs brings nothing of it back', async () => {
  const diary = await signedIn(OTHER_SCHOOL);
  await diary.add(PARENT);
  phone.photoToPick = 'Photo of Giulia';
  await diary.students.choosePhoto(diary.household.active().studentId);
  await controls.editRecord('s-1', 'notes', 1, { text: 'Late news of Giulia' });
  await controls.clearRequests();
  const finish = await holdSync(diary);
  await diary.accounts.remove(diary.household.active().accountId);
  await finish();
  expect(names([diary.household.active(), ...diary.profiles()])).toEqual(['Sofia', 'Sofia']);
  expect(everythingStored()).not.toMatch(/Giulia|Marco|DEMO01/);
  expect([filesUnder('documents').size, phone.keychain.size]).toEqual([1, 3]);
});

test('a silent sign-in that was under way does not bring a removed account back', async () => {
  const diary = await signedIn(PARENT);
  await controls.expireTokens();
  await controls.hold('signIn');
  const sync = diary.refresh();
  await eventually(async () => expect(await requestsTo('login')).toHaveLength(1));
  await diary.accounts.remove(diary.accountIds()[0]);
  await Promise.all([controls.release(), sync]);
  expect([diary.accountIds(), phone.keychain.size]).toEqual([[], 0]);
});

test('a later sign-in brings a new sibling, ready offline, and a changed name and class', async () => {
  const diary = await signedIn(PARENT);
  const { id } = diary.household.active();
  await controls.addStudent('parent', { remoteStudentId: 's-9', name: 'Elena Conti' });
  await fillRegister('s-9', 'Elena');
  await controls.editStudent('s-1', { name: 'Giulia Rossi', class: '3B' });
  await signInSilently(diary);
  expect(diary.household.active()).toMatchObject({
    id,
    studentName: 'Giulia Rossi',
    className: '3B',
  });
  expect(await noteOf(diary, 'Elena')).toBe('Note of Elena');
});

test('a student who left stays readable and unsynced, until the user deletes the profile', async () => {
  const diary = await signedIn(PARENT);
  await controls.removeStudent('parent', 's-2');
  await signInSilently(diary);
  expect(diary.profileOf('Marco').isListed).toBe(false);
  expect(await noteOf(diary, 'Marco')).toBe('Note of Marco');
  await controls.clearRequests();
  await diary.sync.syncEveryone();
  expect(await requestsTo('s-2')).toEqual([]);
  for (const { id } of diary.profiles()) await diary.accounts.deleteProfile(id);
  expect(names(diary.profiles())).toEqual(['Giulia']);
  expect(everythingStored()).not.toMatch(/Marco/);
});

test('one student through two accounts is two profiles and one child', async () => {
  const diary = await signedIn(STUDENT);
  await diary.students.setNickname(diary.household.active().studentId, 'Giuli');
  await diary.add(PARENT);
  expect(names(diary.profiles())).toEqual(['Giulia', 'Giulia', 'Marco']);
  expect(familyOf(diary.profiles()).map(({ account }) => account.role)).toEqual([
    'parent',
    'parent',
  ]);
  await diary.accounts.remove(diary.accountIds()[0]);
  expect(diary.profileOf('Giulia').nickname).toBe('Giuli');
  expect(await noteOf(diary, 'Giulia')).toBe('Note of Giulia');
});
