import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { exclusionOf } from '../../utils/averages.js';
import { levelOf, markValue, markWeight } from '../../utils/marks.js';
import { anyText, forAll, MARK_CASES, readMark, textOf } from './helpers.js';

const markLike = fc.oneof(anyText, textOf(...'01789+-−½/,.% e', '10', '1/2', 'Infinity'));

for (const { valueText, valueNumeric, value } of MARK_CASES.values) {
  test(`"${valueText}" with the number ${valueNumeric ?? 'missing'} counts as ${value}`, () => {
    assert.equal(readMark({ valueText, valueNumeric }).value, value);
  });
}

test('a weight is 1 when missing, and one that cannot count says why', () => {
  const cases = [
    [undefined, 1, null],
    [' ', 1, null],
    ['2', 2, null],
    ['0,5', 0.5, null],
    ['33.3 %', 0.333, null],
    [0, 0, 'zeroWeight'],
    ['−1', -1, 'negativeWeight'],
    ['double', null, 'unreadableWeight'],
    ['%', null, 'unreadableWeight'],
    [{ of: 2 }, null, 'unreadableWeight'],
    [1e300, null, 'unreadableWeight'],
  ];
  for (const [sent, weight, exclusion] of cases) {
    const mark = readMark({ weight: sent });
    assert.deepEqual([mark.weight, exclusionOf(mark, 'weighted')], [weight, exclusion]);
    assert.equal(exclusionOf(mark, 'simple'), null);
  }
});

test('any text is a mark from 0 to 10 or none, whatever the space around it', () => {
  forAll(markLike, fc.option(markLike), (text, number) => {
    const value = markValue(text, number);
    assert.ok(value === null || (value >= 0 && value <= 10 && !Object.is(value, -0)));
    assert.equal(markValue(`\u00a0${text} `, number), value);
  });
});

test('a judgement counts with the number that the register gives it, if that is a mark above 0', () => {
  const numbers = [6, '7,5', 10, 0, -1, 10.5, null, undefined, 'n/a'];
  assert.deepEqual(
    numbers.map((number) => markValue('sufficient', number)),
    [6, 7.5, 10, null, null, null, null, null, null],
  );
});

test('a mark that the register does not count is left out by both methods', () => {
  const mark = { value: 10, weight: 1, isCounted: false };
  assert.deepEqual(
    ['weighted', 'simple'].map((method) => exclusionOf(mark, method)),
    ['notCounted', 'notCounted'],
  );
});

test('a mark is bad below 5, a warning below 6, and good from 6', () => {
  assert.deepEqual([0, 4.99, 5, 5.99, 6, null].map(levelOf), [
    'bad',
    'bad',
    'warning',
    'warning',
    'good',
    'neutral',
  ]);
});

test('any weight is a finite number or unreadable', () => {
  forAll(fc.oneof(markLike, fc.double()), (sent) => {
    const weight = markWeight(sent);
    assert.ok(weight === null || Number.isFinite(weight));
  });
});
