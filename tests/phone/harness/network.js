import { Platform } from 'react-native';
import { nativeCall, phone } from './phone';

// On a phone, an abort and a network failure are the same plain error.
const failed = () => {
  throw new Error('fetch failed');
};

/** `expo/fetch` on top of Node's. It logs each call, and reaches nothing but loopback. */
export async function phoneFetch(url, options) {
  nativeCall();
  phone.requests.push({ url, method: 'GET', ...options });
  if (phone.isConnected === false || !url.startsWith('http://127.0.0.1:')) failed();
  const { status, headers, body } = await phone.fetch(url, options).catch(failed);
  // Android reports a body that was cut off as a success.
  const cutOff = () =>
    Platform.OS === 'android' && !options.signal.aborted ? { done: true } : failed();
  const getReader = () => {
    const reader = body.getReader();
    // The stream starts with whatever has arrived, even if that is nothing.
    const first = [{ done: false, value: new Uint8Array() }];
    return { read: async () => first.pop() ?? reader.read().catch(cutOff) };
  };
  return { status, headers, body: body && { getReader } };
}
