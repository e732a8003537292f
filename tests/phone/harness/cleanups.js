const cleanups = [];

/** Runs after the test, newest first, while its phone still exists. */
export const afterThisTest = (cleanup) => cleanups.push(cleanup);

export async function runCleanups() {
  while (cleanups.length) await cleanups.pop()();
}
