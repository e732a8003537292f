/**
 * Runs tasks in order, each alone unless it and its neighbours are `isShared`. A background task
 * lets all other waiting ones pass.
 */
export function createQueue() {
  const waiting = [];
  const running = new Set();
  const mayStart = (entry) => [...running].every((other) => other.isShared && entry.isShared);

  async function run(entry) {
    running.add(entry);
    await Promise.resolve().then(entry.task).then(entry.resolve, entry.reject);
    running.delete(entry);
    advance();
  }

  function advance() {
    while (waiting.length) {
      const next = waiting.find((entry) => !entry.isBackground) ?? waiting[0];
      if (!mayStart(next)) return;
      waiting.splice(waiting.indexOf(next), 1);
      run(next);
    }
  }

  return (task, options) =>
    new Promise((resolve, reject) => {
      waiting.push({ ...options, task, resolve, reject });
      advance();
    });
}

/** Callers that ask for one key while its task runs share that run. */
export function createSharedRuns() {
  const running = new Map();
  return (key, task) => {
    if (!running.has(key)) {
      const run = task().finally(() => running.delete(key));
      running.set(key, run);
    }
    return running.get(key);
  };
}
