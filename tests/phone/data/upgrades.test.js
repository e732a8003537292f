// A database of each released schema is kept in ../fixtures, and must open whole ever after.
// To write the current schema's: WRITE_FIXTURE=1 npx jest upgrades --selectProjects android
import { copyFileSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { SECTION_NAMES } from '../../../contract/sections';
import { annotate } from '../../../data/db/annotations';
import { hasFlag } from '../../../data/db/fragments';
import { MIGRATIONS } from '../../../data/db/migrations';
import { readAgain } from '../../../data/records/readAgain';
import { savedLessons } from '../../../data/reads/lessons';
import { newsCounts } from '../../../data/reads/status';
import { range } from '../../../utils/lists';
import { launch, signedIn } from '../harness/diary';
import { phone } from '../harness/phone';
import { flag, keyOf } from '../harness/records';
import { controls, fillRegister, grade, homework, note, requestsTo } from '../harness/register';
import { serve, STUDENT, topic } from '../harness/register';

const fixtureOf = (version) => resolve(`tests/phone/fixtures/schema-${version}.db`);
const CURRENT = MIGRATIONS.length;

const tablesOf = (database) =>
  database.prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`).pluck().all();
const rowsOf = (database, table) => database.prepare(`SELECT * FROM ${table}`).all();
const contentOf = (database) =>
  Object.fromEntries(tablesOf(database).map((table) => [table, rowsOf(database, table)]));
const schemaOf = (database) =>
  database.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all();

/** Puts a fixture on the phone, and hands it to `use` first. */
function install(version, use) {
  copyFileSync(fixtureOf(version), phone.databasePath);
  const database = new globalThis.host.Database(phone.databasePath);
  try {
    return use(database);
  } finally {
    database.close();
  }
}

if (process.env.WRITE_FIXTURE) {
  test('writes the current schema’s fixture', async () => {
    await fillRegister('s-1', 'Giulia');
    const diary = await signedIn(STUDENT);
    const { id, studentId } = diary.household.active();
    const keys = [await keyOf(diary, 'topics', 1)];
    await diary.write(annotate, { keys, note: 'Ask why', isBookmarked: true });
    await flag(diary, 'grades', 'seen', 1);
    await diary.students.setNickname(studentId, 'Giuli');
    phone.database.exec(`
      INSERT INTO parent (id, name) VALUES (1, 'Anna');
      INSERT INTO revisionRanges VALUES ('${id}', 'maths', '{"kind":"lastMark"}');
      INSERT INTO tasks (profileId, key, dueOn, text) VALUES ('${id}', 'a', '2027-01-08', 'Poster');
      INSERT INTO homeworkSubjects VALUES ('${id}', '000001', 'maths');
      INSERT INTO targets VALUES ('${id}', 'maths', 7, 2);
      INSERT INTO questions VALUES ('${id}', 'maths', 'Tutoring?');`);
    await controls.startNewYear('s-1');
    await diary.refresh();
    phone.database.exec('PRAGMA page_size = 1024; VACUUM');
    copyFileSync(phone.databasePath, fixtureOf(CURRENT));
    expect(readFileSync(fixtureOf(CURRENT)).length).toBeGreaterThan(0);
  });
}

test('the current schema has its fixture, with a row in every table', async () => {
  const diary = await launch();
  const schema = schemaOf(phone.database);
  await diary.close();
  install(CURRENT, (fixture) => {
    expect(schemaOf(fixture)).toEqual(schema);
    expect(tablesOf(fixture).filter((table) => !rowsOf(fixture, table).length)).toEqual([]);
  });
});

test('records are read as when the current schema was written, or a migration is due', async () => {
  const { syncStates, ...before } = install(CURRENT, contentOf);
  await (await launch()).db.write(readAgain);
  expect(contentOf(phone.database)).toMatchObject(before);
});

test.each(range(1, CURRENT))('schema %d opens whole', async (version) => {
  const old = install(version, contentOf);
  const diary = await launch();
  const now = contentOf(phone.database);
  for (const table of [
    ...SECTION_NAMES,
    'accounts',
    'students',
    'profiles',
    'documents',
    'revisionRanges',
  ]) {
    expect(now[table]).toMatchObject(old[table].map(({ search, ...row }) => row));
  }
  expect(phone.database.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(phone.database.pragma('foreign_key_check')).toEqual([]);
  expect(phone.database.pragma('foreign_keys', { simple: true })).toBe(1);
  const [past, current] = diary.profiles();
  expect([past, current]).toMatchObject([{ isPast: true, nickname: 'Giuli' }, { isPast: false }]);
  expect(await diary.read(newsCounts, null, past.id)).toMatchObject({
    grades: 0,
    homework: 0,
    attendance: 0,
    notes: 1,
  });
  expect(await diary.read(savedLessons, null, past.id)).toMatchObject([
    { note: 'Ask why', isBookmarked: true, isOrphan: false },
  ]);
});

describe('from schema 1', () => {
  let diary, day;

  /** The fixture's first year as the current one, changed by `source`, on the register it came from. */
  async function upgraded(source = '') {
    const year = install(1, (old) => {
      old.exec(`PRAGMA foreign_keys = ON; DELETE FROM profiles WHERE NOT isPast;
        UPDATE profiles SET isPast = 0;
        INSERT INTO flags SELECT profileId, 'homework', key FROM homework;
        INSERT INTO flags SELECT profileId, 'notes', key FROM notes;
        UPDATE annotations SET isCaughtUp = 1; ${source}`);
      day = rowsOf(old, 'annotations')[0].date;
      return rowsOf(old, 'profiles')[0].schoolYear;
    });
    await controls.emptyRegister('s-1');
    await controls.editStudent('s-1', { year });
    await serve('s-1', {
      grades: [grade(1, { subject: 'Subject of Giulia', date: day, period: 'T3', counts: false })],
      homework: [homework(1, { text: 'Homework of Giulia', dueOn: day })],
      topics: [topic(1, { topic: 'Topic of Giulia', date: day })],
      notes: [note(1, { text: 'Note of Giulia', date: day })],
    });
    diary = await launch();
  }

  const flagged = (table, kind) =>
    diary.db.read((sql) => sql.column(`SELECT id FROM ${table} WHERE ${hasFlag(table, kind)}`));

  test.each([
    ['', ''],
    [
      ', also after its cache was cleared',
      [...SECTION_NAMES, 'syncStates'].map((t) => `DELETE FROM ${t};`).join(''),
    ],
  ])(
    'the next sync makes nothing new, and every tick and note finds its record%s',
    async (_, source) => {
      await upgraded(source);
      await diary.add(STUDENT);
      expect((await requestsTo('/students/', 'GET')).map(({ status }) => status)).toEqual(
        Array(7).fill(200),
      );
      expect(Object.values(await diary.read(newsCounts))).toEqual(Array(6).fill(0));
      expect(await diary.rows('grades')).toMatchObject([{ period: 'T3', isCounted: false }]);
      expect([await flagged('homework', 'done'), await flagged('topics', 'caughtUp')]).toEqual([
        ['1'],
        ['1'],
      ]);
      expect(await diary.read(savedLessons)).toMatchObject([{ note: 'Ask why', isOrphan: false }]);
    },
  );

  test('a flag without a row attaches once', async () => {
    await upgraded('DELETE FROM homework');
    await diary.add(STUDENT);
    await serve('s-1', { homework: [homework(1, { text: 'Other', subject: 'Art' })] });
    await diary.refresh();
    expect(await flagged('homework', 'done')).toEqual([]);
  });

  test('what it had left out is no news', async () => {
    await upgraded(`UPDATE syncStates SET skippedCount = 1 WHERE section = 'homework'`);
    await controls.addRecord('s-1', 'homework', { id: 2, text: 'Read', assignedOn: day });
    await diary.add(STUDENT);
    expect([
      (await diary.rows('homework')).length,
      (await diary.read(newsCounts)).homework,
    ]).toEqual([2, 0]);
  });

  test('weights, judgements and text are as they were', async () => {
    await upgraded(`UPDATE notes SET text = ' "è" \\ 😀' || char(10);
      INSERT INTO grades SELECT profileId, '2#0', '2', subjectKey, date, 'good', NULL, NULL, kind, NULL, NULL, NULL FROM grades;
      INSERT INTO grades SELECT profileId, '3#0', '3', subjectKey, date, '15/20', 7.5, 0.5, kind, NULL, NULL, NULL FROM grades LIMIT 1`);
    expect(await diary.rows('grades')).toMatchObject([
      { value: 7, weight: 1 },
      { value: null, weight: null },
      { value: 7.5, weight: 0.5 },
    ]);
    expect(await diary.rows('notes')).toMatchObject([{ text: ' "è" \\ 😀\n' }]);
  });

  test('a closed year stays closed and whole', async () => {
    await upgraded('UPDATE profiles SET isClosed = 1; UPDATE syncStates SET hash = NULL');
    await controls.emptyRegister('s-1');
    await diary.add(STUDENT);
    await diary.clearCache({ evenUnconfirmed: true });
    for (const name of SECTION_NAMES) expect(await diary.rows(name)).toHaveLength(1);
  });

  test('an upgrade that fails leaves the database as it was', async () => {
    const before = install(1, (old) =>
      contentOf(old.exec(`UPDATE communications SET attachments = '{'`)),
    );
    await expect(launch()).rejects.toMatchObject({ code: 'upgradeFailed' });
    expect(phone.consoleLines.splice(0)).toEqual([expect.stringMatching(/^Unexpected/)]);
    const database = new globalThis.host.Database(phone.databasePath);
    expect([database.pragma('user_version', { simple: true }), contentOf(database)]).toEqual([
      1,
      before,
    ]);
    database.close();
  });
});
