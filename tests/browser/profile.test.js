import assert from 'node:assert/strict';
import { tick } from './support/actions.js';
import { PARENT } from './support/App.js';
import { eventually } from './support/eventually.js';
import { storageOf } from './support/storage.js';
import { appTest } from './support/suite.js';

appTest('the profile’s figures are right, and each leads to its place', async (app) => {
  await app.openFromMore('Profile');
  await app.shows('Class 3A School Liceo Demo Year 2026/27 Seen through Student account “student”');
  await app.has('button', /^Maths, average 7\.50, .*good; 8\+; 6, Paola Ferrari, 1 hour missed$/);
  await app.press('History, average 5.00');
  await app.has('heading', 'History');
  await app.back(2);

  for (const [tile, tab] of [
    ['Mean of the subject averages: 6.25', 'Grades'],
    ['Homework due: 2', 'Homework'],
    ['Days absent: 1, 1 to justify', 'Attendance'],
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
  await app.press('Retry');
  await app.lacks('Retry');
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
