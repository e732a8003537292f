import { viewableType } from '../../utils/fileNames';
import { briefAddressOf, shareFile } from './sharing';

/** Any other type is saved instead: a web page opened from here would run as this app. */
export async function viewFile(file) {
  const type = viewableType(file.path);
  // A browser opens a tab only soon after a tap, so after a long download it may refuse.
  const tab = type && window.open(await briefAddressOf(file.path, type));
  if (!tab) await shareFile(file);
}
