import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createQueue, createSharedRuns } from '../../utils/queue.js';

test("tasks never overlap, and the user's pass the waiting background ones", async () => {
  const enqueue = createQueue();
  const log = [];
  const add = (name, isBackground) =>
    enqueue(
      async () => {
        log.push(name);
        await setImmediate();
        log.push(name);
        return name;
      },
      { isBackground },
    );
  const results = await Promise.all([
    add('a', true),
    add('b', true),
    add('C'),
    add('d', true),
    add('E'),
  ]);
  assert.equal(results.join(''), 'abCdE');
  assert.equal(log.join(''), 'aaCCEEbbdd');
});

test('shared tasks run side by side, but never beside or ahead of another', async () => {
  const enqueue = createQueue();
  let log = '';
  const add = (name) =>
    enqueue(
      async () => {
        log += name;
        await setImmediate();
        log += name;
      },
      { isShared: name !== 'W' },
    );
  await Promise.all([...'abWcd'].map(add));
  assert.equal(log, 'ababWWcdcd');
});

test('a task that fails, even at once, fails alone', async () => {
  const enqueue = createQueue();
  const tasks = [() => assert.fail(), async () => assert.fail(), () => 'fine'];
  const ends = await Promise.allSettled(tasks.map((task) => enqueue(task)));
  assert.deepEqual(
    ends.map((end) => end.value ?? end.status),
    ['rejected', 'rejected', 'fine'],
  );
});

test('callers of one key share a run until it ends, however it ends', async () => {
  const share = createSharedRuns();
  let runs = 0;
  const count = async () => ++runs;
  assert.deepEqual(await Promise.all(['a', 'a', 'b'].map((key) => share(key, count))), [1, 1, 2]);
  await assert.rejects(share('a', async () => assert.fail()));
  assert.equal(await share('a', count), 3);
});
