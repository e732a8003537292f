import { launchImageLibraryAsync } from 'expo-image-picker';
import { Failure } from '../Failure';

function refuse() {
  throw new Failure('notAPhoto');
}

export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(refuse);
  if (!assets) return null;
  const [{ file, uri, width }] = assets;
  URL.revokeObjectURL(uri);
  // A file that the browser cannot draw comes from the picker without a width.
  if (!width) refuse();
  return { bytes: new Uint8Array(await file.arrayBuffer()), type: file.type };
}

/** A browser's picker makes no copies. */
export async function discardPickersCopies() {}
