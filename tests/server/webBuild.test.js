import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { standIn } from './client.js';

const HASH = '0123456789abcdef0123456789abcdef';
const PAGE = '<!doctype html><title>App</title>';
const HASHED_FILES = [`_expo/entry-${HASH}.js`, `_expo/sqlite.${HASH}.wasm`];

test('the web build is served compressed, cached by name, and for every page', async (t) => {
  const webRoot = await mkdtemp(join(tmpdir(), 'web-build-'));
  t.after(() => rm(webRoot, { recursive: true }));
  await mkdir(join(webRoot, '_expo'));
  await writeFile(join(webRoot, 'index.html'), PAGE);
  for (const file of ['sw.js', ...HASHED_FILES]) {
    await writeFile(join(webRoot, file), 'x'.repeat(50_000));
  }
  const { call } = await standIn(t, { webRoot });

  for (const path of ['/', '/index.html', '/grades/Maths.2?period=T1']) {
    const page = await call(path);
    assert.deepEqual([page.status, await page.text()], [200, PAGE]);
    assert.equal(page.headers.get('cache-control'), 'no-cache');
    assert.match(page.headers.get('content-security-policy'), /wasm-unsafe-eval/);
    assert.doesNotMatch(page.headers.get('content-security-policy'), /upgrade-insecure/);
  }
  assert.equal((await call('/sw.js')).headers.get('cache-control'), 'no-cache');
  for (const file of HASHED_FILES) {
    const asset = await call(`/${file}`);
    assert.match(asset.headers.get('cache-control'), /immutable/);
    assert.equal(asset.headers.get('content-encoding'), 'gzip');
    assert.equal((await asset.text()).length, 50_000);
  }
  for (const path of [
    '/auth/login',
    '/about/us',
    '/students/s-1',
    '/stand-in/reset',
    '/_expo/old.js',
  ]) {
    assert.equal((await (await call(path)).json()).error, 'unknown_address');
  }
});
