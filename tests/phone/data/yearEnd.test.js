// What the register stops listing, and what "Clear cache" may remove.
import { SECTION_NAMES } from '../../../contract/sections';
import { annotate } from '../../../data/db/annotations';
import { STANDING, updateRecords } from '../../../data/db/records';
import { withdrawals, withdrawnRecords } from '../../../data/reads/withdrawn';
import { shiftDay } from '../../../utils/days';
import { range } from '../../../utils/lists';
import { passDays } from '../harness/clock';
import { launch, signedIn } from '../harness/diary';
import { everythingStored, filesUnder, phone, setConnected } from '../harness/phone';
import { keyOf, tick } from '../harness/records';
import { controls, eachSection, fillRegisters, grade, note, PARENT } from '../harness/register';
import { serve, TODAY } from '../harness/register';

const marksOf = (period, first, last) =>
  range(first, last).map((id) =>
    grade(id, { period, date: shiftDay(TODAY, -id), comment: `Mark ${id}` }),
  );
const [FIRST_TERM, SECOND_TERM] = [marksOf('T1', 1, 8), marksOf('T2', 9, 16)];
const RESIT = grade(1, { period: 'recovery', date: shiftDay(TODAY, 40) });

let diary, id, whole;
const content = async () => ({
  ...(await eachSection((name) => diary.rows(name, id))),
  flags: await diary.rows('flags', id),
  annotations: await diary.rows('annotations', id),
  files: [...filesUnder('documents')].filter(([path]) => path.includes(id)),
});
const counts = () => eachSection(async (name) => (await diary.rows(name, id)).length);
const isClosed = () => diary.household.find(id).isClosed;
const emptied = (names) => Object.fromEntries(names.map((name) => [name, []]));

async function served(sections) {
  await serve('s-1', sections);
  await diary.refresh(id);
}

async function downloaded(sections) {
  await fillRegisters();
  await serve('s-1', { grades: [...FIRST_TERM, ...SECOND_TERM], ...sections });
  diary = await signedIn(PARENT);
  id = diary.household.active().id;
  await tick(diary, 1);
  whole = await content();
}

describe('the whole year survives', () => {
  test.each([false, true])(
    'an emptied register and a resit mark (in one sync: %s)',
    async (isAtOnce) => {
      await downloaded();
      await diary.write(annotate, { keys: [await keyOf(diary, 'topics', 1)], note: 'Ask' });
      whole = await content();
      await controls.emptyRegister('s-1');
      if (!isAtOnce) await diary.refresh();
      passDays(40);
      await served({ grades: [RESIT] });
      passDays(90);
      await diary.refresh();
      expect(await content()).toEqual({
        ...whole,
        grades: [...whole.grades, expect.objectContaining({ date: RESIT.date })],
      });
      expect(isClosed()).toBe(true);
    },
  );

  test.each([
    ['the grades first', [{ grades: [] }]],
    ['the notes first', [{ notes: [] }]],
    ['one term at a time', [{ grades: SECOND_TERM }, { grades: [] }]],
    ['one section at a time', SECTION_NAMES.map((name) => emptied([name]))],
  ])('an emptying in steps: %s', async (_, steps) => {
    await downloaded();
    for (const step of [...steps, emptied(SECTION_NAMES)]) {
      await served(step);
      passDays(5);
    }
    expect(await content()).toEqual(whole);
  });

  test('a term that went long before the year changed', async () => {
    await downloaded();
    await served({ grades: SECOND_TERM, reportCards: [] });
    passDays(120);
    await diary.refresh();
    await controls.startNewYear('s-1');
    await diary.refresh();
    expect([diary.household.find(id).isPast, await content()]).toEqual([true, whole]);
  });

  test('at a school that records no lessons, and goes on listing its communications', async () => {
    await downloaded({ topics: [] });
    await served(emptied(['grades', 'homework', 'attendance', 'notes']));
    expect([isClosed(), await content()]).toEqual([true, whole]);
  });
});

test('an emptied section is off the screens at once, and can be shown apart', async () => {
  await downloaded();
  await served({ grades: SECOND_TERM });
  expect([(await counts()).grades, isClosed()]).toEqual([8, false]);
  expect(await diary.read(withdrawals)).toMatchObject([{ section: 'grades', count: 8 }]);
  const { items } = await diary.read(withdrawnRecords, { section: 'grades', limit: 99 });
  expect(items.map((mark) => mark.comment)).toEqual(FIRST_TERM.map((mark) => mark.comment));
});

