import assert from 'node:assert/strict';
import { tick } from './support/actions.js';
import { PARENT } from './support/App.js';
import { eventually } from './support/eventually.js';
import { GIULIA, mark, note, TODAY } from './support/records.js';
import { storageOf } from './support/storage.js';
import { appTest } from './support/suite.js';

appTest('the profile’s figures are right, and each leads to its place', async (app) => {
  await app.openFromMore('Profile');
  await app.shows('3A · 2026/27 · Liceo Demo', 'Overall average 6.25', 'Everything updated today');
  await app
    .field('Chart of the overall average, 6.00 on 5 Oct, 5.50 on 12 Oct, 6.25 on 20 Oct')
    .waitFor();
  await app.has('button', 'Second term: 5.00, −2.50');
  await app.has('button', 'Maths, First term: 7.50, Whole year: 7.50, Report card: 7');
  await app.within('group', 'Strongest').has('button', 'Maths, Whole year, 7.50');
  await app.within('group', 'Below 6').press('History, Second term, 5.00');
  await app.has('heading', 'History');
  await app.back(2);

  for (const [tile, tab] of [
    ['Homework due: 2', 'Homework'],
    ['Days absent: 1', 'Attendance'],
  ]) {
    await app.openFromMore('Profile');
    await app.press(tile);
    await app.has('tab', tab, { selected: true });
  }
  await app.openFromMore('Profile');
  await app.press('Lessons missed in the last 14 days: 1');
  await app.shows('What I missed', 'Factoring');
  await app.back();

  await app.controls.fail('homework', { status: 404, times: 1 });
  await app.refresh();
  await app.lists('button', 'Retry', ['Retry, Homework']);
  await app.lacks('Everything updated');
  await app.press('Retry');
  await app.lacks('Retry');
});

const NOTES = [
  note('2026-11-13', 'Noisy all lesson', { kind: 'class', teacher: 'FERRARI PAOLA' }),
  note('2026-11-12', 'Forgot the lab coat', { teacher: 'Anna Ricci' }),
];

const EVENING_TEXT = `History
Below 6: 5.00 in the second term
Second term: 5.00 · Whole year: 5.00
None missed
• Mon 12 Oct · Written: 5
My question: Can she retake
the test?

Maths · Paola Ferrari
First term: 7.50 · Whole year: 7.50
1 hour missed
• Mon 16 Nov · Written: good
• Tue 20 Oct · Oral: 8+
• Mon 5 Oct · Written: 6
  Check the signs
Notes from this teacher
• For the whole class · Fri 13 Nov · FERRARI PAOLA: Noisy all lesson

Other notes
• For this student · Thu 12 Nov · Anna Ricci: Forgot the lab coat`;

appTest(
  'a parents’ evening keeps one child’s questions offline, and shares as text',
  {
    accounts: [PARENT],
    giulia: { notes: NOTES },
    marco: { grades: [mark('History', TODAY, '7')] },
  },
  async (app) => {
    const openEvening = async () => {
      await app.openFromMore('Profile');
      await app.press("Parents' evening");
    };
    await app.waitUntilInstalled();
    await app.setOffline(true);
    await openEvening();
    await app.within('group', 'Maths').shows('Check the signs', 'For the whole class Noisy');
    await app.press('Add a question, History');
    await app.page.keyboard.type('Can she retake\nthe test?');
    await eventually(async () => {
      await app.press('Share');
      const text = await app.page.evaluate(() => navigator.clipboard.readText());
      assert.match(text, /^Parents' evening · Giulia Conti · 3A · 2026\/27\nOverall average: 6.25/);
      assert.equal(text.slice(text.indexOf('History')), EVENING_TEXT);
    });

    await app.open();
    await app.has('tab', 'Notes, 2 unread');
    await openEvening();
    assert.equal(await app.field('My question, History').inputValue(), 'Can she retake\nthe test?');
    await app.back(2);
    await app.switchTo('Marco Conti');
    await openEvening();
    await app.has('button', 'Add a question, History');
  },
);

appTest('a new year points to the last one, and the profile compares them', async (app) => {
  const summary = 'Overall average 6.25 Subjects below 6 1 Attended 67% Days absent 1';
  await app.openFromMore('Profile');
  await app.press("Parents' evening", 'Add a question, History');
  await app.field('My question, History').fill('Summer reading?');
  await app.back(2);
  await app.choose('Grades');
  await app.controls.startNewYear(GIULIA);
  await app.refresh();
  await app.shows(`Last school year 2026/27 · 3A ${summary}`, 'No grades recorded yet');
  await app.press('Open 2026/27');
  await app.shows('Past school year 2026/27', 'Maths');
  await app.lacks('Last school year');
  await app.press('Current year');
  await app.openFromMore('Profile');
  await app.within('group', 'Last school year').shows(summary);

  await app.controls.addRecord(GIULIA, 'grades', mark('Maths', TODAY, '8'));
  await app.refresh();
  await app.lacks('Last school year');
  const years = app.within('group', 'Year by year');
  await years.shows(summary, '2027/28 · 4A Showing now Overall average 8.00');
  await years.press('2026/27');
  await app.shows('Past school year 2026/27', 'Term against term');
  await app.lacks('Homework due');
  await app.press("Parents' evening");
  assert.equal(await app.field('My question, History').inputValue(), 'Summer reading?');
  assert.equal(await app.field('My question, History').isEditable(), false);
  await app.lacks('Add a question');
});

async function choosePhoto(app, buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Choose photo'),
  ]);
  await chooser.setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
}

const drawsPhotos = (app, count) =>
  eventually(async () => {
    const drawn = () => [...document.images].filter((each) => each.naturalWidth === 8).length;
    assert.equal(await app.page.evaluate(drawn), count);
  });

appTest(
  'a nickname, colour and photo stay on the device, for one child',
  { accounts: [PARENT] },
  async (app) => {
    const stripe = app.page.getByTestId('student-colour').filter({ visible: true });
    const colour = () => stripe.evaluate((each) => getComputedStyle(each).backgroundColor);
    const picture = await app.page.screenshot({ clip: { x: 0, y: 0, width: 8, height: 8 } });
    const firstColour = await colour();
    await app.controls.clearRequests();

    await app.openFromMore('Profile');
    await app.press('Personalise');
    await app.field('Nickname').pressSequentially('Giù Giù');
    await app.control('radio', 'Green').click();
    await app.has('radio', 'Green', { checked: true });
    const green = await colour();
    assert.notEqual(green, firstColour);
    await choosePhoto(app, Buffer.from('not a picture'));
    await app.shows('That file is not a picture that can be shown.');
    await choosePhoto(app, picture);
    await app.has('button', 'Remove photo');
    assert.deepEqual(await app.controls.requests(), []);

    await app.open();
    await app.has('button', 'Switch profile, Giù Giù');
    assert.equal(await colour(), green);
    await drawsPhotos(app, 1);
    await app.switchTo('Marco Conti');
    await app.has('button', 'Switch profile, Marco Conti');
    assert.notEqual(await colour(), green);
    await drawsPhotos(app, 0);

    await app.switchTo('Giulia Conti, “Giù Giù”');
    await app.openFromMore('Profile');
    await app.press('Personalise', 'Remove photo');
    await drawsPhotos(app, 0);
    await eventually(async () => assert.doesNotMatch(`${(await storageOf(app)).files}`, /\.png/));
  },
);

appTest('a student’s profile counts the homework ticked as done', async (app) => {
  await app.choose('Agenda');
  await tick(app, 'Exercises 4 to 9');
  await app.openFromMore('Profile');
  await app.has('button', 'Homework due: 2, 1 done');
});
