import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { roundedAverageOf } from '../../utils/averages.js';
import {
  DEFAULT_TARGET,
  MOST_MARKS_AHEAD,
  periodsToAnswer,
  TARGETS,
  weightChoices,
  whatIsNeeded,
} from '../../utils/targets.js';
import { forAll } from './helpers.js';

const marksOf = (...values) => values.map((value) => ({ value, weight: 1 }));

function needed(marks, goal, method = 'weighted') {
  const { isReached, count, value } = whatIsNeeded(marks, method, { ...DEFAULT_TARGET, ...goal });
  return { isReached, count, value };
}

test('4, 5 and 5 need one more mark of 10', () => {
  assert.deepEqual(needed(marksOf(4, 5, 5)), { isReached: false, count: 1, value: 10 });
});

test('4, 4 and 5 need two marks of 8½', () => {
  assert.deepEqual(needed(marksOf(4, 4, 5)), { isReached: false, count: 2, value: 8.5 });
});

test('7 and 8 are safe down to a 3', () => {
  assert.deepEqual(needed(marksOf(7, 8)), { isReached: true, count: 1, value: 3 });
});

test('the answer follows the weights and the method', () => {
  const marks = [...marksOf(5), { value: 10, weight: 0 }];
  assert.equal(needed(marks).value, 7);
  assert.equal(needed(marks, { nextWeight: 2 }).value, 6.5);
  assert.deepEqual(needed(marks, { nextWeight: 2 }, 'simple'), {
    isReached: true,
    count: 1,
    value: 3,
  });
});

test('without an average the target itself is needed, and a 10 may be out of reach', () => {
  assert.deepEqual(needed(marksOf(null)), { isReached: false, count: 1, value: 6 });
  assert.deepEqual(needed(marksOf(9), { target: 10 }), {
    isReached: false,
    count: null,
    value: null,
  });
});

test('an average that shows as 6.00 has reached 6', () => {
  assert.equal(needed(marksOf(5.99, 6)).isReached, true);
});

const anyMarks = fc.array(
  fc.record({
    value: fc.option(fc.nat(1000).map((points) => points / 100)),
    weight: fc.constantFrom(1, 1, 2, 0.5, 0.3, 0, -1, null),
    isCounted: fc.constantFrom(true, true, true, false),
  }),
);
const anyGoal = fc.record({
  target: fc.constantFrom(...TARGETS),
  nextWeight: fc.constantFrom(0.25, 0.3, 1, 2),
});

for (const method of ['weighted', 'simple']) {
  test(`${method}: the marks named reach the target, and a quarter less or one fewer does not`, () => {
    forAll(anyMarks, anyGoal, (marks, goal) => {
      const reaches = (count, value) => {
        const added = Array(count).fill({ value, weight: goal.nextWeight });
        return (roundedAverageOf([...marks, ...added], method) ?? -1) >= goal.target;
      };
      const { isReached, count, value } = whatIsNeeded(marks, method, goal);
      assert.equal(isReached, reaches(0));
      if (count === null) return void assert.ok(!reaches(MOST_MARKS_AHEAD, 10));
      assert.ok(Number.isInteger(value * 4) && reaches(count, value));
      assert.ok(value === 0 || !reaches(count, value - 0.25));
      assert.ok(count === 1 || (!isReached && !reaches(count - 1, 10)));
    });
  });
}

test('a failing term is answered first, and once if it is all of the year', () => {
  const [first, second] = [
    { period: 'T1', value: 8, weight: 1 },
    { period: 'T2', value: 5, weight: 1 },
  ];
  assert.deepEqual(periodsToAnswer([second, first], 'year', 'weighted'), ['T2', 'year']);
  assert.deepEqual(periodsToAnswer([second, first], 'T2', 'weighted'), ['T2']);
  assert.deepEqual(periodsToAnswer([second], 'year', 'weighted'), ['year']);
  assert.deepEqual(periodsToAnswer([first], 'T2', 'weighted'), ['T2']);
});

test('the weights on offer include those that the teacher uses', () => {
  const marks = [0.3, 0, -1, null, 1].map((weight) => ({ weight }));
  assert.deepEqual(weightChoices(marks, 4), [0.25, 0.3, 0.5, 0.75, 1, 1.5, 2, 3, 4]);
});
