import { randomUUID } from 'expo-crypto';
import { safeFileName } from '../../utils/fileNames';
import { readFilePaths } from '../db/documents';
import { files } from '../device/files';

const folderOf = (path) => path.slice(0, path.lastIndexOf('/'));

/**
 * Stored files, each at `owner/random/name`. A file counts once the database names it, and that
 * happens only when it is whole. `sweep` deletes all the others, whatever left them behind.
 */
export function createFileStore({ db }) {
  const beingWritten = new Set();

  async function sweep() {
    // In this order, a file that is finished meanwhile is in one list or the other.
    const present = await files.listFolders();
    const inUse = [...beingWritten, ...(await db.read(readFilePaths, { isBackground: true }))];
    const kept = new Set(inUse.map(folderOf));
    await Promise.all(present.filter((folder) => !kept.has(folder)).map(files.removeFolder));
  }

  /** `fill` appends the bytes, and `record` then puts the path in the database. */
  async function add({ owner, name, type }, fill, record) {
    const path = `${owner}/${randomUUID()}/${safeFileName(name, type)}`;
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

  return { add, remove, sweep };
}
