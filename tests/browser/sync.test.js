import assert from 'node:assert/strict';
import { afterRetries, answered, openDocument, statusesOf, tick } from './support/actions.js';
import { GIULIA, mark } from './support/records.js';
import { appTest } from './support/suite.js';

appTest('offline, Refresh only says so, and a reconnect syncs once', async (app) => {
  await app.controls.addRecord(GIULIA, 'grades', mark('Latin', '2026-11-18', '9'));
  await app.controls.clearRequests();
  await app.setOffline(true);
  await app.shows(/Offline – showing data from today, 10:0\d/);
  await app.press('Refresh');
  await app.shows('You are offline');
  await app.lacks('Retry');

  await app.setOffline(false);
  await app.has('button', 'Latin, average 9.00');
  await app.waitForSync();
  await app.lacks('Offline –');
  assert.deepEqual(await statusesOf(app, '/grades'), [200]);
});

appTest('a launch syncs, unless auto-sync is off', async (app) => {
  await app.controls.addRecord(GIULIA, 'grades', mark('Latin', '2026-11-18', '9'));
  await app.open();
  await app.has('button', 'Latin, average 9.00');
  await app.waitForSync();
  await app.openFromMore('Settings');
  await app.control('switch', 'Auto-sync on launch', { checked: true }).click();
  await app.has('switch', 'Auto-sync on launch', { checked: false });

  await app.controls.clearRequests();
  await app.open();
  await app.shows('Latin');
  await app.setOffline(true);
  await app.setOffline(false);
  await app.lacks('Offline –');
  await app.choose('Agenda');
  await app.shows('Read chapter 3');
  assert.deepEqual(await app.controls.requests(), []);
  await app.refresh();
  await answered(app, '/grades', [304]);
});

appTest('an expired token costs one silent sign-in', async (app) => {
  await app.controls.expireTokens();
  await app.controls.addRecord(GIULIA, 'grades', mark('Latin', '2026-11-18', '9'));
  await app.controls.clearRequests();
  await app.refresh();
  await app.has('button', 'Latin, average 9.00');
  assert.deepEqual(await statusesOf(app, '/login'), [200]);
});

appTest('a portal’s page or half a reply harms no row and no file', async (app) => {
  await app.controls.showPortal('sections');
  await app.controls.cutOff('attendance');
  await app.press('Refresh');
  const isIdle = async () =>
    assert.equal(await app.button('Refresh').getAttribute('aria-busy'), 'false');
  await afterRetries(app, isIdle);
  await app.shows('Grades not updated.', 'A Wi-Fi sign-in page can cause this.', 'Retry', '7.50');
  await app.choose('Attendance');
  await app.shows('Attendance not updated.', 'Retry', 'Absence Tue 10 Nov');

  await app.controls.clearFaults();
  await app.openFromMore('Report cards');
  const size = await openDocument(app, app.button('Open document'));
  await app.controls.putDocument(GIULIA, 'first-term', { version: 2, size: 50_000 });
  for (const fault of ['showPortal', 'cutOff']) {
    await app.controls[fault]('documents');
    await app.press('Refresh');
    await afterRetries(app, isIdle);
    await app.has('button', 'Retry, First term');
    assert.equal(await openDocument(app, app.button('Open document')), size);
    await app.controls.clearFaults();
  }
  await app.refresh();
  assert.equal(await openDocument(app, app.button('Open document')), 50_000);
});

appTest('items that go for one sync return with their ticks', async (app) => {
  await app.choose('Agenda');
  await tick(app, 'Read chapter 3');
  await app.controls.answerRaw('homework', { body: '[]', times: 1 });
  await app.refresh();
  await app.shows('Nothing for this week');
  await app.refresh();
  await app.has('checkbox', 'Read chapter 3', { checked: true });
});

/** Runs in the page. Records each change outside the header, whose age and spinner do change. */
function watchForRedraws(header) {
  window.redraws = [];
  new MutationObserver((changes) => {
    for (const { target, type } of changes) {
      if (target.isConnected && !header.some((control) => control.contains(target))) {
        window.redraws.push(`${type}: ${target.textContent.slice(0, 60)}`);
      }
    }
  }).observe(document.body, { subtree: true, childList: true, characterData: true });
}

appTest('a sync that brings nothing new redraws no list', async (app) => {
  await app.choose('Agenda', 'Attendance', 'More', 'Notes');
  await app.lists('tab', 'Notes', ['Notes']);
  await app.choose('Grades');
  await app.refresh();
  const header = await app.button(/^(Switch profile|Refresh)/).elementHandles();
  await app.page.evaluate(watchForRedraws, header);
  const redraws = () => app.page.evaluate(() => window.redraws);

  await app.page.clock.fastForward('05:00');
  await app.refresh();
  await app.shows(/Last updated today, 10:0[5-9]/);
  assert.deepEqual(await redraws(), []);

  await app.controls.addRecord(GIULIA, 'grades', mark('Latin', '2026-11-18', '9'));
  await app.refresh();
  await app.shows('Latin');
  assert.notDeepEqual(await redraws(), []);
});

appTest('a refresh that works takes back the word of the last one’s failure', async (app) => {
  await app.controls.fail('notes', { status: 404 });
  await app.refresh();
  await app.shows('Could not update: Notes');
  await app.controls.clearFaults();
  await app.press('Refresh');
  assert.doesNotMatch(await app.text(), /Could not update/);
});

appTest('a refresh that finds a new year does not repeat the old year’s failure', async (app) => {
  await app.controls.fail('notes', { status: 404 });
  await app.refresh();
  await app.shows('Could not update: Notes');
  await app.controls.clearFaults();
  await app.controls.startNewYear(GIULIA);
  await app.refresh();
  await app.shows('2027/28', 'No grades recorded yet');
  assert.doesNotMatch(await app.text(), /Could not update/);
});

appTest('a failed refresh is told on any screen, and going offline ends the wait', async (app) => {
  await app.controls.fail('notes', { status: 404 });
  await app.refresh();
  await app.shows('Could not update: Notes');

  await app.controls.hold('grades');
  await app.press('Refresh');
  assert.equal(await app.button('Refresh').getAttribute('aria-busy'), 'true');
  await app.setOffline(true);
  await app.waitForSync();
  await app.controls.release();
});
