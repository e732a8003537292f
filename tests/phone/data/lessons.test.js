// What the lesson screens read, from real SQLite. 2 March 2026 is a Monday.
import { annotate } from '../../../data/db/annotations';
import { saveTask } from '../../../data/db/homework';
import { oneLesson, savedLessons } from '../../../data/reads/lessons';
import { lessonWeek } from '../../../data/reads/lessonWeek';
import { lessonSearch } from '../../../data/reads/search';
import { subjectYear, taughtSubjects } from '../../../data/reads/subjectLessons';
import { shiftDay } from '../../../utils/days';
import { totalOf } from '../../../utils/lessons';
import { range } from '../../../utils/lists';
import { searchWords } from '../../../utils/search';
import { signedIn } from '../harness/diary';
import { controls, fillRegisters, grade, homework } from '../harness/register';
import { PARENT, serve, topic } from '../harness/register';

const march = (day) => shiftDay('2026-02-28', day);
const taught = (day, hour, text, subject = 'Maths', more = {}) =>
  topic(`${day}-${hour}-${text}`, { date: march(day), hour, topic: text, subject, ...more });
const topicsOf = (lessons) => lessons.map((lesson) => lesson.topic);

let diary;
async function synced(sections) {
  await fillRegisters();
  await controls.emptyRegister('s-1');
  await serve('s-1', sections);
  diary = await signedIn(PARENT);
}

const week = async () => (await diary.read(lessonWeek, { monday: march(2), today: null })).lessons;
const saved = () => diary.read(savedLessons);
const pageOf = (lesson, today = null) => diary.read(oneLesson, { key: lesson.keys[0], today });
const write = (lesson, change) => diary.write(annotate, { keys: lesson.keys, ...change });

async function weekAfter(...topics) {
  await serve('s-1', { topics });
  await diary.refresh();
  return week();
}

const search = (query, more) =>
  diary.read(lessonSearch, {
    words: searchWords(query),
    subjectKey: null,
    today: null,
    limit: 9,
    ...more,
  });
const textsOf = ({ matches }) => matches.map((each) => each.lesson?.topic ?? each.homework.text);
const found = async (query, more) => textsOf(await search(query, more));

describe('lessons as registers send them', () => {
  test('without hours each shows, is found and counts as a lesson', async () => {
    const topics = ['Limits', 'Series'].map((text) => taught(2, null, text));
    await synced({
      topics: [...topics, taught(3, null, 'Series'), taught(3, null, 'Dante', 'Italian')],
    });
    const lessons = await week();
    expect(topicsOf(lessons)).toEqual(['Limits', 'Series', 'Dante', 'Series']);
    expect(totalOf(lessons)).toEqual({ hours: 0, lessonsWithoutHour: 4 });
    const total = { hours: 0, lessonsWithoutHour: 3 };
    expect(await diary.read(taughtSubjects)).toMatchObject([{ subject: 'Italian' }, total]);
    expect(await diary.read(subjectYear, { subjectKey: 'maths', limit: 9 })).toMatchObject({
      total,
    });
    expect(await found('series')).toEqual(['Series', 'Series']);
    expect(await found('limits series')).toEqual([]);
    expect(await pageOf(lessons[1])).toMatchObject({
      previous: { topic: 'Limits' },
      next: { date: march(3) },
    });
  });

  test('hours 0 and 11 and a lesson without a subject show, and count', async () => {
    await synced({
      topics: [taught(2, 11, 'Late'), taught(2, 0, 'Early'), taught(3, null, 'Hiking day', null)],
      homework: [homework(1, { assignedOn: march(3), dueOn: march(4) })],
    });
    const lessons = await week();
    expect(lessons).toMatchObject([{ hours: [0] }, { hours: [11] }, { topic: 'Hiking day' }]);
    expect(await diary.read(taughtSubjects)).toMatchObject([
      { subject: 'Maths', hours: 2, lessonsWithoutHour: 0 },
      { subjectKey: '', hours: 0, lessonsWithoutHour: 1 },
    ]);
    expect(await pageOf(lessons[2])).toMatchObject({ homeworkSet: [], marks: [] });
    await write(lessons[2], { note: 'Boots' });
    expect(await found('boots hiking')).toEqual(['Hiking day']);
  });

  test('a thousand lessons of one day and subject each store only their own words', async () => {
    await synced({ topics: range(1, 1000).map((count) => taught(2, null, `Topic ${count}.`)) });
    const rows = await diary.rows('topics');
    expect(Math.max(...rows.map((row) => row.search.length))).toBeLessThan(30);
    expect(await week()).toHaveLength(1000);
    expect(await found('777.')).toEqual(['Topic 777.']);
  });
});

