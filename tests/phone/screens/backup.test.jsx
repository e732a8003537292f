import { PATHS } from '../../../constants/routes';
import { go, press, quit, see, seeNo, start, startSynced } from '../harness/app';
import { newPhone, phone } from '../harness/phone';
import { fillRegisters, STUDENT } from '../harness/register';
import { eventually } from '../harness/waiting';

test('a backup is shared after its warning, and Welcome on a new phone restores it', async () => {
  await fillRegisters();
  await startSynced(STUDENT);
  await go(PATHS.settings);
  await press('Save a backup');
  await see('The backup contains school records');
  expect(phone.shared).toEqual([]);
  await press('Save backup');
  await eventually(() => expect(phone.shared).toHaveLength(1));
  await seeNo('The backup contains school records');
  const [{ bytes }] = phone.shared;
  await quit();

  newPhone();
  start();
  phone.documentToPick = 'A holiday photo';
  await press('Restore a backup');
  await see(/^That file is not a backup/);
  phone.documentToPick = bytes;
  await press('Restore a backup');
  await see('Subject of Giulia');
  await see('Sign in again');
});
