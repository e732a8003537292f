import { SECTION_NAMES } from '../../../contract/sections';
import { annotate } from '../../../data/db/annotations';
import { savedLessons } from '../../../data/reads/lessons';
import { newsCounts } from '../../../data/reads/status';
import { afterThisTest } from '../harness/cleanups';
import { launch, QUICK, settle, signedIn } from '../harness/diary';
import { everythingStored, filesUnder, phone, setAppState, setConnected } from '../harness/phone';
import { flag, keyOf } from '../harness/records';
import { controls, eachSection, fillRegisters, grade, note, PARENT } from '../harness/register';
import { requestsTo, serve, STUDENT } from '../harness/register';
import { eventually } from '../harness/waiting';

beforeEach(fillRegisters);

describe('auto-sync', () => {
  async function relaunched(settings) {
    const first = await signedIn(STUDENT);
    await first.preferences.changeSettings(settings);
    await first.close();
    const diary = await launch();
    const start = Date.now();
    const clock = jest.spyOn(Date, 'now');
    afterThisTest(() => clock.mockRestore());
    const returnAt = (minutes) => () => {
      clock.mockReturnValue(start + minutes * 60_000);
      return setAppState('active');
    };
    async function syncsAfter(event) {
      await controls.clearRequests();
      await event();
      await settle(diary);
      return (await requestsTo('grades')).length;
    }
    clock.mockReturnValue(start);
    return { diary, returnAt, syncsAfter };
  }

  test.each([true, false])('on launch, reconnect and after 15 minutes: %s', async (autoSync) => {
    const { diary, returnAt, syncsAfter } = await relaunched({ autoSync });
    const once = Number(autoSync);
    expect(await syncsAfter(diary.start)).toBe(once);
    expect(await syncsAfter(() => setConnected(true))).toBe(0);
    expect(await syncsAfter(() => setConnected(null))).toBe(0);
    expect(await syncsAfter(() => setConnected(false))).toBe(0);
    expect(await syncsAfter(() => setConnected(true))).toBe(once);
    expect(await syncsAfter(returnAt(14.9))).toBe(0);
    expect(await syncsAfter(returnAt(15))).toBe(once);
    expect(await syncsAfter(returnAt(16))).toBe(0);
  });

  test('goes on after a clock that was set forward is corrected', async () => {
    const { diary, returnAt, syncsAfter } = await relaunched({ autoSync: true });
    await syncsAfter(diary.start);
    expect(await syncsAfter(returnAt(100_000))).toBe(1);
    expect(await syncsAfter(returnAt(20))).toBe(1);
  });

  test('a reconnect that happened in the background counts on return', async () => {
    const { diary, returnAt, syncsAfter } = await relaunched({ autoSync: true });
    setConnected(false);
    expect(await syncsAfter(diary.start)).toBe(0);
    phone.isConnected = true;
    expect(await syncsAfter(returnAt(20))).toBe(1);
  });
});

test('a section that hangs for one child holds up nothing of another', async () => {
  const diary = await signedIn(PARENT);
  await serve('s-2', { notes: [note(2)] });
  await controls.hold('grades', { student: 's-1' });
  const syncs = [diary.sync.syncEveryone(), diary.sync.syncProfile(diary.profileOf('Marco').id)];
  await eventually(async () =>
    expect(await diary.rows('notes', diary.profileOf('Marco').id)).toMatchObject([{ id: '2' }]),
  );
  await controls.release();
  await Promise.all(syncs);
  expect(await requestsTo('/s-2/', 'GET')).toHaveLength(7);
});

test('Retry during the wait between two tries goes at once', async () => {
  const diary = await signedIn(STUDENT, { ...QUICK, retryDelaysMs: [3_600_000] });
  await serve('s-1', { notes: [note(2)] });
  await controls.fail('notes', { times: 1 });
  const first = diary.refresh();
  await eventually(async () => {
    diary.sync.syncProfile(diary.household.active().id);
    expect(await diary.rows('notes')).toMatchObject([{ id: '2' }]);
  });
  await first;
});

test('a section that the school does not use is no failure, and keeps what it had', async () => {
  const diary = await signedIn(STUDENT);
  await controls.leaveUnused('notes');
  await diary.refresh();
  expect(await diary.stateOf('notes')).toMatchObject({ isUnused: true, errorCode: null });
  expect([await requestsTo('notes'), await diary.rows('notes')]).toMatchObject([
    [{ status: 404 }],
    [{ id: '1' }],
  ]);
  await controls.clearFaults();
  await diary.refresh();
  expect((await diary.stateOf('notes')).isUnused).toBe(false);
});

