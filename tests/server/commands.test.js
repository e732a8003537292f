import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { clientOf, GRADES, TOKEN_KEY } from './client.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const CONNECTOR = './server/connectors/demo/index.js';

function run(t, script, env, cwd = ROOT) {
  const child = spawn(process.execPath, [script], { cwd, env: { PORT: '0', ...env } });
  t.after(() => child.kill());
  const ended = Promise.all([once(child, 'exit'), text(child.stderr)]);
  return {
    child,
    ended: ended.then(([[code], errors]) => ({ code, errors })),
    firstOutput: async () => String((await once(child.stdout, 'data'))[0]),
  };
}

async function assertRefuses({ ended }, reason) {
  const { code, errors } = await ended;
  assert.equal(code, 1);
  assert.match(errors, reason);
}

const addressIn = (output) => /http:\/\/127\.0\.0\.1:\d+/.exec(output)[0];

test('the backend refuses a bad configuration, and says what to set', async (t) => {
  const cases = [
    [{}, /Set CONNECTOR/],
    [{ CONNECTOR }, /Set TOKEN_KEY/],
    [{ CONNECTOR, TOKEN_KEY: 'short' }, /at least 32/],
    [{ CONNECTOR: 'missing', TOKEN_KEY }, /no such connector/],
    [{ CONNECTOR: 'lampschool', TOKEN_KEY }, /LAMPSCHOOL_SCHOOLS is not set/],
    [{ CONNECTOR: 'demo', PORT: 'eighty' }, /PORT must be a number/],
  ];
  for (const [env, reason] of cases) await assertRefuses(run(t, 'server/main.js', env), reason);
});

test('the backend runs its connector, has no switches, and stops on SIGTERM', async (t) => {
  for (const env of [{ CONNECTOR: 'demo' }, { CONNECTOR, TOKEN_KEY }]) {
    const { child, ended, firstOutput } = run(t, 'server/main.js', env);
    const api = clientOf(addressIn(await firstOutput()));
    assert.ok((await (await api.signIn()).json(GRADES)).length > 0);
    assert.equal((await api.post('/stand-in/reset', '[]')).status, 404);
    child.kill('SIGTERM');
    assert.deepEqual(await ended, { code: 0, errors: '' });
  }
});

test("a connector's stray error is logged without its message, and the backend goes on", async (t) => {
  const env = { CONNECTOR: './tests/server/fixtures/carelessConnector.js', TOKEN_KEY };
  const { child, ended, firstOutput } = run(t, 'server/main.js', env);
  const api = clientOf(addressIn(await firstOutput()));
  const log = text(child.stdout);
  assert.deepEqual([(await api.login()).status, (await api.login()).status], [200, 200]);
  child.kill('SIGTERM');
  assert.deepEqual(await ended, { code: 0, errors: '' });
  assert.equal((await log).match(/"uncaught"/g).length, 4);
  assert.doesNotMatch(await log, /secret/);
});

test("the package's command serves dist/, or says why it cannot", async (t) => {
  const copy = await mkdtemp(join(tmpdir(), 'package-'));
  t.after(() => rm(copy, { recursive: true }));
  for (const part of ['package.json', 'server', 'contract', 'utils']) {
    await cp(join(ROOT, part), join(copy, part), { recursive: true });
  }
  await symlink(join(ROOT, 'node_modules'), join(copy, 'node_modules'));
  await assertRefuses(run(t, 'server/cli.js', {}, copy), /no web build/);

  await mkdir(join(copy, 'dist'));
  await writeFile(join(copy, 'dist/index.html'), 'the app');
  const output = await run(t, 'server/cli.js', {}, copy).firstOutput();
  assert.match(output, /DEMO01 +parent +demo/);
  const url = new URL(addressIn(output));
  assert.equal(await (await fetch(url)).text(), 'the app');
  await assertRefuses(run(t, 'server/cli.js', { PORT: url.port }, copy), /Port \d+ is taken/);
});
