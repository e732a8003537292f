import { createStore } from '../../utils/store';
import { fileAt } from './files';

/** iOS has no app to hand a file to, so `FilePreview` shows this one. */
export const previewedFile = createStore(null);

export async function viewFile(file) {
  previewedFile.set({ ...file, uri: fileAt(file.path).uri, name: file.path.split('/').at(-1) });
}
