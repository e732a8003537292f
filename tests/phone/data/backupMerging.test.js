// A restore into a diary that has a life of its own.
import { annotate } from '../../../data/db/annotations';
import { setAllSeen } from '../../../data/db/flags';
import { saveTarget } from '../../../data/db/gradeChoices';
import { setIsTest } from '../../../data/db/homework';
import { allMarks } from '../../../data/reads/grades';
import { newsCounts } from '../../../data/reads/status';
import { shiftDay } from '../../../utils/days';
import { onNewPhone, readDiary, restore, saveBackup, storedState } from '../harness/backups';
import { withoutNews } from '../harness/backups';
import { passDays } from '../harness/clock';
import { settle, signedIn } from '../harness/diary';
import { keyOf, tick } from '../harness/records';
import { controls, fillRegisters, grade, homework, OTHER_SCHOOL } from '../harness/register';
import { PARENT, serve, STUDENT, TODAY, topic } from '../harness/register';

const mark = (id, valueText = '7') =>
  grade(id, { valueText, date: shiftDay(TODAY, -id), comment: `Mark ${id}` });

let diary;
beforeEach(async () => {
  await fillRegisters();
  await serve('s-1', { grades: [mark(1), mark(2), mark(3)] });
  diary = await signedIn(STUDENT);
});

async function served(sections) {
  await serve('s-1', sections);
  await diary.refresh();
}
async function signInOnNewPhone(credentials = STUDENT) {
  diary = await onNewPhone(diary);
  await diary.add(credentials);
}
const marks = async (id) =>
  (await diary.read(allMarks, {}, id)).map((each) => `${each.comment}: ${each.valueText}`);
const onlyYear = async () => Object.values((await readDiary(diary)).years)[0];
const notes = async () => (await onlyYear()).lessons.map((each) => JSON.parse(each).note);
const writeNote = async (note, ...ids) =>
  diary.write(annotate, {
    keys: await Promise.all(ids.map((id) => keyOf(diary, 'topics', id))),
    note,
  });
const years = () => diary.profiles().map(({ schoolYear, isPast }) => [schoolYear, isPast]);

async function restoreTwice(backup) {
  await restore(diary, backup);
  const once = storedState();
  await restore(diary, backup);
  expect(storedState()).toEqual(once);
}

