import { documentTypeOf, HEAD_BYTES } from '../../utils/fileContents';
import { declaredSize, readChunks } from '../api/request';
import { Failure } from '../Failure';

/** What a reply's headers tell of the file. Its `version` changes with it, for sure if `isExact`. */
export function describeFile(response) {
  const validators = ['etag', 'last-modified'].map((name) => response.headers.get(name));
  const size = declaredSize(response);
  return { size, version: [...validators, size].join(' '), isExact: validators.some(Boolean) };
}

const declaredTypeOf = ({ headers }) =>
  headers.get('content-type')?.split(';')[0].trim().toLowerCase();

/**
 * Reads enough of a document to know its `type`, and refuses whatever came in its place. `fill` then
 * appends all of its bytes to a file.
 */
export async function startDownload(response, { name, limit, onProgress }) {
  const size = declaredSize(response);
  const first = [];
  let append = (bytes) => first.push(bytes);
  let onHead;
  const headArrived = new Promise((resolve) => (onHead = resolve));
  const onChunk = (bytes, received) => {
    append(bytes);
    onProgress({ received, size });
    if (received >= HEAD_BYTES) onHead();
  };
  const whole = readChunks(response, { limit, onChunk });
  await Promise.race([headArrived, whole]);

  const head = first
    .map((bytes) => new TextDecoder().decode(bytes.subarray(0, HEAD_BYTES)))
    .join('');
  const type = documentTypeOf(head, { name, declaredType: declaredTypeOf(response) });
  if (!type) throw new Failure('notADocument');
  function fill(appendToFile) {
    first.forEach((bytes) => appendToFile(bytes));
    append = appendToFile;
    return whole;
  }
  return { type, fill };
}