test('a deleted mark or only note is gone at once, erased after 60 days, and not in the past year', async () => {
  await downloaded({ notes: [note(1, { text: 'Wrong child' })] });
  await served({ grades: [...FIRST_TERM.slice(1), ...SECOND_TERM], notes: [] });
  expect(await counts()).toMatchObject({ grades: 15, notes: 0 });
  passDays(59);
  await diary.refresh();
  expect(everythingStored()).toMatch(/Wrong child/);
  passDays(1);
  await diary.refresh();
  expect(everythingStored()).not.toMatch(/Wrong child|Mark 1"/);
  await controls.startNewYear('s-1');
  await diary.refresh();
  expect(await counts()).toMatchObject({ grades: 15, notes: 0 });
});

test('a launch erases what is due, in a past year too', async () => {
  await downloaded();
  await served({ grades: [...FIRST_TERM.slice(1), ...SECOND_TERM] });
  await controls.startNewYear('s-1');
  await diary.refresh();
  await diary.preferences.changeSettings({ autoSync: false });
  await diary.close();
  passDays(60);
  diary = await launch();
  await diary.start();
  expect(everythingStored()).not.toMatch(/Mark 1"/);
});

test('a register that returns reopens its year, without what it has deleted meanwhile', async () => {
  await downloaded();
  const sections = await eachSection((name) => controls.listRecords('s-1', name));
  await served(emptied(SECTION_NAMES));
  await served({ ...sections, grades: sections.grades.slice(1) });
  expect([isClosed(), await content()]).toEqual([
    false,
    { ...whole, grades: whole.grades.filter((mark) => mark.id !== '1') },
  ]);
  await controls.startNewYear('s-1');
  await diary.refresh();
  expect((await counts()).grades).toBe(15);
});

test('withdrawing many records looks each up by its key', async () => {
  await downloaded();
  const steps = [];
  const explain = (source, { profileId, section, items }) =>
    phone.database
      .prepare(`EXPLAIN QUERY PLAN ${source}`)
      .all({ profileId, section, items: JSON.stringify(items) });
  const sql = { run: async (...statement) => steps.push(...explain(...statement)), changed() {} };
  await updateRecords(sql, id, 'grades', STANDING, whole.grades);
  expect(steps.at(-1).detail).toMatch(/^SEARCH records .*key=\?/);
});

test('a section that hangs holds up no other', async () => {
  await downloaded();
  await controls.hold('grades');
  await serve('s-1', { notes: [] });
  const syncing = diary.sync.syncProfile(id);
  await diary.sync.jobs.get()[`${id} notes`].done;
  expect((await counts()).notes).toBe(0);
  await controls.release();
  await syncing;
});

describe('Clear cache', () => {
  beforeEach(() => downloaded());

  test.each([
    ['has emptied', () => controls.emptyRegister('s-1')],
    ['has changed year', () => controls.startNewYear('s-1')],
    ['has dropped the child', () => controls.removeStudent('parent', 's-1')],
  ])('keeps the year when the register %s since the last sync', async (_, change) => {
    await change();
    expect(await diary.clearCache()).toEqual({ unconfirmed: [] });
    await diary.clearCache({ evenUnconfirmed: true });
    expect(await content()).toEqual(whole);
  });

  test.each([
    ['offline', () => setConnected(false)],
    ['under "Sign in again"', () => controls.changePassword('parent', 'other')],
  ])('keeps everything %s, and erases it only when told again', async (_, arrange) => {
    await arrange();
    const { unconfirmed } = await diary.clearCache();
    expect(unconfirmed).toContainEqual({ profileId: id, sections: SECTION_NAMES });
    expect(await content()).toEqual(whole);
    await diary.clearCache({ evenUnconfirmed: true });
    expect(await content()).toEqual({ ...whole, ...emptied([...SECTION_NAMES, 'files']) });
  });

  test('keeps a section that fails, and a document that the register has lost', async () => {
    await controls.fail('notes', { student: 's-1' });
    await controls.fail('documents', { student: 's-1', status: 404 });
    expect(await diary.clearCache()).toEqual({
      unconfirmed: [{ profileId: id, sections: ['notes', 'reportCards'] }],
    });
    expect(await content()).toMatchObject({ grades: [], notes: whole.notes, files: whole.files });
  });

  test('keeps what is withdrawn', async () => {
    await served({ grades: SECOND_TERM });
    await diary.clearCache();
    await diary.refresh();
    await controls.startNewYear('s-1');
    await diary.refresh();
    expect((await content()).grades).toEqual(whole.grades);
  });

  test('frees the files of a disk that is too full for the database to change', async () => {
    phone.trouble = { kind: 'fullDisk', after: 0 };
    await expect(diary.clearCache()).rejects.toThrow(/disk is full/);
    expect((await content()).files).toEqual([]);
  });
});
