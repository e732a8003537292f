import { randomUUID } from 'expo-crypto';
import { yearsOf } from '../../utils/profiles';
import { isSameYear, labelOfDay, startYearOf } from '../../utils/schoolYears';
import { readMiddleDay } from '../db/enrolment';
import { COLUMNS, pick } from './tables';

function middleDayOf({ sections }) {
  const days = sections.flatMap(({ records }) => records.map(({ day }) => day)).filter(Boolean);
  return days.sort()[Math.floor((days.length - 1) / 2)] ?? null;
}

/** A year that the register gave no label has the `label` of its records' middle day, if it has any. */
const labelled = (year, middleDay) => ({
  ...year,
  label: year.schoolYear ?? (middleDay ? labelOfDay(middleDay) : null),
});

function findSameYear(years, year) {
  const canBeTold = (own) => startYearOf(own.label) && startYearOf(year.label);
  const isSame = (own) =>
    (own.schoolYear && year.schoolYear) || canBeTold(own)
      ? isSameYear(own.label, year.label)
      : !own.isPast && !year.isPast;
  const isItself = (own) =>
    own.createdAt === year.createdAt && (!own.schoolYear || !year.schoolYear || isSame(own));
  return years.find(isItself) ?? years.find(isSame);
}

const update = (sql, id, fields) =>
  sql.run(
    `UPDATE profiles SET ${Object.keys(fields).map((name) => `${name} = $${name}`)} WHERE id = $id`,
    { ...fields, id },
  );

async function fillIn(sql, own, year) {
  const optional = ['className', 'schoolName', 'schoolYear', 'period'];
  await update(sql, own.id, {
    ...Object.fromEntries(optional.map((name) => [name, own[name] ?? year[name]])),
    createdAt: own.createdAt < year.createdAt ? own.createdAt : year.createdAt,
    isClosed: own.isClosed || year.isClosed,
  });
  return own;
}

/**
 * Gives the profile that a backup's year belongs in, which is added if the device has none.
 * Of `all` profiles, those `taken` belong to other years of the backup.
 */
export async function placeYear(sql, { all, taken }, { account, studentId }, backupYear) {
  const years = [];
  for (const own of yearsOf(all, { accountId: account.id, studentId })) {
    years.push(labelled(own, own.schoolYear === null && (await readMiddleDay(sql, own.id))));
  }
  const year = labelled(backupYear, backupYear.schoolYear === null && middleDayOf(backupYear));
  const free = years.filter(({ id }) => !taken.has(id));
  const same = findSameYear(free, year);
  if (same) return fillIn(sql, same, year);

  // While an account is signed in, its sign-in has said who is on it and in which year.
  const isSignedIn = !account.lastAuthError;
  const current = years.find(({ isPast }) => !isPast);
  const followsCurrent =
    current && startYearOf(year.label) > (startYearOf(current.label) ?? Infinity);
  const isPast = year.isPast || (Boolean(current) && (isSignedIn || !followsCurrent));
  if (current && !isPast)
    await update(sql, current.id, { isPast: true, schoolYear: current.label });
  const profile = {
    ...pick(year, COLUMNS.profiles),
    id: randomUUID(),
    accountId: account.id,
    studentId,
    isPast,
    isListed: year.isListed && (isPast || !isSignedIn),
    schoolYear: isPast && !year.isPast ? year.label : year.schoolYear,
  };
  const columns = Object.keys(profile);
  await sql.run(
    `INSERT INTO profiles (${columns}) VALUES (${columns.map((name) => `$${name}`)})`,
    profile,
  );
  return profile;
}
