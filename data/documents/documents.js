import { MAX_AUTOMATIC_DOCUMENT_BYTES } from '../../contract/limits';
import { isServed } from '../../utils/profiles';
import { createSharedRuns } from '../../utils/queue';
import { createStore } from '../../utils/store';
import { declaredSize } from '../api/request';
import { withRetries } from '../api/retry';
import { findDocument, sourceOf, storeDocument } from '../db/documents';
import { files } from '../device/files';
import { Failure, failureCode } from '../Failure';
import { contentTypeOf, copyDocument, versionOf } from './download';

export const transferKey = (profileId, { section, recordKey, slot }) =>
  JSON.stringify([profileId, section, recordKey, slot]);

/** Report cards' documents and communications' attachments, downloaded and kept for offline use. */
export function createDocuments({ db, api, household, sessions, fileStore, connection, timing }) {
  /** By `transferKey`: `{ received, size }` while downloading, and `{ errorCode }` after a failure. */
  const transfers = createStore({});
  const shareRun = createSharedRuns();

  const request = (profile, { url }, method, read) => {
    const withToken = (send) => sessions.withToken(profile, send);
    return api.readDocument(
      { url, method, withToken, signal: sessions.signalOf(profile.accountId) },
      read,
    );
  };

  const store = (profile, document, fields) =>
    db.write((sql) => storeDocument(sql, profile.id, document, fields));

  async function findCopy(profile, document) {
    const stored = await db.read((sql) => findDocument(sql, profile.id, document));
    const isThere = Boolean(stored?.path) && (await files.exists(stored.path));
    return { ...stored, isThere, isCurrent: isThere && stored.source === sourceOf(document) };
  }

  async function download(profile, document, { limit, version }) {
    const { name } = document;
    const key = transferKey(profile.id, document);
    const report = (transfer) => transfers.set({ ...transfers.get(), [key]: transfer });

    async function keep(response, keepAlive) {
      const type = contentTypeOf(response);
      const onProgress = (progress) => {
        keepAlive();
        report(progress);
      };
      const record = async (path) => {
        const fields = { source: sourceOf(document), path, type, oversizedVersion: null };
        fields.version = version ?? versionOf(response);
        if (!(await store(profile, document, fields))) throw new Failure('missing');
      };
      const fill = (append) => copyDocument(response, { name, limit, append, onProgress });
      return { type, path: await fileStore.add({ owner: profile.id, name, type }, fill, record) };
    }

    function attempt() {
      report({ received: 0, size: null });
      return request(profile, document, 'GET', keep);
    }

    try {
      const copy = await withRetries(attempt, timing, sessions.signalOf(profile.accountId));
      report(undefined);
      return copy;
    } catch (error) {
      const errorCode = failureCode(error);
      report(['tooLarge', 'cancelled'].includes(errorCode) ? undefined : { errorCode });
      throw error;
    }
  }

  async function cacheIfSmall(profile, document) {
    const describe = (response) => ({ version: versionOf(response), size: declaredSize(response) });
    const [copy, { version, size }] = await Promise.all([
      findCopy(profile, document),
      // Some hosts refuse HEAD. The record alone then says whether the document changed.
      request(profile, document, 'HEAD', describe).catch(() => ({})),
    ]);
    if (copy.isCurrent && (version ?? copy.version) === copy.version) return;
    const oversizedVersion = `${sourceOf(document)} ${version}`;
    const isKnownOversized = version
      ? copy.oversizedVersion === oversizedVersion
      : copy.oversizedVersion?.startsWith(`${sourceOf(document)} `);
    if (isKnownOversized) return;
    try {
      const limit = MAX_AUTOMATIC_DOCUMENT_BYTES;
      if (size > limit) throw new Failure('tooLarge');
      await shareRun(transferKey(profile.id, document), () =>
        download(profile, document, { limit, version }),
      );
    } catch (error) {
      // Any other failure shows on the document, and the next sync tries again.
      if (error.code === 'tooLarge') await store(profile, document, { oversizedVersion });
    }
  }

  /** Deletes the files of records that went, and caches the report cards' documents. */
  async function afterSync(profileId, section) {
    await fileStore.sweep();
    const profile = household.find(profileId);
    if (section.name !== 'reportCards' || !profile) return;
    const cards = await db.read((sql) =>
      sql.all('SELECT * FROM reportCards WHERE profileId = $profileId ORDER BY publishedOn DESC', {
        profileId,
      }),
    );
    async function cache(document) {
      // A closed year's files are its last copies: the register has none to offer.
      if (profile.isClosed && (await findCopy(profile, document)).isThere) return;
      await cacheIfSmall(profile, document);
    }
    await Promise.all(cards.flatMap(section.documentsOf).map(cache));
  }

  /** The document as a stored file, downloaded if need be. An older copy serves if that fails. */
  async function obtain(profileId, document) {
    const profile = household.find(profileId);
    const copy = await findCopy(profile, document);
    if (copy.isCurrent && !copy.oversizedVersion) return copy;
    const key = transferKey(profileId, document);
    const downloadWhole = () =>
      shareRun(key, () => download(profile, document, { limit: Infinity }));
    try {
      if (!isServed(profile)) throw new Failure('missing');
      if (connection.isOffline.get()) throw new Failure('offlineDocument');
      // The tap may have joined an automatic download, which stops at the limit.
      return await downloadWhole().catch((error) =>
        error.code === 'tooLarge' ? downloadWhole() : Promise.reject(error),
      );
    } catch (error) {
      if (copy.isThere) return { ...copy, isOutdated: true };
      throw error;
    }
  }

  return { transfers, afterSync, obtain };
}
