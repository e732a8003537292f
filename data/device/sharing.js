import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { fileAt } from './files';

export async function shareText(message) {
  await Share.share({ message });
  return { isCopied: false };
}

export const shareFile = ({ path, type }) =>
  shareAsync(fileAt(path).uri, { mimeType: type ?? undefined });
