import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { MAX_REPLY_RECORDS } from '../../contract/limits';
import { parseReply } from '../api/register';
import { Failure } from '../Failure';

const SLICE_MS = 8;
const LONG_TEXT = 200_000;

const pause = () => new Promise((resolve) => setTimeout(resolve));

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

/** Pauses every few milliseconds, so that a large section does not hold up a scroll or a tap. */
async function forEachInSlices(items, visit) {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() < sliceEnd) continue;
    await pause();
    sliceEnd = performance.now() + SLICE_MS;
  }
}

/** A section's reply as rows, and the number of records that could not be read. */
export async function readReply(section, text) {
  const records = await inOwnTurn(text, parseReply);
  if (!Array.isArray(records)) throw new Failure('unreadable');
  if (records.length > MAX_REPLY_RECORDS) throw new Failure('tooLarge');
  const distinctRows = new Map();
  let skippedCount = 0;
  await forEachInSlices(records, (record) => {
    const { success, data } = section.schema.safeParse(record);
    if (success) distinctRows.set(JSON.stringify(data), section.toRow(data));
    else skippedCount++;
  });
  if (skippedCount && !distinctRows.size) throw new Failure('unreadable');
  const rows = [...distinctRows.values()];
  await forEachInSlices(section.batches(rows), section.completeBatch);
  return { rows, skippedCount };
}