describe('records', () => {
  test.each([
    ['the same phone', () => {}],
    ['the same phone, once the deletion is erased', () => (passDays(70), diary.refresh())],
    ['a new phone', signInOnNewPhone],
  ])('an older backup brings back no deleted or changed mark on %s', async (_, then) => {
    const backup = await saveBackup(diary);
    await served({ grades: [mark(1, '4'), mark(3), mark(4)] });
    await then();
    await restoreTwice(backup);
    expect(await marks()).toEqual(['Mark 1: 4', 'Mark 3: 7', 'Mark 4: 7']);
  });

  test('a later backup brings a diary up to date, and a change that nobody saw is news', async () => {
    await diary.write(setAllSeen, { section: 'grades' });
    const older = await saveBackup(diary);
    await served({ grades: [mark(1, '4'), mark(3), mark(4)] });
    const later = await saveBackup(diary);
    diary = await onNewPhone(diary);
    await restore(diary, older);
    await restoreTwice(later);
    expect(await diary.read(allMarks)).toMatchObject([
      { valueText: '4', previousValueText: '7', isNew: true },
      { comment: 'Mark 3', isNew: false },
      { comment: 'Mark 4', isNew: true },
    ]);
  });

  test('a backup from a clock that is ahead changes no mark', async () => {
    passDays(300);
    await diary.refresh();
    const backup = await saveBackup(diary);
    jest.useRealTimers();
    await serve('s-1', { grades: [mark(1, '4')] });
    await signInOnNewPhone();
    await restoreTwice(backup);
    expect(await marks()).toEqual(['Mark 1: 4']);
  });

  test('what was seen is not new on a phone that has just signed in, unless it changed', async () => {
    await diary.write(setAllSeen, { section: 'grades' });
    await diary.write(setAllSeen, { section: 'notes' });
    const backup = await saveBackup(diary);
    await serve('s-1', { grades: [mark(1, '4'), mark(2), mark(3)] });
    await signInOnNewPhone();
    expect(await diary.read(newsCounts)).toMatchObject({ grades: 3, notes: 1 });
    await restoreTwice(backup);
    expect(await diary.read(newsCounts)).toMatchObject({ grades: 1, notes: 0 });
  });

  test('a tick follows its homework to other ids and keys', async () => {
    const [essay, sums] = [{ text: 'Essay' }, { text: 'Sums', dueOn: shiftDay(TODAY, -1) }];
    await served({ homework: [homework(5, essay)] });
    await tick(diary, 5);
    const backup = await saveBackup(diary);
    await serve('s-1', { homework: [homework(5, sums), homework(6, essay)] });
    await signInOnNewPhone();
    await restoreTwice(backup);
    expect((await onlyYear()).rows.homework.map((each) => JSON.parse(each))).toMatchObject([
      { text: 'Sums', done: 0 },
      { text: 'Essay', done: 1 },
    ]);
  });

  test('a backup fills a cleared cache, and one saved while it was clear keeps the ticks', async () => {
    await tick(diary, 1);
    const whole = await readDiary(diary);
    const backup = await saveBackup(diary);
    await diary.clearCache({ evenUnconfirmed: true });
    const cleared = await saveBackup(diary);
    await restoreTwice(backup);
    expect(await readDiary(diary)).toEqual(whole);
    await restoreTwice(cleared);
    expect(await readDiary(diary)).toEqual(whole);

    diary = await onNewPhone(diary);
    await restoreTwice(cleared);
    await diary.add(STUDENT);
    expect(await readDiary(diary)).toEqual(whole);
  });

  test('a part of a cleared section is not shown as all of it', async () => {
    const backup = await saveBackup(diary);
    await served({ grades: [mark(1), mark(2), mark(3), mark(4)] });
    await diary.clearCache({ evenUnconfirmed: true });
    await restoreTwice(backup);
    expect([await marks(), (await diary.stateOf('grades')).lastSyncedAt]).toEqual([[], null]);
    await diary.refresh();
    expect(await marks()).toHaveLength(4);
  });

  test('a sync whose replies arrive after the restore ends with the register’s records', async () => {
    await tick(diary, 1);
    const backup = await saveBackup(diary);
    await serve('s-1', { grades: [mark(1, '4')] });
    diary = await onNewPhone(diary);
    await controls.hold('grades');
    await controls.hold('homework');
    await diary.accounts.add(STUDENT);
    await restore(diary, backup);
    expect(await marks()).toHaveLength(3);
    await controls.release();
    await settle(diary);
    expect(await marks()).toEqual(['Mark 1: 4']);
    expect((await onlyYear()).rows.homework.map((each) => JSON.parse(each).done)).toEqual([1]);
    expect((await onlyYear()).documents).toHaveLength(1);
  });
});

