import { Failure } from '../Failure';

/** Resolves after the delay, or as soon as one of the signals is aborted. */
const pause = (delayMs, ...signals) =>
  new Promise((resolve) => {
    if (signals.some((signal) => signal.aborted)) return resolve();
    const finish = () => {
      clearTimeout(timer);
      signals.forEach((signal) => signal.removeEventListener('abort', finish));
      resolve();
    };
    const timer = setTimeout(finish, delayMs);
    signals.forEach((signal) => signal.addEventListener('abort', finish));
  });

/** The waits between attempts. `skipWait` ends those that are running, and none that start later. */
export function createBackoff() {
  let skipped = new AbortController();
  return {
    wait: (delayMs, signal) => pause(delayMs, signal, skipped.signal),
    skipWait() {
      skipped.abort();
      skipped = new AbortController();
    },
  };
}

/** Repeats an attempt that fails for a passing reason, after each of the delays. */
export async function withRetries(attempt, timing, signal, backoff = createBackoff()) {
  for (const delayMs of timing.retryDelaysMs) {
    try {
      return await attempt();
    } catch (error) {
      if (!error.isTemporary || error.retryAfterMs > timing.longestRetryAfterMs) throw error;
      // The user can skip our own wait, but not the one that the register asked for.
      const asked = error.retryAfterMs && pause(error.retryAfterMs, signal);
      await Promise.all([backoff.wait(delayMs, signal), asked]);
      if (signal.aborted) throw new Failure('cancelled');
    }
  }
  return attempt();
}
