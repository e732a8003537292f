import { Failure } from '../Failure';

const pause = (delayMs, signal) =>
  new Promise((resolve) => {
    const finish = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, delayMs);
    signal.addEventListener('abort', finish);
  });

/** Repeats an attempt that fails for a passing reason, after each of the delays. */
export async function withRetries(attempt, { retryDelaysMs, longestRetryAfterMs }, signal) {
  for (const delayMs of retryDelaysMs) {
    try {
      return await attempt();
    } catch (error) {
      if (!error.isTemporary || error.retryAfterMs > longestRetryAfterMs) throw error;
      if (!signal.aborted) await pause(Math.max(delayMs, error.retryAfterMs), signal);
      if (signal.aborted) throw new Failure('cancelled');
    }
  }
  return attempt();
}
