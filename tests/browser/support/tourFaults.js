import assert from 'node:assert/strict';
import axe from 'axe-core';
import { TOUR, walkEveryScreen } from './tour.js';

/** Every fault that the `inspections` find on the tour, by the screens that have it. */
export async function faultsOnTour(app, inspections, onScreen) {
  const screensByFault = {};
  await walkEveryScreen(app, async (screen) => {
    await app.page.evaluate(async () => void (await document.fonts.ready));
    await onScreen?.(screen);
    for (const inspection of inspections) {
      for (const fault of await app.page.evaluate(inspection)) {
        (screensByFault[fault] ??= []).push(screen);
      }
    }
  });
  return Object.entries(screensByFault).map(
    ([fault, screens]) => `${screens.join(', ')}: ${fault}`,
  );
}

export const assertNone = (faults) => assert.equal(faults.length, 0, `\n${faults.join('\n')}`);

export const withAxe = {
  ...TOUR,
  async prepare(app) {
    await TOUR.prepare(app);
    await app.context.addInitScript(axe.source);
  },
};
