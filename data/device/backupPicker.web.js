import { getDocumentAsync } from 'expo-document-picker';
import { MAX_BACKUP_BYTES } from '../../config/limits';
import { Failure } from '../Failure';

/** A browser's picker makes no copies. */
export async function discardPickedBackups() {}

export async function pickBackup() {
  const { assets } = await getDocumentAsync({ type: '.zip', base64: false });
  if (!assets?.length) return null;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  if (file.size > MAX_BACKUP_BYTES) throw new Failure('backupTooLarge');
  return new Uint8Array(await file.arrayBuffer());
}
