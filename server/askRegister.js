import { Refusal } from './refusals.js';

/** Runs one connector call under a deadline, and turns whatever goes wrong into a refusal. */
export async function askRegister(timeoutMs, call) {
  const controller = new AbortController();
  let timer;
  const deadline = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Refusal('register_timeout'));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([call(controller.signal), deadline]);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('register_failed', { cause: error });
  } finally {
    clearTimeout(timer);
  }
}
