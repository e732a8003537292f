import { descending, groupBy } from './lists.js';

export const displayName = (profile) => profile.nickname ?? profile.studentName;

export const initialsOf = (name) => {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map((word) => [...word][0]?.toUpperCase() ?? '').join('');
};

export const currentProfiles = (profiles) => profiles.filter((profile) => !profile.isPast);

/** Whether the register still serves this year of this student. */
export const isServed = (profile) => !profile.isPast && profile.isListed;

export const canSync = (profile) => isServed(profile) && !profile.account.lastAuthError;

/** The years of one student through one account, the current one first. */
export const yearsOf = (profiles, { accountId, studentId }) =>
  profiles
    .filter((profile) => profile.accountId === accountId && profile.studentId === studentId)
    .sort(
      descending(
        (profile) => !profile.isPast,
        (profile) => profile.createdAt,
      ),
    );

export const isParentsView = (profile) => profile.account.role === 'parent';

/**
 * Each child once, in the user's order. A parent's view is kept even while it cannot sync, since a
 * student's own account holds what the student wrote.
 */
export const familyOf = (profiles) =>
  [...groupBy(currentProfiles(profiles), (profile) => profile.studentId).values()].map(
    (views) => views.sort(descending(isParentsView, canSync, isServed))[0],
  );

export const hasParent = (profiles) => profiles.some(isParentsView);

export const hasFamily = (profiles) => hasParent(profiles) || familyOf(profiles).length > 1;

/** Whether another account of the same role sees this student, so that only a code tells them apart. */
export const hasLookalike = (profiles, { id, studentId, account }) =>
  currentProfiles(profiles).some(
    (other) =>
      other.id !== id && other.studentId === studentId && other.account.role === account.role,
  );

export const activeProfileOf = (profiles, activeId) =>
  profiles.find((profile) => profile.id === activeId) ??
  profiles.find(isServed) ??
  currentProfiles(profiles)[0] ??
  profiles[0] ??
  null;

export const profilesOfAccount = (profiles, account) =>
  currentProfiles(profiles).filter((profile) => profile.accountId === account.id);

export const schoolOf = (profiles, account) =>
  profilesOfAccount(profiles, account)[0]?.schoolName ?? account.schoolCode;
