import { shareFile } from '../../../data/device/sharing';
import { files } from '../../../data/device/files';
import { phone } from '../harness/phone';

test('a second tap on Share, while the sheet is open, joins the first', async () => {
  const path = 'owner/folder/a.pdf';
  await files.write(path, (append) => append(new Uint8Array([1])));
  await Promise.all([shareFile({ path }), shareFile({ path })]);
  expect(phone.shared).toHaveLength(1);
  await shareFile({ path });
  expect(phone.shared).toHaveLength(2);
});
