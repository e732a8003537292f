import { spellingKey } from './folding.js';

/** The calendar year in which `2026/27`, `a.s. 2026-2027` or `26/27` starts. Null if none shows. */
export function startYearOf(label) {
  const [, long, short] = /((?:19|20)\d\d)|\b(\d\d) ?[/–-] ?\d\d\b/.exec(label ?? '') ?? [];
  return long || short ? Number(long ?? `20${short}`) : null;
}

const yearKey = (label) => label && (startYearOf(label) ?? spellingKey(label));

/** Whether two labels, either of which may be null, name one school year. */
export const isSameYear = (label, other) => yearKey(label) === yearKey(other);

const labelOf = (startYear) => `${startYear}/${`${startYear + 1}`.slice(-2)}`;

/** The label of the school year that a day is in. One starts on 1 August. */
export const labelOfDay = (day) => labelOf(Number(day.slice(0, 4)) - (day.slice(5) < '08-01'));

/**
 * What a register's `label` means for a student's current profile: null if the year goes on, or
 * `{ schoolYear }`, the label under which the profile becomes a past year. A profile without a
 * label is placed by `middleDay`, the median day of its records, so that a stray date cannot move it.
 */
export function yearEndedBy(label, { schoolYear, isClosed, middleDay }) {
  if (label === null) return null;
  if (schoolYear !== null) return isSameYear(schoolYear, label) ? null : { schoolYear };
  const startYear = startYearOf(label);
  if (!startYear || !middleDay) return isClosed ? { schoolYear } : null;
  return middleDay < `${startYear}-08-01` ? { schoolYear: labelOf(startYear - 1) } : null;
}
