// What the screens read, from real SQLite. 2 March 2026 is a Monday.
import { annotate, rememberRevisionRange } from '../../../data/db/annotations';
import { setFlags } from '../../../data/db/flags';
import { childDigest } from '../../../data/reads/family';
import { lessonWeek, savedLessons } from '../../../data/reads/lessons';
import { missedSpells } from '../../../data/reads/missed';
import { studentFigures, subjectOverview } from '../../../data/reads/overview';
import { lessonSearch } from '../../../data/reads/search';
import { revisionList } from '../../../data/reads/revision';
import { searchWords } from '../../../utils/search';
import { signedIn } from '../harness/diary';
import { flag } from '../harness/records';
import { absence, controls, fillRegisters, grade, homework, note } from '../harness/register';
import { notice, PARENT, serve, topic } from '../harness/register';

const march = (day) => `2026-03-${`${day}`.padStart(2, '0')}`;
const taught = (day, hour, text, subject = 'Maths') =>
  topic(`${day}-${hour}-${text}`, { date: march(day), hour, topic: text, subject });
const topicsOf = (lessons) => lessons.map((lesson) => lesson.topic);

let diary;
async function synced(sections) {
  await fillRegisters();
  await controls.emptyRegister('s-1');
  await serve('s-1', sections);
  diary = await signedIn(PARENT);
}
const week = async () => (await diary.read(lessonWeek, { monday: march(2) })).lessons;

test('L4: a note, bookmark and "Caught up" follow a lesson through new ids, splits and merges', async () => {
  const added = { note: 'Ask why', isBookmarked: true, isCaughtUp: true };
  async function addTo([{ keys }]) {
    await diary.write(annotate, { keys, note: added.note, isBookmarked: true });
    await diary.write(setFlags, { section: 'topics', kind: 'caughtUp', keys });
  }
  async function weekAfter(...topics) {
    await serve('s-1', { topics });
    await diary.refresh();
    return week();
  }
  await synced({ topics: [taught(2, 3, 'Limits')] });
  await addTo(await week());
  expect(await weekAfter(taught(2, 3, 'Limits, edited'))).toMatchObject([added]);
  const merged = await weekAfter(taught(2, 4, 'Series'), taught(2, 3, 'Series'));
  expect(merged).toMatchObject([{ ...added, hours: [3, 4] }]);
  await addTo(merged);
  expect(await weekAfter(taught(2, 3, 'One'), taught(2, 4, 'Two'))).toMatchObject([added, added]);
  expect(await weekAfter(taught(3, 1, 'Other'))).toMatchObject([{ note: '' }]);
  expect(await diary.read(savedLessons)).toMatchObject([{ note: 'Ask why', isOrphan: true }]);
});

test('spells away hold the lessons missed and the homework set meanwhile', async () => {
  await synced({
    attendance: [
      absence(1, { date: march(6) }),
      absence(2, { date: march(9) }),
      absence(3, { date: march(11), type: 'late', hours: 1 }),
      absence(4, { date: march(12), type: 'earlyExit', hours: 1 }),
      absence(5, { date: march(13), hours: 2 }),
    ],
    topics: [5, 6, 9, 11, 12, 13].flatMap((day) =>
      [1, 2].map((n) => taught(day, n, `${day}.${n}`)),
    ),
    homework: [
      homework(1, { assignedOn: march(6), dueOn: march(30), text: 'Set while away' }),
      homework(2, { assignedOn: march(5), dueOn: march(9), text: 'Set before' }),
      homework(3, { dueOn: march(10), text: 'Undated' }),
    ],
  });
  const { spells } = await diary.read(missedSpells, { limit: 9 });
  expect(
    spells.map((spell) => [spell.days, topicsOf(spell.lessons), spell.hasUnknownHours]),
  ).toEqual([
    [[march(13)], [], true],
    [[march(12)], ['12.2'], false],
    [[march(11)], ['11.1'], false],
    [[march(6), march(9)], ['6.1', '6.2', '9.1', '9.2'], false],
  ]);
  expect(spells[1].lessons[0].away).toBe('probably');
  expect(spells[3].homework.map(({ text }) => text)).toEqual(['Undated', 'Set while away']);
  expect((await diary.read(missedSpells, { date: march(9) })).spells).toEqual([spells[3]]);
  expect(await diary.read(studentFigures, { today: march(13) })).toMatchObject({
    daysAbsent: 2,
    homeworkDue: 1,
    missedLately: 6,
  });
  expect(await diary.read(subjectOverview)).toMatchObject([{ subject: 'Maths', hoursMissed: 6 }]);
});

test('revision runs from the last mark, or in the range remembered for that subject', async () => {
  await synced({
    grades: [grade(1, { date: march(3) }), grade(2, { date: march(5) })],
    topics: [
      ...[2, 3, 5, 6].map((day) => taught(day, 1, `${day}`)),
      taught(2, 2, 'Dante', 'Italian'),
    ],
  });
  async function revised(range, subjectKey = 'maths') {
    if (range) await diary.write(rememberRevisionRange, { subjectKey, range });
    return topicsOf((await diary.read(revisionList, { subjectKey, limit: 9 })).lessons);
  }
  expect(await revised()).toEqual(['5', '6']);
  expect(await revised({ kind: 'mark', from: march(3) })).toEqual(['3', '5', '6']);
  expect(await revised({ kind: 'dates', from: march(3), to: march(2) })).toEqual(['2', '3']);
  expect(await revised(null, 'italian')).toEqual(['Dante']);
});

