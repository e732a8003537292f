import { allReportCards } from '../../../data/reads/documents';
import { signedIn } from '../harness/diary';
import { everythingStored, filesUnder } from '../harness/phone';
import { tick } from '../harness/records';
import { controls, eachSection, fillRegister, fillRegisters, homework } from '../harness/register';
import { serve, STUDENT } from '../harness/register';

let diary, first, whole;
const contentOf = async (id) => [
  await eachSection((name) => diary.rows(name, id)),
  [...filesUnder('documents')].filter(([path]) => path.includes(id)),
];
const expectFirstYearWhole = async () => expect(await contentOf(first.id)).toEqual(whole);

beforeEach(async () => {
  await fillRegisters();
  diary = await signedIn(STUDENT);
  first = diary.household.active();
  whole = await contentOf(first.id);
});

test('a new year starts empty, and the old one stays readable and is never synced', async () => {
  await tick(diary, 1);
  await diary.students.setNickname(first.studentId, 'Giuli');
  const { year } = await controls.startNewYear('s-1');
  await serve('s-1', { homework: [homework(1, { text: 'Next year’s' })] });
  await diary.refresh();
  expect(diary.household.active()).toMatchObject({
    schoolYear: year,
    className: '4A',
    nickname: 'Giuli',
  });
  expect(await diary.rows('homework')).toMatchObject([{ text: 'Next year’s' }]);
  expect([await diary.rows('grades'), await diary.rows('flags')]).toEqual([[], []]);
  expect(diary.household.find(first.id)).toMatchObject({ isPast: true, className: '3A' });
  await controls.clearRequests();
  await diary.refresh(first.id);
  expect(await controls.requests()).toEqual([]);
  await diary.clearCache();
  await expectFirstYearWhole();
});

test('a past year can be deleted, which leads to the current one', async () => {
  await controls.startNewYear('s-1');
  await diary.refresh();
  await diary.household.activate(first.id);
  await diary.accounts.deleteProfile(first.id);
  expect(diary.profiles()).toEqual([diary.household.active()]);
  expect(everythingStored()).not.toMatch(/of Giulia/);
});

test('a sign-in without a year archives nothing', async () => {
  for (const year of [null, first.schoolYear]) {
    await controls.editStudent('s-1', { year });
    await controls.editRecord('s-1', 'notes', 1, { text: `Year ${year}` });
    await diary.refresh();
    expect(diary.profiles()).toEqual([first]);
    expect(await diary.rows('notes')).toMatchObject([{ text: `Year ${year}` }]);
  }
});

test('an emptied register and then a new year leave the old year whole', async () => {
  await controls.emptyRegister('s-1');
  await controls.editStudent('s-1', { year: null });
  await controls.slow('topics', 100);
  await diary.refresh();
  expect(diary.household.active().isClosed).toBe(true);
  await diary.clearCache();
  await diary.refresh();
  await controls.startNewYear('s-1');
  await fillRegister('s-1', 'the next year');
  await diary.refresh();
  expect(diary.profiles()).toMatchObject([{ isPast: true }, { isPast: false, isClosed: false }]);
  await expectFirstYearWhole();
  const [{ document }] = await diary.read(allReportCards, null, first.id);
  expect(await diary.documents.obtain(first.id, document)).toMatchObject({
    type: 'application/pdf',
  });
});
