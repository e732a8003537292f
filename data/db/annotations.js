import { searchableText } from '../../utils/search';

const CHANGEABLE = ['note', 'search', 'isBookmarked', 'isCaughtUp'];

/** Sets a `note`, `isBookmarked` or `isCaughtUp` on every hour of the lessons. */
export async function annotate(sql, profileId, { lessons, ...change }) {
  if ('note' in change) change.search = searchableText([change.note]);
  const columns = CHANGEABLE.filter((column) => column in change);
  const slots = lessons.flatMap(({ date, subjectKey, subject, hours }) =>
    hours.map((hour) => [date, subjectKey, hour, subject]),
  );
  await sql.run(
    `INSERT INTO annotations (profileId, date, subjectKey, hour, subject, ${columns})
     SELECT $profileId, value ->> 0, value ->> 1, value ->> 2, value ->> 3,
       ${columns.map((column) => `$${column}`)}
     FROM json_each($slots) WHERE true
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`)}`,
    { profileId, slots, ...change },
  );
  await sql.run(
    `DELETE FROM annotations
     WHERE profileId = $profileId AND note = '' AND NOT isBookmarked AND NOT isCaughtUp`,
    { profileId },
  );
  sql.changed(profileId, 'annotations');
}

export async function rememberRevisionRange(sql, profileId, { subjectKey, range }) {
  await sql.run('INSERT OR REPLACE INTO revisionRanges VALUES ($profileId, $subjectKey, $range)', {
    profileId,
    subjectKey,
    range: JSON.stringify(range),
  });
  sql.changed(profileId, 'revisionRanges');
}
