import assert from 'node:assert/strict';
import { openDocument, restoreBackup, saveDocument, signInAgain, tick } from './support/actions.js';
import { PARENT } from './support/App.js';
import { documentAt, GIULIA, homework, mark, reportCard, TODAY } from './support/records.js';
import { appTest } from './support/suite.js';

appTest(
  'a backup saved in Settings is restored on Welcome in a fresh browser, offline',
  {
    accounts: [PARENT],
    giulia: {
      grades: [mark('Italian', '2026-10-05', '6'), mark('Italian', '2026-10-12', '9')],
      homework: [homework('Italian', TODAY, 'Essay')],
      reportCards: [reportCard('First term', documentAt('card'))],
    },
    prepare: ({ controls }) => controls.putDocument(GIULIA, 'card'),
  },
  async (app) => {
    await app.choose('Agenda');
    await tick(app, 'Essay');
    await app.openFromMore('Settings');
    await app.press('Save a backup');
    await app.shows('contains school records');
    const { name, bytes } = await saveDocument(app, app.button('Save backup'));
    assert.equal(name, `school-grade-diary-${TODAY}.zip`);

    await app.restartBrowser();
    await app.open();
    await app.has('button', 'Add account');
    await app.setOffline(true);
    await restoreBackup(app, bytes.subarray(0, -100));
    await app.shows('cut short or damaged');
    await restoreBackup(app, bytes);
    await app.shows('is restored', 'Giulia', '7.50', 'Sign in again');
    await app.choose('Agenda');
    await app.has('checkbox', 'Essay', { checked: true });
    await app.openFromMore('Report cards');
    await openDocument(app, app.button('Open document'));
    await app.back();

    await app.setOffline(false);
    await app.controls.addRecord(GIULIA, 'grades', mark('Italian', '2026-10-19', '9'));
    await app.choose('Grades');
    await signInAgain(app, PARENT.password);
    await app.shows('8.00');
    await app.switchTo('Marco');
  },
);
