import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { press, quit, see, seeNo, start } from '../harness/app';
import { signedIn } from '../harness/diary';
import { filesUnder, phone } from '../harness/phone';
import { fillRegisters, PARENT } from '../harness/register';
import { eventually } from '../harness/waiting';

const USER_VERSION_OFFSET = 60;

describe.each([
  [
    'from a newer version',
    /saved by a newer version/,
    (bytes) => bytes.writeUInt32BE(999, USER_VERSION_OFFSET),
  ],
  ['that is damaged', /^Nothing has been deleted/, (bytes) => bytes.fill('x', 0, 100)],
])('a database %s', (_, explanation, spoil) => {
  let good, spoiled;

  beforeEach(async () => {
    await fillRegisters();
    await (await signedIn(PARENT)).close();
    good = readFileSync(phone.databasePath);
    spoil((spoiled = Buffer.from(good)));
    writeFileSync(phone.databasePath, spoiled);
    start();
    await see(explanation);
  });

  // A damaged file is unexpected, so it is logged.
  afterEach(() => {
    phone.consoleLines = phone.consoleLines.filter((line) => !line.startsWith('Unexpected Sqlite'));
  });

  test('is left as it is, with its files and secrets, and opens once it can', async () => {
    await press('Try again');
    await press('Start over');
    await press('Cancel');
    await seeNo('Erase everything');
    await quit();
    expect(readFileSync(phone.databasePath).equals(spoiled)).toBe(true);
    expect([filesUnder('documents').size, phone.keychain.size]).toEqual([2, 3]);
    start();
    await see(explanation);
    writeFileSync(phone.databasePath, good);
    await press('Try again');
    await see('Subject of Giulia');
  });

  test('is erased, files and secrets too, only when the user confirms it', async () => {
    await press('Start over');
    await press('Erase everything');
    await see(/^Your school must use the register platform/);
    await eventually(() =>
      expect([filesUnder('documents').size, phone.keychain.size]).toEqual([0, 0]),
    );
  });
});

test('an upgrade that fails changes nothing, and does not lead with "Start over"', async () => {
  copyFileSync('tests/phone/fixtures/schema-1.db', phone.databasePath);
  const old = new globalThis.host.Database(phone.databasePath);
  // The upgrade meets this well after it has begun.
  old.exec('CREATE TABLE questions (text)').close();
  const before = readFileSync(phone.databasePath);
  start();
  await see(/could not upgrade it. Everything is still there/);
  await seeNo('Start over');
  await press('Other options');
  await see('Start over');
  expect(readFileSync(phone.databasePath).equals(before)).toBe(true);
  expect(phone.consoleLines.splice(0)).toEqual([expect.stringMatching(/^Unexpected Sqlite/)]);
});
