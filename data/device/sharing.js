import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createSharedRuns } from '../../utils/queue';
import { fileAt } from './files';

export async function shareText(message) {
  await Share.share({ message });
  return { isCopied: false };
}

const shareRun = createSharedRuns();

/** Android rejects a share while another is open, so a second tap joins the first. */
export const shareFile = ({ path, type }) =>
  shareRun('sheet', async () => shareAsync(fileAt(path).uri, { mimeType: type ?? undefined }));
