import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { latestMarks } from '../../utils/latestMarks.js';
import { descending } from '../../utils/lists.js';
import { overallAverage, overallCourse, overallTrend } from '../../utils/overall.js';
import { offeredPeriod, periodsOf, standingOf } from '../../utils/subjects.js';
import { forAll } from './helpers.js';

const mark = (value, more) => ({
  subjectKey: 'maths',
  date: '2026-11-02',
  period: 'T1',
  weight: 1,
  value,
  ...more,
});
const newestFirst = (marks) => [...marks].sort(descending((each) => each.date));

test('a subject is below 6 by its latest term, whatever the year says', () => {
  const [failing, passing] = [5.36, 6.9];
  assert.deepEqual(standingOf([mark(failing, { period: 'T2' }), mark(passing)], 'weighted'), {
    period: 'T2',
    average: 5.36,
    isBelowSix: true,
  });
  assert.equal(standingOf([mark(6, { period: 'T2' }), mark(3)], 'weighted').isBelowSix, false);
});

test('a term in which nothing counts is passed over, and marks of no term stand in last', () => {
  const judgement = mark(null, { period: 'T2' });
  const termless = mark(4, { period: null });
  assert.equal(standingOf([judgement, termless, mark(7)], 'weighted').average, 7);
  assert.deepEqual(standingOf([judgement, termless], 'weighted'), {
    period: 'year',
    average: 4,
    isBelowSix: true,
  });
  assert.equal(standingOf([judgement], 'weighted').isBelowSix, false);
});

test('an average that shows as 6.00 is not below 6', () => {
  assert.deepEqual(standingOf([mark(5.99), mark(6)], 'simple'), {
    period: 'T1',
    average: 6,
    isBelowSix: false,
  });
});

test('a third term is offered only when it has marks', () => {
  assert.deepEqual(periodsOf([mark(7)]), ['T1', 'T2', 'year']);
  assert.deepEqual(periodsOf([mark(7, { period: 'T3' })]), ['T1', 'T2', 'T3', 'year']);
  assert.equal(offeredPeriod([mark(7)], 'T3'), 'year');
});

test('the trend goes back 30 days from the last mark that counts, or to the first', () => {
  const on = (date, value) => mark(value, { date });
  const marks = [
    on('2027-01-20', null),
    on('2026-11-30', 4),
    on('2026-10-31', 6),
    on('2026-10-01', 8),
  ];
  assert.deepEqual(overallTrend(marks, 'weighted'), { since: '2026-10-31', change: -1 });
  assert.deepEqual(overallTrend([on('2026-11-09', 8), mark(7)], 'weighted'), {
    since: '2026-11-02',
    change: 0.5,
  });
  assert.equal(overallTrend([mark(8), mark(7)], 'weighted'), null);
  assert.equal(overallTrend([], 'weighted'), null);
});

test('each day of the course is the overall average of the marks until then', () => {
  const anyMarks = fc.array(
    fc.record({
      subjectKey: fc.constantFrom('art', 'maths', 'latin'),
      date: fc.constantFrom('2026-10-01', '2026-11-02', '2027-01-11', '2027-03-04'),
      value: fc.option(fc.nat(40).map((quarters) => quarters / 4)),
      weight: fc.constantFrom(1, 0.3, 0),
    }),
  );
  forAll(anyMarks.map(newestFirst), fc.constantFrom('weighted', 'simple'), (marks, method) => {
    const course = overallCourse(marks, method);
    for (const { date, average } of course) {
      assert.equal(
        average,
        overallAverage(
          marks.filter((each) => each.date <= date),
          method,
        ),
      );
    }
    assert.equal(course.at(-1)?.average ?? null, overallAverage(marks, method));
  });
});

const effects = (marks) =>
  latestMarks(marks, 'weighted').map(({ mark: { value }, before, after }) => [
    value,
    before,
    after,
  ]);

test('a new mark comes first whatever its date, and its effect ends at today’s average', () => {
  const marks = [mark(8), mark(9, { subjectKey: 'art' }), mark(6), mark(4, { isNew: true })];
  assert.deepEqual(effects(marks), [
    [4, 7, 6],
    [8, 6, 7],
    [9, null, 9],
  ]);
});

test('the effect of a corrected mark starts from its old value', () => {
  const corrected = mark(3, { isNew: true, previousValueText: '8' });
  assert.deepEqual(effects([corrected, mark(6)])[0], [3, 7, 4.5]);
});

test('the latest marks grow from three to five to hold the new ones', () => {
  const shown = (count) =>
    effects([...Array(9).keys()].map((at) => mark(7, { isNew: at < count }))).length;
  assert.deepEqual([0, 4, 9].map(shown), [3, 4, 5]);
});
