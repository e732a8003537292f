import { extensionOf } from '../../utils/fileNames';
import { declaredSize, readChunks } from '../api/request';
import { Failure } from '../Failure';

/** Changes when the server's copy does. */
export const versionOf = (response) =>
  [
    response.headers.get('etag'),
    response.headers.get('last-modified'),
    declaredSize(response),
  ].join(' ');

export const contentTypeOf = ({ headers }) =>
  headers.get('content-type')?.split(';')[0].trim().toLowerCase() ?? null;

const WEB_PAGE_START = /^\s*<(!doctype html|html|head|body)/i;

/** Appends a document's bytes, and refuses a Wi-Fi portal's page that came in its place. */
export async function copyDocument(response, { name, limit, append, onProgress }) {
  const mayBeWebPage = /^html?$/.test(extensionOf(name));
  const size = declaredSize(response);
  let isEmpty = true;
  const onChunk = (bytes, received) => {
    const isWebPage = () =>
      contentTypeOf(response) === 'text/html' ||
      WEB_PAGE_START.test(new TextDecoder().decode(bytes.subarray(0, 64)));
    if (isEmpty && !mayBeWebPage && isWebPage()) throw new Failure('notADocument');
    isEmpty = false;
    append(bytes);
    onProgress({ received, size });
  };
  await readChunks(response, { limit, onChunk });
  if (isEmpty) throw new Failure('notADocument');
}