describe('what the user did', () => {
  test('two notes on one lesson keep both texts, once, also when it has gained an hour', async () => {
    await served({ topics: [topic(1)] });
    await writeNote('From the old phone', 1);
    const backup = await saveBackup(diary);
    await serve('s-1', { topics: [topic(1), topic(2, { hour: 2 })] });
    await signInOnNewPhone();
    await writeNote('From the new phone', 1, 2);
    await restoreTwice(backup);
    expect(await notes()).toEqual(['From the new phone\n\nFrom the old phone']);
  });

  test('a note on a lesson that the school deleted long ago is kept, once', async () => {
    await writeNote('Ask why', 1);
    const before = await saveBackup(diary);
    await served({ topics: [] });
    passDays(70);
    await diary.refresh();
    const after = await saveBackup(diary);
    for (const backup of [before, after]) await restoreTwice(backup);
    expect(await notes()).toEqual(['Ask why']);
    await signInOnNewPhone();
    for (const backup of [after, before]) await restoreTwice(backup);
    expect(await notes()).toEqual(['Ask why']);
  });

  test('a choice made on this phone wins, and the backup fills in the others', async () => {
    async function choose({ isTest, target, nickname, colour, settings }) {
      const { studentId } = diary.household.active();
      await diary.write(setIsTest, { key: await keyOf(diary, 'homework', 1), isTest });
      await diary.write(saveTarget, { subjectKey: 'maths', target, nextWeight: 1 });
      await diary.students.setNickname(studentId, nickname);
      await diary.students.setColour(studentId, colour);
      await diary.preferences.changeSettings(settings);
    }
    const settings = { autoSync: false, averageMethod: 'simple' };
    await choose({ isTest: true, target: 8, nickname: 'Giuli', colour: 'pink', settings });
    const backup = await saveBackup(diary);
    await signInOnNewPhone();
    const own = { averageMethod: 'weighted' };
    await choose({ isTest: false, target: 7, nickname: '', colour: 'gold', settings: own });
    await restoreTwice(backup);
    const { profile, rows, targets } = await onlyYear();
    expect(profile).toMatchObject({ nickname: 'Giuli', colour: 'gold' });
    expect(JSON.parse(rows.homework[0])).toMatchObject({ test: 0, notTest: 1 });
    expect(JSON.parse(targets[0]).target).toBe(7);
    expect(diary.preferences.settings.get()).toMatchObject({ autoSync: false, ...own });
  });
});

describe('accounts, students and years', () => {
  test('a working account stays signed in, and the others wait for their password', async () => {
    await diary.add(OTHER_SCHOOL);
    const backup = await saveBackup(diary);
    await signInOnNewPhone(PARENT);
    const { id } = diary.household.active();
    await restoreTwice(backup);
    const { accounts, activeId } = diary.household.state.get();
    expect(accounts.map(({ lastAuthError }) => lastAuthError)).toEqual([
      null,
      'rejected',
      'rejected',
    ]);
    expect(activeId).toBe(id);
    expect(diary.profiles()).toHaveLength(4);
    expect(new Set(diary.profiles().map(({ studentId }) => studentId)).size).toBe(3);

    await diary.accounts.signInAgain(accounts[2].id, 'demo');
    await settle(diary);
    expect(diary.profiles()).toHaveLength(4);
    expect(diary.profileOf('Sofia').account.lastAuthError).toBe(null);
  });

  test.each([true, false])('a year that is over becomes a past year (labelled: %s)', async (is) => {
    const { schoolYear } = diary.household.active();
    if (!is) await controls.editStudent('s-1', { year: null });
    await signInOnNewPhone();
    const backup = await saveBackup(diary);
    await controls.editStudent('s-1', { year: schoolYear });
    const { year } = await controls.startNewYear('s-1');
    await signInOnNewPhone();
    await restoreTwice(backup);
    expect(years()).toEqual([
      [year, false],
      [schoolYear, true],
    ]);
    expect([await marks(), (await marks(diary.profiles()[1].id)).length]).toEqual([[], 3]);
  });

  test('a register that has emptied since leaves the year whole', async () => {
    await tick(diary, 1);
    const whole = withoutNews(await readDiary(diary));
    Object.values(whole.years)[0].profile.isClosed = true;
    const backup = await saveBackup(diary);
    await controls.emptyRegister('s-1');
    passDays(90);
    await signInOnNewPhone();
    await restoreTwice(backup);
    await diary.refresh();
    expect(withoutNews(await readDiary(diary))).toEqual(whole);
  });

  test('a child who has left the account comes back as no longer listed', async () => {
    await signInOnNewPhone(PARENT);
    const backup = await saveBackup(diary);
    await controls.removeStudent('parent', 's-2');
    await signInOnNewPhone(PARENT);
    await restoreTwice(backup);
    const marco = diary.profileOf('Marco');
    expect([marco.isListed, (await marks(marco.id)).length]).toEqual([false, 1]);
  });
});
