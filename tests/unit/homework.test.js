import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dotOf, firstDayAhead, inferDueDay, nextDueDay } from '../../utils/homework.js';

const dueOn = (...days) => days.map((day) => ({ dueOn: day }));
const opensOn = (moment, items) => nextDueDay(items, firstDayAhead(new Date(moment)));

test('homework opens on today until 14:00, and on tomorrow from then', () => {
  const items = dueOn('2026-11-19', '2026-11-17', '2026-11-18');
  assert.equal(opensOn('2026-11-18T00:00', items), '2026-11-18');
  assert.equal(opensOn('2026-11-18T13:59', items), '2026-11-18');
  assert.equal(opensOn('2026-11-18T14:00', items), '2026-11-19');
});

test('homework opens across a weekend and a holiday, and on no day with nothing ahead', () => {
  assert.equal(opensOn('2026-11-22T09:00', dueOn('2026-11-16', '2026-11-23')), '2026-11-23');
  assert.equal(opensOn('2026-12-23T09:00', dueOn('2027-01-08', '2027-01-07')), '2027-01-07');
  assert.equal(opensOn('2026-12-23T09:00', dueOn('2026-12-22', null)), null);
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
