// A stored record's `status`:
// - listed: the last reply had it.
// - unconfirmed: the last reply may have had it, in a record that could not be read.
// - expired: it left a feed that lists only what is ahead, after its day.
// - withdrawn: the register no longer lists it. Only these leave the screens.
import { RECENT_DAYS } from '../../config/limits';
import { dayOf, shiftDay } from '../../utils/days';
import { ascending } from '../../utils/lists';
import { isPlaceholder, matchRecords } from '../../utils/matcher';
import { describeWithdrawal, judgeRests, SINGLE, isWithdrawn } from '../../utils/withdrawals';

const LISTED = { status: 'listed', isShown: true, withdrawnAt: null, ...SINGLE };

/** So that neither keys nor matches depend on the order of the reply. */
const inSteadyOrder = ascending(
  (record) => record.day,
  (record) => record.id.length,
  (record) => record.id,
  (record) => record.contentPrint,
);

/** A record's history after the register sent it again. Each `revision` is news until it is seen. */
function historyAfter(stored, incoming, at) {
  const { key, revision, arrivedAt, changedAt, previousValueText } = stored;
  if (isPlaceholder(stored) || stored.newsPrint === incoming.newsPrint) {
    return { key, revision, arrivedAt, changedAt, previousValueText };
  }
  const before = stored.valueText === incoming.valueText ? null : stored.valueText;
  return { key, revision: revision + 1, arrivedAt, changedAt: at, previousValueText: before };
}

function isNewAtFirst({ newAtFirst }, { day }, today) {
  return newAtFirst === 'all' || (newAtFirst === 'recent' && day >= shiftDay(today, -RECENT_DAYS));
}

const without = (field, sent) => JSON.stringify({ ...sent, id: null, [field]: null });

/** An id that the backend derives changes with the spoilt field, so the other fields tell as well. */
function mayBeAmong(unreadable) {
  const ids = new Set(unreadable.map(({ value }) => `${value?.id}`));
  const fields = [...new Set(unreadable.map(({ field }) => field))];
  const rests = new Set(unreadable.map(({ field, value }) => without(field, value)));
  return ({ id, sent }) =>
    ids.has(id) || fields.some((field) => sent && rests.has(without(field, JSON.parse(sent))));
}

/**
 * What a reply changes among a section's `stored` records: the records to write whole, as `listed`,
 * and the new standing of those that are `unlisted`. A record that is as it was is in neither.
 */
export function compareReply(section, stored, { records, unreadable }, state, now) {
  const [at, today] = [now.toISOString(), dayOf(now)];
  const hasExpired = (record) => record.isExpiring && record.day < today;
  const isCurrent = (record) => !isWithdrawn(record) && record.status !== 'expired';
  const incoming = [...records].sort(inSteadyOrder);
  const matches = matchRecords(
    [...stored].sort(ascending((record) => !isCurrent(record))),
    incoming,
    (record) => isPlaceholder(record) || (isCurrent(record) && !hasExpired(record)),
  );

  let lastKey = state?.lastKey ?? 0;
  const arrival = (record) => ({
    key: `${++lastKey}`.padStart(6, '0'),
    revision: Number(Boolean(state?.firstSyncedAt) || isNewAtFirst(section, record, today)),
    arrivedAt: at,
  });
  const listed = incoming.flatMap((record) => {
    const known = matches.get(record);
    const isAsItWas =
      known?.status === 'listed' && known.isShown && known.sentPrint === record.sentPrint;
    if (isAsItWas) return [];
    return { ...record, ...(known ? historyAfter(known, record, at) : arrival(record)), ...LISTED };
  });

  const matched = new Set(matches.values());
  const missing = stored.filter((record) => !matched.has(record));
  const mayBeUnreadable = mayBeAmong(unreadable);
  const statusOf = (record) =>
    mayBeUnreadable(record) ? 'unconfirmed' : hasExpired(record) ? 'expired' : 'withdrawn';
  const moved = missing
    .filter(isCurrent)
    .map((record) => ({ ...record, status: statusOf(record) }));
  const gone = moved.filter((record) => isWithdrawn(record) && !isPlaceholder(record));
  const staying = [...matched, ...moved].filter(isCurrent);
  const withdrawal = describeWithdrawal(gone, staying);
  const unlisted = [
    ...moved.map((record) =>
      isWithdrawn(record)
        ? { ...record, withdrawnAt: at, ...(!isPlaceholder(record) && withdrawal) }
        : record,
    ),
    ...judgeRests(missing.filter(isWithdrawn), incoming),
  ];
  return { listed, unlisted, lastKey };
}
