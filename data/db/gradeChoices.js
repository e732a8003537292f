export async function saveTarget(sql, profileId, { subjectKey, target, nextWeight }) {
  await sql.run(
    `INSERT OR REPLACE INTO targets (profileId, subjectKey, target, nextWeight)
     VALUES ($profileId, $subjectKey, $target, $nextWeight)`,
    { profileId, subjectKey, target, nextWeight },
  );
  sql.changed(profileId, 'targets');
}

export const savePeriod = (sql, profileId, period) =>
  sql.run('UPDATE profiles SET period = $period WHERE id = $profileId', { profileId, period });
