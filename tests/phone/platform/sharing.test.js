import * as Sharing from 'expo-sharing';
import { shareFile } from '../../../data/device/sharing';

test('a second tap on Share, while the sheet is open, is no error', async () => {
  let close;
  const sheet = jest
    .spyOn(Sharing, 'shareAsync')
    .mockImplementationOnce(() => new Promise((resolve) => (close = resolve)))
    .mockRejectedValue(new Error('Another share request is being processed now.'));
  const taps = [1, 2].map(() => shareFile({ path: 'owner/folder/a.pdf' }));
  close();
  await Promise.all(taps);
  expect(sheet).toHaveBeenCalledTimes(1);
});
