import { Platform } from 'react-native';
import { Failure } from '../Failure';

// Phones ignore the `cache` option and keep an HTTP cache on disk. In a browser the header would
// need each server's CORS permission, and the option is enough.
const NO_STORE = Platform.OS === 'web' ? {} : { 'Cache-Control': 'no-store' };

const unreachable = () => {
  throw new Failure('unreachable', { isTemporary: true });
};

/** The body's size in bytes, where the headers give it. */
export function declaredSize({ headers }) {
  const length = headers.get('content-length');
  const isEncoded = (headers.get('content-encoding') ?? 'identity') !== 'identity';
  return length && !isEncoded ? Number(length) : null;
}

/** Hands the body to `onChunk` piece by piece, and fails unless it came whole and within `limit`. */
export async function readChunks(response, { limit, onChunk }) {
  const size = declaredSize(response);
  if (size > limit) throw new Failure('tooLarge');
  const reader = response.body?.getReader();
  let received = 0;
  while (reader) {
    const { done, value } = await reader.read().catch(unreachable);
    if (done) break;
    // A phone may hand over an empty piece, the first one too.
    if (!value.length) continue;
    received += value.length;
    if (received > limit) throw new Failure('tooLarge');
    onChunk(value, received);
  }
  // Android reports a body that was cut off as a success.
  if (size !== null && received < size) unreachable();
}

export async function readText(response, limit) {
  const decoder = new TextDecoder();
  let text = '';
  const onChunk = (bytes) => (text += decoder.decode(bytes, { stream: true }));
  await readChunks(response, { limit, onChunk });
  return text + decoder.decode();
}

/**
 * Sends a request and lets `read` take the response, all within `timeoutMs`: fetch has no timeout
 * of its own. A long download calls `keepAlive` to start the time anew.
 */
export async function request(url, { timeoutMs, signal, headers, ...options }, read) {
  if (signal?.aborted) throw new Failure('cancelled');
  const controller = new AbortController();
  let stop, timer;
  const stopped = new Promise((_, reject) => (stop = reject));
  const cancel = () => stop(new Failure('cancelled'));
  const keepAlive = () => {
    clearTimeout(timer);
    timer = setTimeout(() => stop(new Failure('timeout', { isTemporary: true })), timeoutMs);
  };
  signal?.addEventListener('abort', cancel);
  keepAlive();
  try {
    const answered = fetch(url, {
      cache: 'no-store',
      credentials: 'omit',
      redirect: 'error',
      ...options,
      headers: { ...NO_STORE, ...headers },
      signal: controller.signal,
    }).then((response) => read(response, keepAlive), unreachable);
    return await Promise.race([answered, stopped]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
  }
}
