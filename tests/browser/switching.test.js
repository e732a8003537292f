// The switcher never mixes children up.
import assert from 'node:assert/strict';
import { answered, tick } from './support/actions.js';
import { OTHER_SCHOOL, PARENT, STUDENT } from './support/App.js';
import { GIULIA, mark } from './support/records.js';
import { breakQueries } from './support/storage.js';
import { appTest } from './support/suite.js';

const AS_PARENT = { accounts: [PARENT] };

/** Runs in the page. Keeps the visible text after every change to it. */
function recordFrames() {
  window.frameTexts = [];
  const keep = () => {
    const header = document.querySelector('[aria-label^="Switch profile,"]');
    window.frameTexts.push([header?.innerText ?? '', document.body.innerText]);
  };
  new MutationObserver(keep).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
    attributes: true,
  });
}

appTest('no frame and no tick crosses between siblings', AS_PARENT, async (app) => {
  await app.choose('Agenda');
  await tick(app, 'Exercises 4 to 9');
  await app.choose('Notes');
  await app.shows('Forgot the lab coat');
  await app.page.evaluate(recordFrames);
  await app.switchTo('Marco Conti');
  await app.shows('No notes');
  await app.choose('Agenda');
  await app.has('checkbox', 'Learn the irregular verbs', { checked: false });
  await app.choose('Grades');
  await app.shows('Spanish');

  const frames = await app.page.evaluate(() => window.frameTexts);
  const underMarco = frames.filter(([header]) => header.includes('Marco'));
  assert.ok(underMarco.length > 0);
  for (const [, text] of underMarco) assert.doesNotMatch(text, /lab coat|Exercises|Maths/);

  await app.open();
  await app.shows('Marco Conti', 'Spanish');
});

appTest('a tab chosen in the instant after a switch is the new child’s', AS_PARENT, async (app) => {
  await app.choose('Notes');
  await app.shows('Forgot the lab coat');
  await app.choose('Grades');
  await app.press('Switch profile');
  await app.page.evaluate(recordFrames);
  await app.button('Marco Conti').evaluate(async (choice) => {
    choice.click();
    await Promise.resolve();
    document.querySelector('[role=tab][aria-label^=Notes]').click();
  });
  await app.shows('No notes');
  const frames = await app.page.evaluate(() => window.frameTexts);
  for (const [, text] of frames) assert.doesNotMatch(text, /lab coat/);
});

appTest('a tab that crashed for one child is tried again for the next', AS_PARENT, async (app) => {
  await breakQueries(app, 'AS nextLessonDay');
  await app.choose('Attendance');
  await app.shows('ran into a problem');
  await app.page.evaluate(() => void (Worker.prototype.postMessage = window.send));
  await app.switchTo('Marco Conti');
  await app.shows('Late entry');
});

appTest('a switch during a sync, and Back after it, mix nothing', AS_PARENT, async (app) => {
  await app.controls.addRecord(GIULIA, 'grades', mark('Latin', '2026-11-18', '9'));
  await app.controls.hold('sections', { student: GIULIA });
  await app.controls.clearRequests();
  await app.press('Refresh');
  await answered(app, '/grades', [null]);
  await app.switchTo('Marco Conti');
  await app.controls.release();
  await app.waitForFamilySync();
  await app.shows('Spanish');
  await app.lacks('Latin');

  await app.openFromMore('Family');
  await app.press('9, Latin, New mark, Giulia Conti');
  await app.shows(/Latin Giulia Conti .* 9\.00/);
  await app.back();
  await app.press('9, Spanish, New mark, Marco Conti');
  await app.shows(/Spanish Marco Conti .* 9\.00/);
  await app.lacks('Latin', 'Giulia');
});

appTest('a child who never synced says so on every screen', { accounts: [] }, async (app) => {
  await app.controls.hold('sections', { student: 's-2' });
  await app.addAccount(PARENT);
  await app.waitUntilInstalled();
  await app.setOffline(true);
  await app.open();
  await app.switchTo('Marco Conti');
  await app.shows('Not updated yet', 'Offline – no data on this device yet');
  const saysSo = () => app.shows('Nothing downloaded yet');
  for (const tab of ['Grades', 'Attendance', 'Notes', 'Agenda', 'Lesson topics']) {
    await app.choose(tab);
    await saysSo();
  }
  for (const pages of [
    ['By subject', 'What Marco missed', 'Saved'],
    ['Profile', 'Family', 'Report cards', 'Communications'],
  ]) {
    for (const page of pages) {
      await app.press(page);
      await app.has('heading', page);
      await saysSo();
      await app.back();
    }
    await app.choose('More');
  }
  await app.press('Profile');
  await app.has('button', 'Homework due: —');
  await app.shows('Attendance: not downloaded yet.');
});

appTest('one student id at two schools is two children', { accounts: [STUDENT] }, async (app) => {
  await app.choose('Agenda');
  await tick(app, 'Exercises 4 to 9');
  await app.addAccount(OTHER_SCHOOL);
  await app.shows('Sofia Conti', /English .* 7\.50/);
  await app.choose('Agenda');
  await app.has('checkbox', 'Write a sonnet', { checked: false });
  await app.press('Switch profile');
  await app
    .within('dialog')
    .shows(
      'Giulia Conti 3A · Liceo Demo Student account',
      'Sofia Conti 3E · Liceo Ada Negri Parent account',
    );
  await app.press('Family');
  await app.lists('group', /Conti/, ['Giulia Conti', 'Sofia Conti']);
});

appTest('one student through two accounts is two profiles and one child', async (app) => {
  await app.choose('More');
  await app.shows('Report cards');
  await app.lacks('Family');
  await app.addAccount(PARENT);
  await app.press('Switch profile');
  await app.has('button', /^Giulia Conti.*Student account, \d+ new$/);
  await app.has('button', /^Giulia Conti.*Parent account.*Showing now$/);
  await app.press('Family');
  await app.lists('group', /Conti/, ['Giulia Conti', 'Marco Conti']);
});
