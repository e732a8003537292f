/** Runs tasks one at a time, in order. A background task lets all other waiting ones pass. */
export function createQueue() {
  const waiting = [];
  let isRunning = false;

  async function drain() {
    isRunning = true;
    while (waiting.length) {
      const next = waiting.findIndex((entry) => !entry.isBackground);
      const [{ task, resolve, reject }] = waiting.splice(Math.max(next, 0), 1);
      await Promise.resolve().then(task).then(resolve, reject);
    }
    isRunning = false;
  }

  return (task, { isBackground = false } = {}) =>
    new Promise((resolve, reject) => {
      waiting.push({ task, isBackground, resolve, reject });
      if (!isRunning) drain();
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
