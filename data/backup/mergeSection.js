import { isPlaceholder } from '../../utils/matcher';
import { isServed } from '../../utils/profiles';
import { isDueForErasing, isWithdrawn } from '../../utils/withdrawals';
import { FINGERPRINTS, readRecords, storeRecords } from '../db/records';
import { deleteRows, storeRows } from '../db/rows';
import { readSyncState, updateSyncState } from '../db/syncStates';
import { readSent } from '../records/readSent';
import { forEachInSlices } from '../slices';
import { compareCopies } from './compareCopies';
import { COLUMNS, pick } from './tables';

const COMPARED = [...FINGERPRINTS, ...COLUMNS.records];
const DOWNLOAD = ['lastSyncedAt', 'isUnused', 'skippedCount', 'skippedField'];

const isCleared = (record) => record.status === 'listed' && !record.sent && !isPlaceholder(record);

/** The sync state of the joined section. Without its ETag and hash, it is downloaded again. */
function stateAfter(own, other, { isOtherLater, canBeShown }) {
  const [early, late] = isOtherLater ? [own, other] : [other, own];
  const shown = late?.lastSyncedAt || !canBeShown ? late : early;
  return {
    ...(shown && pick(shown, DOWNLOAD)),
    ...(isOtherLater && { etag: null, hash: null }),
    firstSyncedAt: own?.firstSyncedAt ?? other.firstSyncedAt,
  };
}

/**
 * Merges a backup's copy of a section into a profile, and gives `{ own, other, joined }` for each of
 * the backup's records. `joined.key` is its key here, unless it is too long gone to be kept.
 * `settleYear` must follow.
 */
export async function mergeSection(sql, profile, theirs, now) {
  const { section } = theirs;
  const { name } = section;
  const ours = {
    state: await readSyncState(sql, profile.id, name),
    records: await readRecords(sql, profile.id, name, { withSent: true }),
  };
  const { pairs, isOtherLater } = compareCopies(ours, theirs, now);
  // A section that is still cleared in part waits for its download, if one can come.
  const canBeShown = !isServed(profile) || !pairs.some(({ joined }) => isCleared(joined));
  const state = stateAfter(ours.state, theirs.state, { isOtherLater, canBeShown });
  const isOnScreens = Boolean(state.lastSyncedAt) || !isServed(profile);
  const isErased = (record) =>
    isWithdrawn(record) && !record.isShown && isDueForErasing({ ...record, section: name }, +now);

  let lastKey = ours.state?.lastKey ?? 0;
  const changed = [];
  await forEachInSlices(pairs, ({ own, joined }) => {
    joined.isShown = Boolean(joined.sent) && (isWithdrawn(joined) ? joined.isShown : isOnScreens);
    if (own ? COMPARED.every((column) => own[column] === joined[column]) : isErased(joined)) return;
    joined.key ??= `${++lastKey}`.padStart(6, '0');
    if (joined.isShown) joined.row ??= readSent(section, JSON.parse(joined.sent)).row;
    changed.push(joined);
  });

  const shown = changed.filter((record) => record.isShown);
  const hiddenKeys = changed.filter((record) => !record.isShown).map((record) => record.key);
  await storeRecords(sql, profile.id, name, changed);
  await storeRows(sql, profile.id, section, shown);
  await deleteRows(sql, profile.id, section, hiddenKeys);
  await updateSyncState(sql, profile.id, name, { ...state, lastKey });
  return pairs.filter(({ other }) => other);
}
