// The eleven acceptance checks of the specification.
import assert from 'node:assert/strict';
import { afterRetries, openDocument, statusesOf, tick } from './support/actions.js';
import { PARENT } from './support/App.js';
import { eventually } from './support/eventually.js';
import { GIULIA, mark, note } from './support/records.js';
import { storageOf } from './support/storage.js';
import { appTest } from './support/suite.js';

const WELCOME = 'Your school must use the register platform';

appTest('1. a fresh install shows Welcome and no data', { accounts: [] }, async (app) => {
  await app.shows(WELCOME);
  await app.lists('tab', /./, []);
  await app.lacks('Switch profile', 'Last updated');
  await app.open('/attendance');
  await app.shows(WELCOME);
  assert.deepEqual(await app.names('tab'), []);
  assert.deepEqual(await app.controls.requests(), []);
});

appTest('2. a parent gets two profiles, the first active', { accounts: [PARENT] }, async (app) => {
  await app.has('tab', 'Grades', { selected: true });
  await app.press('Switch profile, Giulia Conti');
  await app
    .within('dialog')
    .lists('button', /Conti/, [
      'Giulia Conti, 3A · Liceo Demo, Parent account, 3 new, Showing now',
      'Marco Conti, 1C · Liceo Demo, Parent account, 2 new',
    ]);
});

appTest('3. a wrong password is refused and nothing is stored', { accounts: [] }, async (app) => {
  await app.openAddAccount();
  await app.fillCredentials({ ...PARENT, password: 'wrong' });
  await app.press('Add account');
  await app.shows('User code or password not accepted');
  const { database, local } = await storageOf(app);
  assert.match(database, /SQLite format 3/);
  assert.ok(!database.includes('DEMO01'));
  assert.deepEqual(local, {});
  await app.open();
  await app.shows(WELCOME);
});

appTest('4. 6, 8+ at weight 2 and "good" average 7.50', async (app) => {
  await app.shows(/Maths average 7\.50 .*good 8\+ 6/);
  await app.press('Maths, average 7.50');
  await app.shows(
    'Weighted average 7.50',
    '2 of 3 marks averaged',
    'good Written New Mon 16 Nov · Paola Ferrari Not averaged',
    '8+ Oral Tue 20 Oct · Paola Ferrari Counts as 8.25 · Weight 2',
    '6 Written Check the signs Mon 5 Oct · Paola Ferrari',
  );
});

appTest('5. a switch changes every tab with no request', { accounts: [PARENT] }, async (app) => {
  await app.choose('Agenda', 'Attendance', 'Notes', 'More', 'Grades');
  await app.controls.clearRequests();
  await app.switchTo('Marco Conti');
  for (const [tab, his, hers] of [
    ['Grades', /Spanish .* 9\.00/, 'Maths'],
    ['Agenda', 'Learn the irregular verbs', 'Exercises 4 to 9'],
    ['Lesson topics', 'Ser and estar', 'Quadratic equations'],
    ['Attendance', 'Late entry Mon 16 Nov', 'Tue 10 Nov'],
    ['Notes', 'No notes', 'Forgot the lab coat'],
  ]) {
    await app.choose(tab);
    await app.shows('Marco Conti', his);
    await app.lacks(hers, 'Giulia');
  }
  await app.openFromMore('Report cards');
  await app.shows('Autumn interim');
  await app.back();
  await app.press('Communications');
  await app.lists('button', /Nov/, ['Swimming gala, Mon 16 Nov, Unread']);
  assert.deepEqual(await app.controls.requests(), []);
});

appTest('6. offline, a relaunch shows attendance and its age', { onDisk: true }, async (app) => {
  await app.waitUntilInstalled();
  const [, time] = /Last updated today, (\d\d:\d\d)/.exec(await app.text());
  await app.stopServer();
  await app.restartBrowser();
  await app.page.clock.setSystemTime(new Date('2026-11-19T08:00:00+01:00'));
  await app.context.setOffline(true);
  await app.open();
  await app.choose('Attendance');
  await app.shows(
    `Offline – showing data from yesterday, ${time}`,
    'Absence Tue 10 Nov · Whole day To justify',
  );
});

appTest('7. a tick outlives the deletion of other homework', async (app) => {
  await app.choose('Agenda');
  await tick(app, 'Exercises 4 to 9');
  await app.shows('Read chapter 3');
  await app.controls.deleteRecord(GIULIA, 'homework', 'h2');
  await app.refresh();
  await app.lacks('Read chapter 3');
  await app.open('/agenda');
  await app.has('checkbox', 'Exercises 4 to 9', { checked: true });
  await app.lacks('Read chapter 3');
});

appTest('8. when notes fail, the rest updates and Notes offers Retry', async (app) => {
  await app.controls.addRecord(GIULIA, 'grades', mark('Latin', '2026-11-18', '9'));
  await app.controls.addRecord(GIULIA, 'notes', note('2026-11-18', 'Late with the essay'));
  await app.controls.fail('notes', { status: 500 });
  await app.controls.clearRequests();
  await app.press('Refresh');
  await app.has('button', 'Latin, average 9.00');
  await app.choose('Notes');
  await afterRetries(app, async () => assert.equal(await app.button('Retry').count(), 1));
  await app.shows('Notes not updated. The register is not answering.', 'Forgot the lab coat');
  assert.deepEqual(await statusesOf(app, '/notes'), [500, 500, 500, 500]);
  await app.choose('Grades');
  await app.lacks('Retry');

  await app.controls.clearFaults();
  await app.choose('Notes');
  await app.press('Retry');
  await app.shows('Late with the essay');
  await app.lacks('Retry');
});

appTest('9. a changed password asks to sign in again and hides nothing', async (app) => {
  await app.controls.changePassword('student', 'changed');
  await app.refresh();
  await app.has('button', 'Sign in again');
  await app.has('button', 'Maths, average 7.50');
  await app.choose('Attendance');
  await app.shows('Sign in again', 'Absence Tue 10 Nov');
});

appTest(
  '10. a removed account leaves nothing',
  { accounts: [PARENT], onDisk: true },
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await app.press('Hour 1, Maths');
    await app.field('My note').fill('My own words');
    await app.back();
    await app.has('button', /^Hour 1, Maths.*Note$/);
    const traces = ['DEMO01', 'Giulia', 'Marco', 'Quadratic', 'irregular verbs', 'My own words'];
    const left = async () => {
      const { database, local, files } = await storageOf(app);
      const text = traces.filter((trace) => database.includes(trace));
      return { text, local: Object.keys(local).length, files: files.length };
    };
    assert.deepEqual(await left(), { text: traces, local: 3, files: 1 });

    await app.openFromMore('Manage accounts');
    await app.press('Remove');
    await app.within('dialog').shows('your own ticks', 'Giulia Conti', 'Marco Conti');
    await app.press('Remove account');
    await app.shows(WELCOME);
    await eventually(async () => assert.deepEqual(await left(), { text: [], local: 0, files: 0 }));
  },
);

appTest('11. a report card opens online, then with no server', { onDisk: true }, async (app) => {
  await app.openFromMore('Report cards');
  await app.shows('First term Published Mon 2 Nov Maths 7', 'Available offline');
  const size = await openDocument(app, app.button('Open document'));
  await app.waitUntilInstalled();
  await app.stopServer();
  await app.restartBrowser();
  await app.context.setOffline(true);
  await app.open();
  await app.openFromMore('Report cards');
  assert.equal(await openDocument(app, app.button('Open document')), size);
});
