import { groupBy } from '../../utils/lists';
import { isServed } from '../../utils/profiles';
import { emptyings, isDueForErasing, isWholesale, isWithdrawn } from '../../utils/withdrawals';
import { setYearClosed } from '../db/household';
import {
  eraseRecords,
  listsRecordFrom,
  readSentRecords,
  readUnsettledRecords,
  updateRecords,
} from '../db/records';
import { deleteRows, storeRows } from '../db/rows';
import { sectionNamed } from '../sections';
import { readSent } from './readSent';

/** A register goes on listing these after it has emptied the rest. */
const LASTING_SECTIONS = ['communications', 'reportCards'];

async function isEmptiedForGood(sql, profile, withdrawn) {
  const { sections, lastAt } = emptyings(withdrawn);
  if (sections.length < 2) return false;
  // New arrivals do not reopen a year.
  if (profile.isClosed) return true;
  const except = [...sections, ...LASTING_SECTIONS];
  return !(await listsRecordFrom(sql, profile.id, { until: lastAt, except }));
}

async function show(sql, profileId, section, keys) {
  const stored = await readSentRecords(sql, profileId, section.name, keys);
  const records = stored.map((each) => ({ ...readSent(section, JSON.parse(each.sent)), ...each }));
  await storeRows(sql, profileId, section, records);
}

/** Runs `work` on the keys of each section that `records` are in. */
async function inEachSection(records, work) {
  for (const [name, own] of groupBy(records, (record) => record.section)) {
    await work(
      sectionNamed(name),
      own.map((record) => record.key),
    );
  }
}

/**
 * Brings the screens in line with what the register no longer lists. Withdrawn records leave them,
 * and are erased in time. Once the register has let go of the year, its wholesale withdrawals belong
 * to it again. Says whether the year's being closed has changed.
 */
export async function settleYear(sql, profileId) {
  const unsettled = await readUnsettledRecords(sql, profileId);
  const profile = await sql.first('SELECT * FROM profiles WHERE id = $profileId', { profileId });
  if (!profile) return false;
  const isErased = (record) =>
    isWithdrawn(record) && !record.isShown && isDueForErasing(record, Date.now());
  await inEachSection(unsettled.filter(isErased), ({ name }, keys) =>
    eraseRecords(sql, profileId, name, keys),
  );

  const kept = unsettled.filter((record) => !isErased(record));
  const isClosed = await isEmptiedForGood(sql, profile, kept.filter(isWithdrawn));
  const isLetGo = isClosed || !isServed(profile);
  // After "Clear cache" a section waits for its download: a part of it would give wrong figures.
  const belongs = (record) =>
    record.hasContent &&
    (isWithdrawn(record) ? isLetGo && isWholesale(record) : isLetGo || record.isDownloaded);
  for (const isShown of [true, false]) {
    const changing = kept.filter((each) => each.isShown !== isShown && belongs(each) === isShown);
    await inEachSection(changing, async (section, keys) => {
      await (isShown ? show : deleteRows)(sql, profileId, section, keys);
      const changes = keys.map((key) => ({ key, isShown }));
      await updateRecords(sql, profileId, section.name, ['isShown'], changes);
    });
  }
  if (isClosed === profile.isClosed) return false;
  await setYearClosed(sql, profileId, isClosed);
  return true;
}

/** After a sign-in has ended years or dropped students, and at launch. */
export async function settleEveryYear(sql) {
  for (const id of await sql.column('SELECT id FROM profiles')) await settleYear(sql, id);
}