describe('a note', () => {
  const added = { note: 'Ask why', isBookmarked: true };
  const other = taught(3, 1, 'Dante', 'Italian');

  test('follows its lesson through new ids, another hour, a merge and a lost hour', async () => {
    await synced({ topics: [taught(2, 3, 'Limits')] });
    await write((await week())[0], added);
    expect(await weekAfter(taught(2, 3, 'Limits, edited'))).toMatchObject([added]);
    expect(await weekAfter(taught(2, 5, 'Limits, edited'))).toMatchObject([added]);
    const double = [4, 5].map((hour) => taught(2, hour, 'Limits, edited'));
    const [merged] = await weekAfter(...double);
    expect(merged).toMatchObject({ ...added, hours: [4, 5] });
    await write(merged, { note: 'Ask again' });
    await weekAfter(double[0]);
    expect(await saved()).toMatchObject([
      { note: 'Ask again', isBookmarked: true, hours: [4], isOrphan: false },
    ]);
  });

  test('that was deleted does not return with the hour that its lesson had lost', async () => {
    const double = [3, 4].map((hour) => taught(2, hour, 'Limits'));
    await synced({ topics: double });
    await write((await week())[0], { note: 'Ask why' });
    await write((await weekAfter(double[0]))[0], { note: '' });
    expect(await saved()).toEqual([]);
    expect(await weekAfter(...double)).toMatchObject([{ note: '', hours: [3, 4] }]);
  });

  test('stays on its own lesson, of two without hours on a day', async () => {
    const [limits, series] = ['Limits', 'Series'].map((text) => taught(2, null, text));
    await synced({ topics: [limits, series] });
    await write((await week())[1], added);
    const renumbered = [{ ...series, id: 1 }, taught(2, null, 'Angles'), { ...limits, id: 2 }];
    expect((await weekAfter(...renumbered)).map(({ note }) => note)).toEqual(['', '', 'Ask why']);
  });

  test('outlives its lesson, with the topic, and is still found, opened and edited', async () => {
    await synced({ topics: [taught(2, 3, 'Limits'), taught(2, 4, 'Limits'), other] });
    await write((await week())[0], added);
    expect(topicsOf(await weekAfter(other))).toEqual(['Dante']);
    const orphan = { ...added, topic: 'Limits', hours: [3, 4], isOrphan: true };
    expect(await saved()).toMatchObject([orphan]);
    expect([await found('limits'), await found('why')]).toEqual([['Limits'], ['Limits']]);
    const { lesson } = await pageOf((await saved())[0]);
    await write(lesson, { note: '', isBookmarked: false });
    await write(lesson, { note: 'Typed anew' });
    expect(await saved()).toMatchObject([{ ...orphan, note: 'Typed anew', isBookmarked: false }]);
  });
});

describe('search', () => {
  test('folds accents, takes signs literally, reads notes and stays with one child', async () => {
    const unity = "Perché l’Unità d'Italia";
    await synced({
      topics: [taught(2, 1, unity, 'History'), taught(3, 1, '100% (a_b)'), taught(4, 1, '100 ab')],
    });
    await write((await week()).at(-1), { note: 'Così così' });
    for (const query of ["perche l'unita", "'", 'HISTORY italia'])
      expect(await found(query)).toEqual([unity]);
    for (const query of ['100%', '_', '(']) expect(await found(query)).toEqual(['100% (a_b)']);
    expect(await found('100')).toEqual(['100 ab', '100% (a_b)']);
    expect(await found('cosi maths ab')).toEqual(['100 ab']);
    expect([await found('100', { subjectKey: 'history' }), await found('Marco')]).toEqual([[], []]);
  });

  test('forgives foreign letters, and punctuation around a word', async () => {
    const queries = {
      Straße: ['strasse'],
      Søren: ['soren', '"Søren"'],
      Łódź: ['lodz', 'Łódź,'],
      Œuvre: ['oeuvre'],
    };
    await synced({ topics: Object.keys(queries).map((text, hour) => taught(2, hour, text)) });
    for (const [text, spellings] of Object.entries(queries)) {
      for (const query of spellings) expect(await found(query)).toEqual([text]);
    }
    expect(await found('"')).toEqual([]);
  });

  test('finds homework among the lessons, and the words of two teachers of one lesson', async () => {
    await synced({
      topics: ['Ricci', 'Hill'].map((teacher) =>
        taught(3, 1, 'Limits', 'Maths', { teacher, id: teacher }),
      ),
      homework: [
        homework(1, { assignedOn: march(2), dueOn: march(9), text: 'Read about limits' }),
        homework(2, { assignedOn: march(4), dueOn: null, text: 'Limits, page 4' }),
        homework(3, { subject: 'Art', dueOn: march(5), text: 'City limits' }),
      ],
    });
    const ofMaths = ['Limits, page 4', 'Limits', 'Read about limits'];
    expect(await found('limits')).toEqual(['City limits', ...ofMaths]);
    expect(await found('limits', { subjectKey: 'maths' })).toEqual(ofMaths);
    expect(await found('hill ricci')).toEqual(['Limits']);
  });

  test('finds the student’s own tasks, by their text or subject', async () => {
    await synced({ topics: [taught(3, 1, 'Città ideali', 'Art')] });
    const task = { subjectKey: 'maths', subject: 'Maths', dueOn: march(9), isTest: false };
    await diary.write(saveTask, { ...task, key: 'own', text: 'Map of the città' });
    expect(await found('citta')).toEqual(['Map of the città', 'Città ideali']);
    expect(await found('maths map')).toEqual(['Map of the città']);
    expect(await found('citta', { subjectKey: 'art' })).toEqual(['Città ideali']);
  });

  test('gives pages that are each the start of the whole result', async () => {
    await synced({
      topics: range(1, 20).flatMap((day) => [
        taught(day, 1, `Page ${day}`),
        taught(day, 2, 'Page', 'Art'),
      ]),
      homework: range(1, 5).map((id) =>
        homework(id, { dueOn: march(id * 4), text: `Page ${id}!` }),
      ),
    });
    await write((await week())[0], { note: 'Which page?' });
    const whole = await search('page', { limit: 99 });
    expect([whole.matches.length, whole.hasMore]).toEqual([45, false]);
    for (const limit of [1, 4, 12, 36]) {
      const { matches, hasMore } = await search('page', { limit });
      expect(hasMore).toBe(true);
      expect(matches).toEqual(whole.matches.slice(0, Math.max(limit, matches.length)));
    }
  });
});

