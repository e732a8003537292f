import assert from 'node:assert/strict';
import { isInReach } from './support/actions.js';
import { PARENT, STUDENT } from './support/App.js';
import { eventually } from './support/eventually.js';
import { note, TODAY } from './support/records.js';
import { appTest } from './support/suite.js';

const A_FULL_YEAR = { accounts: [PARENT], demoYear: true };
const SUBJECT = /, average /;

const scrollerAround = (control) =>
  control.evaluate((inside) => {
    let list = inside;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    return { top: list.scrollTop, isFull: list.scrollHeight > list.clientHeight };
  });

async function scrollSubjects(app) {
  await app.button(SUBJECT).first().hover();
  await app.page.mouse.wheel(0, 300);
  await eventually(async () =>
    assert.ok((await scrollerAround(app.button(SUBJECT).first())).top > 0),
  );
}

const startsAtTop = (app) =>
  eventually(async () => assert.equal((await scrollerAround(app.button(SUBJECT).first())).top, 0));

appTest('another child’s list starts at its top, also under a page', A_FULL_YEAR, async (app) => {
  await scrollSubjects(app);
  await app.switchTo('Marco Conti');
  await app.shows('Civics');
  await startsAtTop(app);

  await scrollSubjects(app);
  await app.press('Switch profile', 'Family', 'Giulia Conti');
  await app.back(2);
  await app.shows('Art history');
  await startsAtTop(app);
});

const NOTES = Array.from({ length: 400 }, (_, index) => note(TODAY, `Note number ${index}.`));

const notesInPage = (app) =>
  app.page
    .getByText(/^Note number/)
    .evaluateAll((notes) =>
      notes.map((each) => ({ text: each.innerText, top: each.getBoundingClientRect().top })),
    );

appTest(
  'a long list drops the rows far from view, and keeps the rest in reading order',
  { giulia: { notes: NOTES } },
  async (app) => {
    await app.choose('Notes');
    await app.page
      .getByText(/^Note number/)
      .first()
      .hover();
    const met = new Set();
    await eventually(async () => {
      await app.page.mouse.wheel(0, 3000);
      for (const { text } of await notesInPage(app)) met.add(text);
      assert.ok(met.size > 300);
    });
    await app.page.mouse.wheel(0, -9000);
    await eventually(async () => {
      const tops = (await notesInPage(app)).map(({ top }) => top);
      assert.ok(tops.length < 200, `${tops.length} rows are drawn`);
      assert.deepEqual(
        tops,
        tops.toSorted((a, b) => a - b),
      );
    });
  },
);

appTest(
  'lessons that come late still open at today',
  { accounts: [], demoYear: true },
  async (app) => {
    await app.controls.hold('sections');
    await app.openAddAccount();
    await app.fillCredentials(STUDENT);
    await app.press('Add account');
    await app.choose('Agenda', 'Lesson topics');
    await app.shows('Downloading');
    await app.controls.release();
    await isInReach(app.control('heading', 'Wednesday 18 November'));
  },
);

appTest('the keyboard reaches the rows that are not drawn yet', { demoYear: true }, async (app) => {
  await app.openFromMore('Communications');
  await app
    .button(/School office|Head teacher/)
    .first()
    .focus();
  const STOPS = 35;
  for (let stop = 1; stop <= STOPS; stop++) {
    await app.page.evaluate(() => new Promise(requestAnimationFrame));
    await app.page.keyboard.press('Tab');
  }
  assert.ok((await scrollerAround(app.page.locator(':focus'))).top > STOPS * 50);
});
