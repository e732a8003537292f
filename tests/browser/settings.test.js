import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { tick } from './support/actions.js';
import { PARENT } from './support/App.js';
import { storageOf } from './support/storage.js';
import { appTest } from './support/suite.js';

const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));

appTest('the average method applies at once everywhere, and is kept', async (app) => {
  await app.openFromMore('Settings');
  assert.equal(await app.field('Average method').inputValue(), 'weighted');
  await app.field('Average method').selectOption({ label: 'Simple' });
  await app.back();
  await app.press('Profile');
  await app.shows('Overall average 6.06');
  await app.back();
  await app.choose('Grades');
  await app.press('Maths, average 7.13');
  await app.shows('Simple average 7.13');
  await app.open();
  await app.has('button', 'Maths, average 7.13');
});

appTest('offline, Clear cache erases only on a second choice, and keeps ticks', async (app) => {
  await app.choose('Agenda');
  await tick(app, 'Read chapter 3');
  await app.setOffline(true);
  await app.openFromMore('Settings');
  await app.press('Clear cache');
  await app.within('dialog').shows('it can send again', 'You are offline');
  await app.press('Clear now');
  await app.shows(/This stayed, .* Giulia Conti Grades, Homework, Lesson topics/);
  assert.ok((await storageOf(app)).database.includes('Quadratic equations'));
  await app.press('Erase it anyway', 'Erase now');
  await app.shows('Cache cleared');
  const { files, database } = await storageOf(app);
  assert.deepEqual(files, []);
  assert.ok(!database.includes('Quadratic equations'));
  await app.back();
  await app.choose('Agenda');
  await app.shows('Giulia Conti', 'Nothing downloaded yet');

  await app.setOffline(false);
  await app.has('checkbox', 'Read chapter 3', { checked: true });
  await app.choose('Grades');
  await app.has('button', 'Maths, average 7.50');
});

appTest('Settings names the version, and a test notification shows in the app', async (app) => {
  await app.openFromMore('Settings');
  await app.shows(`App version ${version}`);
  await app.press('Send a test notification');
  await app.shows('Test notification: notifications are working');
  await app.page.clock.fastForward(10_000);
  await app.lacks('Test notification: notifications are working');
  await app.press('Send a test notification');
  await app.shows('Test notification: notifications are working');
});

appTest(
  'in a browser that is really full, Remove says so, and works once there is room',
  { accounts: [PARENT], onDisk: true },
  async (app) => {
    const browser = await app.context.newCDPSession(app.page);
    const setQuota = (quotaSize) =>
      browser.send('Storage.overrideQuotaForOrigin', { origin: app.url, quotaSize });
    await setQuota(1000);
    // An open file keeps the room that it was promised.
    await app.open('/accounts');
    await app.press('Remove', 'Remove account');
    await app.within('dialog').shows('storage is full. Free some space');
    await setQuota(undefined);
    await app.press('Remove account');
    await app.shows('Your school must use');
  },
);
