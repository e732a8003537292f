import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Lets the user pick and crop a photo. The system's picker needs no permission. */
export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.5,
  });
  if (!assets) return null;
  const pickersCopy = new File(assets[0].uri);
  try {
    return { bytes: await pickersCopy.bytes(), type: assets[0].mimeType ?? 'image/jpeg' };
  } finally {
    pickersCopy.delete();
  }
}
