// A school sends each sibling a copy of a circular, under its own id and attachment addresses.
import { hasFlag, isNew } from './fragments';

/** Equal for the copies of one circular: its sender, day, title, body and attachments' names. */
export const CIRCULAR_PRINT = `(SELECT placePrint || newsPrint FROM records
  WHERE records.profileId = communications.profileId AND records.section = 'communications'
    AND records.key = communications.key)`;

/** The profiles that parents' accounts have at one school, if `$profileId` is one of them. */
const SIBLINGS = `SELECT profiles.id FROM profiles JOIN accounts ON accounts.id = accountId
  WHERE role = 'parent' AND schoolCode = (
    SELECT schoolCode FROM profiles JOIN accounts ON accounts.id = accountId
    WHERE profiles.id = $profileId AND role = 'parent')`;

const copiesWhere = (condition) =>
  `SELECT profileId, key, revision, ${CIRCULAR_PRINT} AS print FROM communications
   WHERE profileId IN siblings AND (SELECT count(*) FROM siblings) > 1 AND ${condition}`;

/** Marks as read each circular of which a parent has read a sibling's copy. */
export async function shareReadCirculars(sql, profileId) {
  const profileIds = await sql.column(
    `WITH siblings AS (${SIBLINGS}),
       unread AS MATERIALIZED (${copiesWhere(isNew('communications'))}),
       opened AS MATERIALIZED (${copiesWhere(hasFlag('communications', 'seen'))})
     INSERT INTO flags (profileId, section, key, kind, revision)
     SELECT unread.profileId, 'communications', unread.key, 'seen', unread.revision
     FROM unread JOIN opened USING (print) WHERE opened.profileId != unread.profileId
     ON CONFLICT DO UPDATE SET revision = excluded.revision
     RETURNING profileId`,
    { profileId },
  );
  for (const id of new Set(profileIds)) sql.changed(id, 'communications');
}
