// Accounts and school years as passwords, students and years change.
import assert from 'node:assert/strict';
import { openDocument, signInAgain, statusesOf, tick } from './support/actions.js';
import { OTHER_SCHOOL, PARENT, STUDENT } from './support/App.js';
import { GIULIA, mark, MARCO } from './support/records.js';
import { appTest } from './support/suite.js';

appTest('"Sign in again" waits for a password, and keeps everything', async (app) => {
  await app.choose('Agenda');
  await tick(app, 'Read chapter 3');
  await app.choose('Notes');
  await app.lists('tab', 'Notes', ['Notes']);
  await app.openFromMore('Profile');
  await app.press('Personalise');
  await app.field('Nickname').fill('Giuly');
  await app.back(2);

  await app.controls.changePassword('student', 'changed');
  await app.controls.addRecord(GIULIA, 'grades', mark('Latin', '2026-11-18', '9'));
  await app.controls.clearRequests();
  await app.refresh();
  await app.refresh();
  await app.press('Sign in again');
  assert.deepEqual(await statusesOf(app, '/login'), [401]);
  await app.field('Password').fill('demo');
  await app.press('Sign in again');
  await app.shows('User code or password not accepted');
  await app.back();

  await signInAgain(app, 'changed');
  await app.lacks('Sign in again');
  await app.lists('tab', /Grades|Notes/, ['Grades, 2 new', 'Notes']);
  await app.has('button', 'Switch profile, Giuly');
  await app.choose('Agenda');
  await app.has('checkbox', 'Read chapter 3', { checked: true });
});

appTest('without secrets or an active profile, the data shows', async (app) => {
  await app.page.evaluate(() => localStorage.clear());
  await app.open();
  await app.shows('Giulia Conti', '7.50', 'Sign in again');
  await signInAgain(app, 'demo');
  await app.lacks('Sign in again');
});

appTest(
  'removing the active account mid-sync leads to the other',
  { accounts: [STUDENT, OTHER_SCHOOL] },
  async (app) => {
    await app.controls.hold('sections');
    await app.press(
      'Refresh',
      'Switch profile',
      'Manage accounts',
      'Remove, parent, DEMO02',
      'Remove account',
    );
    await app.lacks('Sofia');
    await app.controls.release();
    await app.back();
    await app.shows('Giulia Conti', 'Maths');
    await app.open('/accounts');
    await app.lists('button', 'Remove', ['Remove, student, DEMO01']);
  },
);

appTest(
  'a sibling joins, a class changes, and a leaver stays until deleted',
  { accounts: [PARENT] },
  async (app) => {
    await app.controls.addStudent('parent', { name: 'Chiara Conti', class: '1B' });
    await app.controls.editStudent(GIULIA, { class: '3C' });
    await app.controls.removeStudent('parent', MARCO);
    await app.controls.expireTokens();
    await app.refresh();
    await app.press('Switch profile');
    await app.has('button', 'Giulia Conti, 3C');
    await app.has('button', /^Chiara Conti, 1B.*, \d+ new$/);
    await app.press('Marco Conti, 1C · Liceo Demo · No longer listed');
    await app.shows('No longer listed on the register', /Spanish .* 9\.00/);

    await app.openFromMore('Manage accounts');
    await app.press('Delete profile, Marco Conti', 'Delete for good');
    await app.lacks('Marco');
    await app.back();
    await app.has('button', 'Switch profile, Giulia Conti');
  },
);

appTest('the summer wipes nothing, and the old year stays until deleted', async (app) => {
  await app.controls.emptyRegister(GIULIA);
  await app.refresh();
  await app.shows('The register has closed this school year', '7.50');

  await app.controls.startNewYear(GIULIA);
  await app.refresh();
  await app.has('button', 'School year, 2027/28');
  await app.shows('No grades recorded yet');
  await app.press('School year');
  await app.has('button', '2027/28, 4A · Current, Showing now');
  await app.controls.clearRequests();
  await app.press('2026/27, 3A · Past, read-only');
  await app.shows('Past school year 2026/27, read-only.', '7.50');
  await app.refresh();
  await app.choose('Attendance');
  await app.shows('Absence Tue 10 Nov');
  await app.choose('Agenda');
  await app.has('checkbox', 'Read chapter 3', { disabled: true });

  await app.openFromMore('Settings');
  await app.press('Clear cache', 'Clear now');
  await app.shows('Cache cleared');
  await app.back();
  await app.press('Report cards');
  await openDocument(app, app.button('Open document'));
  const oldYearRequests = (await app.controls.requests()).filter(({ path }) =>
    /documents/.test(path),
  );
  assert.deepEqual(oldYearRequests, []);
  await app.back();

  await app.press('School year', 'Delete 2026/27', 'Delete for good');
  await app.lists('button', /^20\d\d/, ['2027/28, 4A · Current, Showing now']);
  await app.press('Close');
  await app.lacks('Past school year');
});
