import { spellingRank } from '../../utils/folding';
import { inList } from './fragments';

const absentFrom = (section) =>
  `FROM ${section.name} WHERE profileId = $profileId AND NOT ${inList('key', 'keys')}`;

const keysOf = (rows) => rows.map((row) => row.key);

export async function wouldRemoveRows(sql, profileId, section, rows) {
  const parameters = { profileId, keys: keysOf(rows) };
  return Boolean(await sql.first(`SELECT 1 ${absentFrom(section)} LIMIT 1`, parameters));
}

/** Deletes the rows that the register no longer sends, and forgets their files. */
export async function removeAbsentRows(sql, profileId, section, rows) {
  const keys = keysOf(rows);
  if (await sql.run(`DELETE ${absentFrom(section)}`, { profileId, keys })) {
    sql.changed(profileId, section.name);
  }
  if (!section.documentsOf) return;
  const slots = rows.flatMap(section.documentsOf).map(({ recordKey, slot }) => [recordKey, slot]);
  const forgotten = await sql.run(
    `DELETE FROM documents WHERE profileId = $profileId AND section = $section
     AND (recordKey, slot) NOT IN (SELECT value ->> 0, value ->> 1 FROM json_each($slots))`,
    { profileId, section: section.name, slots },
  );
  if (forgotten) sql.changed(profileId, 'documents');
}

/** Keeps the best spelling of each subject, whichever section and order it comes in. */
async function storeSubjects(sql, profileId, rows) {
  const spellings = new Map(rows.map((row) => [row.subject, row.subjectKey]));
  const subjects = [...spellings]
    .filter(([subject]) => subject)
    .map(([subject, subjectKey]) => [subjectKey, subject, spellingRank(subject)]);
  if (!subjects.length) return;
  const changes = await sql.run(
    `INSERT INTO subjects
     SELECT $profileId, value ->> 0, value ->> 1, value ->> 2 FROM json_each($subjects) WHERE true
     ON CONFLICT DO UPDATE SET subject = excluded.subject, rank = excluded.rank
     WHERE (excluded.rank, excluded.subject) > (rank, subject)`,
    { profileId, subjects },
  );
  if (changes) sql.changed(profileId, 'subjects');
}

// Enough for a year in one statement, and few enough to pack without holding up a frame.
const ROWS_PER_STATEMENT = 2000;

/** Adds new rows and updates changed ones. An equal row is not rewritten. */
export async function storeRows(sql, profileId, section, rows) {
  const columns = ['key', 'id', ...section.columns];
  const incoming = section.columns.map((column) => `excluded.${column}`);
  let changes = 0;
  for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) {
    const batch = rows.slice(at, at + ROWS_PER_STATEMENT);
    changes += await sql.run(
      `INSERT INTO ${section.name} (profileId, ${columns})
       SELECT $profileId, ${columns.map((_, index) => `value ->> ${index}`)}
       FROM json_each($rows) WHERE true
       ON CONFLICT DO UPDATE SET (${section.columns}) = (${incoming})
       WHERE (${section.columns}) IS NOT (${incoming})`,
      { profileId, rows: batch.map((row) => columns.map((column) => row[column])) },
    );
  }
  if (changes) sql.changed(profileId, section.name);
  await storeSubjects(sql, profileId, rows);
}
