import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { eventually } from './eventually.js';

/** Presses a button that opens a document in a tab of its own, and gives its size in bytes. */
export async function openDocument(app, button) {
  const [tab] = await Promise.all([app.context.waitForEvent('page'), button.click()]);
  await eventually(() => assert.match(tab.url(), /^blob:/));
  const { type, size, head } = await app.page.evaluate(async (address) => {
    const blob = await (await fetch(address)).blob();
    return { type: blob.type, size: blob.size, head: await blob.slice(0, 5).text() };
  }, tab.url());
  await tab.close();
  assert.deepEqual([type, head], ['application/pdf', '%PDF-']);
  return size;
}

/** Presses a button that saves a file among the browser's downloads. */
export async function saveDocument(app, button) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), button.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function restoreBackup(app, buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press(app.labels.BACKUP.restore),
  ]);
  await chooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

/** Presses a share button, and gives what it put on the clipboard. */
export async function share(app, name) {
  await app.page.evaluate(() => navigator.clipboard.writeText(''));
  await app.press(name);
  return eventually(async () => {
    const text = await app.page.evaluate(() => navigator.clipboard.readText());
    assert.notEqual(text, '');
    return text;
  });
}

export async function tick(app, name) {
  await app.checkbox(name).click();
  await app.has('checkbox', name, { checked: true });
}

export async function signInAgain(app, password) {
  await app.press('Sign in again');
  await app.field('Password').fill(password);
  await app.press('Sign in again');
  await app.waitForSync();
}

/** Moves the page's clock on until `check` passes, in steps too short to time a request out. */
export const afterRetries = (app, check) =>
  eventually(async () => {
    const requests = await app.controls.requests();
    if (requests.every(({ status }) => status)) await app.page.clock.fastForward(1000);
    await check();
  });

/** The statuses that the stand-in has answered at paths with this ending. */
export const statusesOf = async (app, ending, method) =>
  (await app.controls.requests())
    .filter((each) => each.path.endsWith(ending) && (!method || each.method === method))
    .map(({ status }) => status);

/** Waits until the stand-in has given exactly these answers at paths with this ending. */
export const answered = (app, ending, statuses) =>
  eventually(async () => assert.deepEqual(await statusesOf(app, ending), statuses));

/** Waits until a heading is scrolled into view, with nothing over it. */
export const isInReach = (heading) =>
  eventually(async () => {
    const isOnTop = (each) => {
      const { x, y, height } = each.getBoundingClientRect();
      return each.contains(document.elementFromPoint(x + 2, y + height / 2));
    };
    assert.equal(await heading.count(), 1);
    assert.ok(await heading.evaluate(isOnTop), `${heading} is not on screen`);
  });
