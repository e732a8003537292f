// What the register stops listing is withdrawn. A single withdrawal is a deletion by the school.
// A wholesale one, which has a `withdrawalSize`, may be the register emptying itself for the summer.
import { distinct, groupBy } from './lists.js';

const WHOLESALE_RECORDS = 20;
const FEW_RECORDS = 5;
const KEPT_MS = 60 * 24 * 60 * 60_000;

export const SINGLE = { withdrawalSize: null, emptied: null };

/** What kind of withdrawal it is when the records `gone` go, and those `staying` stay. */
export function describeWithdrawal(gone, staying) {
  const terms = new Set(staying.map((record) => record.term));
  const emptiesTerm = gone.some(({ term }) => term && !terms.has(term));
  const emptied = !staying.length ? 'section' : emptiesTerm ? 'term' : null;
  return emptied || gone.length >= WHOLESALE_RECORDS
    ? { withdrawalSize: gone.length, emptied }
    : SINGLE;
}

export const isWithdrawn = (record) => record.status === 'withdrawn';

export const isWholesale = (record) => record.withdrawalSize !== null;

/**
 * Of the records still `withdrawn`, the rest of each wholesale withdrawal that has mostly returned.
 * Such a rest is judged anew, beside those `listed` now, so it is usually single.
 */
export function judgeRests(withdrawn, listed) {
  const sameWithdrawal = (record) => `${record.withdrawnAt} ${record.withdrawalSize}`;
  return [...groupBy(withdrawn.filter(isWholesale), sameWithdrawal).values()]
    .filter((rest) => rest.length * 2 < rest[0].withdrawalSize)
    .flatMap((rest) => {
      const withdrawal = describeWithdrawal(rest, listed);
      return rest.map((record) => ({ ...record, ...withdrawal }));
    });
}

/** Whether a withdrawn record that is not back in its year has been kept long enough. */
export function isDueForErasing(record, now) {
  const mayBeYearEnd =
    isWholesale(record) &&
    (record.withdrawalSize >= FEW_RECORDS || record.section === 'reportCards');
  return !mayBeYearEnd && now - Date.parse(record.withdrawnAt) >= KEPT_MS;
}

/** The sections that the register has emptied, and when it last did. */
export function emptyings(withdrawn) {
  const records = withdrawn.filter((record) => record.emptied === 'section');
  return {
    sections: distinct(records.map((record) => record.section)),
    lastAt: records.reduce(
      (last, { withdrawnAt }) => (withdrawnAt > last ? withdrawnAt : last),
      '',
    ),
  };
}
