import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { matchRecords } from '../../utils/matcher.js';
import { forAll } from './helpers.js';

const record = (id, placePrint, textPrint, kind = null) => ({
  id,
  placePrint,
  textPrint,
  kind,
  hour: null,
  contentPrint: `${placePrint} ${textPrint} ${kind}`,
});

/** For each incoming record, the index of the stored one that it is. */
function matched(stored, incoming, mayBeEdited = () => true) {
  const matches = matchRecords(stored, incoming, mayBeEdited);
  return incoming.map((each) => stored.indexOf(matches.get(each)));
}

test('content decides before the id does', () => {
  const stored = [record('1', 'mon', 'A'), record('2', 'mon', 'B')];
  assert.deepEqual(matched(stored, [record('1', 'mon', 'B'), record('2', 'mon', 'A')]), [1, 0]);
});

test('an edit keeps its id and either its place or its text, or is the only one left of its kind', () => {
  const stored = [record('1', 'mon', 'A', 'oral')];
  const cases = [
    [[record('1', 'mon', 'B', 'written')], [0]],
    [[record('1', 'tue', 'A', 'oral')], [0]],
    [[record('2', 'mon', 'B', 'oral')], [0]],
    [[record('1', 'tue', 'B', 'oral')], [-1]],
    [[record('2', 'mon', 'B', 'written')], [-1]],
    [
      [record('2', 'mon', 'B', 'oral'), record('3', 'mon', 'C', 'oral')],
      [-1, -1],
    ],
  ];
  for (const [incoming, expected] of cases) assert.deepEqual(matched(stored, incoming), expected);
});

test('two records without a text do not have the same text', () => {
  assert.deepEqual(matched([record('1', 'mon', null)], [record('1', 'tue', null)]), [-1]);
});

test('a record that may not be edited matches by its content alone', () => {
  const stored = [record('1', 'mon', 'A')];
  assert.deepEqual(
    matched(stored, [record('1', 'mon', 'B')], () => false),
    [-1],
  );
  assert.deepEqual(
    matched(stored, [record('2', 'mon', 'A')], () => false),
    [0],
  );
});

test('no stored record is matched twice, and none whose content is sent goes to other content', () => {
  const parts = [
    fc.constantFrom(...'123'),
    fc.constantFrom('mon', 'tue'),
    fc.constantFrom(...'ABC', null),
  ];
  const anyRecords = fc.uniqueArray(
    fc.tuple(...parts).map((each) => record(...each)),
    { selector: (each) => each.contentPrint },
  );
  forAll(anyRecords, anyRecords, (stored, incoming) => {
    const matches = matchRecords(stored, incoming, () => true);
    assert.equal(new Set(matches.values()).size, matches.size);
    for (const each of incoming) {
      const equal = stored.find(({ contentPrint }) => contentPrint === each.contentPrint);
      if (equal) assert.equal(matches.get(each), equal);
    }
  });
});
