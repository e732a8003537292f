import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catchUpOf, progressOf, timesAwayOf, urgentFirst } from '../../utils/catchUp.js';
import { eventOn, FRI, lessonOn, march, MON, NO_HOURS } from './attendanceDays.js';
import { SAT, THU, TODAY, TUE, WED } from './attendanceDays.js';

const daysAway = (...events) => timesAwayOf(events).map((timeAway) => timeAway.days);
const textsOf = (items) => items.map((item) => item.text);
const work = (text, subjectKey, assignedOn, dueOn, more) => ({
  text,
  subjectKey,
  assignedOn,
  dueOn,
  ...more,
});

/** Each of `lessons` is a subject, its hours and more, on the first event's day. */
const catchUp = (events, lessons, homework = [], today = TODAY) =>
  catchUpOf(timesAwayOf(events)[0], {
    lessons: lessons.map(([subject, hours, more]) =>
      lessonOn(events[0].date, subject, hours, events, more),
    ),
    homework,
    today,
  });

test('days absent in a row are one time away, also across a weekend, newest first', () => {
  const events = [MON, WED, THU, FRI, FRI].map((day) => eventOn(day));
  assert.deepEqual(daysAway(...events), [[WED], [THU, FRI, MON]]);
});

test('a Saturday at school ends a time away, and a part of a day is its own', () => {
  const friday = eventOn(FRI, 'absence', null, { nextLessonDay: SAT });
  assert.deepEqual(daysAway(friday, eventOn(MON)), [[MON], [FRI]]);
  assert.equal(daysAway(eventOn(MON), eventOn(TUE, 'late', 1), eventOn(WED)).length, 3);
});

test('homework was set while away or, with no such date, is due within a week of the return', () => {
  const homework = [
    work('Set while away', 'art', FRI, '2026-05-01'),
    work('For the next lesson', 'art', THU, null),
    work('Set after', 'art', MON, TUE),
    work('Undated, before', 'art', null, march(4)),
    work('Undated', 'art', null, march(16)),
    work('Undated, too late', 'art', null, march(17)),
    work('My own', 'art', null, TUE, { isOwn: true }),
  ];
  const events = [eventOn(THU), eventOn(FRI)];
  const { stillDue, pastDue } = catchUp(events, [], homework);
  assert.deepEqual(textsOf(stillDue), ['For the next lesson', 'Set while away']);
  assert.deepEqual(textsOf(pastDue), ['Undated']);
  assert.deepEqual(catchUp(events, [], homework, null).stillDue, []);
});

test('a part of a day lists no homework from a lesson whose end was attended', () => {
  const lessons = [
    ['maths', [1]],
    ['art', [2, 3]],
    ['italian', [4, 5]],
  ];
  const homework = [
    ...['maths', 'art', 'italian'].map((subject) => work(subject, subject, MON, WED)),
    work('undated italian', 'italian', null, WED),
  ];
  const listedAfter = (type, hours) =>
    textsOf(catchUp([eventOn(MON, type, hours)], lessons, homework).pastDue);
  assert.deepEqual(listedAfter('late', 1), ['maths']);
  assert.deepEqual(listedAfter('late', 2), ['maths']);
  assert.deepEqual(listedAfter('earlyExit', 1), ['italian', 'undated italian']);
  assert.deepEqual(listedAfter('late', null), []);
});

test('a test is missed if its lesson was, whether it was announced or is only a topic', () => {
  const lessons = [
    ['maths', [1], { topic: 'Written test' }],
    ['latin', [2], { topic: 'Verifica scritta' }],
    ['art', [3], { topic: 'Correction of the test' }],
    ['italian', [4]],
  ];
  const homework = ['maths', 'italian'].map((subject) =>
    work(`Test in ${subject}`, subject, null, MON, { isTest: true, isInferred: false }),
  );
  const { tests, pastDue } = catchUp([eventOn(MON, 'late', 3)], lessons, homework);
  assert.deepEqual(
    tests.map(({ text, guessed }) => [text, guessed]),
    [
      ['Test in maths', null],
      ['Verifica scritta', 'test'],
    ],
  );
  assert.deepEqual(pastDue, []);
});

test('homework is left to do when every lesson is caught up', () => {
  const lessons = [['maths', [1], { isCaughtUp: true }]];
  assert.deepEqual(
    progressOf(catchUp([eventOn(MON)], lessons, [work('p. 4', 'maths', MON, WED)])),
    {
      lessons: { total: 1, left: 0 },
      homework: { total: 1, left: 1 },
    },
  );
});

test('a list that may lack lessons says why', () => {
  const maths = [['maths', [1]]];
  const cases = [
    [[eventOn(MON)], maths, null],
    [[eventOn(MON, 'late', 1)], maths, null],
    [[eventOn(MON)], [], 'noneRecorded'],
    [[eventOn(MON), eventOn(TUE)], maths, 'someNotRecorded'],
    [[eventOn(MON, 'late', 0.25)], maths, 'noWholeLesson'],
    [[eventOn(MON, 'absence', 2)], maths, 'unknownHours'],
    [[eventOn(MON, 'late', 1, { lessonHours: NO_HOURS })], [['maths', []]], 'unknownHours'],
    [[eventOn(TODAY, 'earlyExit', 2, { nextLessonDay: null })], maths, 'dayNotOver'],
  ];
  for (const [events, lessons, remark] of cases)
    assert.equal(catchUp(events, lessons).remark, remark);
});

test('what is urgent in the last month’s times away comes together, and each item once', () => {
  const item = (key, dueOn) => ({ key, dueOn });
  const timesAway = [
    { days: ['2026-03-12'], stillDue: [item('b', '2026-03-20')], tests: [] },
    {
      days: ['2026-03-09'],
      stillDue: [item('a', '2026-03-16'), item('b', '2026-03-20')],
      tests: [item('c')],
    },
    { days: ['2026-01-12'], stillDue: [], tests: [item('d')] },
  ];
  const keysOf = ({ stillDue, tests }) => [...stillDue, ...tests].map(({ key }) => key).join('');
  const layout = (...given) => {
    const { rest, ...urgent } = urgentFirst(...given);
    return [urgent, ...rest].map(keysOf);
  };
  assert.deepEqual(layout(timesAway, '2026-03-13'), ['abc', '', '', 'd']);
  assert.deepEqual(layout(timesAway, null), ['', 'b', 'abc', 'd']);
  assert.deepEqual(layout(timesAway.slice(0, 1), '2026-03-13'), ['', 'b']);
});
