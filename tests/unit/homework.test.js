import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../../utils/days.js';
import { dotOf, fallsIn, firstDayAhead, inferDueDay, openingDay } from '../../utils/homework.js';

const dueOn = (...days) => days.map((day) => ({ dueOn: day }));
const opensOn = (moment, items) =>
  openingDay(items, firstDayAhead(new Date(moment)), moment.slice(0, 10));

test('homework opens on today until 14:00, and on tomorrow from then', () => {
  const items = dueOn('2026-11-19', '2026-11-17', '2026-11-18');
  assert.equal(opensOn('2026-11-18T00:00', items), '2026-11-18');
  assert.equal(opensOn('2026-11-18T13:59', items), '2026-11-18');
  assert.equal(opensOn('2026-11-18T14:00', items), '2026-11-19');
});

test('homework opens across a weekend and a holiday, and on no day with nothing ahead', () => {
  assert.equal(opensOn('2026-11-22T09:00', dueOn('2026-11-16', '2026-11-23')), '2026-11-23');
  assert.equal(opensOn('2026-12-23T09:00', dueOn('2027-01-08', '2027-01-07')), '2027-01-07');
  assert.equal(opensOn('2026-12-23T09:00', dueOn('2026-12-22')), null);
});

test('a missing due day is the next recorded lesson, then the next usual one, then unknown', () => {
  const mondaysAndThursdays = [1, 4].map((weekday) => ({ weekday, subjectKey: 'maths' }));
  const set = { subjectKey: 'maths', assignedOn: '2026-11-16', nextLesson: null };
  const infer = (item, today, timetable = mondaysAndThursdays) =>
    inferDueDay({ ...set, ...item }, timetable, today);
  assert.equal(infer({ nextLesson: '2026-11-17' }, '2026-11-18'), '2026-11-17');
  assert.equal(infer({}, '2026-11-16'), '2026-11-19');
  assert.equal(infer({}, '2026-11-19'), '2026-11-19');
  assert.equal(infer({}, '2026-11-20'), '2026-11-23', 'Thursday was a holiday');
  assert.equal(infer({}, '2026-11-16', []), null);
  assert.equal(infer({ subjectKey: null }, '2026-11-16'), null);
});

test('a day’s dot tells of news first, then a test, then what is left', () => {
  assert.equal(dotOf([{ isTest: true }, { isNew: true, isDone: true }]), 'new');
  assert.equal(dotOf([{}, { isTest: true, isDone: true }]), 'test');
  assert.equal(dotOf([{ isDone: true }, {}]), 'homework');
  assert.equal(dotOf([{ isDone: true }]), 'done');
});

test('work with no known day stands from its setting to the coming week, for four weeks', () => {
  const waiting = { dueOn: null, assignedOn: '2026-11-10' };
  const weeksOf = (today) =>
    ['2026-11-02', '2026-11-09', '2026-11-16', '2026-11-23', '2026-11-30'].filter((monday) =>
      fallsIn(waiting, [monday, shiftDay(monday, 6)], today),
    );
  assert.deepEqual(weeksOf('2026-11-18'), ['2026-11-09', '2026-11-16', '2026-11-23']);
  assert.deepEqual(weeksOf('2027-01-18'), ['2026-11-09']);
  assert.deepEqual(weeksOf(null), ['2026-11-09']);
});

test('homework does not open on a far day while work waits for the next lesson', () => {
  const today = '2026-11-18';
  const waiting = { dueOn: null, assignedOn: today };
  assert.equal(openingDay([waiting, ...dueOn('2026-12-14')], today, today), null);
  assert.equal(openingDay([waiting, ...dueOn('2026-11-19')], today, today), '2026-11-19');
});
