// The device and a backup each have a copy of a section, as the register listed it at some moment.
// They are joined as if one phone had synced at both moments, so the later one says what is listed.
import { dayOf } from '../../utils/days';
import { ascending } from '../../utils/lists';
import { isPlaceholder, matchRecords } from '../../utils/matcher';
import { describeWithdrawal, isWholesale, judgeRests, isWithdrawn } from '../../utils/withdrawals';
import { STANDING } from '../db/records';
import { pick } from './tables';

const isCurrent = (record) => ['listed', 'unconfirmed'].includes(record.status);
const currentFirst = (records) => [...records].sort(ascending((record) => !isCurrent(record)));
const later = (a, b) => (b > a ? b : a);

/** When a copy was last true. One that was cleared since is at least as late as its last news. */
function momentOf({ state, records }) {
  if (state?.lastSyncedAt && !state.isUnused) return state.lastSyncedAt;
  const moments = records.flatMap((each) => [each.arrivedAt, each.changedAt, each.withdrawnAt]);
  return moments.reduce(later, state?.firstSyncedAt ?? '');
}

const isDownloaded = ({ state }) => Boolean(state?.lastSyncedAt && !state.isUnused);

function isBackupLater(ours, theirs, now) {
  const [own, other] = [momentOf(ours), momentOf(theirs)];
  if (!own) return Boolean(other || !ours.state?.lastSyncedAt);
  // A cleared copy would take records off the screens, and one from the future has a wrong clock.
  if ((isDownloaded(ours) && !isDownloaded(theirs)) || other > now.toISOString()) return false;
  return other > own;
}

/** The later record, with the earlier one's content if it is the same and has been cleared. */
function contentOf(late, early) {
  if (late.contentPrint !== early.contentPrint) return late;
  const row = late.row ?? (early.row && { ...early.row, id: late.id });
  const isCleared = !late.sent && early.sent;
  return { ...late, row, ...(isCleared && pick(early, ['id', 'sent', 'sentPrint'])) };
}

/** The history of this device's record, once the backup's is known to be the same record. */
function historyOf(own, other, isOtherLater, at) {
  const { revision, changedAt, previousValueText } = own;
  const arrivedAt = own.arrivedAt < other.arrivedAt ? own.arrivedAt : other.arrivedAt;
  if (own.newsPrint === other.newsPrint || isPlaceholder(own) || isPlaceholder(other)) {
    const change = pick(changedAt ? own : other, ['changedAt', 'previousValueText']);
    return { revision, arrivedAt, ...change };
  }
  if (!isOtherLater) return { revision, arrivedAt, changedAt, previousValueText };
  return {
    revision: revision + 1,
    arrivedAt,
    changedAt: other.changedAt ?? at,
    previousValueText: own.valueText === other.valueText ? null : own.valueText,
  };
}

/** The new standing of the earlier copy's records that the later one lacks. */
function judgeMissing(missing, inCommon, moment, now) {
  const lastDay = dayOf(moment ? new Date(moment) : now);
  const hasExpired = (record) => record.isExpiring && record.day < lastDay;
  const gone = missing.filter((record) => isCurrent(record) && !hasExpired(record));
  // What a register has emptied out for the summer still belongs to the year.
  const staying = inCommon.filter((each) => isCurrent(each) || isWholesale(each));
  const withdrawal = describeWithdrawal(
    gone.filter((record) => !isPlaceholder(record)),
    staying,
  );
  const withdrawn = { status: 'withdrawn', withdrawnAt: now.toISOString() };
  const rests = judgeRests(
    missing.filter(isWithdrawn).map((record) => ({ ...record, original: record })),
    staying,
  );
  return new Map([
    ...rests.map((rest) => [rest.original, pick(rest, STANDING)]),
    ...missing.filter(isCurrent).map((record) => {
      if (hasExpired(record)) return [record, { status: 'expired' }];
      return [record, { ...withdrawn, ...(!isPlaceholder(record) && withdrawal) }];
    }),
  ]);
}

/**
 * Joins two copies, each `{ state, records }`. Every record comes as `{ own, other, joined }`: as
 * the device has it, as the backup has it, and as it is to be. Only the device's have a `key`.
 */
export function compareCopies(ours, theirs, now) {
  const isOtherLater = isBackupLater(ours, theirs, now);
  const [early, late] = isOtherLater ? [ours, theirs] : [theirs, ours];
  const earlyOf = matchRecords(
    currentFirst(early.records),
    currentFirst(late.records),
    (record) => isPlaceholder(record) || isCurrent(record),
  );
  const lateOf = new Map([...earlyOf].map(([one, other]) => [other, one]));
  const missing = early.records.filter((record) => !lateOf.has(record));
  const standings = judgeMissing(missing, [...earlyOf.keys()], momentOf(late), now);
  const [otherOf, ownOf] = isOtherLater ? [lateOf, earlyOf] : [earlyOf, lateOf];

  function join(own, other) {
    const alone = !(own && other) && (own ?? other);
    if (alone) return { own, other, joined: { ...alone, ...standings.get(alone) } };
    const content = isOtherLater ? contentOf(other, own) : contentOf(own, other);
    const history = historyOf(own, other, isOtherLater, momentOf(theirs));
    return { own, other, joined: { ...content, ...history, key: own.key } };
  }
  const pairs = [
    ...ours.records.map((own) => join(own, otherOf.get(own))),
    ...theirs.records.filter((other) => !ownOf.has(other)).map((other) => join(undefined, other)),
  ];
  return { pairs, isOtherLater };
}
