import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { attendanceTotals, entriesOf, isWholeDay } from '../../utils/attendance.js';
import { missedBySubject, shareAttended } from '../../utils/attendanceShare.js';
import { missedPartOf } from '../../utils/missed.js';
import { calendarMonths, shiftMonth, weekStartsOf } from '../../utils/months.js';
import { eventOn, FRI, MON, NO_HOURS, SAT, THU, TODAY, TUE, WED } from './attendanceDays.js';
import { forAll } from './helpers.js';

test('a day absent counts once, and parts of a day are totalled apart', () => {
  const events = [
    eventOn(THU, 'absence', null, { justified: false }),
    eventOn(THU, 'absence', 5, { justified: false }),
    eventOn(FRI, 'absence', 2),
    eventOn(FRI, 'late', 0.25, { justified: false }),
    eventOn(FRI, 'earlyExit', 1, { justified: null }),
  ];
  assert.deepEqual(attendanceTotals(events), {
    daysAbsent: 1,
    lateEntries: 1,
    earlyExits: 1,
    hoursAbsent: 2,
    toJustify: 2,
  });
});

test('an absence is a whole day with no hours, 0, or as many as its lessons', () => {
  const cases = [
    [null, [], true],
    [0, [1, 2], true],
    [5, [1, 2, 3, 4, 5], true],
    [6, [1, 2, 3, 4, 5], true],
    [3, [1, 1, 2, 2, 4], true],
    [3, NO_HOURS, true],
    [4.5, [1, 2, 3, 4, 5], false],
    [2, NO_HOURS, false],
    [2, [5], false],
    [5, [], false],
  ];
  for (const [hours, lessonHours, isWhole] of cases) {
    const event = eventOn(MON, 'absence', hours, { lessonHours });
    assert.equal(isWholeDay(event), isWhole, `${hours} of ${lessonHours}`);
  }
  assert.equal(isWholeDay(eventOn(MON, 'late', 0)), false);
});

test('days in a row are one entry while their status and justification agree', () => {
  const flu = { reason: 'Flu', justifiedOn: WED };
  const daysOf = (...events) => entriesOf(events).map((entry) => [entry.type, ...entry.days]);
  assert.deepEqual(
    daysOf(
      ...[MON, THU, FRI, FRI].map((day) => eventOn(day, 'absence', null, flu)),
      eventOn(TUE, 'absence', null, { reason: 'Dentist' }),
      eventOn(WED, 'absence', null, { reason: 'Dentist', justified: false }),
    ),
    [
      ['absence', WED],
      ['absence', TUE],
      ['absence', THU, FRI, MON],
    ],
  );
  assert.equal(daysOf(eventOn(FRI, 'absence', 0, { nextLessonDay: SAT }), eventOn(MON)).length, 2);
  assert.equal(daysOf(eventOn(MON, 'late'), eventOn(TUE, 'late')).length, 2);
});

test('the hours missed follow from the event, and are never guessed', () => {
  const cases = [
    ['absence', null, [1, 2, 3, 4, 5], 'missed'],
    ['absence', 5, [1, 2, 3, 4, 5], 'missed'],
    ['late', 2, [1, 2], 'missed'],
    ['late', 1.5, [1], 'missed'],
    ['earlyExit', 2, [4, 5], 'probably'],
    ['late', 0.25, [], null],
    ['earlyExit', 0.5, [], null],
    ['absence', 2, [], null],
    ['late', null, [], null],
    ['earlyExit', null, [], null],
  ];
  for (const [type, hours, missedHours, away] of cases) {
    const part = missedPartOf({ hours: [1, 2, 3, 4, 5] }, [eventOn(MON, type, hours)]);
    assert.deepEqual(part, { missedHours, away }, `${type} ${hours}`);
  }
});

test('a late entry counts from hour 0 on a day that has one', () => {
  const late = eventOn(MON, 'late', 1, { lessonHours: [0, 1, 2] });
  assert.deepEqual(missedPartOf({ hours: [0, 1] }, [late]).missedHours, [0]);
});

