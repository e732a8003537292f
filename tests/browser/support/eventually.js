import { setTimeout as pause } from 'node:timers/promises';

/** Long, so that a loaded machine fails nothing. Only a failing test waits it out. */
export const PATIENCE_MS = Number(process.env.BROWSER_PATIENCE_MS ?? 30_000);
const POLL_MS = 25;

/** Repeats `check` until it stops throwing, and gives its result. */
export async function eventually(check) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await pause(POLL_MS);
    }
  }
}
