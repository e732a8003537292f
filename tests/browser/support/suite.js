import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { STUDENT } from './App.js';
import { launchBrowser, startApp } from './launch.js';
import { fillRegisters, GIULIA, MARCO, SOFIA, TODAY } from './records.js';

let sharedBrowser;
after(async () => (await sharedBrowser)?.close());

export const makeFolder = () => mkdtemp(join(tmpdir(), 'diary-'));
export const removeFolder = (folder) => rm(folder, { recursive: true, maxRetries: 5 });

async function signIn(app, accounts) {
  for (const account of accounts) {
    await app.addAccount(account);
    if (account.role === 'Parent') await app.waitForFamilySync();
  }
}

/**
 * A test of the app, opened in Rome at 10:00 on `TODAY` with `accounts` added and synced.
 * `giulia`, `marco` and `sofia` replace sections of the small register, and `prepare` gets the
 * app before it opens. With `onDisk` the browser can be restarted. The rest is for `startApp`.
 */
export function appTest(name, ...rest) {
  const body = rest.pop();
  const { accounts = [STUDENT], giulia, marco, sofia, ...more } = rest[0] ?? {};
  const { demoYear, prepare, onDisk, standIn, ...options } = more;

  test(name, async (t) => {
    const profileFolder = onDisk && (await makeFolder());
    const app = await startApp({
      browser: onDisk || options.args ? undefined : await (sharedBrowser ??= launchBrowser()),
      standIn: { today: TODAY, scale: demoYear ? 1 : undefined, ...standIn },
      now: `${TODAY}T10:00:00+01:00`,
      timezoneId: 'Europe/Rome',
      permissions: ['clipboard-read', 'clipboard-write'],
      profileFolder,
      ...options,
    });
    try {
      const changes = { [GIULIA]: giulia, [MARCO]: marco, [SOFIA]: sofia };
      if (!demoYear) await fillRegisters(app.controls, changes);
      await prepare?.(app);
      await app.open();
      await signIn(app, accounts);
      await body(app, t);
      assert.deepEqual(app.errors, []);
    } finally {
      await app.close();
      if (profileFolder) await removeFolder(profileFolder);
    }
  });
}
