// Flags lie apart from the rows, so they are still there when a record goes and comes back.
import { shareReadCirculars } from './circulars';
import { inList, isNew } from './fragments';

/** The sections whose records are new until they are seen. */
export const NEWS_SECTIONS = [
  'grades',
  'homework',
  'attendance',
  'notes',
  'reportCards',
  'communications',
];

const ADD_FLAGS = 'INSERT INTO flags (profileId, section, key, kind, revision)';
const KEEP_LATEST = `ON CONFLICT DO UPDATE SET revision = excluded.revision
  WHERE excluded.revision > revision`;

/** A flag is read with its section's rows, so only that section's reads need to run again. */
async function change(sql, source, parameters) {
  if (await sql.run(source, parameters)) sql.changed(parameters.profileId, parameters.section);
}

async function changeSeen(sql, source, parameters) {
  await change(sql, source, parameters);
  if (parameters.section === 'communications') await shareReadCirculars(sql, parameters.profileId);
}

/** Sets or clears a flag: `done`, `test` or `notTest` on homework, `caughtUp` or `revised` on lessons. */
export function setFlags(sql, profileId, { section, kind, keys, isOn = true }) {
  const ofKeys = `profileId = $profileId AND section = $section AND ${inList('key', 'keys')}`;
  const source = isOn
    ? `${ADD_FLAGS} SELECT profileId, section, key, $kind, revision FROM records
       WHERE ${ofKeys} ${KEEP_LATEST}`
    : `DELETE FROM flags WHERE ${ofKeys} AND kind = $kind`;
  return change(sql, source, { profileId, section, kind, keys });
}

/** Each of `records` gives the `revision` that was on screen, so a change since then stays new. */
export const setSeen = (sql, profileId, { section, records }) =>
  changeSeen(
    sql,
    `${ADD_FLAGS} SELECT $profileId, $section, value ->> 0, 'seen', value ->> 1
     FROM json_each($seen) WHERE true ${KEEP_LATEST}`,
    { profileId, section, seen: records.map(({ key, revision }) => [key, revision]) },
  );

export function setAllSeen(sql, profileId, { section }) {
  const table = NEWS_SECTIONS.find((name) => name === section);
  return changeSeen(
    sql,
    `${ADD_FLAGS} SELECT profileId, $section, key, 'seen', revision FROM ${table}
     WHERE profileId = $profileId AND ${isNew(table)} ${KEEP_LATEST}`,
    { profileId, section },
  );
}
