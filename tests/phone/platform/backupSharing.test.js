// How long the saved file stays on the phone, which differs between the two systems.
import { Platform } from 'react-native';
import { saveBackup } from '../harness/backups';
import { QUICK, signedIn } from '../harness/diary';
import { everythingStored, filesUnder, phone } from '../harness/phone';
import { fillRegisters, STUDENT, TODAY } from '../harness/register';
import { eventually } from '../harness/waiting';

beforeEach(fillRegisters);

const backupsKept = () =>
  [...filesUnder('.').keys()].filter((path) => path.endsWith('.zip')).length;
const KEPT_AFTER_SHARING = Platform.OS === 'android' ? 1 : 0;

test('a backup is shared as one file, which outlasts the share sheet only on Android', async () => {
  const diary = await signedIn(STUDENT);
  await saveBackup(diary);
  await saveBackup(diary);
  await diary.refresh();
  expect(phone.shared.at(-1)).toMatchObject({
    uri: expect.stringContaining(`/school-grade-diary-${TODAY}.zip`),
    mimeType: 'application/zip',
  });
  expect(backupsKept()).toBe(KEPT_AFTER_SHARING);
});

test('the file goes after a while', async () => {
  await saveBackup(await signedIn(STUDENT, { ...QUICK, sharedBackupMs: 1 }));
  await eventually(() => expect(backupsKept()).toBe(0));
});

test('the file goes with an account that is in it', async () => {
  const diary = await signedIn(STUDENT);
  await saveBackup(diary);
  await diary.accounts.remove(diary.accountIds()[0]);
  expect(everythingStored()).not.toContain('Giulia');
});

test('a full disk shares nothing, and leaves no part of the file', async () => {
  const diary = await signedIn(STUDENT);
  phone.trouble = { kind: 'fullDisk', after: 20 };
  await expect(diary.backup.save()).rejects.toThrow(/is full/);
  phone.trouble = null;
  expect([phone.shared, backupsKept()]).toEqual([[], 0]);
});
