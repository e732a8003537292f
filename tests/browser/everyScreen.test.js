import assert from 'node:assert/strict';
import { axeFaults, columnFaults, controlFaults, layoutFaults } from './support/inspections.js';
import { DOUBLE_TEXT } from './support/launch.js';
import { appTest } from './support/suite.js';
import { LONG_SUBJECT_NAME, TOUR } from './support/tour.js';
import { assertNone, faultsOnTour, withAxe } from './support/tourFaults.js';

appTest('light: every screen passes axe, with named controls of 44 px', withAxe, async (app) => {
  assertNone(await faultsOnTour(app, [axeFaults, controlFaults, layoutFaults]));
});

appTest(
  'dark and wide: every screen passes axe, in one readable column',
  { ...withAxe, colorScheme: 'dark', viewport: { width: 1440, height: 900 } },
  async (app) => assertNone(await faultsOnTour(app, [axeFaults, controlFaults, columnFaults])),
);

appTest(
  'at double text size and 320 wide, nothing overflows or overlaps',
  { ...TOUR, args: [DOUBLE_TEXT], viewport: { width: 320, height: 640 } },
  async (app) => {
    async function checkAverage(screen) {
      if (screen !== 'Grades') return;
      const card = app.button(LONG_SUBJECT_NAME);
      const sizeOf = (text) => getComputedStyle(text).fontSize;
      assert.equal(await card.getByText(LONG_SUBJECT_NAME).evaluate(sizeOf), '32px');
      await card.getByText('6.88').click({ trial: true });
    }
    assertNone(await faultsOnTour(app, [layoutFaults, controlFaults], checkAverage));
  },
);
