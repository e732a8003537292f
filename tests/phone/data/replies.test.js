// What docs/api.md promises about odd, unreadable and oversized replies.
import { MAX_REPLY_BYTES, MAX_REPLY_RECORDS } from '../../../contract/limits';
import { attendanceRecord } from '../../../data/reads/attendance';
import { allMarks, subjectNames } from '../../../data/reads/grades';
import { homeworkWeek } from '../../../data/reads/homework';
import { mondayOf } from '../../../utils/days';
import { range } from '../../../utils/lists';
import { summariseSubjects } from '../../../utils/subjects';
import { signedIn } from '../harness/diary';
import { tick } from '../harness/records';
import {
  absence,
  reportCard,
  controls,
  fillRegisters,
  grade,
  homework,
  note,
} from '../harness/register';
import { communication, serve, STUDENT, TODAY, topic } from '../harness/register';

let diary;
beforeEach(async () => {
  await fillRegisters();
  diary = await signedIn(STUDENT);
});

async function stored(section, records) {
  await serve('s-1', { [section]: records });
  await diary.refresh();
  return diary.rows(section);
}

const average = async (period = 'year', method = 'weighted') =>
  summariseSubjects(await diary.read(allMarks), period, method)[0].average;
const column = (rows, name) => rows.map((row) => row[name]);
const ticked = async () =>
  (await diary.read(homeworkWeek, { monday: mondayOf(TODAY) })).items
    .filter((item) => item.isDone)
    .map((item) => item.text);

test('the same marks in three orders give the same rows and average', async () => {
  const [a, b, c] = [grade(1), grade(1, { valueText: '5-' }), grade(2, { valueText: '8½' })];
  const first = await stored('grades', [a, b, c]);
  for (const order of [
    [c, b, a],
    [b, c, a],
  ]) {
    expect(await stored('grades', order)).toEqual(first);
    expect(await average()).toBe(6.75);
  }
});

test('three spellings are one subject across grades, homework and lessons', async () => {
  await serve('s-1', {
    grades: [grade(1, { subject: 'MATEMATICA' }), grade(2, { subject: 'Matematica ' })],
    homework: [homework(1, { subject: 'Matematica ' })],
    topics: [topic(1, { subject: 'MATEMATICA' })],
  });
  await diary.refresh();
  expect(await diary.read(subjectNames)).toContainEqual({
    subjectKey: 'matematica',
    subject: 'Matematica',
  });
  for (const section of ['grades', 'homework', 'topics']) {
    expect(new Set(column(await diary.rows(section), 'subjectKey'))).toEqual(
      new Set(['matematica']),
    );
  }
});

test('an absence justified between two syncs shows its status, date and reason', async () => {
  await stored('attendance', [absence(1)]);
  expect((await diary.read(attendanceRecord)).totals.toJustify).toBe(1);
  const justification = { id: 9, date: '2026-03-03', reason: 'Flu', justifiedBy: 'Mother' };
  await stored('attendance', [absence(1, { justified: true, justification })]);
  const { events, totals } = await diary.read(attendanceRecord);
  expect(events).toMatchObject([{ justified: true, justifiedOn: '2026-03-03', reason: 'Flu' }]);
  expect(totals).toMatchObject({ toJustify: 0, daysAbsent: 1 });
});

test('an id is the same as a number and as text', async () => {
  expect(column(await stored('homework', [homework(12)]), 'id')).toEqual(['12']);
  await tick(diary, 12);
  await stored('homework', [homework('12', { text: 'Edited' })]);
  expect(await ticked()).toEqual(['Edited']);
});

test('a day stays the one written, and only a communication’s date is an instant', async () => {
  const dates = ['2026-03-02T00:00:00+14:00', '2026-03-02T23:59:00-12:00', '2026-03-02'];
  const rows = await stored(
    'grades',
    dates.map((date, id) => grade(id, { date })),
  );
  expect(column(rows, 'date')).toEqual(Array(3).fill('2026-03-02'));
  const [row] = await stored('communications', [
    communication(1, { date: '2026-03-02T00:30:00+01:00' }),
  ]);
  expect(row.date).toBe('2026-03-01T23:30:00.000Z');
});

test('weights come in every form, and a bad one leaves its mark listed but not weighed', async () => {
  const weights = [undefined, null, 0, '2', '0,5', '50%', -1, 'heavy'];
  const marks = weights.map((weight, id) =>
    grade(id + 10, { weight, valueText: id > 5 ? '1' : '7' }),
  );
  expect(column(await stored('grades', marks), 'weight')).toEqual([1, 1, 0, 2, 0.5, 0.5, -1, null]);
  expect([await average(), await average('year', 'simple')]).toEqual([7, 5.5]);
});

test('unknown fields, kinds and periods do no harm', async () => {
  const odd = grade(2, { valueText: '9', kind: 'quiz', period: 'recovery', extra: { deep: [] } });
  expect(column(await stored('grades', [grade(1), odd]), 'kind')).toEqual(['other', 'other']);
  expect([await average('T1'), await average('T2'), await average()]).toEqual([7, null, 8]);
});

test('every optional field may be null or missing, and null hours are the whole day', async () => {
  const rows = await stored('attendance', [
    absence(1, { hours: null, justification: null }),
    absence(2),
  ]);
  expect(rows).toMatchObject(Array(2).fill({ hours: null, reason: null }));
  const bare = { id: 1, dueOn: TODAY, text: 'Read' };
  expect(await stored('homework', [bare])).toMatchObject([{ subjectKey: null, assignedOn: null }]);
});

