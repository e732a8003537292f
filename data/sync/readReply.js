import { MAX_REPLY_RECORDS } from '../../contract/limits';
import { parseReply } from '../api/register';
import { Failure } from '../Failure';

const SLICE_MS = 8;

/** Pauses every few milliseconds, so that a large section does not hold up a scroll or a tap. */
async function forEachInSlices(items, visit) {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() < sliceEnd) continue;
    await new Promise((resolve) => setTimeout(resolve));
    sliceEnd = performance.now() + SLICE_MS;
  }
}

/** A section's reply as rows, and the number of records that could not be read. */
export async function readReply(section, text) {
  const records = parseReply(text);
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
