import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The picker copies each photo into the cache, where a crash would leave it past a removal. */
export async function discardPickersCopies() {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  if (folder.exists) folder.delete();
}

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