test('search folds accents, takes signs literally, reads notes and stays with one child', async () => {
  const unity = "Perché l’Unità d'Italia";
  const topics = [
    taught(2, 1, unity, 'History'),
    taught(3, 1, '100% (a_b)'),
    taught(4, 1, '100 ab'),
  ];
  await synced({ topics });
  await diary.write(annotate, { keys: (await week()).at(-1).keys, note: 'Così così' });
  const found = async (query, subjectKey = null) =>
    topicsOf(
      (await diary.read(lessonSearch, { words: searchWords(query), subjectKey, limit: 9 })).lessons,
    );
  for (const query of ["perche l'unita", "'", 'HISTORY italia'])
    expect(await found(query)).toEqual([unity]);
  for (const query of ['100%', '_', '(']) expect(await found(query)).toEqual(['100% (a_b)']);
  expect(await found('100')).toEqual(['100 ab', '100% (a_b)']);
  expect(await found('cosi maths ab')).toEqual(['100 ab']);
  expect([await found('100', 'history'), await found('Marco')]).toEqual([[], []]);
});

test('what more letters show at once is the start of what the search then finds', async () => {
  await controls.reset();
  diary = await signedIn(PARENT);
  const asked = (query, subjectKey = null) => ({ words: searchWords(query), subjectKey, limit: 8 });
  async function shownAtOnce(before, query) {
    const shown = lessonSearch.fromPrevious(await diary.read(lessonSearch, before), query);
    const { lessons } = await diary.read(lessonSearch, query);
    if (shown) expect(shown.lessons).toEqual(lessons.slice(0, shown.lessons.length));
    return shown?.lessons.length;
  }
  expect(await shownAtOnce(asked('mat'), asked('MATH'))).toBeGreaterThan(4);
  expect(await shownAtOnce(asked('maths'), asked('e maths'))).toBeGreaterThan(4);
  expect(await shownAtOnce(asked('zzz'), asked('zzzz'))).toBe(0);
  // Too few of the newest lessons to fill the screen, fewer letters, and another subject.
  expect(await shownAtOnce(asked('e'), asked('ezzz'))).toBeUndefined();
  expect(await shownAtOnce(asked('maths'), asked('ma'))).toBeUndefined();
  expect(await shownAtOnce(asked('e', 'maths'), asked('e'))).toBeUndefined();
});

test('no read goes through all of a child’s rows once for each row of its own', async () => {
  await synced({ topics: [taught(2, 1, 'Limits')], attendance: [absence(1, { date: march(2) })] });
  const params = { monday: march(2), today: march(2), words: ['l'], subjectKey: 'maths', limit: 9 };
  const reads = [
    lessonWeek,
    missedSpells,
    subjectOverview,
    lessonSearch,
    revisionList,
    childDigest,
  ];
  const repeated = [];
  await diary.db.read(async (sql) => {
    const explaining = (method) => async (source, parameters) => {
      const plan = await sql.all(`EXPLAIN QUERY PLAN ${source}`, parameters);
      const perRow = plan.filter((step) => /^CORRELATED/.test(step.detail)).map(({ id }) => id);
      repeated.push(...plan.filter((step) => perRow.includes(step.parent)));
      return sql[method](source, parameters);
    };
    const watched = { all: explaining('all'), column: explaining('column') };
    for (const read of reads) await read.load(watched, diary.household.active().id, params);
  });
  expect(repeated.length).toBeGreaterThan(0);
  expect(repeated.filter((step) => !step.detail.includes('profileId=? AND'))).toEqual([]);
});

test('the Family digest holds what needs attention, and marks nothing as read', async () => {
  const dated = (make, ...days) => days.map((day) => make(day, { date: march(day) }));
  const late = (day) => new Date(2026, 2, day, 23, 30).toISOString();
  await synced({
    grades: dated(grade, 6, 7, 13, 14),
    notes: dated(note, 6, 19, 20),
    attendance: [absence(1, { date: march(2) }), absence(2, { date: march(18), justified: true })],
    communications: [6, 7].map((day) => notice(day, { date: late(day) })),
    homework: [20, 23, 23, 24].map((day, id) => homework(id, { dueOn: march(day) })),
  });
  await flag(diary, 'notes', 'seen', 19);
  const digest = await diary.read(childDigest, { today: march(20) });
  const days = (items) => items.map((item) => Number((item.date ?? item.dueOn).slice(8)));
  expect(
    Object.fromEntries(Object.entries(digest).map(([name, items]) => [name, days(items)])),
  ).toEqual({
    toJustify: [2],
    newMarks: [14, 13, 7],
    unreadNotes: [20],
    unreadCommunications: [7],
    nextHomework: [23, 23],
    feed: [18, 20, 19, 14],
  });
  expect(await diary.rows('flags')).toHaveLength(1);
});
