import { setFlags } from './flags';
import { hasFlag, inList } from './fragments';

const keysWhere = (sql, profileId, keys, condition) =>
  sql.column(
    `SELECT key FROM topics WHERE profileId = $profileId AND ${inList('key', 'keys')} AND ${condition}`,
    { profileId, keys },
  );

const flagger = (sql, profileId) => (kind, keys, isOn) =>
  setFlags(sql, profileId, { section: 'topics', kind, keys, isOn });

/** One lesson's own tick, which "Caught up on all" no longer takes back. */
export async function setCaughtUp(sql, profileId, { keys, isOn }) {
  const flag = flagger(sql, profileId);
  await flag('caughtUp', keys, isOn);
  await flag('caughtUpWithAll', keys, false);
}

/**
 * Ticks the lessons that are left, and remembers which, so that unticking takes back only those.
 * Where each was ticked by hand, unticking clears them all.
 */
export async function setAllCaughtUp(sql, profileId, { keys, isOn }) {
  if (isOn) {
    const flag = flagger(sql, profileId);
    const left = await keysWhere(sql, profileId, keys, `NOT ${hasFlag('topics', 'caughtUp')}`);
    await flag('caughtUp', left, true);
    await flag('caughtUpWithAll', left, true);
  } else {
    const own = await keysWhere(sql, profileId, keys, hasFlag('topics', 'caughtUpWithAll'));
    await setCaughtUp(sql, profileId, { keys: own.length ? own : keys, isOn });
  }
}
