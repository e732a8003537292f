import { ascending, groupBy } from '../../utils/lists';
import { setFlags } from './flags';
import { inList, isFlagged } from './fragments';

const keyOf = (id, counter) => `${id}#${counter}`;

const contentOf = ({ columns }, row) =>
  JSON.stringify(columns.filter((column) => column !== 'search').map((column) => row[column]));

const byContent = (section) => ascending((row) => contentOf(section, row));

/** The stored rows whose id is shared, has been, or is among `sharedIds`. */
const selectTwins = (sql, profileId, { name }, sharedIds) =>
  sql.all(
    `SELECT *, ${isFlagged(name)} AS isFlagged FROM ${name}
     WHERE profileId = $profileId AND (${inList('id', 'sharedIds')}
       OR id IN (SELECT id FROM ${name} WHERE profileId = $profileId AND key NOT LIKE '%#0'))`,
    { profileId, sharedIds },
  );

/**
 * Gives each row its key: the id and a counter. Where records share an id, one that is stored
 * already keeps its key, so a tick never moves to its twin.
 */
export async function assignKeys(sql, profileId, section, rows) {
  const byId = groupBy(rows, (row) => row.id);
  const sharedIds = [...byId.keys()].filter((id) => byId.get(id).length > 1);
  const stored = await selectTwins(sql, profileId, section, sharedIds);
  const storedByContent = groupBy(stored, (row) => row.id + contentOf(section, row));
  const storedById = groupBy(stored, (row) => row.id);
  for (const [id, twins] of byId) {
    const kept = new Set();
    for (const row of storedById.has(id) ? twins : []) {
      const equal = storedByContent.get(id + contentOf(section, row))?.pop();
      if (equal) kept.add((row.key = equal.key));
    }
    const unkeyed = twins.filter((row) => !row.key);
    // An edited record takes a key in use, and not that of a twin which went earlier.
    const vacated = (storedById.get(id) ?? [])
      .map(({ key }) => key)
      .filter((key) => !kept.has(key));
    vacated.sort();
    let counter = 0;
    for (const row of unkeyed.sort(byContent(section))) {
      while (kept.has(keyOf(id, counter))) counter++;
      kept.add((row.key = vacated.shift() ?? keyOf(id, counter)));
    }
  }
}

/**
 * Twins that came at different times are numbered in another order by a fresh download. So before
 * their rows are cleared, their flags move to the keys that they will get.
 */
export async function moveFlagsToFreshKeys(sql, profileId, section) {
  const stored = await selectTwins(sql, profileId, section, []);
  const moves = [...groupBy(stored, (row) => row.id)].flatMap(([id, twins]) =>
    twins.sort(byContent(section)).map((row, counter) => ({ ...row, fresh: keyOf(id, counter) })),
  );
  const flag = (keys, isOn) => setFlags(sql, profileId, { section: section.name, keys, isOn });
  if (!moves.length) return;
  await flag(
    moves.flatMap(({ key, fresh }) => [key, fresh]),
    false,
  );
  await flag(
    moves.filter((row) => row.isFlagged).map((row) => row.fresh),
    true,
  );
}
