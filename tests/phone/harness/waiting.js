const PATIENCE_MS = 20_000;
// Compiling a screen on first use can take all of that time in one go.
const LEAST_TRIES = 200;

export const pause = (ms = 0) => new Promise((resolve) => setTimeout(resolve, ms));

/** Waits until `check` stops throwing. */
export async function eventually(check) {
  const deadline = performance.now() + PATIENCE_MS;
  for (let tries = 1; ; tries++) {
    try {
      return await check();
    } catch (error) {
      if (tries > LEAST_TRIES && performance.now() > deadline) throw error;
      await pause(10);
    }
  }
}
