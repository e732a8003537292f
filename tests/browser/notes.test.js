import assert from 'node:assert/strict';
import { PARENT } from './support/App.js';
import { eventually } from './support/eventually.js';
import { note } from './support/records.js';
import { appTest } from './support/suite.js';

appTest(
  'a note for the class says so in Notes and in Family',
  {
    accounts: [PARENT],
    giulia: { notes: [note('2026-11-17', 'Too noisy', { kind: 'class', teacher: 'Anna Ricci' })] },
  },
  async (app) => {
    await app.openFromMore('Family');
    await app.has('button', '1 unread note, For the whole class · Tue 17 Nov, Giulia Conti');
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
  await app.lacks('unread', 'Mark all as read');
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
    await app.choose('Notes, 9+ unread');
    await app.shows('Remark');
    await readForAMoment(app);
    await app.choose('Grades', 'Notes');
    await app.shows(/3\d unread notes/);
    await app.press('Mark all as read');
    await app.lists('tab', 'Notes', ['Notes']);
    await app.has('tab', /^Grades, \d new/);
  },
);

appTest(
  'after a switch on Notes, each child’s notes count as read by their own showing',
  { accounts: [PARENT], marco: { notes: [note('2026-11-12', 'Ran in the corridor')] } },
  async (app) => {
    await app.choose('Notes, 1 unread');
    await app.shows('Forgot the lab coat');
    await app.switchTo('Marco');
    await app.shows('Ran in the corridor');
    await eventually(async () => {
      await app.choose('Notes', 'Grades');
      assert.deepEqual(await app.names('tab', 'Notes'), ['Notes']);
    });
  },
);
