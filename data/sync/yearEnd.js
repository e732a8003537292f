// Registers empty themselves in the summer. Grades and lessons together tell that from a deletion.
export const WITNESS_SECTIONS = ['grades', 'topics'];

export async function holdsBothWitnesses(sql, profileId) {
  const tests = WITNESS_SECTIONS.map(
    (table) => `EXISTS (SELECT 1 FROM ${table} WHERE profileId = $profileId)`,
  );
  return (await sql.first(`SELECT ${tests.join(' AND ')} AS hasBoth`, { profileId })).hasBoth;
}

/** 'open' as soon as either reply has records, 'closed' if both are empty, or else 'unknown'. */
export function judgeYear(witnessReplies) {
  const verdicts = witnessReplies.map((reply) =>
    reply.then(
      ({ rows }) => (rows?.length === 0 ? 'closed' : 'open'),
      () => 'unknown',
    ),
  );
  return new Promise((resolve) => {
    verdicts.forEach(async (verdict) => (await verdict) === 'open' && resolve('open'));
    Promise.all(verdicts).then((all) => resolve(all.includes('unknown') ? 'unknown' : all[0]));
  });
}