test('a lesson without hours is missed only with the whole day', () => {
  const awayAfter = (type, hours) =>
    missedPartOf({ hours: [] }, [eventOn(MON, type, hours, { lessonHours: NO_HOURS })]).away;
  assert.deepEqual(
    [awayAfter('absence', null), awayAfter('late', 1), awayAfter('earlyExit', 1)],
    ['missed', null, null],
  );
});

test('an early exit takes no attended hour from a day that is still being recorded', () => {
  const missedOf = (date, lessonHours, usualLastHour) =>
    missedPartOf({ hours: lessonHours }, [
      eventOn(date, 'earlyExit', 2, { lessonHours, usualLastHour, nextLessonDay: null }),
    ]).missedHours;
  assert.deepEqual(missedOf(TODAY, [1, 2, 3], null), []);
  assert.deepEqual(missedOf(TODAY, [1, 2, 3], 5), []);
  assert.deepEqual(missedOf(MON, [1, 2, 3], 5), []);
  assert.deepEqual(missedOf(TODAY, [1, 2, 3, 4], 5), [4]);
  assert.deepEqual(missedOf(MON, [1, 2, 3], null), [2, 3]);
});

test('the share attended takes off whole days and hours, and says what it leaves out', () => {
  const events = [
    eventOn(THU),
    eventOn(THU, 'late', 1),
    eventOn(FRI, 'late', 0.5),
    eventOn(FRI, 'earlyExit', 2),
    eventOn(MON, 'absence', 2.5),
    eventOn(TUE, 'late'),
    eventOn(WED, 'absence', null, { lessonHours: [] }),
  ];
  assert.deepEqual(shareAttended(events, { total: 50, hasHours: true }), {
    percent: 80,
    total: 50,
    missed: 10,
    hasHours: true,
    uncounted: 2,
  });
  assert.equal(shareAttended(events, { total: null }), null);
  assert.equal(shareAttended([eventOn(FRI, 'late', 0.25)], { total: 900 }).percent, 99);
  assert.equal(shareAttended([], { total: 900 }).percent, 100);
});

test('no day loses more than its lessons, and no event is left out of the entries', () => {
  const anyEvent = fc
    .tuple(
      fc.constantFrom(THU, FRI, MON),
      fc.constantFrom('absence', 'late', 'earlyExit'),
      fc.constantFrom(null, 0, 0.25, 2, 5, 9),
      fc.record({ justified: fc.constantFrom(true, false, null) }),
    )
    .map((fields) => eventOn(...fields));
  forAll(fc.array(anyEvent), (events) => {
    const { missed } = shareAttended(events, { total: 15 });
    assert.ok(missed >= 5 * attendanceTotals(events).daysAbsent);
    assert.ok(missed <= 5 * new Set(events.map((event) => event.date)).size);
    assert.equal(entriesOf(events).flatMap((entry) => entry.events).length, events.length);
  });
});

test('a subject loses hours, or lessons where they have none', () => {
  const lessons = [
    { date: MON, subjectKey: 'maths', hours: [1, 2] },
    { date: MON, subjectKey: 'art', hours: [3] },
    { date: TUE, subjectKey: 'maths', hours: [] },
    { date: WED, subjectKey: 'art', hours: [1] },
  ];
  assert.deepEqual(
    [...missedBySubject(lessons, [eventOn(MON, 'late', 1), eventOn(TUE)])],
    [['maths', { hours: 1, lessons: 1 }]],
  );
});

test('a month has a row for each of its weeks, from Monday', () => {
  assert.equal(weekStartsOf('2027-02').length, 4);
  assert.deepEqual(
    weekStartsOf('2026-11').map((day) => Number(day.slice(-2))),
    [1, 2, 9, 16, 23, 30],
  );
  assert.deepEqual([shiftMonth('2026-12', 1), shiftMonth('2027-01', -1)], ['2027-01', '2026-12']);
});

test('the calendar opens on the latest month with records, and never ahead of today', () => {
  const year = ['2026-09-14', '2026-12-22'];
  const months = (...given) => Object.values(calendarMonths(year, ...given));
  assert.deepEqual(months('2027-01-04', false), ['2026-09', '2026-12', '2027-01']);
  assert.deepEqual(months('2026-11-30', false), ['2026-09', '2026-11', '2026-12']);
  assert.deepEqual(months('2027-10-01', true), ['2026-09', '2026-12', '2026-12']);
});
