import assert from 'node:assert/strict';
import { PARENT } from './support/App.js';
import { eventually } from './support/eventually.js';
import { note, TODAY } from './support/records.js';
import { appTest } from './support/suite.js';

const notes = (count) => Array.from({ length: count }, (_, index) => note(TODAY, `Note ${index}`));

appTest('More breaks no word, at any phone’s width', { accounts: [PARENT] }, async (app) => {
  await app.choose('More');
  const title = app.button('Communications').getByText('Communications');
  const lineHeight = await title.evaluate((each) => parseFloat(getComputedStyle(each).lineHeight));
  for (const width of [320, 360, 375, 390]) {
    await app.page.setViewportSize({ width, height: 700 });
    await app.page.evaluate(() => new Promise(requestAnimationFrame));
    await eventually(async () => assert.equal((await title.boundingBox()).height, lineHeight));
  }
});

appTest('a badge stops at 9+, beside its icon', { giulia: { notes: notes(12) } }, async (app) => {
  const tab = app.tab('Notes, 9+ unread');
  const badge = await tab.getByText('9+').boundingBox();
  const icon = await tab.getByText(/\p{Co}/u).boundingBox();
  assert.ok(badge.x >= icon.x + icon.width - 1);
});

appTest(
  'Back retraces the way through Family and a child’s pages',
  { accounts: [PARENT] },
  async (app) => {
    await app.openFromMore('Family');
    await app.press('Marco Conti');
    await app.has('heading', 'Profile');
    await app.page.goBack();
    await app.has('heading', 'Family');
    await app.page.goForward();
    await app.has('heading', 'Profile');
    await app.back(2);
    await app.has('tab', 'More', { selected: true });
    await app.has('button', 'Switch profile, Marco Conti');
  },
);
