export const readSyncStates = (sql, profileId) =>
  sql.all('SELECT * FROM syncStates WHERE profileId = $profileId', { profileId });

export const readSyncState = (sql, profileId, section) =>
  sql.first('SELECT * FROM syncStates WHERE profileId = $profileId AND section = $section', {
    profileId,
    section,
  });

export async function updateSyncState(sql, profileId, section, fields) {
  const columns = Object.keys(fields);
  await sql.run(
    `INSERT INTO syncStates (profileId, section, ${columns})
     VALUES ($profileId, $section, ${columns.map((column) => `$${column}`)})
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`)}`,
    { profileId, section, ...fields },
  );
  sql.changed(profileId, 'syncStates');
}
