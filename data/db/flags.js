import { inList } from './fragments';

/** Flags live apart from the rows, so they are still there when a row goes and comes back. */
export async function setFlags(sql, profileId, { section, keys, isOn = true }) {
  const statement = isOn
    ? `INSERT OR IGNORE INTO flags SELECT $profileId, $section, value FROM json_each($keys)`
    : `DELETE FROM flags WHERE profileId = $profileId AND section = $section
       AND ${inList('key', 'keys')}`;
  if (await sql.run(statement, { profileId, section, keys })) {
    sql.changed(profileId, `${section}.flags`);
  }
}

/** The sections whose items are new or unread until they are flagged. */
export const READABLE_SECTIONS = ['grades', 'notes', 'communications'];

export async function markAllRead(sql, profileId, { section }) {
  const table = READABLE_SECTIONS.find((name) => name === section);
  await sql.run(
    `INSERT OR IGNORE INTO flags
     SELECT profileId, $section, key FROM ${table} WHERE profileId = $profileId`,
    { profileId, section },
  );
  sql.changed(profileId, `${section}.flags`);
}
