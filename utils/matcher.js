// Says which stored record each record of a reply is. Registers renumber and reuse their ids, so an
// id alone decides nothing. Both sides are described by `fingerprintsOf`.
import { groupBy } from './lists.js';

const byPrints =
  (...names) =>
  (record) =>
    names.every((name) => record[name] != null)
      ? names.map((name) => record[name]).join(' ')
      : null;

const slotOf = (record) => record.placePrint && `${record.placePrint} ${record.kind}`;

const inSlotWith = (name) => (record) =>
  record[name] != null ? `${slotOf(record)} ${record[name]}` : null;

/** Schema 1 kept flags and lesson notes whose rows were gone. Their content is not known. */
export const isPlaceholder = (stored) => stored.contentPrint === null;

/** In order. Where a step finds `equals`, any of them serves; other steps need one on each side. */
const STEPS = [
  { keyOf: byPrints('id', 'contentPrint'), equals: true },
  { keyOf: byPrints('contentPrint'), equals: true },
  { keyOf: byPrints('id', 'placePrint'), isEdit: true },
  { keyOf: byPrints('id', 'textPrint'), isEdit: true },
  // The hours of a double lesson move, or get a new topic, together.
  { keyOf: inSlotWith('textPrint'), isEdit: true, equals: true },
  { keyOf: inSlotWith('hour'), isEdit: true, equals: true },
  { keyOf: slotOf, isEdit: true },
  { keyOf: byPrints('id'), only: isPlaceholder, equals: true },
];

/**
 * A Map from each incoming record that is a stored one to that one. Of equal stored records the
 * first is taken. One that `mayBeEdited` refuses matches only by its content.
 */
export function matchRecords(stored, incoming, mayBeEdited) {
  const matches = new Map();
  const unmatched = new Set(stored);
  for (const { keyOf, equals, isEdit, only = isEdit && mayBeEdited } of STEPS) {
    if (!unmatched.size || matches.size === incoming.length) break;
    const candidates = groupBy(only ? [...unmatched].filter(only) : unmatched, keyOf);
    const left = incoming.filter((record) => !matches.has(record));
    for (const [key, records] of groupBy(left, keyOf)) {
      const found = (key && candidates.get(key)) || [];
      if (!equals && (found.length > 1 || records.length > 1)) continue;
      found.slice(0, records.length).forEach((record, index) => {
        matches.set(records[index], record);
        unmatched.delete(record);
      });
    }
  }
  return matches;
}
