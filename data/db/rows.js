// The sections' own tables, which hold a row for each record that is on the screens.
import { spellingRank } from '../../utils/folding';
import { ordinaryName } from '../../utils/subjectNames';
import { copyLessonsToAnnotations } from './annotations';
import { itemValues, runInBatches } from './batches';
import { inList } from './fragments';

/** Keeps the best spelling of each subject, whichever section and order it comes in. */
async function storeSubjects(sql, profileId, rows) {
  const spellings = new Map(rows.map((row) => [row.subject, row.subjectKey]));
  const subjects = [...spellings]
    .filter(([subject]) => subject)
    .map(([subject, subjectKey]) => [subjectKey, ordinaryName(subject), spellingRank(subject)]);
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

/** Adds or updates the row of each record. An equal row is not rewritten. */
export async function storeRows(sql, profileId, section, records) {
  const own = ['key', ...section.history];
  const items = records.map((record) => {
    const item = { ...record.row };
    for (const column of own) item[column] = record[column];
    return item;
  });
  const changeable = ['id', ...section.history, ...section.columns];
  const columns = ['key', ...changeable];
  const incoming = changeable.map((column) => `excluded.${column}`);
  const source = `INSERT INTO ${section.name} (profileId, ${columns})
    SELECT $profileId, ${itemValues(columns)} FROM json_each($items) AS item WHERE true
    ON CONFLICT DO UPDATE SET (${changeable}) = (${incoming})
    WHERE (${changeable}) IS NOT (${incoming})`;
  const changes = await runInBatches(sql, source, { profileId, columns, items });
  await storeSubjects(sql, profileId, items);
  if (!changes) return;
  sql.changed(profileId, section.name);
  if (section.name === 'topics') await copyLessonsToAnnotations(sql, profileId);
}

export async function deleteRows(sql, profileId, { name }, keys) {
  await sql.run(`DELETE FROM ${name} WHERE profileId = $profileId AND ${inList('key', 'keys')}`, {
    profileId,
    keys,
  });
  sql.changed(profileId, name);
}
