// Report cards, communications and their files.
import assert from 'node:assert/strict';
import { afterRetries, openDocument, saveDocument, statusesOf } from './support/actions.js';
import { documentAt, GIULIA, communication, reportCard } from './support/records.js';
import { storageOf } from './support/storage.js';
import { appTest } from './support/suite.js';

const LIMIT = 20 * 1024 * 1024;

appTest(
  '20 MB is cached by a sync, and one byte more comes with one tap',
  {
    onDisk: true,
    giulia: {
      reportCards: [
        reportCard('Small', documentAt('small')),
        reportCard('Large', documentAt('large')),
      ],
    },
    async prepare({ controls }) {
      await controls.putDocument(GIULIA, 'small', { size: LIMIT });
      await controls.putDocument(GIULIA, 'large', { size: LIMIT + 1 });
    },
  },
  async (app) => {
    await app.openFromMore('Report cards');
    await app.shows('Available offline', 'Over 20 MB: downloads when you open it');
    assert.deepEqual(await statusesOf(app, '/small', 'GET'), [200]);
    assert.deepEqual(await statusesOf(app, '/large', 'GET'), []);

    // A browser lets a tap open a tab only for a few seconds, and after that the file is saved.
    const handedOver = Promise.any([
      app.context.waitForEvent('page'),
      app.page.waitForEvent('download'),
    ]);
    await app.controls.hold('documents');
    await app.press('Open document, Large');
    await app.shows('Downloading…');
    await app.controls.release();
    await handedOver;
    await app.page.bringToFront();
    await app.lacks('Over 20 MB', 'Downloading');

    await app.setOffline(true);
    const { name, bytes } = await saveDocument(app, app.button('Share, Large'));
    assert.deepEqual([name, bytes.length], ['Large.pdf', LIMIT + 1]);
  },
);

appTest(
  'a report card that the school removes is gone from the screen, and can be shown',
  async (app) => {
    await app.controls.replaceRecords(GIULIA, 'reportCards', []);
    await app.openFromMore('Report cards');
    await app.refresh();
    await app.shows('The register removed 1 report card on Wed 18 Nov.', 'No report cards yet');
    await app.press('Show');
    await app.shows('Removed from the register', 'First term');
  },
);

const NAMES = ["Circ. 12/2026 l'uscita.pdf", '../a.pdf', 'form.pdf', 'form.pdf'];
const attachments = NAMES.map((name, index) => ({ name, url: documentAt(`file-${index}`) }));
const sizeOf = (index) => 5000 + index;

const NOTICES = {
  giulia: {
    reportCards: [],
    communications: [
      communication('2026-11-05', 'Canteen menu'),
      communication('2026-11-17', 'Trip', {
        sender: 'Head teacher',
        body: 'Bring <b>lunch</b>.',
        attachments,
      }),
      communication('2026-11-09', 'Strike'),
    ],
  },
  async prepare({ controls }) {
    for (const [index, { url }] of attachments.entries()) {
      await controls.putDocument(GIULIA, url, { size: sizeOf(index) });
    }
  },
};

appTest(
  'opening a communication marks it read, and so does Mark all as read',
  NOTICES,
  async (app) => {
    await app.choose('More, 3 unread');
    await app.press('Communications, 3 unread', 'Trip');
    await app.shows('Trip Head teacher · yesterday, 09:00 Bring <b>lunch</b>.');
    await app.back();
    await app.lists('button', /Nov/, [
      'Trip, Tue 17 Nov · Head teacher · Attachment',
      'Strike, Mon 9 Nov, Unread',
      'Canteen menu, Thu 5 Nov, Unread',
    ]);
    // The second tap of a double one finds the notice still there, and no row.
    await app.button('Mark all as read').dblclick({ delay: 200 });
    await app.lists('button', /Unread/, []);
    await app.shows('Nothing is left unread');
    await app.back();
    await app.lists('tab', 'More', ['More']);
  },
);

appTest('odd and repeated names each give their own file, offline too', NOTICES, async (app) => {
  await app.openFromMore('Communications');
  await app.press('Trip');
  await app.shows(...NAMES);
  assert.deepEqual((await storageOf(app)).files, []);
  for (const index of NAMES.keys()) {
    assert.equal(await openDocument(app, app.button('Open').nth(index)), sizeOf(index));
  }

  await app.setOffline(true);
  const saved = ["Circ. 12-2026 l'uscita.pdf", 'a.pdf', 'form.pdf', 'form.pdf'];
  for (const [index, expected] of saved.entries()) {
    const { name, bytes } = await saveDocument(app, app.button('Share').nth(index));
    assert.deepEqual([name, bytes.length], [expected, sizeOf(index)]);
  }
  const { files, local } = await storageOf(app);
  assert.equal(files.length, 4);
  for (const path of files)
    assert.ok(path.startsWith(`/stored-files/${local.activeProfile}/`), path);
});

appTest('a failing attachment alone shows an error, and Retry opens it', NOTICES, async (app) => {
  await app.controls.fail('documents', { status: 500 });
  await app.openFromMore('Communications');
  await app.press('Trip', 'Open, ../a.pdf');
  await afterRetries(app, async () =>
    assert.deepEqual(await app.names('button', 'Retry'), ['Retry, ../a.pdf']),
  );
  await app.shows('Bring <b>lunch</b>.', 'The register is not answering.');
  assert.deepEqual((await storageOf(app)).files, []);

  await app.controls.clearFaults();
  assert.equal(await openDocument(app, app.button('Retry')), sizeOf(1));
  await app.lacks('Retry');
  await app.setOffline(true);
  await app.press('Open, Circ.');
  await app.shows('This is not downloaded yet. Connect to the internet to open it.');
  await app.back();
  await app.has('button', /^Trip.*Attachment$/);
});
