import { Directory, File, Paths } from 'expo-file-system';

// Paths are stored relative to this folder: its own path changes when iOS updates the app.
const ROOT = 'files';

const directoryAt = (...segments) => new Directory(Paths.document, ROOT, ...segments);
const foldersIn = (directory) => (directory.exists ? directory.list() : []).map(({ name }) => name);

export const fileAt = (path) => new File(Paths.document, ROOT, ...path.split('/'));

export const files = {
  /** Creates a file of the bytes that `fill` appends. */
  async write(path, fill) {
    const file = fileAt(path);
    file.create({ intermediates: true });
    const handle = file.open();
    try {
      await fill((bytes) => handle.writeBytes(bytes));
    } finally {
      handle.close();
    }
  },
  read: (path) => fileAt(path).bytes(),
  exists: async (path) => fileAt(path).exists,
  uriOf: async (path) => fileAt(path).uri,
  listFolders: async () =>
    foldersIn(directoryAt()).flatMap((owner) =>
      foldersIn(directoryAt(owner)).map((name) => `${owner}/${name}`),
    ),
  async removeFolder(path) {
    const [owner, name] = path.split('/');
    const [parent, folder] = [directoryAt(owner), directoryAt(owner, name)];
    if (folder.exists) folder.delete();
    if (parent.exists && !parent.list().length) parent.delete();
  },
};
