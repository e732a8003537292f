import { groupBy } from './lists.js';
import { yearsOf } from './profiles.js';

/**
 * What goes when the user removes an account, `{ accountId }`, or a profile, `{ profileId }`. A past
 * year goes alone, and a student who left with every year seen through that account.
 */
export function scopeOfRemoval(all, { accountId, profileId }) {
  const named = all.find((profile) => profile.id === profileId);
  let profiles = [];
  if (accountId) profiles = all.filter((profile) => profile.accountId === accountId);
  else if (named?.isPast) profiles = [named];
  else if (named && !named.isListed) profiles = yearsOf(all, named);

  const left = all.filter((profile) => !profiles.includes(profile));
  const owner = accountId ?? profiles[0]?.accountId;
  return {
    profiles,
    students: [...groupBy(profiles, (profile) => profile.studentId)].map(([studentId, years]) => ({
      studentId,
      years: yearsOf(years, years[0]),
      staysOnDevice: left.some((profile) => profile.studentId === studentId),
    })),
    // An account goes with its last student: no screen would be left to remove it from.
    accountId: left.some((profile) => profile.accountId === owner) ? undefined : owner,
  };
}
