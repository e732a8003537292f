import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

/** All that the doubles keep. Each test gets a new phone. */
export const phone = {};

export function discardPhone() {
  phone.database?.close();
  if (phone.folder) rmSync(phone.folder, { recursive: true, force: true });
}

export function newPhone() {
  discardPhone();
  const folder = mkdtempSync(join(tmpdir(), 'diary-phone-'));
  for (const name of ['documents', 'cache', 'sqlite']) mkdirSync(join(folder, name));
  Object.assign(phone, {
    folder,
    databasePath: join(folder, 'sqlite', 'diary.db'),
    database: null,
    keychain: new Map(),
    storage: new Map(),
    isLocked: false,
    ignoresKeychainDeletes: false,
    isConnected: true,
    connectionListeners: new Set(),
    appState: 'active',
    appStateListeners: new Set(),
    fetch: globalThis.host.fetch,
    requests: [],
    shared: [],
    intents: [],
    dialogs: [],
    hasViewer: true,
    photoToPick: null,
    documentToPick: null,
    consoleLines: [],
    /** Gets the SQL of each statement that only reads, and may throw. */
    beforeRead() {},
    /** `{ kind: 'crash' | 'fullDisk', after }`: it sets in after that many more native calls. */
    trouble: null,
  });
}

export const hasSetIn = (kind) => phone.trouble?.kind === kind && phone.trouble.after < 0;

/** Every call that reaches the device passes here. After a crash, none has any effect. */
export function nativeCall({ writes = false } = {}) {
  if (phone.trouble) phone.trouble.after--;
  if (hasSetIn('crash')) throw new Error('The app has died');
  if (writes && hasSetIn('fullDisk')) throw new Error('database or disk is full');
}

export function setConnected(isConnected) {
  phone.isConnected = isConnected;
  // netinfo repeats its events.
  for (const listener of [...phone.connectionListeners, ...phone.connectionListeners]) {
    listener({ isConnected, isInternetReachable: false });
  }
}

export function setAppState(state) {
  phone.appState = state;
  return Promise.all([...phone.appStateListeners].map((listener) => listener(state)));
}

/** The bytes of each file under one of the phone's folders, by relative path. */
export function filesUnder(name) {
  const root = join(phone.folder, name);
  const entries = readdirSync(root, { recursive: true, withFileTypes: true });
  const paths = entries.filter((each) => each.isFile()).map((f) => join(f.parentPath, f.name));
  return new Map(paths.map((path) => [relative(root, path), readFileSync(path)]));
}

/** Every byte that the app has left outside the keychain, file names included, as text. */
export const everythingStored = () =>
  [...filesUnder('.')]
    .flatMap(([path, bytes]) => [path, bytes.toString('latin1')])
    .concat(...phone.storage)
    .join('\n');
