import { copyFileSync } from 'node:fs';
import { familyOf } from '../../../utils/profiles';
import { launch, signedIn } from '../harness/diary';
import { phone } from '../harness/phone';
import { controls, fillRegisters, grade, note, PARENT, serve, STUDENT } from '../harness/register';

beforeEach(fillRegisters);

const yearsIn = (diary) => diary.profiles().map(({ schoolYear, isPast }) => [schoolYear, isPast]);

async function relabel(diary, year) {
  await controls.editStudent('s-1', { year });
  await diary.refresh();
}

/** A student added while the register names no year, with marks on these days. */
async function addedWithoutYear(days) {
  await controls.emptyRegister('s-1');
  await controls.editStudent('s-1', { year: null });
  await serve('s-1', { grades: days.map((date, id) => grade(id, { date })) });
  return signedIn(STUDENT);
}

test('a respelled year keeps its profile', async () => {
  await controls.editStudent('s-1', { year: '2026/27' });
  const diary = await signedIn(STUDENT);
  const { id } = diary.household.active();
  for (const year of ['2026/2027', null, '2026-27']) await relabel(diary, year);
  expect(diary.profiles()).toMatchObject([{ id, schoolYear: '2026-27', isPast: false }]);
});

test('a first label makes older records the year before, withdrawn ones too', async () => {
  const days = ['2026-03-02', '2026-03-09', '2026-04-06', '2026-05-04', '2026-08-28'];
  const diary = await addedWithoutYear(days);
  const { id } = diary.household.active();
  await serve('s-1', { grades: [] });
  await diary.refresh();
  await serve('s-1', { notes: [note(1)] });
  await relabel(diary, '2026/27');
  expect(yearsIn(diary)).toEqual([
    ['2025/26', true],
    ['2026/27', false],
  ]);
  expect(await diary.rows('grades', id)).toHaveLength(5);
  expect([await diary.rows('grades'), await diary.rows('notes', id)]).toEqual([[], []]);
});

test('a first label names a profile whose records are of that year, but for a stray one', async () => {
  const diary = await addedWithoutYear(['2026-06-05', '2026-09-21', '2026-09-22']);
  await relabel(diary, '2026/27');
  expect(yearsIn(diary)).toEqual([['2026/27', false]]);
});

test('two accounts of one school that give two children one id make two children', async () => {
  const diary = await signedIn(STUDENT);
  await diary.students.setNickname(diary.household.active().studentId, 'Giuli');
  await controls.editStudent('s-1', { name: 'Luca Verdi' });
  await diary.accounts.add(PARENT);
  expect(familyOf(diary.profiles())).toMatchObject([
    { studentName: 'Giulia Conti', nickname: 'Giuli' },
    { studentName: 'Luca Verdi', nickname: null },
    { studentName: 'Marco Conti' },
  ]);
});

test('the upgrade separates children whom the first schema took for one', async () => {
  copyFileSync('tests/phone/fixtures/schema-1.db', phone.databasePath);
  const old = new globalThis.host.Database(phone.databasePath);
  for (const [id, name] of Object.entries({
    a: 'Luca Verdi',
    b: 'GIULIA CONTI',
    c: 'Luca Verdi',
  })) {
    old.exec(`
      INSERT INTO accounts VALUES ('${id}', 'DEMO01', '${id}', 'parent', 'account.${id}', '', NULL);
      INSERT INTO profiles (id, accountId, studentId, studentName, createdAt)
      SELECT '${id}', '${id}', id, '${name}', '' FROM students;`);
  }
  old.close();
  const diary = await launch();
  const [a, b, c] = ['a', 'b', 'c'].map(diary.household.find);
  expect(familyOf(diary.profiles())).toHaveLength(2);
  expect([a.nickname, b.nickname, c.studentId]).toEqual([null, 'Giuli', a.studentId]);
  expect(a.colour).not.toBe(b.colour);
});
