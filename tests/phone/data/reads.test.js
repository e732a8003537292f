// What the screens read, from real SQLite. 2 March 2026 is a Monday.
import { childDigest } from '../../../data/reads/family';
import { lessonWeek } from '../../../data/reads/lessonWeek';
import { missedWork } from '../../../data/reads/missed';
import { subjectOverview } from '../../../data/reads/overview';
import { lessonSearch } from '../../../data/reads/search';
import { revisionList } from '../../../data/reads/revision';
import { concernsOf, feedOf } from '../../../utils/family';
import { signedIn } from '../harness/diary';
import { flag } from '../harness/records';
import { absence, controls, fillRegisters, grade, note } from '../harness/register';
import { communication, PARENT, serve, topic } from '../harness/register';

const march = (day) => `2026-03-${`${day}`.padStart(2, '0')}`;
const taught = (day, hour, text, subject = 'Maths') =>
  topic(`${day}-${hour}-${text}`, { date: march(day), hour, topic: text, subject });

let diary;
async function synced(sections) {
  await fillRegisters();
  await controls.emptyRegister('s-1');
  await serve('s-1', sections);
  diary = await signedIn(PARENT);
}

test('no read goes through all of a child’s rows once for each row of its own', async () => {
  await synced({ topics: [taught(2, 1, 'Limits')], attendance: [absence(1, { date: march(2) })] });
  const params = { monday: march(2), today: march(2), words: ['l'], subjectKey: 'maths', limit: 9 };
  const reads = [lessonWeek, missedWork, subjectOverview, lessonSearch, revisionList, childDigest];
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
  await synced({});
  await serve('s-1', {
    grades: dated(grade, 6, 7, 13, 14),
    notes: dated(note, 6, 19, 20),
    attendance: [absence(1, { date: march(2) }), absence(2, { date: march(18), justified: true })],
    communications: [6, 7].map((day) => communication(day, { date: late(day) })),
  });
  await diary.refresh();
  await flag(diary, 'notes', 'seen', 19);
  const digest = await diary.read(childDigest, { today: march(20) });
  const days = (items) => items.map(({ date }) => Number(date.slice(8)));
  const concerns = concernsOf(digest, { today: march(20) });
  expect(concerns.map(({ kind, items }) => [kind, days(items)])).toEqual([
    ['toJustify', [2]],
    ['notes', [20, 6]],
    ['marks', [14, 13, 7, 6]],
    ['events', [18, 2]],
    ['communications', [7, 6]],
  ]);
  const feed = feedOf([diary.household.active()], [digest]).map(({ item }) => item);
  expect(days(feed.filter(({ isNew }) => !isNew))).toEqual([19]);
  expect(await diary.rows('flags')).toHaveLength(1);
});
