import { startActivityAsync } from 'expo-intent-launcher';
import { viewableType } from '../../utils/fileNames';
import { Failure } from '../Failure';
import { fileAt } from './files';

const GRANT_READ_URI_PERMISSION = 1;

export async function viewFile({ path, type }) {
  await startActivityAsync('android.intent.action.VIEW', {
    data: fileAt(path).contentUri,
    type: viewableType(path) ?? type ?? undefined,
    flags: GRANT_READ_URI_PERMISSION,
  }).catch((error) => {
    // A second tap, while the viewer that the first one opened is still up.
    if (error.code !== 'E_ACTIVITY_ALREADY_STARTED') throw new Failure('noViewer');
  });
}
