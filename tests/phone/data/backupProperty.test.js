// A family uses the diary while the school changes its records. Whatever happened, the backup reads
// the same on a new phone.
import fc from 'fast-check';
import { SECTION_NAMES } from '../../../contract/sections';
import { annotate } from '../../../data/db/annotations';
import { setAllSeen, setFlags, setSeen } from '../../../data/db/flags';
import { pickSubject, saveTask, setIsTest } from '../../../data/db/homework';
import { shiftDay } from '../../../utils/days';
import { onNewPhone, readDiary, restore, rowsShown, saveBackup } from '../harness/backups';
import { storedState, withoutNews } from '../harness/backups';
import { launch, settle } from '../harness/diary';
import { newPhone } from '../harness/phone';
import { absence, controls, fillRegisters, grade, homework, note } from '../harness/register';
import { PARENT, TODAY, topic } from '../harness/register';

const RUNS = Number(process.env.BACKUP_RUNS ?? 12);
const SEED = Number(process.env.BACKUP_SEED ?? 1);
const STUDENT = 's-1';

const RECORDS = {
  grades: (id, date) => grade(id, { date, period: `T${1 + (id % 2)}`, comment: `Mark ${id}` }),
  homework: (id, dueOn) => homework(id, { dueOn, text: `Homework ${id}` }),
  topics: (id, date) => topic(id, { date, topic: `Topic ${id}` }),
  attendance: (id, date) => absence(id, { date }),
  notes: (id, date) => note(id, { date, text: `Note ${id}` }),
};
const EDITS = {
  grades: (n) => ({ valueText: `${2 + (n % 8)}` }),
  homework: (n) => ({ text: `Changed ${n}` }),
  topics: (n) => ({ topic: `Changed ${n}` }),
  attendance: (n) => ({ justified: n % 2 === 0 }),
  notes: (n) => ({ text: `Changed ${n}` }),
};
const SECTIONS = Object.keys(RECORDS);
const oneOf = (items, n) => items[n % items.length];

const onRecord = (act) => async (world, section, n) => {
  const record = oneOf(await controls.listRecords(STUDENT, section), n);
  if (record) await act(section, record.id, world.count++);
};
const onRow = (only, act) => async (world, section, n) => {
  const row = oneOf(await world.diary.rows(only ?? section), n);
  if (row) await act(world.diary, row, n, section);
};

const SCHOOL = {
  add(world, section) {
    const id = ++world.count + 1;
    return controls.addRecord(STUDENT, section, RECORDS[section](id, shiftDay(TODAY, -id)));
  },
  edit: onRecord((section, id, n) => controls.editRecord(STUDENT, section, id, EDITS[section](n))),
  remove: onRecord((section, id) => controls.deleteRecord(STUDENT, section, id)),
  async renumber(world, section) {
    const records = await controls.listRecords(STUDENT, section);
    const renumbered = records.map((each, at) => ({ ...each, id: oneOf(records, at + 1).id }));
    await controls.replaceRecords(STUDENT, section, renumbered);
  },
};
const YEAR_ENDS = {
  empty: () => controls.emptyRegister(STUDENT),
  newYear: () => controls.startNewYear(STUDENT),
};
const USER = {
  see: onRow(null, (diary, row, n, section) => diary.write(setSeen, { section, records: [row] })),
  seeAll: ({ diary }) => diary.write(setAllSeen, { section: 'grades' }),
  tick: onRow('homework', (diary, { key }) =>
    diary.write(setFlags, { section: 'homework', kind: 'done', keys: [key] }),
  ),
  test: onRow('homework', (diary, { key }, n) => diary.write(setIsTest, { key, isTest: n % 2 })),
  pick: onRow('homework', (diary, { key }) => diary.write(pickSubject, { key, subjectKey: '' })),
  revise: onRow('topics', (diary, { key }) =>
    diary.write(setFlags, { section: 'topics', kind: 'revised', keys: [key] }),
  ),
  note: onRow('topics', (diary, { key }, n) =>
    diary.write(annotate, { keys: [key], note: `N${n}` }),
  ),
  bookmark: onRow('topics', (diary, { key }) =>
    diary.write(annotate, { keys: [key], isBookmarked: true }),
  ),
  task: ({ diary }, section, n) =>
    diary.write(saveTask, { key: `t${n % 3}`, dueOn: TODAY, text: `Task ${n}`, isTest: false }),
  clearCache: ({ diary }) => diary.clearCache(),
  reorder: ({ diary }) =>
    diary.students.reorder([...new Set(diary.profiles().map((each) => each.studentId))].reverse()),
};
const STEPS = { ...SCHOOL, ...YEAR_ENDS, ...USER };

