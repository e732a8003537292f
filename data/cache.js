import { SECTION_NAMES } from '../contract/sections';
import { isServed } from '../utils/profiles';
import { clearDownloads, readDownloadedSections } from './db/cache';

/**
 * Deletes what the register confirms, in a sync made now, that it can send again. Gives the sections
 * that stayed for lack of that, which `evenUnconfirmed` deletes too. A year that is over always stays.
 */
export async function clearConfirmed(parts, { evenUnconfirmed = false } = {}) {
  const { db, household, sync, documents, fileStore } = parts;

  async function clearProfile({ id }) {
    const sections = evenUnconfirmed ? SECTION_NAMES : await sync.syncProfile(id);
    const copies = await documents.listCopies(id);
    const isReplaceable = async (copy) =>
      evenUnconfirmed || (sections.includes(copy.section) && documents.isAvailable(id, copy));
    const verdicts = await Promise.all(copies.map(isReplaceable));
    const profile = household.find(id);
    if (!profile || !isServed(profile) || profile.isClosed) return [];

    const paths = copies.filter((_, index) => verdicts[index]).map(({ path }) => path);
    // Files go first: on a full disk, the database needs their room to record it.
    await fileStore.remove(paths);
    await db.write((sql) => clearDownloads(sql, id, { sections, paths }));
    const stayed = new Set([
      ...(await db.read((sql) => readDownloadedSections(sql, id))),
      ...copies.filter((_, index) => !verdicts[index]).map(({ section }) => section),
    ]);
    return stayed.size
      ? { profileId: id, sections: SECTION_NAMES.filter((name) => stayed.has(name)) }
      : [];
  }

  const clearings = household.state.get().profiles.map(clearProfile);
  // One that fails must not report before the others have finished.
  await Promise.allSettled(clearings);
  await Promise.all([fileStore.sweep(), db.compact()]);
  return { unconfirmed: (await Promise.all(clearings)).flat() };
}
