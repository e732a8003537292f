// Takes the README's pictures from the web build, at phone size, after a first sign-in.
import { mkdir } from 'node:fs/promises';
import { startApp } from '../tests/browser/support/launch.js';
import { inProject, runScript } from './lib/commands.js';
import { installPackages } from './lib/install.js';
import { buildWeb } from './lib/webBuild.js';

const FOLDER = inProject('docs/screenshots');
const DAY = '2026-11-18';
const STILL_AFTER_MS = 500;

await runScript(async () => {
  await installPackages();
  const webRoot = await buildWeb({ ifStale: true });
  const app = await startApp({ standIn: { webRoot, today: DAY }, now: `${DAY}T16:30:00` });
  async function take(name, colorScheme) {
    await app.page.emulateMedia({ colorScheme });
    await app.page.waitForTimeout(STILL_AFTER_MS);
    await app.page.screenshot({ path: `${FOLDER}/${name}.png` });
  }
  try {
    await mkdir(FOLDER, { recursive: true });
    await app.open();
    await app.addAccount();
    await app.waitForFamilySync();
    await app.press('My children');
    await take('family', 'dark');
    await app.back();
    await take('grades', 'light');
    await app.choose('Agenda');
    await take('homework', 'dark');
    await app.choose('Lesson topics');
    await take('lessons', 'light');
  } finally {
    await app.close();
  }
});