const weighted = (steps, weight) => ({ arbitrary: fc.constantFrom(...Object.keys(steps)), weight });
const step = fc.tuple(
  fc.oneof(
    weighted({ add: 1 }, 6),
    weighted(SCHOOL, 8),
    weighted(USER, 12),
    weighted(YEAR_ENDS, 1),
  ),
  fc.constantFrom(...SECTIONS),
  fc.nat(99),
);
const steps = fc.array(step, { minLength: 12, maxLength: 12 });

async function live(world, plans) {
  for (const [name, section, n] of plans) {
    await STEPS[name](world, section, n);
    if (!USER[name] || name === 'clearCache') await world.diary.refresh();
  }
  await world.diary.sync.syncEveryone();
  await settle(world.diary);
}

const schoolRecords = (diary) =>
  diary.profiles().map(({ id }) => SECTION_NAMES.map((name) => rowsShown(id, name)));

async function expectSecondRestoreToChangeNothing(diary, bytes) {
  const before = storedState();
  await restore(diary, bytes);
  expect(storedState()).toEqual(before);
}

async function check(world, earlySteps, lateSteps) {
  await world.diary.add(PARENT);
  await live(world, earlySteps);
  const older = await saveBackup(world.diary);
  await live(world, lateSteps);
  const backup = await saveBackup(world.diary);
  const original = await readDiary(world.diary);
  const records = schoolRecords(world.diary);

  await expectSecondRestoreToChangeNothing(world.diary, backup);
  await restore(world.diary, older);
  expect(schoolRecords(world.diary)).toEqual(records);

  world.diary = await onNewPhone(world.diary);
  await restore(world.diary, backup);
  expect(await readDiary(world.diary)).toEqual(original);
  await expectSecondRestoreToChangeNothing(world.diary, backup);

  world.diary = await onNewPhone(world.diary);
  await world.diary.add(PARENT);
  await restore(world.diary, backup);
  const merged = await readDiary(world.diary);
  expect(withoutNews(merged)).toEqual(withoutNews(original));
  for (const [name, { news }] of Object.entries(merged.years)) {
    expect(original.years[name].news).toEqual(expect.arrayContaining(news));
  }
  await expectSecondRestoreToChangeNothing(world.diary, backup);
  await world.diary.sync.syncEveryone();
  expect(await readDiary(world.diary)).toEqual(merged);

  world.diary = await onNewPhone(world.diary);
  await restore(world.diary, older);
  await restore(world.diary, backup);
  expect(schoolRecords(world.diary).sort()).toEqual(records.sort());
  await expectSecondRestoreToChangeNothing(world.diary, backup);
}

test(
  'a backup reads the same in an empty diary, in one that has synced, and after an older backup',
  () =>
    fc.assert(
      fc.asyncProperty(steps, steps, async (earlySteps, lateSteps) => {
        newPhone();
        await controls.reset();
        await fillRegisters();
        const world = { count: 0, diary: await launch() };
        await check(world, earlySteps, lateSteps).finally(() => world.diary.close());
      }),
      { seed: SEED, numRuns: RUNS, endOnFailure: true, includeErrorInReport: true },
    ),
  120_000 + RUNS * 10_000,
);
