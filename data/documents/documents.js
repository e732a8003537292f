import { MAX_AUTOMATIC_DOCUMENT_BYTES } from '../../contract/limits';
import { isServed } from '../../utils/profiles';
import { findDocument, readDocuments, sourceOf, storeDocument } from '../db/documents';
import { Failure } from '../Failure';
import { sectionNamed, SECTIONS } from '../sections';
import { createTransfers } from './transfers';

/** Report cards' documents and communications' attachments, downloaded and kept for offline use. */
export function createDocuments(parts) {
  const { db, household, fileStore, connection, timing } = parts;
  const transfers = createTransfers(parts);

  const store = (profile, document, fields) =>
    db.write((sql) => storeDocument(sql, profile.id, document, fields));

  const findCopy = (profile, document) => db.read((sql) => findDocument(sql, profile.id, document));

  /** Holds a copy against the `version` that the register has now, and records what that shows. */
  async function compare(profile, document, copy, version) {
    if (!copy.path || !version || copy.source !== sourceOf(document)) return copy;
    const isOutdated = version !== copy.version;
    if (!isOutdated) transfers.forgetFailure(profile.id, document);
    // On a full disk the copy must still open.
    if (isOutdated !== copy.isOutdated)
      await store(profile, document, { isOutdated }).catch(() => {});
    return { ...copy, isOutdated };
  }

  async function cacheIfSmall(profile, document) {
    // Some hosts refuse HEAD. The record alone then says whether the document changed.
    const { version, size } = await transfers.describe(profile, document).catch(() => ({}));
    const copy = await compare(profile, document, await findCopy(profile, document), version);
    if (copy.path && !copy.isOutdated) return;
    const oversizedVersion = `${sourceOf(document)} ${version}`;
    const isKnownOversized = version
      ? copy.oversizedVersion === oversizedVersion
      : copy.oversizedVersion?.startsWith(`${sourceOf(document)} `);
    if (isKnownOversized) return;
    try {
      const limit = MAX_AUTOMATIC_DOCUMENT_BYTES;
      if (size > limit) throw new Failure('tooLarge');
      await transfers.download(profile, document, { limit, version });
    } catch (error) {
      // Any other failure shows on the document, and the next sync tries again.
      if (error.code === 'tooLarge') await store(profile, document, { oversizedVersion });
    }
  }

  /** Deletes the files of erased records, and caches the report cards' documents. */
  async function afterSync(profileId, section) {
    await fileStore.sweep();
    const profile = household.find(profileId);
    if (!section.fetchesUnasked || !profile) return;
    const listed = await db.read((sql) => readDocuments(sql, profileId, section));
    await Promise.all(listed.map((document) => cacheIfSmall(profile, document)));
  }

  /** Downloads a document at the user's wish, whatever its size. */
  async function download(profileId, document, options) {
    const profile = household.find(profileId);
    if (!isServed(profile)) throw new Failure('missing');
    if (connection.isOffline.get()) throw new Failure('offlineDocument');
    const whole = () => transfers.download(profile, document, { ...options, limit: Infinity });
    // The tap may have joined an automatic download, which stops at the limit.
    return whole().catch((error) => (error.code === 'tooLarge' ? whole() : Promise.reject(error)));
  }

  /** What the register says of a document, or null if it does not say so at once. */
  const describeQuickly = (profile, document) =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, timing.documentCheckMs, null);
      transfers
        .describe(profile, document)
        // A host that only refuses HEAD may still have a newer file.
        .catch((error) => (error.code === 'unreadable' ? { isExact: false } : null))
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });

  /** The document as a stored file: the register's newest if it can be had, or else the copy. */
  async function obtain(profileId, document) {
    const profile = household.find(profileId);
    const stored = await findCopy(profile, document);
    if (!stored.path) return download(profileId, document);
    // A closed year's files are its last copies, whatever their addresses lead to now.
    if (!isServed(profile) || profile.isClosed || connection.isOffline.get()) return stored;
    const remote = await describeQuickly(profile, document);
    const copy = await compare(profile, document, stored, remote?.version);
    if (!remote || (remote.isExact && !copy.isOutdated)) return copy;
    return download(profileId, document, { version: remote.version, retries: false }).catch(
      (error) => (error.code === 'cancelled' ? Promise.reject(error) : copy),
    );
  }

  /** The stored copies of the documents that the register lists. */
  async function listCopies(profileId) {
    const sections = SECTIONS.filter((section) => section.documentsOf);
    const read = (sql) => Promise.all(sections.map((each) => readDocuments(sql, profileId, each)));
    return (await db.read(read)).flat().filter(({ path }) => path);
  }

  /** Whether the register could send a listed document again, as far as it may be asked. */
  const isAvailable = async (profileId, document) =>
    !sectionNamed(document.section).fetchesUnasked ||
    transfers.describe(household.find(profileId), document).then(
      () => true,
      () => false,
    );

  return { transfers, afterSync, obtain, download, listCopies, isAvailable };
}