test('text is stored as written', async () => {
  const texts = [
    'x < 3 e <b>y</b> > 2',
    `'); DROP TABLE notes; -- $profileId`,
    ' 😀\n"\\u0041" ',
    '007',
  ];
  texts.push('è'.repeat(100_000));
  const rows = await stored(
    'notes',
    texts.map((text, id) => note(`n${id}`, { text })),
  );
  expect(column(rows, 'text').sort()).toEqual(texts.sort());
});

test('an exact repeat counts once, and two records with one id both show', async () => {
  await stored('grades', [grade(1), grade(1), grade(1, { valueText: '4' })]);
  expect(await average()).toBe(5.5);
});

test('unreadable records are left out and counted, also after an unchanged sync', async () => {
  const bad = [null, 7, [], { id: 2 }, grade(3, { date: '2026-02-30' }), grade({})];
  expect(await stored('grades', [...bad, grade(1)])).toHaveLength(1);
  await diary.refresh();
  expect(await diary.stateOf('grades')).toMatchObject({ skippedCount: 6, errorCode: null });
  await stored('grades', [grade(1)]);
  expect((await diary.stateOf('grades')).skippedCount).toBe(0);
});

test.each([1, 'derived anew'])(
  'a mark that comes again unreadable, with the id %j, stays as it was',
  async (id) => {
    const [low, high] = [grade(1, { valueText: '4' }), grade(2, { valueText: '8' })];
    const rows = await stored('grades', [low, high]);
    expect(await stored('grades', [{ ...low, id, date: '12/11/2026' }, high])).toEqual(rows);
    expect(await diary.stateOf('grades')).toMatchObject({ skippedCount: 1, skippedField: 'date' });
    await diary.clearCache();
    await diary.refresh();
    expect([await diary.rows('grades'), await average()]).toEqual([rows, 6]);
    expect(await stored('grades', [high])).toHaveLength(1);
  },
);

test('one odd optional field never drops a record', async () => {
  await serve('s-1', {
    communications: [communication(1, { attachments: [{ name: null, url: '/a' }] })],
    reportCards: [
      reportCard(1, { marks: null }),
      reportCard(2, { marks: [{ subject: '', mark: '' }] }),
    ],
    attendance: [absence(1, { hours: 'n/a' })],
  });
  await stored('grades', [grade(1, { weight: 'n/a', teacher: {} })]);
  const sections = ['communications', 'reportCards', 'attendance', 'grades'];
  const counts = await Promise.all(sections.map(async (name) => (await diary.rows(name)).length));
  expect(counts).toEqual([1, 2, 1, 1]);
});

test('what was sent is stored beside what is read from it', async () => {
  const sent = grade(1, { valueText: '7+', valueNumeric: 7.3, weight: '50%', extra: [1] });
  expect(await stored('grades', [sent])).toMatchObject([{ value: 7.25, weight: 0.5 }]);
  expect((await diary.rows('records')).map((record) => JSON.parse(record.sent))).toContainEqual(
    sent,
  );
});

test('the storage of lessons that share a day and subject grows in line with their number', async () => {
  async function sizeWith(count) {
    const rows = await stored(
      'topics',
      range(1, count).map((id) => topic(id, { hour: null, topic: `Topic ${id + 1000}` })),
    );
    return JSON.stringify(rows).length;
  }
  const hundred = await sizeWith(100);
  expect((await sizeWith(1000)) / hundred).toBeLessThan(10.5);
});

test('a section that is empty once comes back with its ticks', async () => {
  const records = await controls.listRecords('s-1', 'homework');
  await tick(diary, 1);
  expect(await stored('homework', [])).toEqual([]);
  await stored('homework', records);
  expect(await ticked()).toEqual(['Homework of Giulia']);
});

const padded = (bytes) => {
  const list = JSON.stringify([note(2)]);
  return list + ' '.repeat(bytes - list.length);
};
const many = (count) => JSON.stringify(Array.from({ length: count }, (_, id) => note(id)));

test.each([
  ['an object', () => '{"items":[]}', 'notAList'],
  ['null', () => 'null', 'notAList'],
  ['nothing', () => '', 'unreadable'],
  ['no readable record', () => '[{"id":1},null]', 'unreadableRecords'],
  ['one byte over 20 MB', () => padded(MAX_REPLY_BYTES + 1), 'tooLarge'],
  ['one record over 50,000', () => many(MAX_REPLY_RECORDS + 1), 'tooLarge'],
])('a reply of %s is a failure that keeps the old rows', async (_, bodyOf, errorCode) => {
  const [rows, { lastSyncedAt }] = [await diary.rows('notes'), await diary.stateOf('notes')];
  await controls.answerRaw('notes', { body: bodyOf() });
  await diary.refresh();
  expect(await diary.stateOf('notes')).toMatchObject({ errorCode, lastSyncedAt });
  expect(await diary.rows('notes')).toEqual(rows);
});

test.each([
  ['exactly 20 MB', () => padded(MAX_REPLY_BYTES), 1],
  ['exactly 50,000 records', () => many(MAX_REPLY_RECORDS), MAX_REPLY_RECORDS],
  ['a list after a byte order mark', () => `\ufeff${many(2)}`, 2],
])('a reply of %s is stored', async (_, bodyOf, count) => {
  await controls.answerRaw('notes', { body: bodyOf() });
  await diary.refresh();
  expect((await diary.stateOf('notes')).errorCode).toBeNull();
  expect((await diary.rows('notes')).length).toBe(count);
});
