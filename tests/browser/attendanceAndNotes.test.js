import assert from 'node:assert/strict';
import { PARENT } from './support/App.js';
import { eventually } from './support/eventually.js';
import { event, GIULIA, note } from './support/records.js';
import { appTest } from './support/suite.js';

const EVENTS = [
  event('absence', '2026-11-02', { justified: true }),
  event('absence', '2026-11-02', { justified: true }),
  event('absence', '2026-11-05', { hours: 2 }),
  event('late', '2026-11-05', { hours: 1 }),
  event('earlyExit', '2026-11-05', { hours: 1, justified: true }),
];

appTest(
  'A1, A2: totals count a day once and part-days apart',
  { giulia: { attendance: EVENTS } },
  async (app) => {
    await app.choose('Attendance');
    await app.lists('group', /: \d/, ['Days absent: 1', 'Late entries: 1', 'Still to justify: 2']);
    await app.shows('1 early exit · 2 hours of part-day absence', /Thu 5 Nov.*Mon 2 Nov/);
    await app.lists('button', 'Early exit', ['Early exit, Thu 5 Nov · 1 hour, Justified']);
    await app.lacks('null', 'undefined', 'Invalid', 'Justified on', 'Justified ·');
  },
);

appTest('A3: a justification shows after the refresh', async (app) => {
  await app.choose('Attendance');
  await app.has('group', 'Still to justify: 1');
  const justification = { id: 1, date: '2026-11-12', reason: 'Flu', justifiedBy: 'Elena Conti' };
  await app.controls.editRecord(GIULIA, 'attendance', 'a1', { justified: true, justification });
  await app.refresh();
  await app.shows('Absence Tue 10 Nov · Whole day Justified Flu · on Thu 12 Nov · by Elena Conti');
  await app.has('group', 'Still to justify: 0');
});

appTest(
  'A4: a note for the class says so in Notes and in Family',
  {
    accounts: [PARENT],
    giulia: { notes: [note('2026-11-17', 'Too noisy', { kind: 'class', teacher: 'Anna Ricci' })] },
  },
  async (app) => {
    await app.openFromMore('Family');
    await app.has('button', '1 unread note, For the whole class, Giulia Conti');
    await app.press('Too noisy, Note · For the whole class, Giulia Conti');
    await app.shows('For the whole class Too noisy Tue 17 Nov · Anna Ricci');
  },
);

const isBold = (app, text) =>
  app.page.getByText(text).evaluate((each) => /Bold/.test(getComputedStyle(each).fontFamily));

/** A list reports what is in view only once it has been laid out and has rested. */
async function readForAMoment(app) {
  await app.refresh();
  await app.page.clock.runFor(1000);
}

appTest('a note is bold until the tab is left', async (app) => {
  await app.choose('Notes, 1 unread');
  await app.has('img', 'Unread');
  await readForAMoment(app);
  assert.equal(await isBold(app, 'Forgot the lab coat'), true);
  await app.choose('Grades');
  await app.lists('tab', 'Notes', ['Notes']);
  await app.choose('Notes');
  await eventually(async () => assert.equal(await isBold(app, 'Forgot the lab coat'), false));
});

const MANY = Array.from({ length: 40 }, (_, index) => note('2026-11-13', `Remark ${index}`));

appTest(
  'notes never on screen stay unread, until all are marked',
  { giulia: { notes: MANY } },
  async (app) => {
    await app.choose('Notes, 40 unread');
    await app.shows('Remark');
    await readForAMoment(app);
    await app.choose('Grades', /^Notes, 3\d unread/);
    await app.press('Mark all as read');
    await app.lists('tab', 'Notes', ['Notes']);
    await app.has('tab', 'Grades, 4 new');
  },
);

appTest(
  'after a switch on Notes, each child’s notes count as read by their own showing',
  { accounts: [PARENT], marco: { notes: [note('2026-11-12', 'Ran in the corridor')] } },
  async (app) => {
    await app.choose('Notes, 1 unread');
    await app.shows('Forgot the lab coat');
    await app.switchTo('Marco');
    await app.shows('Ran in the corridor', '1 unread note');
    await eventually(async () => {
      await app.choose('Notes', 'Grades');
      assert.deepEqual(await app.names('tab', 'Notes'), ['Notes']);
    });
  },
);
