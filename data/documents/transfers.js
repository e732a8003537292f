import { createSharedRuns } from '../../utils/queue';
import { createStore } from '../../utils/store';
import { withRetries } from '../api/retry';
import { sourceOf, storeDocument } from '../db/documents';
import { Failure, failureCode } from '../Failure';
import { describeFile, startDownload } from './download';

export const transferKey = (profileId, { section, recordKey, slot }) =>
  JSON.stringify([profileId, section, recordKey, slot]);

/** The requests for documents. Each document has one download at a time. */
export function createTransfers({ db, api, sessions, fileStore, timing }) {
  /** By `transferKey`: `{ received, size }` while downloading, and `{ errorCode }` after a failure. */
  const states = createStore({});
  const cancellers = new Map();
  const shareRun = createSharedRuns();

  function report(profileId, document, state) {
    const key = transferKey(profileId, document);
    if (states.get()[key] !== state) states.set({ ...states.get(), [key]: state });
  }

  const request = (profile, { url }, { method, signal }, read) => {
    const withToken = (send) => sessions.withToken(profile, send);
    return api.readDocument({ url, method, withToken, signal }, read);
  };

  const describe = (profile, document) => {
    const signal = sessions.signalOf(profile.accountId);
    return request(profile, document, { method: 'HEAD', signal }, describeFile);
  };

  async function keep(profile, document, { limit, version }, response, keepAlive) {
    const { name } = document;
    const onProgress = (progress) => {
      keepAlive();
      report(profile.id, document, progress);
    };
    const { type, fill } = await startDownload(response, { name, limit, onProgress });
    async function record(path) {
      const isStored = await db.write((sql) =>
        storeDocument(sql, profile.id, document, {
          source: sourceOf(document),
          version: version ?? describeFile(response).version,
          path,
          type,
          isOutdated: false,
          oversizedVersion: null,
        }),
      );
      if (!isStored) throw new Failure('missing');
    }
    return { type, path: await fileStore.add({ owner: profile.id, name, type }, fill, record) };
  }

  async function run(profile, document, { retries = true, ...options }) {
    const key = transferKey(profile.id, document);
    const controller = new AbortController();
    const { signal } = controller;
    const cancel = () => controller.abort();
    const accountSignal = sessions.signalOf(profile.accountId);
    accountSignal.addEventListener('abort', cancel);
    cancellers.set(key, cancel);
    function attempt() {
      report(profile.id, document, { received: 0, size: null });
      return request(profile, document, { method: 'GET', signal }, (...reply) =>
        keep(profile, document, options, ...reply),
      );
    }
    try {
      const copy = await (retries ? withRetries(attempt, timing, signal) : attempt());
      report(profile.id, document, undefined);
      return copy;
    } catch (error) {
      const errorCode = failureCode(error);
      const isExpected = ['tooLarge', 'cancelled'].includes(errorCode);
      report(profile.id, document, isExpected ? undefined : { errorCode });
      throw error;
    } finally {
      accountSignal.removeEventListener('abort', cancel);
      cancellers.delete(key);
    }
  }

  return {
    states,
    describe,
    download: (profile, document, options) =>
      shareRun(transferKey(profile.id, document), () => run(profile, document, options)),
    cancel: (profileId, document) => cancellers.get(transferKey(profileId, document))?.(),
    /** For a document whose copy has turned out to be the register's. */
    forgetFailure(profileId, document) {
      if (!cancellers.has(transferKey(profileId, document))) report(profileId, document, undefined);
    },
  };
}
