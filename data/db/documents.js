const ONE_DOCUMENT = `profileId = $profileId AND section = $section AND recordKey = $recordKey
  AND slot = $slot`;

/** Changes when the record points at another document. */
export const sourceOf = ({ url, revision }) => `${revision} ${url}`;

export const findDocument = (sql, profileId, document) =>
  sql.first(`SELECT * FROM documents WHERE ${ONE_DOCUMENT}`, { profileId, ...document });

/** Stores `fields` of a document, unless its record went during the download. Says if it did. */
export async function storeDocument(sql, profileId, document, fields) {
  const columns = Object.keys(fields);
  const changes = await sql.run(
    `INSERT INTO documents (profileId, section, recordKey, slot, ${columns})
     SELECT profileId, $section, key, $slot, ${columns.map((column) => `$${column}`)}
     FROM ${document.section} WHERE profileId = $profileId AND key = $recordKey
     ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`)}`,
    { profileId, ...document, ...fields },
  );
  sql.changed(profileId, 'documents');
  return changes > 0;
}

export const readFilePaths = (sql) =>
  sql.column(
    `SELECT path FROM documents WHERE path IS NOT NULL
     UNION ALL SELECT photoPath FROM students WHERE photoPath IS NOT NULL`,
  );
