import { Readable } from 'node:stream';

async function* startingWith(first, chunks) {
  if (!first.done) yield first.value;
  yield* chunks;
}

/**
 * A connector's file, with `close()`. A stream has given its first bytes, so one that cannot be
 * opened fails here, while there is still time for an error reply.
 */
export async function startFile({ body, ...details }, signal) {
  if (body instanceof Uint8Array) return { ...details, body, close() {} };
  const stream = body instanceof ReadableStream ? Readable.fromWeb(body) : body;
  // Reading reports each error. One that comes while nobody reads would end the process.
  stream.on('error', () => {});
  const close = () => stream.destroy();
  if (signal.aborted) close();
  signal.addEventListener('abort', close);
  const chunks = stream[Symbol.asyncIterator]();
  return { ...details, body: Readable.from(startingWith(await chunks.next(), chunks)), close };
}
