import assert from 'node:assert/strict';
import { eventually } from './support/eventually.js';
import { appTest } from './support/suite.js';

const MOST_STOPS = 60;
const CREDENTIALS = { 'School code': 'demo01', 'User code': 'parent', Password: 'demo' };

const isFocused = (control) => control.evaluate((each) => each === document.activeElement);

const holdsFocus = (control) =>
  eventually(async () => assert.ok(await isFocused(control), `${control} has no focus`));

/** Runs in the page. Why the user could not tell where the focus is, if that is so. */
function focusFault() {
  const focused = document.activeElement;
  if (focused === document.body || !focused.getBoundingClientRect().height) return null;
  const name = focused.getAttribute('aria-label') ?? focused.innerText.slice(0, 40);
  if (focused.closest('[aria-hidden=true]')) return `"${name}" is behind the screen`;
  return getComputedStyle(focused).outlineStyle === 'none' ? `"${name}" shows no focus` : null;
}

/** Tabs on to a control, and presses `key` there. */
async function reach(app, control, key) {
  await control.waitFor();
  for (let stops = 0; !(await isFocused(control)); stops++) {
    assert.ok(stops < MOST_STOPS, `Tab never reaches ${control}`);
    await app.page.keyboard.press('Tab');
    assert.equal(await app.page.evaluate(focusFault), null);
  }
  if (key) await app.page.keyboard.press(key);
}

appTest(
  'a parent signs in, ticks, searches and switches by keyboard',
  { accounts: [] },
  async (app) => {
    const { keyboard } = app.page;
    await reach(app, app.button('Add account'), 'Enter');
    await reach(app, app.control('radio', 'Parent'), 'Space');
    await reach(app, app.field('School code'));
    for (const [label, text] of Object.entries(CREDENTIALS)) {
      await holdsFocus(app.field(label));
      await keyboard.type(`${text}\n`);
    }
    await app.waitForSync();

    await reach(app, app.button('Maths'), 'Enter');
    await app.shows('Counts as 8.25');
    await holdsFocus(app.control('heading', 'Maths'));
    await reach(app, app.button('Back'), 'Enter');
    await holdsFocus(app.button('Maths'));
    await reach(app, app.tab('Agenda'), 'Enter');
    await reach(app, app.checkbox('Read chapter 3'), 'Space');
    await app.has('checkbox', 'Read chapter 3', { checked: true });
    await reach(app, app.tab('Lesson topics'), 'Space');
    await reach(app, app.field('Search lessons'));
    await keyboard.type('factoring');
    await reach(app, app.button('Hour 1, Maths, Factoring'), 'Enter');
    await reach(app, app.checkbox('Bookmark'), 'Enter');
    await app.has('checkbox', 'Bookmark', { checked: true });
    await reach(app, app.button('Back'), 'Enter');

    await reach(app, app.button('Switch profile'), 'Enter');
    await reach(app, app.button('Marco Conti'), 'Enter');
    await app.has('button', 'Switch profile, Marco Conti');
  },
);

appTest('a sheet or dialog keeps the focus, closes on Escape and gives it back', async (app) => {
  async function opensAndCloses(opener) {
    await reach(app, opener, 'Enter');
    await app.control('dialog').waitFor();
    for (let stops = 0; stops < 8; stops++) {
      await app.page.keyboard.press('Tab');
      const hasItInside = (dialog) => dialog.contains(document.activeElement);
      assert.ok(await app.control('dialog').evaluate(hasItInside));
    }
    await app.page.keyboard.press('Escape');
    await app.lists('dialog', undefined, []);
    await holdsFocus(opener);
  }
  await opensAndCloses(app.button('Switch profile'));
  await app.openFromMore('Settings');
  await opensAndCloses(app.button('Clear cache'));
});

appTest('a control dims while it is held, and a swipe on the days steps the week', async (app) => {
  const { mouse } = app.page;
  await app.choose('Agenda');
  const friday = app.button('Fri 20 Nov');
  const opacity = () => friday.evaluate((each) => getComputedStyle(each).opacity);
  await friday.hover();
  assert.equal(await opacity(), '1');
  await mouse.down();
  await eventually(async () => assert.equal(await opacity(), '0.6'));
  const { x, y } = await friday.boundingBox();
  await mouse.move(x - 150, y + 20, { steps: 5 });
  await mouse.up();
  await app.shows('23 Nov – 29 Nov');
});

appTest('a toast lets a press through to the control under it', async (app) => {
  await app.setOffline(true);
  await app.press('Refresh');
  const toast = app.control('status').getByText('You are offline');
  const takesPresses = (each) => {
    const { x, y, width, height } = each.getBoundingClientRect();
    const pressed = document.elementFromPoint(x + width / 2, y + height / 2);
    return pressed.contains(each) || each.contains(pressed);
  };
  assert.equal(await toast.evaluate(takesPresses), false);
});

/** Runs in the page. Records each size or place that a script animates something through. */
function recordMotion() {
  window.motion = [];
  const AT_REST = /^(scale[XY]?\(1\)|translate[XY]?\(0(px)?\)|none|\s)*$/;
  new MutationObserver((changes) => {
    const transforms = changes.map(({ target }) => target.style.transform);
    window.motion.push(...transforms.filter((transform) => !AT_REST.test(transform)));
  }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
}

appTest(
  'tabs and ticks move, but not with reduced motion',
  { reducedMotion: 'reduce' },
  async (app) => {
    const motion = () => app.page.evaluate(() => window.motion);
    async function moveAbout() {
      await app.choose('Agenda');
      await app.checkbox('Read chapter 3').click({ delay: 100 });
      await app.choose('Grades');
      await app.press('Maths');
      await app.shows('Trend');
      await app.back();
    }
    await app.page.evaluate(recordMotion);
    await moveAbout();
    assert.deepEqual(await motion(), []);

    await app.page.emulateMedia({ reducedMotion: 'no-preference' });
    await eventually(async () => {
      await moveAbout();
      assert.notDeepEqual(await motion(), []);
    });
  },
);
