import { chromium } from 'playwright-core';
import { findChromium } from '../../../scripts/chromium.js';
import { startStandIn } from '../../../server/stand-in/start.js';
import { App } from './App.js';
import { PATIENCE_MS } from './eventually.js';

export const WEB_ROOT = process.env.WEB_ROOT ?? 'dist';
export const PHONE = { width: 390, height: 844 };
export const DOUBLE_TEXT = '--blink-settings=defaultFontSize=32';

const launchOptions = (args = []) => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ...args,
  ],
});

export const launchBrowser = (args) => chromium.launch(launchOptions(args));

/**
 * Starts a stand-in and a browser with empty storage. `app.open()` then loads the app.
 *
 * - `standIn`: options for `startStandIn`, `webRoot` among them.
 * - `browser`: one to share. Without it Chromium is launched with `args`.
 * - `profileFolder`: keeps storage on disk, so that `app.restartBrowser()` finds it again.
 * - `now`: where the page's clock starts. Without it the clock is the real one.
 * - The rest, such as `colorScheme`, `viewport` and `timezoneId`, is for Playwright's context.
 */
export async function startApp({ standIn, browser, args, profileFolder, now, ...rest } = {}) {
  const server = await startStandIn({ webRoot: WEB_ROOT, ...standIn });
  const options = { viewport: PHONE, locale: 'en-GB', ...rest };
  const ownBrowser = browser || profileFolder ? null : await launchBrowser(args);

  async function openContext() {
    const context = await (profileFolder
      ? chromium.launchPersistentContext(profileFolder, { ...launchOptions(args), ...options })
      : (browser ?? ownBrowser).newContext(options));
    context.setDefaultTimeout(PATIENCE_MS);
    if (now) await context.clock.install({ time: new Date(now) });
    return context;
  }

  const app = new App({ server, openContext, ownBrowser });
  await app.startBrowser();
  return app;
}
