// Takes the README's pictures from the web build, at phone size, on the demo account.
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
    await app.press('Switch profile', 'Family');
    await take('family', 'dark');
    await app.back();
    await app.press('Mark all as read');
    await app.openFromMore('Communications');
    await app.press('Mark all as read');
    await app.back();
    await app.choose('Grades');
    await take('grades', 'light');
    await app.choose('Agenda', 'Lesson topics');
    await take('lessons', 'light');
    await app.press('What I missed');
    await take('missed', 'dark');
  } finally {
    await app.close();
  }
});
