// SQL that several queries share. Only names from this code are spliced in, never data.
export const inList = (column, parameter) =>
  `${column} IN (SELECT value FROM json_each($${parameter}))`;

/** These are about the record as it was then, so they lapse at its next revision. */
const LAPSING_FLAGS = ['seen', 'caughtUp', 'revised'];

/** Whether the user set a flag of this kind on the row. */
export const hasFlag = (table, kind) =>
  `EXISTS (SELECT 1 FROM flags WHERE flags.profileId = ${table}.profileId
    AND flags.section = '${table}' AND flags.key = ${table}.key AND flags.kind = '${kind}'
    ${LAPSING_FLAGS.includes(kind) ? `AND flags.revision >= ${table}.revision` : ''})`;

/** Whether the row arrived or changed, and has not been seen since. All news comes from this. */
export const isNew = (table) => `(${table}.revision > 0 AND NOT ${hasFlag(table, 'seen')})`;

export const withSubjectName = (table) =>
  `${table} LEFT JOIN subjects USING (profileId, subjectKey)`;
