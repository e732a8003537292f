import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { MAX_BACKUP_BYTES } from '../../config/limits';
import { Failure } from '../Failure';

// Mail and drive apps give a zip any of these.
const TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

/** The picker copies each file into the cache, where a crash would leave it past a removal. */
export async function discardPickedBackups() {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (folder.exists) folder.delete();
}

/** The bytes of a file that the user picks, or null. The system's picker needs no permission. */
export async function pickBackup() {
  try {
    const { assets } = await getDocumentAsync({ type: TYPES });
    if (!assets) return null;
    // The size that the picker reports is the provider's word, and may be missing.
    const copy = new File(assets[0].uri);
    if (copy.size > MAX_BACKUP_BYTES) throw new Failure('backupTooLarge');
    return await copy.bytes();
  } finally {
    await discardPickedBackups();
  }
}
