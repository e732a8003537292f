import { findServedProfile, setYearClosed } from '../db/household';
import { assignKeys } from '../db/recordKeys';
import { removeAbsentRows, storeRows, wouldRemoveRows } from '../db/records';
import { recordSuccess, recordUnchanged } from '../db/syncStates';
import { Failure } from '../Failure';
import { holdsBothWitnesses, WITNESS_SECTIONS } from './yearEnd';

export const IN_BACKGROUND = { isBackground: true };

/** A sync's transaction. It does nothing if the profile was removed or became a past year. */
export const writeIfServed = (db, profileId, work) =>
  db.write(async (sql) => {
    const profile = await findServedProfile(sql, profileId);
    return profile && work(sql, profile);
  }, IN_BACKGROUND);

/**
 * Replaces a section with its reply. One that would delete rows first waits for `yearVerdict`, and
 * deletes nothing in a closed year. Says whether the year's being closed has changed.
 */
export async function storeReply({ db, profileId, section, reply, yearVerdict }) {
  const { rows } = reply;
  const isWitness = WITNESS_SECTIONS.includes(section.name);
  if (!rows) {
    return writeIfServed(db, profileId, async (sql, profile) => {
      await recordUnchanged(sql, profileId, section.name, reply);
      // The register sends the stored grades or lessons again: another section closed the year.
      const reopens = isWitness && profile.isClosed && (await holdsBothWitnesses(sql, profileId));
      return reopens && (await setYearClosed(sql, profileId, false)) > 0;
    });
  }
  const removesRows = await db.read(async (sql) => {
    await assignKeys(sql, profileId, section, rows);
    return wouldRemoveRows(sql, profileId, section, rows);
  }, IN_BACKGROUND);
  const verdict = removesRows ? await yearVerdict() : 'open';

  return writeIfServed(db, profileId, async (sql, profile) => {
    const keepsRows = verdict === 'closed' || (verdict === 'unknown' && profile.isClosed);
    if (verdict === 'unknown' && !keepsRows && !rows.length) throw new Failure('unconfirmedEmpty');
    if (!keepsRows) await removeAbsentRows(sql, profileId, section, rows);
    await storeRows(sql, profileId, section, rows);
    // Kept rows differ from the reply, so its ETag and hash must not vouch for them.
    const vouched = keepsRows ? { ...reply, etag: null, hash: null } : reply;
    await recordSuccess(sql, profileId, section.name, vouched);
    const isDecisive = keepsRows || (isWitness && rows.length > 0);
    return isDecisive && (await setYearClosed(sql, profileId, keepsRows)) > 0;
  });
}
