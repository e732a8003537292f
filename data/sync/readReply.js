import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { MAX_REPLY_RECORDS } from '../../contract/limits';
import { groupBy } from '../../utils/lists';
import { parseReply } from '../api/register';
import { Failure } from '../Failure';
import { readSent } from '../records/readSent';
import { forEachInSlices, pause } from '../slices';

const LONG_TEXT = 200_000;

/** Work on a whole reply cannot be sliced, so for a long one it gets a turn of its own. */
async function inOwnTurn(text, work) {
  if (text.length < LONG_TEXT) return work(text);
  await pause();
  const result = await work(text);
  await pause();
  return result;
}

export const hashOf = (text) =>
  inOwnTurn(text, (whole) => digestStringAsync(CryptoDigestAlgorithm.SHA256, whole));

function commonestField(unreadable) {
  const groups = [...groupBy(unreadable, ({ field }) => field).values()];
  return groups.sort((a, b) => b.length - a.length)[0]?.[0].field ?? null;
}

/** A section's reply as `records`, and those that are `unreadable`, mostly for their `skippedField`. */
export async function readReply(section, text) {
  const values = await inOwnTurn(text, parseReply);
  if (!Array.isArray(values)) throw new Failure('notAList');
  if (values.length > MAX_REPLY_RECORDS) throw new Failure('tooLarge');
  const distinctRecords = new Map();
  const unreadable = [];
  await forEachInSlices(values, (value) => {
    const record = readSent(section, value);
    const name = `${record.id} ${record.contentPrint}`;
    if (!record.row) unreadable.push({ value, field: record.field });
    // Of a record that is repeated, the same copy is kept whatever the reply's order.
    else if (!(distinctRecords.get(name)?.sent < record.sent)) distinctRecords.set(name, record);
  });
  const skippedField = commonestField(unreadable);
  if (unreadable.length && !distinctRecords.size) {
    throw Object.assign(new Failure('unreadableRecords'), { field: skippedField });
  }
  return { records: [...distinctRecords.values()], unreadable, skippedField };
}