describe('what usually comes', () => {
  const today = march(25);
  const history = (hourOf) =>
    [0, 7, 14].flatMap((offset) => [
      taught(4 + offset, hourOf(1), `Giotto ${offset}`, 'Art'),
      taught(4 + offset, hourOf(2), `Cicero ${offset}`, 'Latin'),
      taught(5 + offset, hourOf(1), offset === 14 ? null : `Limits ${offset}`),
    ]);

  test.each([
    ['with', (hour) => hour],
    ['without', () => null],
  ])('%s hours has each last topic and what is due, and enters no total', async (_, hourOf) => {
    await synced({
      topics: [...history(hourOf), taught(25, hourOf(1), 'Masaccio', 'Art')],
      homework: [
        homework(1, { assignedOn: march(19), dueOn: null, text: 'Page 40' }),
        homework(2, { dueOn: march(26), text: 'Written test: limits' }),
      ],
    });
    const { lessons, coming } = await diary.read(lessonWeek, { monday: march(23), today });
    expect(topicsOf(lessons)).toEqual(['Masaccio']);
    expect(coming).toMatchObject([
      { day: today, lessons: [{ subject: 'Latin', last: { topic: 'Cicero 14' }, due: [] }] },
      { day: march(26), lessons: [{ subject: 'Maths', last: { topic: 'Limits 7' } }] },
    ]);
    const due = coming[1].lessons[0].due.map(({ text, isTest, isInferred }) => [
      text,
      !!isTest,
      !!isInferred,
    ]);
    expect(due.sort()).toEqual([
      ['Page 40', false, true],
      ['Written test: limits', true, false],
    ]);
    expect((await pageOf(lessons[0], today)).usualNextDay).toBe(march(32));
    expect((await diary.read(lessonWeek, { monday: march(23), today: null })).coming).toEqual([]);
    const sibling = diary.profileOf('Marco').id;
    expect((await diary.read(lessonWeek, { monday: march(23), today }, sibling)).coming).toEqual(
      [],
    );
  });
});

test("a lesson's page has the homework and marks of its own subject and day", async () => {
  await synced({
    topics: [taught(2, 1, 'Sets'), taught(4, 1, 'Limits'), taught(4, 2, 'Dante', 'Italian')],
    homework: [
      homework(1, { assignedOn: march(2), dueOn: null, text: 'Due then' }),
      homework(2, { assignedOn: march(4), dueOn: march(9), text: 'Set then' }),
      homework(3, { assignedOn: march(4), dueOn: march(4), subject: 'Italian' }),
    ],
    grades: [grade(1, { date: march(4) }), grade(2, { date: march(2), valueText: '4' })],
  });
  expect(await pageOf((await week())[1])).toMatchObject({
    homeworkSet: [{ text: 'Set then' }],
    homeworkDue: [{ text: 'Due then' }],
    marks: [{ valueText: '7' }],
    previous: { topic: 'Sets' },
    next: null,
  });
  expect(await pageOf({ keys: ['unknown'] })).toBeNull();
});
