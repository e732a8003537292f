// What only the build for browsers has to get right.
import assert from 'node:assert/strict';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after } from 'node:test';
import { openDocument } from './support/actions.js';
import { PARENT } from './support/App.js';
import { eventually } from './support/eventually.js';
import { WEB_ROOT } from './support/launch.js';
import { Screen } from './support/Screen.js';
import { storageOf } from './support/storage.js';
import { appTest, makeFolder, removeFolder } from './support/suite.js';

const copy = await makeFolder();
await cp(WEB_ROOT, copy, { recursive: true });
after(() => removeFolder(copy));

appTest('a second tab waits, and takes over when the first closes', async (app) => {
  const page = await app.context.newPage();
  const second = new Screen(page.locator('body'));
  await page.goto(app.url);
  await second.shows('The diary is open in another tab');
  await app.choose('Notes');
  await app.shows('Forgot the lab coat');
  await app.page.close();
  await second.has('button', 'Maths, average 7.50');
});

appTest('with the server down the app opens, and does not claim to be offline', async (app) => {
  await app.waitUntilInstalled();
  await app.stopServer();
  await app.open('/notes');
  await app.shows('Forgot the lab coat');
  await app.lacks('Offline', 'Sign in again');
});

appTest('an unknown address offers a way home', async (app) => {
  await app.open('/no/such/page');
  await app.press('Go to Grades');
  await app.has('button', 'Maths, average 7.50');
});

/** Runs in the page. Keeps the database's files to itself, and writes nothing. */
async function holdDatabase() {
  window.held = [];
  for await (const folder of (await navigator.storage.getDirectory()).values()) {
    for await (const file of folder.values()) window.held.push(await file.createWritable());
  }
}

appTest('"Try again" opens a diary whose files were in use', async (app) => {
  await app.open('/health');
  const holder = await app.context.newPage();
  await eventually(async () => {
    await holder.goto(`${app.url}/health`);
    await holder.evaluate(holdDatabase);
  });
  await app.open();
  await app.shows('Your diary could not be opened', 'Nothing has been deleted');
  await holder.evaluate(() => Promise.all(window.held.map((stream) => stream.abort())));
  await app.press('Try again');
  await app.has('button', 'Maths, average 7.50');
});

/** Turns the copy into a later build, whose scripts all have other names, and other words. */
async function publishNewBuild() {
  const renamed = (text) => text.replace(/-[0-9a-f]{8}([0-9a-f]{24}\.js)/g, '-00000000$1');
  for (const file of await readdir(copy, { recursive: true })) {
    if (!/\.(js|html)$/.test(file)) continue;
    const text = renamed(await readFile(join(copy, file), 'utf8'))
      .replace('Whole year', 'Entire year')
      .replace(/("index\.html",revision:")/, '$1next');
    await rm(join(copy, file));
    await writeFile(join(copy, renamed(file)), text);
  }
}

appTest(
  'a new build replaces the cached one, and the open page goes on',
  { standIn: { webRoot: copy }, onDisk: true },
  async (app) => {
    await app.waitUntilInstalled();
    await app.open();
    await app.shows('Whole year');
    await publishNewBuild();
    await app.page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      await registration.update();
    });
    await eventually(async () => {
      assert.ok(Object.keys((await storageOf(app)).cached).some((path) => /-0{8}/.test(path)));
      const isInstalling = async () => Boolean((await navigator.serviceWorker.ready).installing);
      assert.equal(await app.page.evaluate(isInstalling), false);
    });

    await app.stopServer();
    await app.press('Maths');
    await app.shows('Whole year', 'Trend', '7.50');
    await app.restartBrowser();
    await app.open();
    await app.shows('Entire year', '7.50');
  },
);

const MARKER = 'marker-9f3k-password';

appTest(
  'only the backend is called, and the password is kept nowhere',
  { accounts: [], onDisk: true },
  async (app) => {
    const requests = [];
    const logged = [];
    app.context.on('request', (request) => requests.push(request));
    app.context.on('console', (message) => logged.push(message.text()));
    await app.controls.changePassword('parent', MARKER);
    await app.open();
    await app.addAccount({ ...PARENT, password: MARKER });
    await app.controls.expireTokens();
    await app.refresh();
    await app.choose('Agenda', 'Lesson topics', 'Attendance', 'Notes');
    await app.openFromMore('Profile');
    await app.back();
    await app.press('Report cards');
    const addresses = requests.map((request) => new URL(request.url()));
    await openDocument(app, app.button('Open document'));

    assert.deepEqual([...new Set(addresses.map(({ origin }) => origin))], [app.url]);
    assert.deepEqual(
      logged.filter((line) => line.includes(MARKER) || /Content Security Policy/.test(line)),
      [],
    );
    const carriers = requests.filter((request) =>
      JSON.stringify([request.url(), request.headers(), request.postData()]).includes(MARKER),
    );
    assert.deepEqual(
      carriers.map((request) => request.url()),
      [`${app.url}/auth/login`, `${app.url}/auth/login`],
    );

    const storage = await storageOf(app);
    assert.ok(storage.database.includes('Giulia Conti'));
    assert.ok(!JSON.stringify(storage).includes(MARKER));
    assert.ok(
      !JSON.stringify(await app.context.storageState({ indexedDB: true })).includes(MARKER),
    );
    assert.deepEqual(
      Object.keys(storage.cached).filter((path) => /^\/(students|auth)\//.test(path)),
      [],
    );
  },
);
