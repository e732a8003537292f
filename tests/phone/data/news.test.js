// Which record is which, and what counts as new.
import { annotate } from '../../../data/db/annotations';
import { NEWS_SECTIONS, setAllSeen, setSeen } from '../../../data/db/flags';
import { hasFlag, isNew } from '../../../data/db/fragments';
import { newsCounts } from '../../../data/reads/status';
import { shiftDay } from '../../../utils/days';
import { passDays } from '../harness/clock';
import { signedIn } from '../harness/diary';
import { flag, keyOf, tick } from '../harness/records';
import {
  absence,
  communication,
  controls,
  eachSection,
  grade,
  homework,
} from '../harness/register';
import { note, reportCard, serve, STUDENT, TODAY, topic } from '../harness/register';

const NOTHING = Object.fromEntries(NEWS_SECTIONS.map((name) => [name, 0]));
const ago = (days) => shiftDay(TODAY, -days);

let diary;
async function downloaded(sections) {
  await controls.emptyRegister('s-1');
  await serve('s-1', sections);
  diary = await signedIn(STUDENT);
}
async function allSeen(sections) {
  await downloaded(sections);
  for (const section of NEWS_SECTIONS) await diary.write(setAllSeen, { section });
}
async function served(sections) {
  await serve('s-1', sections);
  await diary.refresh();
}

const news = () => diary.read(newsCounts);
const rows = (table, columns) =>
  diary.db.read((sql) => sql.all(`SELECT *, ${columns} FROM ${table} ORDER BY key`));
const withNews = (table) => rows(table, `${isNew(table)} AS isNew`);
const flagged = async (table, kind, column) =>
  (await rows(table, `${hasFlag(table, kind)} AS isOn`))
    .filter((row) => row.isOn)
    .map((row) => row[column]);
const ticked = () => flagged('homework', 'done', 'text');

const YEAR = {
  grades: [grade(1, { date: ago(15) }), grade(2, { date: ago(14) }), grade(3), grade(4)],
  homework: [homework(1), homework(2, { text: 'Read' })],
  topics: [topic(1), topic(2, { hour: 2 })],
  attendance: [absence(1)],
  notes: [note(1, { date: ago(100) })],
  reportCards: [reportCard(1, { publishedOn: ago(30) }), reportCard(2, { period: 'Second term' })],
  communications: [communication(1, { date: `${ago(30)}T10:00:00Z` }), communication(2)],
};

test('of a first download, only notes and the last two weeks’ marks, cards and communications are new', async () => {
  await downloaded(YEAR);
  expect(await news()).toEqual({
    ...NOTHING,
    grades: 3,
    notes: 1,
    reportCards: 1,
    communications: 1,
  });
});

test('whatever arrives later is new, whatever its date, until it is seen', async () => {
  await allSeen({});
  await served(YEAR);
  expect(await news()).toEqual({
    grades: 4,
    homework: 2,
    attendance: 1,
    notes: 1,
    reportCards: 2,
    communications: 2,
  });
  await flag(diary, 'grades', 'seen', 1);
  expect((await news()).grades).toBe(3);
});

test.each([1, 9])(
  'a seen 8 that becomes a 3 with id %d is one mark, changed from 8',
  async (id) => {
    await allSeen({ grades: [grade(1, { valueText: '8' })] });
    await served({ grades: [grade(id, { valueText: '3' })] });
    expect(await withNews('grades')).toMatchObject([
      { valueText: '3', previousValueText: '8', isNew: true, changedAt: expect.any(String) },
    ]);
  },
);

test('a change that comes while the old record is being saved as seen stays new', async () => {
  await downloaded({ notes: [note(1)] });
  const onScreen = await diary.rows('notes');
  await served({ notes: [note(1, { text: 'Suspended' })] });
  await diary.write(setSeen, { section: 'notes', records: onScreen });
  expect((await news()).notes).toBe(1);
});

test('an edit is unread again, and the tick stays', async () => {
  await allSeen({ notes: [note(1)], communications: [communication(1)], homework: [homework(1)] });
  await tick(diary, 1);
  await served({
    notes: [note(1, { text: 'Talks a lot' })],
    communications: [communication(1, { body: 'It is off' })],
    homework: [homework(1, { dueOn: shiftDay(TODAY, 3) })],
  });
  for (const table of ['notes', 'communications', 'homework']) {
    expect(await withNews(table)).toMatchObject([{ isNew: true, changedAt: expect.any(String) }]);
  }
  expect(await ticked()).toEqual(['Exercises']);
});

test.each([false, true])(
  'new ids are no news, and ticks stay (cache cleared: %s)',
  async (clears) => {
    await allSeen(YEAR);
    await tick(diary, 2);
    if (clears) await diary.clearCache();
    const swapped = (list) => list.map((record, index) => ({ ...record, id: list.length - index }));
    for (const renumber of [
      swapped,
      (list) => list.map((each) => ({ ...each, id: `x${each.id}` })),
    ]) {
      await served(await eachSection((name) => renumber(YEAR[name])));
      expect([await news(), await ticked()]).toEqual([NOTHING, ['Read']]);
      expect(await diary.rows('grades')).toHaveLength(4);
    }
  },
);

test('a mark that changed while the cache was cleared says so', async () => {
  await allSeen({ grades: [grade(1, { valueText: '8' }), grade(2, { date: ago(3) })] });
  await diary.clearCache();
  await served({ grades: [grade(1, { valueText: '3' }), grade(2, { date: ago(3) })] });
  expect(await withNews('grades')).toMatchObject([
    { isNew: false },
    { isNew: true, previousValueText: '8' },
  ]);
});

