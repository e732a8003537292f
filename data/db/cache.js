import { SECTIONS } from '../sections';
import { inList } from './fragments';
import { moveFlagsToFreshKeys } from './recordKeys';

const DOWNLOADED_TABLES = [
  ...SECTIONS.map((section) => section.name),
  'subjects',
  'documents',
  'syncStates',
];

/** Deletes what the register can send again. Years and students it no longer serves stay. */
export async function clearDownloads(sql) {
  const profileIds = await sql.column(
    'SELECT id FROM profiles WHERE isListed AND NOT isPast AND NOT isClosed',
  );
  for (const profileId of profileIds) {
    for (const section of SECTIONS) await moveFlagsToFreshKeys(sql, profileId, section);
  }
  for (const table of DOWNLOADED_TABLES) {
    await sql.run(`DELETE FROM ${table} WHERE ${inList('profileId', 'profileIds')}`, {
      profileIds,
    });
  }
  for (const profileId of profileIds) sql.changed(profileId, ...DOWNLOADED_TABLES);
}
