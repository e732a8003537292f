import assert from 'node:assert/strict';
import { test } from 'node:test';
import { concernsOf, feedOf, gapOf, isAllClear } from '../../utils/family.js';
import { hasLookalike } from '../../utils/profiles.js';

const TODAY = '2026-11-18';
const LONG_AGO = '2026-09-14';

let lastKey = 0;
const keyed = (fields) => ({ key: `${++lastKey}`, date: LONG_AGO, isNew: true, ...fields });
const record = (section, fields) => keyed({ section, changedAt: null, ...fields });
const mark = (value, fields) => record('grades', { value, ...fields });
const event = (type, fields) => keyed({ type, justified: false, isNew: false, ...fields });
const due = (dueOn, fields) => keyed({ dueOn, isDone: false, isTest: false, ...fields });

const concerns = ({ records = [], events = [], ...rest }) =>
  concernsOf({ records, events }, { today: TODAY, ...rest });
const counts = (given) => concerns(given).map(({ kind, items }) => `${items.length} ${kind}`);

test('the most serious thing comes first, whatever its date', () => {
  const given = {
    records: [
      record('communications', { date: TODAY }),
      mark(9, { date: TODAY }),
      record('reportCards'),
      mark(3),
      mark(8, { changedAt: TODAY }),
      record('notes'),
      record('notes', { isNew: false }),
    ],
    events: [
      event('absence', { date: TODAY, justified: true }),
      event('late'),
      event('earlyExit', { justified: null, isNew: true }),
    ],
    homework: [due(TODAY), due('2026-11-25', { isTest: true })],
    newHomework: [due('2026-12-01')],
  };
  assert.deepEqual(counts(given), [
    '1 absentToday',
    '1 toJustify',
    '1 notes',
    '1 worryingMark',
    '1 worryingMark',
    '1 reportCard',
    '1 test',
    '3 marks',
    '1 events',
    '1 communications',
    '1 homework',
    '1 newHomework',
  ]);
});

test('what a line of its own names is not counted again', () => {
  const events = [event('absence', { date: TODAY, isNew: true })];
  assert.deepEqual(counts({ events, records: [mark(4)] }), ['1 absentToday', '1 worryingMark']);
});

test('failing marks that get no line of their own are in the count', () => {
  assert.equal(counts({ records: [2, 3, 4, 5].map((value) => mark(value)) }).at(-1), '4 marks');
});

test('today’s homework is outstanding until it is ticked, and then the next day’s is', () => {
  const daysLeft = (...homework) =>
    concerns({ homework }).map(({ items }) => items.map(({ dueOn }) => dueOn));
  const [ticked, later] = [due(TODAY, { isDone: true }), due('2026-11-20')];
  assert.deepEqual(daysLeft(due(TODAY), ticked, later), [[TODAY]]);
  assert.deepEqual(daysLeft(ticked, later, due(null)), [['2026-11-20'], [null]]);
  assert.deepEqual(daysLeft(ticked, due('2026-11-26', { isTest: true })), []);
});

const child = (id, { role = 'parent', schoolCode = 'A', lastAuthError = null } = {}) => ({
  id,
  studentId: id,
  isListed: true,
  account: { role, schoolCode, lastAuthError },
});
const WHOLE = { isDownloaded: true, isUnused: false, errorCode: null, skippedCount: 0 };

test('a card has a gap unless all that the school offers is fresh and whole', () => {
  const gap = (section, profile = child('ada'), doubts = {}) =>
    gapOf(profile, [WHOLE, { ...WHOLE, ...section }], doubts);
  assert.equal(gap({}), null);
  assert.equal(gap({ isUnused: true, errorCode: 'timeout' }), null);
  assert.equal(gap({ errorCode: 'timeout' }), 'failed');
  assert.equal(gap({ skippedCount: 1 }), 'skipped');
  assert.equal(gap({ isDownloaded: false }), 'partlyDownloaded');
  assert.equal(gap({}, child('ada'), { isOld: true }), 'old');
  assert.equal(gap({}, child('ada'), { hasLostRecords: true }), 'withdrawn');
  assert.equal(gap({}, child('ada', { lastAuthError: 'rejected' })), 'standing');
  assert.equal(gap({}, { ...child('ada'), isListed: false }), 'standing');
  assert.equal(gap({}, { ...child('ada'), isClosed: true }), 'standing');
});

test('only homework may stand beside the all-clear', () => {
  const isClear = (given, rest) =>
    isAllClear({ gap: null, belowSix: [], concerns: concerns(given), ...rest });
  assert.equal(isClear({ homework: [due(TODAY)] }), true);
  assert.equal(isClear({ homework: [due(TODAY, { isTest: true })] }), false);
  assert.equal(isClear({ records: [mark(10)] }), false);
  assert.equal(isClear({}, { belowSix: [{}] }), false);
  assert.equal(isClear({}, { gap: 'old' }), false);
});

test('a circular is one row for a parent’s children at one school, and opens an unread copy', () => {
  const family = [
    child('ada'),
    child('leo'),
    child('mia', { schoolCode: 'B' }),
    child('own', { role: 'student' }),
  ];
  const digests = family.map(({ id }) => ({
    since: TODAY,
    events: [],
    records: [record('communications', { print: 'same', isNew: id !== 'ada' })],
  }));
  assert.deepEqual(
    feedOf(family, digests).map((row) => [row.child.id, row.children.map(({ id }) => id)]),
    [
      ['leo', ['ada', 'leo']],
      ['mia', ['mia']],
      ['own', ['own']],
    ],
  );
});

test('only two accounts of one role that see one student need a code to tell them apart', () => {
  const view = (id, role) => ({ ...child(id, { role }), studentId: 'ada' });
  const [mother, father, own] = [view('m', 'parent'), view('f', 'parent'), view('o', 'student')];
  assert.equal(hasLookalike([mother, own], mother), false);
  assert.equal(hasLookalike([mother, father, own], mother), true);
});
