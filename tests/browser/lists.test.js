// A list draws the rows in view first, and refills them for another week, search or child.
import assert from 'node:assert/strict';
import { isInReach } from './support/actions.js';
import { PARENT, STUDENT } from './support/App.js';
import { eventually } from './support/eventually.js';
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

appTest(
  'a tall screen is full of the next week as soon as that shows',
  { demoYear: true, viewport: { width: 390, height: 1600 } },
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await app.press('Previous week');
    await app.shows('Monday 9 November');
    // With nothing told of what nears the view, only the first drawing can fill it.
    await app.page.evaluate(() => (IntersectionObserver.prototype.observe = () => {}));
    await app.press('Previous week');
    await app.shows('Monday 2 November');
    assert.deepEqual(await scrollerAround(app.button(/^Hour/).first()), { top: 0, isFull: true });
    await app.lacks('Monday 9 November', 'Tuesday 10 November', 'Friday 6 November');
  },
);

appTest(
  'weeks stepped while rows are still being drawn end on the right one',
  { demoYear: true, viewport: { width: 390, height: 1200 } },
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await app.shows('Monday 16 November');
    await app.page.evaluate(() => {
      const Observer = IntersectionObserver;
      const steps = ['Previous', 'Next', 'Previous', 'Next', 'Previous'];
      // Each step lands between a list's asking for more rows and its drawing them.
      window.IntersectionObserver = class extends Observer {
        constructor(onChange, options) {
          super((entries) => {
            onChange(entries);
            document.querySelector(`[aria-label="${steps.shift()} week"]`)?.click();
          }, options);
        }
      };
    });
    await app.press('Previous week');
    await app.shows('2 Nov – 8 Nov', 'Monday 2 November', 'Wednesday 4 November');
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
  const notices = app.button(/School office|Head teacher/);
  await notices.first().focus();
  const STOPS = 35;
  for (let stop = 1; stop <= STOPS; stop++) {
    await app.page.evaluate(() => new Promise(requestAnimationFrame));
    await app.page.keyboard.press('Tab');
  }
  assert.ok((await scrollerAround(app.page.locator('button:focus'))).top > STOPS * 50);
});
