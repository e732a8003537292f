// Which stored account or student a sign-in means. `profiles` are the household's.
import { spellingKey } from './folding.js';

const nameKey = (name) => spellingKey(name).split(' ').sort().join(' ');

/** Whatever their case, accents or order of words. */
export const isSameName = (name, other) => nameKey(name) === nameKey(other);

const isOfStudent = (profile, { remoteStudentId, name }) =>
  profile.remoteStudentId === remoteStudentId && isSameName(profile.studentName, name);

/** The accounts that these codes may mean, the exact spelling first. */
export function accountsLike(accounts, { schoolCode, role, userCode }) {
  const isExact = (account) => account.userCode === userCode;
  return accounts
    .filter((account) => account.schoolCode === schoolCode && account.role === role)
    .filter((account) => account.userCode.toLowerCase() === userCode.toLowerCase())
    .sort((account, other) => isExact(other) - isExact(account));
}

/** Some platforms ignore the case of a user code. Seeing the same student shows that this one does. */
export function findSameAccount({ accounts, profiles }, codes, students) {
  const seesSameStudent = ({ id }) =>
    profiles.some(
      (profile) =>
        profile.accountId === id && students.some((student) => isOfStudent(profile, student)),
    );
  return accountsLike(accounts, codes).find(
    (account) => account.userCode === codes.userCode || seesSameStudent(account),
  );
}

/**
 * The id of the stored student, if there is one. Within an account the register's id is enough.
 * Across a school's accounts the name must agree too: some registers number each family from 1.
 */
export function findSameStudentId(profiles, account, student) {
  const own = profiles.find(
    ({ accountId, remoteStudentId }) =>
      accountId === account.id && remoteStudentId === student.remoteStudentId,
  );
  const isSeenElsewhere = (profile) =>
    profile.account.schoolCode === account.schoolCode && isOfStudent(profile, student);
  return (own ?? profiles.find(isSeenElsewhere))?.studentId;
}
