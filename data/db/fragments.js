// SQL that several queries share. Only names from this code are spliced in, never data.
export const inList = (column, parameter) =>
  `${column} IN (SELECT value FROM json_each($${parameter}))`;

/** Whether the user flagged the row: homework done, a mark seen, a note or communication read. */
export const isFlagged = (table) =>
  `EXISTS (SELECT 1 FROM flags WHERE flags.profileId = ${table}.profileId
    AND flags.section = '${table}' AND flags.key = ${table}.key)`;

export const withSubjectName = (table) =>
  `${table} LEFT JOIN subjects USING (profileId, subjectKey)`;
