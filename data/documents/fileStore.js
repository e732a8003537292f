import { randomUUID } from 'expo-crypto';
import { safeFileName } from '../../utils/fileNames';
import { readFilePaths } from '../db/documents';
import { files } from '../device/files';

export const newPath = ({ owner, name, type }) =>
  `${owner}/${randomUUID()}/${safeFileName(name, type)}`;

const folderOf = (path) => path.slice(0, path.lastIndexOf('/'));

/**
 * Stored files, each at `owner/random/name`. A file counts once the database names it, and that
 * happens only when it is whole. `sweep` deletes all the others, whatever left them behind.
 */
export function createFileStore({ db }) {
  const beingWritten = new Set();
  const held = new Set();

  async function sweep() {
    // In this order, a file that is finished meanwhile is in one list or the other.
    const present = await files.listFolders();
    const inUse = [...beingWritten, ...held];
    inUse.push(...(await db.read(readFilePaths, { isBackground: true })));
    const kept = new Set(inUse.map(folderOf));
    await Promise.all(present.filter((folder) => !kept.has(folder)).map(files.removeFolder));
  }

  /** `fill` appends the bytes, and `record` then puts the path in the database. */
  async function add(file, fill, record) {
    const path = newPath(file);
    beingWritten.add(path);
    try {
      await files.write(path, fill);
      await record(path);
      return path;
    } finally {
      beingWritten.delete(path);
      await sweep();
    }
  }

  const remove = (paths) => Promise.all(paths.map((path) => files.removeFolder(folderOf(path))));

  /** Spares a file that the database does not name. Gives the way to end that, and delete it. */
  function hold(path) {
    held.add(path);
    return async () => held.delete(path) && remove([path]);
  }

  return { add, hold, remove, sweep };
}