test('a sync in which one record changed writes that record alone', async () => {
  const marks = Array.from({ length: 50 }, (_, id) => grade(id, { comment: `Mark ${id}` }));
  await serve('s-1', { grades: marks });
  const diary = await signedIn(STUDENT);
  const written = [];
  phone.database.function('wrote', (name) => void written.push(name));
  for (const table of ['records', 'grades']) {
    for (const change of ['INSERT', 'UPDATE']) {
      phone.database.exec(`CREATE TEMP TRIGGER ${table}${change} AFTER ${change} ON ${table}
        BEGIN SELECT wrote('${table} ' || new.id); END`);
    }
  }
  await controls.editRecord('s-1', 'grades', 7, { valueText: '4' });
  await diary.refresh();
  expect(written).toEqual(['records 7', 'grades 7']);
});

describe('an unchanged sync rewrites nothing', () => {
  async function tablesWrittenBy(diary) {
    const written = new Set();
    phone.database.function('wrote', (table) => void written.add(table));
    for (const table of [...SECTION_NAMES, 'records', 'subjects', 'documents', 'profiles']) {
      for (const change of ['INSERT', 'UPDATE', 'DELETE']) {
        phone.database.exec(`CREATE TEMP TRIGGER ${table}${change} AFTER ${change} ON ${table}
          BEGIN SELECT wrote('${table}'); END`);
      }
    }
    diary.db.onChange(({ tables }) => tables.forEach((table) => written.add(table)));
    await diary.refresh();
    return [...written].sort();
  }

  test('on a 304, which still counts as a sync', async () => {
    const diary = await signedIn(STUDENT);
    phone.database.exec(`UPDATE syncStates SET lastSyncedAt = '2000', errorCode = 'timeout'`);
    expect(await tablesWrittenBy(diary)).toEqual(['syncStates']);
    expect((await requestsTo('/', 'GET')).map(({ status }) => status)).toEqual(Array(7).fill(304));
    const { lastSyncedAt, errorCode } = await diary.stateOf('notes');
    expect([lastSyncedAt > '2001', errorCode]).toEqual([true, null]);
  });

  test('or when the same records come in another order, beside a section that changed', async () => {
    await serve('s-1', { grades: [grade(1), grade(2)] });
    const diary = await signedIn(STUDENT);
    await serve('s-1', { grades: [grade(2), grade(1)], notes: [note(2)] });
    expect(await tablesWrittenBy(diary)).toEqual(['notes', 'records', 'syncStates']);
  });
});

test('Clear cache removes what can be downloaded again, and nothing else', async () => {
  const diary = await signedIn(PARENT);
  await controls.removeStudent('parent', 's-2');
  await diary.add(PARENT);
  const marco = diary.profileOf('Marco').id;
  await diary.write(annotate, { keys: [await keyOf(diary, 'topics', 1)], note: 'Ask about this' });
  await flag(diary, 'notes', 'seen', 1);
  phone.photoToPick = 'A photo';
  await diary.students.choosePhoto(diary.household.active().studentId);
  const rowsOf = (id) => eachSection((name) => diary.rows(name, id));
  const [hers, his, secrets] = [await rowsOf(), await rowsOf(marco), new Map(phone.keychain)];

  expect(await diary.clearCache()).toEqual({ unconfirmed: [] });
  // The note keeps its lesson's topic, and the user's own tasks need the subjects' names.
  expect(everythingStored()).not.toMatch(/(?<!Topic|Subject|subject) of Giulia/);
  expect((await diary.stateOf('grades')).lastSyncedAt).toBeNull();
  expect([await rowsOf(marco), phone.keychain]).toEqual([his, secrets]);
  const names = [...filesUnder('documents').keys()].map((path) => path.split('/').at(-1));
  expect(names.sort()).toEqual(['Term of Marco.pdf', 'photo.jpg']);
  expect(await diary.read(savedLessons)).toMatchObject([{ note: 'Ask about this' }]);

  await diary.refresh();
  expect(await rowsOf()).toEqual(hers);
  expect((await diary.read(newsCounts)).notes).toBe(0);
  expect(filesUnder('documents').size).toBe(3);
});

test('a database that is really full keeps its old rows, and says so', async () => {
  const diary = await signedIn(STUDENT);
  await serve('s-1', { notes: [note(2, { text: 'x'.repeat(100_000) })] });
  phone.database.pragma('max_page_count = 1');
  await diary.refresh();
  expect((await diary.stateOf('notes')).errorCode).toBe('diskFull');
  expect(await diary.rows('notes')).toMatchObject([{ text: 'Note of Giulia' }]);
  phone.database.pragma('max_page_count = 100000');
  await diary.refresh();
  expect(await diary.rows('notes')).toMatchObject([{ id: '2' }]);
});
