// expo-file-system's native module on a temporary folder. Its JavaScript, paths included, is real.
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { nativeCall, phone } from './phone';

export const uriOf = (path) => pathToFileURL(path).href;

class Entry {
  constructor(uri) {
    this.uri = uri;
    this.path = fileURLToPath(uri);
  }

  validatePath() {
    if (!this.path.startsWith(phone.folder)) throw new Error(`Missing permission for ${this.uri}`);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    nativeCall();
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends Entry {
  get contentUri() {
    return this.uri.replace('file://', 'content://diary');
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create({ intermediates = false } = {}) {
    nativeCall({ writes: true });
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  open() {
    const descriptor = fs.openSync(this.path, 'r+');
    return {
      writeBytes(bytes) {
        nativeCall({ writes: true });
        fs.writeSync(descriptor, bytes);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
}

class FileSystemDirectory extends Entry {
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(join(this.path, entry.name)),
    }));
  }
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return uriOf(join(phone.folder, 'documents/'));
  },
  get cacheDirectory() {
    return uriOf(join(phone.folder, 'cache/'));
  },
};

/** The bytes behind an address that the app handed to a viewer or the share sheet. */
export const bytesAt = (uri) =>
  fs.readFileSync(fileURLToPath(uri.replace('content://diary', 'file://')));
