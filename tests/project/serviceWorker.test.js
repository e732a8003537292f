import assert from 'node:assert/strict';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.js';
import { inProject } from '../../scripts/lib/commands.js';
import { addServiceWorker } from '../../scripts/lib/webBuild.js';
import { startStandIn } from '../../server/stand-in/start.js';
import { folderOf, writeFiles } from './helpers.js';

const scriptOf = (build) => `/_expo/later-${build.repeat(32)}.js`;

async function publish(webRoot, build) {
  await rm(join(webRoot, '_expo'), { recursive: true, force: true });
  await writeFiles(webRoot, { 'index.html': `<title>${build}</title>`, [scriptOf(build)]: build });
  await cp(inProject('public/sw-previous-build.js'), join(webRoot, 'sw-previous-build.js'));
  await addServiceWorker(webRoot);
}

/** Runs in the page, and ends when the server's worker has taken it over. */
async function installWorker() {
  const workers = navigator.serviceWorker;
  const takenOver = new Promise((resolve) => (workers.oncontrollerchange = resolve));
  const registration = await workers.register('/sw.js');
  await registration.update();
  await takenOver;
}

const read = (page, path) => page.evaluate(async (url) => (await fetch(url)).text(), path);

test(
  'a new build replaces the kept one, and spares open pages and stored files',
  { timeout: 180_000 },
  async (t) => {
    const webRoot = await folderOf(t);
    await publish(webRoot, 'a');
    const server = await startStandIn({ webRoot });
    t.after(server.close);
    const browser = await chromium.launch({ executablePath: findChromium() });
    t.after(() => browser.close());
    const context = await browser.newContext();
    const [oldPage, newPage] = [await context.newPage(), await context.newPage()];

    await oldPage.goto(server.url);
    await oldPage.evaluate(installWorker);
    await oldPage.evaluate(async () =>
      (await caches.open('files')).put('/mine', new Response('pdf')),
    );
    await publish(webRoot, 'b');
    await oldPage.evaluate(installWorker);

    for (const path of ['/health', '/auth/login', '/students/s-1/grades', '/stored-files/a']) {
      assert.equal((await newPage.goto(server.url + path)).fromServiceWorker(), false, path);
    }
    await server.close();

    assert.equal(await read(oldPage, scriptOf('a')), 'a');
    await newPage.goto(`${server.url}/lessons/lesson?key=1`);
    assert.equal(await newPage.title(), 'b');
    assert.equal(await read(newPage, scriptOf('b')), 'b');
    const stored = async () => (await caches.match('/mine', { cacheName: 'files' })).text();
    assert.equal(await newPage.evaluate(stored), 'pdf');
  },
);
