// Homework and the study list, from real SQLite. 2 March 2026 is a Monday.
import { rememberRevisionRange } from '../../../data/db/annotations';
import { setFlags } from '../../../data/db/flags';
import { deleteTask, pickSubject, saveTask, setDone, setIsTest } from '../../../data/db/homework';
import { homeworkAhead, homeworkNews, homeworkWeek } from '../../../data/reads/homework';
import { revisionList } from '../../../data/reads/revision';
import { signedIn } from '../harness/diary';
import {
  controls,
  fillRegisters,
  grade,
  homework,
  PARENT,
  serve,
  topic,
} from '../harness/register';

const march = (day) => `2026-03-${`${day}`.padStart(2, '0')}`;
const taught = (day, text = 'Limits', subject = 'Maths') =>
  topic(`${day} ${subject}`, { date: march(day), hour: null, topic: text, subject });
const due = (day, text, more) => homework(text, { dueOn: march(day), text, ...more });
const setOn = (day, text, more) =>
  homework(text, { dueOn: null, assignedOn: march(day), text, ...more });

let diary;
async function synced(sections) {
  await fillRegisters();
  await controls.emptyRegister('s-1');
  await serve('s-1', sections);
  diary = await signedIn(PARENT);
}
const week = (monday, today) =>
  diary.read(homeworkWeek, { monday: march(monday), today: today && march(today) });
const daysIn = async (monday, today) =>
  (await week(monday, today)).items.map(({ text, dueOn, isInferred }) => [text, dueOn, isInferred]);
const ahead = (today, id) =>
  diary.read(homeworkAhead, { today: march(today), from: march(today) }, id);

test('homework without a due day waits for its subject’s next lesson, then stands there', async () => {
  await synced({
    topics: [taught(3), taught(4, 'Dante', 'Italian')],
    homework: [setOn(3, 'Page 4'), due(5, 'Essay')],
  });
  const essay = ['Essay', march(5), false];
  expect(await daysIn(2, 4)).toEqual([essay, ['Page 4', null, false]]);
  await serve('s-1', { topics: [taught(3), taught(10), taught(12)] });
  await diary.refresh();
  expect(await daysIn(2, 12)).toEqual([essay]);
  expect(await daysIn(9, 12)).toEqual([['Page 4', march(10), true]]);
  expect(await daysIn(9, null)).toEqual([['Page 4', march(10), true]]);
});

test('the usual timetable gives the day until a lesson is recorded, but not in a past year', async () => {
  await synced({
    topics: [2, 5, 9, 12, 16, 19, 23].map((day) => taught(day)),
    homework: [setOn(23, 'Page 9'), setOn(23, 'Bring boots', { subject: null })],
  });
  const boots = ['Bring boots', null, false];
  expect(await daysIn(23, 24)).toEqual([['Page 9', march(26), true], boots]);
  expect((await ahead(24)).day).toBe(march(26));
  expect(await daysIn(30, 27)).toEqual([['Page 9', march(30), true], boots]);
  expect(await daysIn(23, null)).toEqual([boots, ['Page 9', null, false]]);
});

test('an empty week names the next day with work, however far', async () => {
  await synced({ homework: [due(2, 'Past'), due(31, 'Far')] });
  expect(await week(9, 9)).toMatchObject({ items: [], nextDay: march(31), dueNextWeek: 0 });
});

test('the user’s word on tests and subjects beats the text, and outlives new ids', async () => {
  const entries = [
    due(4, 'Verifica di storia', { subject: null }),
    due(5, 'Test on limits'),
    due(6, 'Questions on Dante'),
  ];
  await synced({ topics: [taught(2), taught(2, 'Roma', 'Storia')], homework: entries });
  const tests = async () =>
    (await ahead(3)).tests.map(({ text, subject, isSubjectGuessed }) => [
      text,
      subject,
      Boolean(isSubjectGuessed),
    ]);
  expect(await tests()).toEqual([
    ['Verifica di storia', 'Storia', true],
    ['Test on limits', 'Maths', false],
  ]);
  const [first, second, third] = (await ahead(3)).items;
  await diary.write(pickSubject, { key: first.key, subjectKey: 'maths' });
  await diary.write(setIsTest, { key: second.key, isTest: true });
  await diary.write(setIsTest, { key: second.key, isTest: false });
  await diary.write(setIsTest, { key: third.key, isTest: true });
  await serve('s-1', { homework: entries.map((entry, id) => ({ ...entry, id })) });
  await diary.refresh();
  expect(await tests()).toEqual([
    ['Verifica di storia', 'Maths', false],
    ['Questions on Dante', 'Maths', false],
  ]);
});

