// A database of each released schema is kept in ../fixtures, and must open whole ever after.
// To write the current schema's: WRITE_FIXTURE=1 npx jest upgrades
import { copyFileSync, readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { annotate, rememberRevisionRange } from '../../../data/db/annotations';
import { setFlags } from '../../../data/db/flags';
import { MIGRATIONS } from '../../../data/db/migrations';
import { allMarks } from '../../../data/reads/grades';
import { savedLessons } from '../../../data/reads/lessons';
import { launch, signedIn } from '../harness/diary';
import { phone } from '../harness/phone';
import { controls, fillRegister, STUDENT, TODAY } from '../harness/register';

const FOLDER = resolve('tests/phone/fixtures');
const CURRENT = `schema-${MIGRATIONS.length}.db`;

const tablesOf = (database) =>
  database.prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`).pluck().all();
const rowsOf = (database, table) => database.prepare(`SELECT * FROM ${table}`).all();
const schemaOf = (database) =>
  database.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all();

function withCopyOf(name, read) {
  copyFileSync(resolve(FOLDER, name), phone.databasePath);
  const database = new globalThis.host.Database(phone.databasePath, { readonly: true });
  try {
    return read(database);
  } finally {
    database.close();
  }
}

if (process.env.WRITE_FIXTURE) {
  test(`writes ${CURRENT}`, async () => {
    await fillRegister('s-1', 'Giulia');
    const diary = await signedIn(STUDENT);
    const lesson = { date: TODAY, subjectKey: 'maths', subject: 'Maths', hours: [1] };
    await diary.write(annotate, { lessons: [lesson], note: 'Ask why', isBookmarked: true });
    await diary.write(setFlags, { section: 'grades', keys: ['1#0'] });
    await diary.write(rememberRevisionRange, { subjectKey: 'maths', range: { kind: 'lastMark' } });
    await diary.students.setNickname(diary.household.active().studentId, 'Giuli');
    await controls.startNewYear('s-1');
    await diary.refresh();
    phone.database.exec('PRAGMA page_size = 1024; VACUUM');
    copyFileSync(phone.databasePath, resolve(FOLDER, CURRENT));
    expect(readdirSync(FOLDER)).toContain(CURRENT);
  });
}

test('the current schema has its fixture, with a row in every table', async () => {
  const diary = await launch();
  const schema = schemaOf(phone.database);
  await diary.close();
  withCopyOf(CURRENT, (fixture) => {
    expect(schemaOf(fixture)).toEqual(schema);
    expect(tablesOf(fixture).filter((table) => !rowsOf(fixture, table).length)).toEqual([]);
  });
});

test.each([...new Set([CURRENT, ...readdirSync(FOLDER)])])('%s opens whole', async (name) => {
  const tables = withCopyOf(name, (old) =>
    tablesOf(old).map((table) => [table, rowsOf(old, table)]),
  );
  const diary = await launch();
  for (const [table, rows] of tables) expect(rowsOf(phone.database, table)).toMatchObject(rows);
  expect(phone.database.pragma('integrity_check', { simple: true })).toBe('ok');
  const [past, current] = diary.profiles();
  expect([past, current]).toMatchObject([{ isPast: true, nickname: 'Giuli' }, { isPast: false }]);
  expect(await diary.read(allMarks, null, past.id)).toMatchObject([{ value: 7, isNew: false }]);
  expect(await diary.read(savedLessons, null, past.id)).toMatchObject([{ note: 'Ask why' }]);
});
