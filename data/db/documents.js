import { files } from '../device/files';

const ONE_DOCUMENT = `profileId = $profileId AND section = $section AND recordKey = $recordKey
  AND slot = $slot`;

/** Changes when the record points at another document. */
export const sourceOf = ({ url, revision }) => `${revision} ${url}`;

/**
 * What is stored of a document: a `path` only if its file is there. That copy `isOutdated` once the
 * register is known to have another.
 */
export async function findDocument(sql, profileId, document) {
  const stored = await sql.first(`SELECT * FROM documents WHERE ${ONE_DOCUMENT}`, {
    profileId,
    ...document,
  });
  if (!stored?.path || !(await files.exists(stored.path))) {
    return { ...stored, path: null, isOutdated: false };
  }
  return { ...stored, isOutdated: stored.isOutdated || stored.source !== sourceOf(document) };
}

/** The documents that a section lists, newest first, each with the `path` of its copy if it has one. */
export async function readDocuments(sql, profileId, section) {
  const scope = { profileId, section: section.name };
  const [rows, stored] = await Promise.all([
    sql.all(
      `SELECT ${section.name}.* FROM ${section.name} JOIN records USING (profileId, key)
       WHERE profileId = $profileId AND section = $section AND status = 'listed' ORDER BY day DESC`,
      scope,
    ),
    sql.all('SELECT * FROM documents WHERE profileId = $profileId AND section = $section', scope),
  ]);
  const nameOf = ({ recordKey, slot }) => `${recordKey} ${slot}`;
  const paths = new Map(stored.map((copy) => [nameOf(copy), copy.path]));
  return rows
    .flatMap(section.documentsOf)
    .map((document) => ({ ...document, path: paths.get(nameOf(document)) }));
}

/** Stores `fields` of a document, unless its record was erased during the download. Says if it did. */
export async function storeDocument(sql, profileId, document, fields) {
  const columns = Object.keys(fields);
  const changes = await sql.run(
    `INSERT INTO documents (profileId, section, recordKey, slot, ${columns})
     SELECT profileId, section, key, $slot, ${columns.map((column) => `$${column}`)}
     FROM records WHERE profileId = $profileId AND section = $section AND key = $recordKey
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`)}`,
    { profileId, ...document, ...fields },
  );
  sql.changed(profileId, 'documents');
  return changes > 0;
}

export const readFilePaths = (sql) =>
  sql.column(
    `SELECT path FROM documents WHERE path IS NOT NULL
     UNION ALL SELECT photoPath FROM students WHERE photoPath IS NOT NULL
     UNION ALL SELECT photoPath FROM parent WHERE photoPath IS NOT NULL`,
  );
