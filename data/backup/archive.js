// The container: a zip whose first entry says what it is, and whose last has the others' checksums.
// Nothing in it is compressed, so it can never unpack to more than its own size.
import { strFromU8, strToU8, unzipSync, Zip, ZipPassThrough } from 'fflate';
import { MAX_BACKUP_BYTES } from '../../config/limits';
import { Failure } from '../Failure';
import { forEachInSlices } from '../slices';
import { headerSchema, VERSION } from './format';

const HEADER = 'school-grade-diary.json';
const CHECKSUMS = 'checksums.json';
/** Where a zip has the name of its first entry. */
const FIRST_NAME_AT = 30;
const MAX_ENTRIES = 50_000;
const CHUNK_BYTES = 64 * 1024;
const NEWLINE = 10;

export function* chunksOf(bytes) {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.slice(at, at + CHUNK_BYTES);
}

/** Each of `items` as a line of JSON, a chunk at a time. */
export function* jsonLines(items, toValue = (item) => item) {
  let text = '';
  for (const item of items) {
    text += `${JSON.stringify(toValue(item))}\n`;
    if (text.length < CHUNK_BYTES) continue;
    yield strToU8(text);
    text = '';
  }
  yield strToU8(text);
}

export function* valuesOfLines(bytes) {
  for (let at = 0, end; at < bytes.length; at = end + 1) {
    end = bytes.indexOf(NEWLINE, at);
    if (end < 0) end = bytes.length;
    yield JSON.parse(strFromU8(bytes.subarray(at, end)));
  }
}

export const valueOf = (bytes) => JSON.parse(strFromU8(bytes));

/** Sends `chunks` through an entry, and gives their CRC-32. */
async function pour(entry, chunks) {
  await forEachInSlices(chunks, (chunk) => entry.push(chunk));
  entry.push(new Uint8Array(0), true);
  return entry.crc;
}

/** Appends the bytes of an archive, whose entries `fill` gives with `add(name, chunks)`. */
export async function writeArchive(append, fill) {
  const checksums = {};
  let [size, count] = [0, 0];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    size += bytes.length;
    // A file that a restore would refuse is worse than none.
    if (size > MAX_BACKUP_BYTES || count > MAX_ENTRIES) throw new Failure('tooMuchToBackUp');
    if (bytes.length) append(bytes);
  });
  async function add(name, chunks) {
    const entry = new ZipPassThrough(name);
    count++;
    zip.add(entry);
    checksums[name] = await pour(entry, chunks);
    return name;
  }
  await add(HEADER, jsonLines([{ version: VERSION }]));
  await fill(add);
  await add(CHECKSUMS, jsonLines([checksums]));
  zip.end();
}

function unpack(bytes, isWanted) {
  let [size, count] = [0, 0];
  function filter(entry) {
    if (++count > MAX_ENTRIES) throw new Failure('damagedBackup');
    if (!isWanted(entry.name)) return false;
    // Entries that overlap would add up to more than the file.
    size += entry.size;
    if (entry.compression || size > bytes.length) throw new Failure('damagedBackup');
    return true;
  }
  return unzipSync(bytes, { filter });
}

/** Checks a file, and gives `take(name)`, which hands out the bytes of each entry once. */
export async function openArchive(bytes) {
  const firstName = strFromU8(bytes.subarray(FIRST_NAME_AT, FIRST_NAME_AT + HEADER.length), true);
  if (firstName !== HEADER) throw new Failure('notABackup');
  const header = headerSchema.parse(valueOf(unpack(bytes, (name) => name === HEADER)[HEADER]));
  if (header.version > VERSION) throw new Failure('newerBackup');

  const entries = new Map(Object.entries(unpack(bytes, () => true)));
  function take(name) {
    const content = entries.get(name);
    if (!entries.delete(name)) throw new Failure('damagedBackup');
    return content;
  }
  // fflate computes a checksum when it writes, and checks none when it reads.
  const checksums = valueOf(take(CHECKSUMS));
  for (const [name, content] of entries) {
    const entry = Object.assign(new ZipPassThrough(name), { ondata() {} });
    if ((await pour(entry, chunksOf(content))) !== checksums[name]) {
      throw new Failure('damagedBackup');
    }
  }
  return take;
}