test('a task is one child’s, and keeps its tick through an edit, a sync and Clear cache', async () => {
  await synced({ homework: [due(4, 'Essay')] });
  const task = { key: 'own', subjectKey: 'maths', subject: 'Maths', text: 'Ruler', isTest: false };
  const own = async (id) => (await ahead(3, id)).items.filter((item) => item.isOwn);
  await diary.write(saveTask, { ...task, dueOn: march(4) });
  await diary.write(setDone, { key: 'own', isOwn: true, isOn: true });
  await diary.write(saveTask, { ...task, dueOn: march(5) });
  await serve('s-1', { homework: [] });
  await diary.refresh();
  await diary.clearCache();
  expect(await own()).toMatchObject([{ ...task, dueOn: march(5), isDone: true, isNew: false }]);
  expect(await own(diary.profileOf('Marco').id)).toEqual([]);
  await diary.write(deleteTask, { key: 'own' });
  expect(await own()).toEqual([]);
});

test('news of other weeks is counted and listed, and new work with an old id is unticked', async () => {
  await synced({ homework: [due(4, 'Essay', { id: 1 })] });
  await diary.write(setDone, { key: (await ahead(3)).items[0].key, isOn: true });
  await serve('s-1', { homework: [due(5, 'Map', { id: 1, subject: 'Art' }), due(25, 'Poem')] });
  await diary.refresh();
  expect(await week(2, 3)).toMatchObject({
    items: [{ text: 'Map', isNew: true, isDone: false }],
    newElsewhere: 1,
  });
  const news = await diary.read(homeworkNews, { today: march(3), keys: [] });
  expect(news.map((item) => item.text)).toEqual(['Map', 'Poem']);
});

test('the study list starts at the last written test, and keeps ticks and range by subject', async () => {
  await synced({
    grades: [
      grade(1, { date: march(3), kind: 'written' }),
      grade(2, { date: march(6), kind: 'oral' }),
    ],
    topics: [
      ...[2, 3, 6].map((day) => taught(day, `Day ${day}`)),
      taught(9, 'DAY 3'),
      taught(2, 'Dante', 'Italian'),
    ],
    homework: [setOn(9, 'Page 4')],
  });
  const list = (subjectKey = 'maths') => diary.read(revisionList, { subjectKey });
  const titles = async (subjectKey) => (await list(subjectKey)).topics.map((each) => each.topic);
  const [repeated] = (await list()).topics;
  expect(await titles()).toEqual(['Day 3', 'Day 6']);
  expect(repeated.homework).toMatchObject([{ text: 'Page 4' }]);
  await diary.write(setFlags, { section: 'topics', kind: 'revised', keys: repeated.keys });
  expect((await list()).progress).toEqual({ revised: 1, total: 2 });

  const range = { kind: 'dates', from: march(3), to: march(2) };
  await diary.write(rememberRevisionRange, { subjectKey: 'maths', range });
  expect(await titles()).toEqual(['Day 2', 'Day 3']);
  expect((await list()).progress).toEqual({ revised: 1, total: 2 });
  expect(await titles('italian')).toEqual(['Dante']);
});

test('the work ahead is found through indexes, without going through the year', async () => {
  await synced({ topics: [taught(2)], homework: [setOn(2, 'Page 4')] });
  const steps = [];
  await diary.db.read((sql) => {
    const all = async (source, parameters) => {
      steps.push(...(await sql.all(`EXPLAIN QUERY PLAN ${source}`, parameters)));
      return sql.all(source, parameters);
    };
    const params = { today: march(3), from: march(3) };
    return homeworkAhead.load({ all }, diary.household.active().id, params);
  });
  const onRecords = steps.filter(({ detail }) => /^(SCAN|SEARCH) (homework|topics) /.test(detail));
  expect(onRecords.length).toBeGreaterThan(0);
  expect(onRecords.filter(({ detail }) => !detail.includes('profileId=? AND'))).toEqual([]);
});