test.each([false, true])(
  'another record that gets an id is unread and unticked (at once: %s)',
  async (isAtOnce) => {
    await allSeen({
      topics: [topic(1)],
      notes: [note(1, { date: ago(9) })],
      homework: [homework(1, { dueOn: ago(9) })],
    });
    await tick(diary, 1);
    if (!isAtOnce) await served({ notes: [], homework: [] });
    await served({
      notes: [note(1, { text: 'Fights' })],
      homework: [homework(1, { text: 'Essay' })],
    });
    expect(await withNews('notes')).toMatchObject([{ isNew: true, changedAt: null }]);
    expect(await ticked()).toEqual([]);
  },
);

describe('homework that shares an id', () => {
  const twins = (...texts) => served({ homework: texts.map((text) => homework(5, { text })) });
  beforeEach(async () => {
    await downloaded({ homework: [homework(5, { text: 'B' })] });
    await tick(diary, 5);
    await twins('A', 'B', 'C');
  });

  test('keeps its tick when the section is empty once', async () => {
    await twins();
    await twins('C', 'B', 'A');
    expect(await ticked()).toEqual(['B']);
  });

  test('keeps its tick when the twins change between Clear cache and the next sync', async () => {
    await diary.clearCache();
    await twins('B', 'C', 'D');
    expect(await ticked()).toEqual(['B']);
  });

  test('does not hand its tick to a twin that is edited', async () => {
    await twins('A');
    await twins('A, edited');
    expect(await ticked()).toEqual([]);
  });
});

describe('a lesson’s note', () => {
  const lessons = (id, text, ...hours) =>
    hours.map((hour) => topic(`${id}${hour}`, { hour, topic: text }));
  const keysNow = async () => (await diary.rows('topics')).map((row) => row.key);
  const noted = () =>
    diary.db.read((sql) =>
      sql.all(
        `SELECT topics.hour, topics.topic, note FROM annotations JOIN topics USING (key) ORDER BY 1`,
      ),
    );

  test('follows a double lesson to other hours, and to a new topic, under new ids', async () => {
    await downloaded({ topics: lessons('a', 'Limits', 3, 4) });
    await diary.write(annotate, { keys: await keysNow(), note: 'Ask' });
    await served({ topics: lessons('b', 'Limits', 5, 6) });
    await served({ topics: lessons('c', 'Series', 5, 6) });
    expect(await noted()).toEqual([5, 6].map((hour) => ({ hour, topic: 'Series', note: 'Ask' })));
    await served({ topics: [] });
    expect(await diary.rows('annotations')).toMatchObject([
      { topic: 'Series' },
      { topic: 'Series' },
    ]);
  });

  test.each(['Edited', ''])(
    'set to %j while an hour is gone does not return as it was',
    async (text) => {
      await downloaded({ topics: lessons('a', 'Limits', 3, 4) });
      await diary.write(annotate, { keys: await keysNow(), note: 'Ask' });
      await served({ topics: lessons('a', 'Limits', 3) });
      await diary.write(annotate, { keys: await keysNow(), note: text });
      await served({ topics: lessons('a', 'Limits', 3, 4) });
      expect((await noted()).map((each) => each.note)).toEqual([text, text]);
    },
  );

  test('stays on one of two lessons without hours', async () => {
    const pair = (...texts) => texts.map((text) => topic(text, { hour: null, topic: text }));
    await downloaded({ topics: pair('Limits', 'Series') });
    await diary.write(annotate, { keys: [await keyOf(diary, 'topics', 'Series')], note: 'Ask' });
    await served({ topics: pair('Power series', 'Limits') });
    expect(await noted()).toEqual([{ hour: null, topic: 'Power series', note: 'Ask' }]);
  });
});

test('a lesson is to catch up again when it gets its topic, and not when that is reworded', async () => {
  await downloaded({ topics: [topic(1, { topic: null }), topic(2, { hour: 2, subject: 'Art' })] });
  for (const id of [1, 2]) await flag(diary, 'topics', 'caughtUp', id);
  await served({ topics: [topic(1), topic(2, { hour: 2, subject: 'Art', topic: 'Giotto' })] });
  expect(await flagged('topics', 'caughtUp', 'topic')).toEqual(['Giotto']);
});

describe('an entry of a feed that lists only what is ahead', () => {
  const entry = (id, days, text) =>
    homework(id, { dueOn: shiftDay(TODAY, days), text, expires: true });
  const texts = async () => (await diary.rows('homework')).map((row) => row.text);

  test('stays after its day, with its tick, and goes if it is called off before', async () => {
    await downloaded({ homework: [entry(1, 1, 'Test'), entry(2, 9, 'Called off')] });
    await tick(diary, 1);
    passDays(2);
    await served({ homework: [entry(1, 20, 'Test')] });
    expect([await texts(), await ticked()]).toEqual([['Test', 'Test'], ['Test']]);
    passDays(90);
    await diary.refresh();
    expect(await texts()).toEqual(['Test', 'Test']);
  });

  test('outlives Clear cache', async () => {
    await downloaded({ homework: [entry(1, 1, 'Test'), homework(2)] });
    await diary.clearCache();
    expect(await texts()).toEqual([]);
    passDays(2);
    await served({ homework: [homework(2)] });
    expect((await texts()).sort()).toEqual(['Exercises', 'Test']);
  });
});
