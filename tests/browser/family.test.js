import assert from 'node:assert/strict';
import { OTHER_SCHOOL, PARENT } from './support/App.js';
import { PHONE } from './support/launch.js';
import { communication, event, homework, mark, note, reportCard } from './support/records.js';
import { GIULIA, MARCO, SOFIA, TODAY } from './support/records.js';
import { appTest } from './support/suite.js';

const AS_PARENT = { accounts: [PARENT] };
const OF_THREE = { accounts: [PARENT, OTHER_SCHOOL] };
const QUIET = { grades: [], homework: [], attendance: [], notes: [], communications: [] };

async function refreshEveryone(app) {
  await app.press('My children', 'Refresh all');
  await app.waitForSync();
}

appTest(
  'offline, a parent of three goes from launch to each child’s one problem and back in seven taps',
  { ...OF_THREE, giulia: QUIET, marco: QUIET, sofia: QUIET },
  async (app) => {
    await app.controls.addRecord(GIULIA, 'attendance', event('absence', '2026-11-10'));
    await app.controls.addRecord(MARCO, 'notes', note('2026-10-01', 'Left the room'));
    await app.controls.addRecord(SOFIA, 'grades', mark('Latin', '2026-10-02', '3'));
    await refreshEveryone(app);
    await app.shows('1 absence to justify', '1 unread note', 'New mark · Fri 2 Oct');
    await app.waitUntilInstalled();
    await app.setOffline(true);
    await app.open();
    await app.page.evaluate(() => {
      window.taps = 0;
      document.addEventListener('pointerdown', () => window.taps++, true);
    });

    await app.press('My children, Giulia Conti and Marco Conti need attention');
    await app.lists('group', /Conti/, ['Giulia Conti', 'Marco Conti', 'Sofia Conti']);
    for (const [child, line, shown] of [
      ['Giulia Conti', '1 absence to justify', 'Tuesday 10 November Whole day To justify'],
      ['Marco Conti', '1 unread note', 'For this student Left the room'],
      ['Sofia Conti', '3, Latin', '3 Written New Fri 2 Oct'],
    ]) {
      await app.within('group', child).press(line);
      await app.shows(`${child} · Last updated`, 'Offline – showing data from', shown);
      await app.page.clock.runFor(1000);
      await app.back();
      await app.has('heading', 'Family');
    }
    assert.equal(await app.page.evaluate(() => window.taps), 7);
    await app.within('group', 'Marco Conti').shows('Nothing needs attention');
    await app.within('group', 'Sofia Conti').lacks('New mark', 'Nothing needs attention');
    await app.within('group', 'Sofia Conti').shows('Below 6: Latin');
  },
);

appTest('three cards of a full year are in view', { ...OF_THREE, demoYear: true }, async (app) => {
  await app.press('My children');
  for (const child of ['Giulia Conti', 'Marco Conti', 'Sofia Conti']) {
    await app.within('group', child).has('button', /more for/);
  }
  const { y, height } = await app.control('group', 'Sofia Conti').boundingBox();
  assert.ok(y + height <= PHONE.height, `The third card ends at ${y + height}`);
});

appTest(
  'each line opens its own item, whatever the period, and the browser’s Back returns',
  { ...AS_PARENT, marco: QUIET },
  async (app) => {
    await app.choose('Second term');
    const add = (section, record) => app.controls.addRecord(GIULIA, section, record);
    await add('attendance', event('absence', TODAY, { justified: true }));
    await add('grades', mark('Latin', '2026-09-21', '4', { comment: 'Unfinished' }));
    await add('reportCards', reportCard('Resits', null, { publishedOn: '2026-09-01' }));
    await add('homework', homework('Latin', '2026-11-23', 'Written test on Caesar'));
    await refreshEveryone(app);
    await app.shows('Absent today');
    await app.press(/more for Giulia/);
    const card = app.within('group', 'Giulia Conti');
    for (const [line, shown, other] of [
      ['Absent today', 'Wednesday 18 November', '10 November'],
      ['1 absence to justify', 'Tuesday 10 November', '18 November'],
      ['4, Latin', 'Unfinished', 'Maths'],
      ['New report card, Resits', 'Resits', 'First term'],
      ['Latin test', 'Written test on Caesar', 'Exercises'],
      ['1 unread communication', 'We leave at seven.', 'Search'],
      ['1 homework item for Thu 19 Nov', 'Exercises 4 to 9', 'Read chapter'],
      ['Below 6: History, Latin', /History average 5\.00 .* Latin average 4\.00/, 'Maths'],
    ]) {
      await card.press(line);
      await app.shows('Giulia Conti · Last updated', shown);
      await app.lacks(other);
      await app.page.goBack();
      await app.has('heading', 'Family');
    }
  },
);

const circular = (url) =>
  communication('2026-11-17', 'Strike on Friday', { attachments: [{ name: 'Notice.pdf', url }] });

appTest(
  'a circular sent to two siblings is one row, and is read once',
  {
    ...AS_PARENT,
    giulia: { ...QUIET, communications: [circular('/students/s-1/documents/a')] },
    marco: { ...QUIET, communications: [circular('/students/s-2/documents/b')] },
  },
  async (app) => {
    await app.press('My children');
    const row = 'Strike on Friday, Communication, Giulia Conti, Marco Conti';
    await app.lists('button', 'Strike', [`${row}, Unread`]);
    await app.press(row);
    await app.shows('Notice.pdf');
    await app.back();
    await app.lists('button', 'Strike', [row]);
    await app.within('group', 'Marco Conti').shows('Nothing needs attention');
  },
);

appTest('a parent’s name, order and first screen hold after a relaunch', OF_THREE, async (app) => {
  await app.press('My children', 'My profile');
  await app.field('My name').fill(' Elena Conti ');
  await app.control('switch', 'Open on Family').click();
  await app.press('Move Sofia Conti up');
  await app.shows(/Giulia Conti Sofia Conti Marco Conti/);

  await app.open();
  await app.has('button', 'Elena Conti, Parent of 3 children');
  await app.lists('group', /Conti/, ['Giulia Conti', 'Sofia Conti', 'Marco Conti']);
  await app.back();
  await app.has('tab', 'Grades', { selected: true });
  await app.press('Switch profile');
  await app.within('dialog').shows(/Giulia Conti .* Sofia Conti .* Marco Conti/);
  await app.within('dialog').lacks('DEMO0');

  await app.open('/notes');
  await app.has('tab', 'Notes', { selected: true });
});
