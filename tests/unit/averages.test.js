import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { roundedAverageOf } from '../../utils/averages.js';
import { overallAverage } from '../../utils/overall.js';
import { summariseSubjects } from '../../utils/subjects.js';
import { forAll, MARK_CASES, readMark, withShuffle } from './helpers.js';

const averageText = (rounded) => rounded?.toFixed(2) ?? '—';
const shown = (marks, method) => averageText(roundedAverageOf(marks, method));
const decimal = (hundredths) =>
  `${Math.floor(hundredths / 100)}.${`${hundredths % 100}`.padStart(2, '0')}`;

// Marks and weights are made as whole hundredths and then written, so the truth needs no reader.
const writtenMark = fc.oneof(
  fc.nat(1000).map((points) => ({ points, valueText: decimal(points).replace('.', ',') })),
  fc
    .tuple(
      fc.integer({ min: 1, max: 9 }),
      fc.constantFrom(['', 0], ['+', 25], ['-', -25], ['½', 50]),
    )
    .map(([whole, [sign, extra]]) => ({ points: whole * 100 + extra, valueText: whole + sign })),
  fc.constant({ points: null, valueText: 'good' }),
);
const writtenWeight = fc
  .oneof(fc.nat(300), fc.constantFrom(0, 30, 70, 100))
  .chain((share) => fc.constantFrom(share / 100, `${share}%`).map((weight) => ({ share, weight })));
const anyMarks = fc.array(
  fc.tuple(writtenMark, writtenWeight).map(([mark, weight]) => {
    const sent = { ...mark, ...weight };
    return { ...sent, ...readMark(sent) };
  }),
);

/** The sum and the divisor, in whole numbers that a double holds exactly. */
function exactly(marks, method) {
  const counted = marks.filter((mark) => mark.points !== null);
  const shares = counted.map((mark) => (method === 'simple' ? 1 : mark.share));
  const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
  return [sum(counted.map((mark, index) => mark.points * shares[index])), sum(shares)];
}

function byLongDivision([total, divisor]) {
  if (!divisor) return '—';
  const remainder = total % divisor;
  return decimal((total - remainder) / divisor + (2 * remainder >= divisor ? 1 : 0));
}

for (const { marks, weighted, simple } of MARK_CASES.averages) {
  test(`${JSON.stringify(marks)} average ${weighted} weighted and ${simple} simple`, () => {
    const read = marks.map(([valueText, weight]) => readMark({ valueText, weight }));
    assert.deepEqual([shown(read, 'weighted'), shown(read, 'simple')], [weighted, simple]);
  });
}

for (const method of ['weighted', 'simple']) {
  test(`the ${method} average equals long division, in any order`, () => {
    forAll(withShuffle(anyMarks), ([marks, shuffled]) => {
      assert.equal(shown(shuffled, method), byLongDivision(exactly(marks, method)));
    });
  });

  test(`the mean of two ${method} averages is rounded once, at the end`, () => {
    forAll(anyMarks, anyMarks, (art, maths) => {
      const [[a, b], [c, d]] = [exactly(art, method), exactly(maths, method)];
      fc.pre(b > 0 && d > 0);
      const marks = Object.entries({ art, maths }).flatMap(([subjectKey, own]) =>
        own.map((mark) => ({ ...mark, subjectKey })),
      );
      const mean = overallAverage(marks, method);
      assert.equal(averageText(mean), byLongDivision([a * d + c * b, 2 * b * d]));
    });
  });
}

test('every exact half rounds up', () => {
  for (let points = 0; points < 1000; points++) {
    const marks = [points, points + 1].map((each) =>
      readMark({ valueText: decimal(each), weight: 0.3 }),
    );
    assert.equal(shown(marks, 'weighted'), decimal(points + 1));
  }
});

test('a term without marks has no average, and a mark of no term counts in the year alone', () => {
  const marks = [
    { subjectKey: 'maths', period: 'T2', value: 8, weight: 1 },
    { subjectKey: 'maths', period: null, value: 5, weight: 1 },
  ];
  const averageIn = (period) => summariseSubjects(marks, period, 'weighted')[0].average;
  assert.deepEqual(['T1', 'T2', 'year'].map(averageIn), [null, 8, 6.5]);
});
