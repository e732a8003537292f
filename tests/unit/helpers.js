import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { recordSchemas } from '../../contract/records.js';
import { spellingKey } from '../../utils/folding.js';
import { markValue, markWeight } from '../../utils/marks.js';

export const MARK_CASES = JSON.parse(readFileSync(new URL('fixtures/marks.json', import.meta.url)));

/** Checks a property on the same inputs in every run. The last argument is the check. */
export const forAll = (...property) =>
  fc.assert(fc.property(...property), { seed: 1, numRuns: 500 });

/** Text made of these pieces, which reaches a reader's branches sooner than any text would. */
export const textOf = (...pieces) => fc.string({ unit: fc.constantFrom(...pieces), maxLength: 8 });

export const anyText = fc.string({ unit: 'binary' });

/** A list, and the same in another order. */
export const withShuffle = (list) =>
  list.chain((items) =>
    fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
  );

/** A mark as the register sends it, read as a sync reads it. */
export function readMark(fields) {
  const sent = { id: 1, subject: 'Maths', date: '2026-03-02', valueText: '7', ...fields };
  const { valueText, valueNumeric, weight } = recordSchemas.grades.parse(sent);
  return { value: markValue(valueText, valueNumeric), weight: markWeight(weight) };
}

export function lessonRow(
  hour,
  topic,
  { subject = 'Maths', teacher = 'Rossi', date = '2026-03-02' } = {},
) {
  return { date, hour, subject, subjectKey: spellingKey(subject), topic, teacher };
}

export const anyLessonRows = fc.array(
  fc
    .record({
      hour: fc.integer({ min: 1, max: 5 }),
      topic: fc.constantFrom('Limits', 'LIMITS ', 'Series', null),
      subject: fc.constantFrom('Maths', 'Art'),
      teacher: fc.constantFrom('Rossi', 'ROSSI', 'Neri', null),
      date: fc.constantFrom('2026-03-02', '2026-03-03'),
    })
    .map(({ hour, topic, ...rest }) => lessonRow(hour, topic, rest)),
  { maxLength: 25, size: 'max' },
);
