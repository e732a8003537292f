// Doubles of the phone's small services. They keep their state on `phone`.
import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bytesAt, uriOf } from './fileSystem';
import { nativeCall, phone } from './phone';

function keychain(options) {
  nativeCall(options);
  if (phone.isLocked) throw new Error('User interaction is not allowed');
  return phone.keychain;
}

export const ExpoSecureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: async (key) => keychain().get(key) ?? null,
  async setValueWithKeyAsync(value, key, { keychainAccessible, requireAuthentication }) {
    if (keychainAccessible !== 6 || requireAuthentication) throw new Error('Not this device only');
    keychain({ writes: true }).set(key, value);
  },
  async deleteValueWithKeyAsync(key) {
    nativeCall();
    // A delete that fails reports nothing.
    if (!phone.isLocked && !phone.ignoresKeychainDeletes) phone.keychain.delete(key);
  },
};

export const asyncStorage = {
  getItem: async (key) => phone.storage.get(key) ?? null,
  async setItem(key, value) {
    nativeCall({ writes: true });
    phone.storage.set(key, value);
  },
  async removeItem(key) {
    nativeCall();
    phone.storage.delete(key);
  },
};

export const crypto = {
  randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
};

let reachabilityShouldRun = () => true;

async function connectionState() {
  if (reachabilityShouldRun()) phone.requests.push({ url: 'netinfo’s reachability address' });
  return { isConnected: phone.isConnected, isInternetReachable: false };
}

export const netInfo = {
  configure: (configuration) => ({ reachabilityShouldRun } = configuration),
  fetch: connectionState,
  refresh: connectionState,
  addEventListener(listener) {
    phone.connectionListeners.add(listener);
    return () => phone.connectionListeners.delete(listener);
  },
};

export const sharing = {
  shareAsync: async (uri, options) => phone.shared.push({ uri, ...options, bytes: bytesAt(uri) }),
};

const ALREADY_STARTED = 'E_ACTIVITY_ALREADY_STARTED';

export const intentLauncher = {
  async startActivityAsync(action, intent) {
    if (!phone.hasViewer) throw new Error('No Activity found to handle Intent');
    if (!intent.data.startsWith('content://')) throw new Error('FileUriExposedException');
    // The call settles only when the viewer closes, which a test does by taking its intent.
    if (phone.intents.length) throw Object.assign(new Error('Busy'), { code: ALREADY_STARTED });
    phone.intents.push({ action, ...intent });
    await new Promise(() => {});
  },
};

export const imagePicker = {
  async launchImageLibraryAsync() {
    if (!phone.photoToPick) return { canceled: true, assets: null };
    const folder = join(phone.folder, 'cache', 'ImagePicker');
    const path = join(folder, `${randomUUID()}.jpg`);
    mkdirSync(folder, { recursive: true });
    writeFileSync(path, phone.photoToPick);
    return { canceled: false, assets: [{ uri: uriOf(path), mimeType: 'image/jpeg' }] };
  },
};

let isPickingDocument = false;

/** It hands over a copy in the cache. Android rejects a second call while the first is open. */
export const documentPicker = {
  async getDocumentAsync({ copyToCacheDirectory = true }) {
    if (isPickingDocument) throw new Error('Different document picking in progress');
    if (!copyToCacheDirectory) throw new Error('The app may not read the original');
    isPickingDocument = true;
    await new Promise(setImmediate);
    isPickingDocument = false;
    if (!phone.documentToPick) return { canceled: true, assets: null };
    const folder = join(phone.folder, 'cache', 'DocumentPicker');
    const path = join(folder, `${randomUUID()}.zip`);
    mkdirSync(folder, { recursive: true });
    nativeCall({ writes: true });
    writeFileSync(path, phone.documentToPick);
    return { canceled: false, assets: [{ uri: uriOf(path), name: 'picked.zip' }] };
  },
};
