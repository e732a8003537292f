// A lesson's note and bookmark are stored on each of its rows, under one `groupId`. So they follow
// the rows through merges and splits, and with their copy of the lesson they outlive them.
import { randomUUID } from 'expo-crypto';
import { searchableText } from '../../utils/search';
import { inList, withSubjectName } from './fragments';

const LESSON = 'date, subjectKey, subject, hour, topic';
const OF_KEYS = `profileId = $profileId AND ${inList('key', 'keys')}`;

/** Sets the `note` or `isBookmarked` of the lesson whose rows have these `keys`. */
export async function annotate(sql, profileId, { keys, ...change }) {
  if ('note' in change) change.search = searchableText([change.note]);
  const columns = ['note', 'search', 'isBookmarked'].filter((column) => column in change);
  const groupId = randomUUID();
  await sql.run(
    `INSERT OR IGNORE INTO annotations (profileId, key, groupId, ${LESSON})
     SELECT profileId, key, $groupId, ${LESSON} FROM ${withSubjectName('topics')} WHERE ${OF_KEYS}`,
    { profileId, keys, groupId },
  );
  // An hour that the lesson has lost takes the change too, or its return would bring an old note.
  await sql.run(
    `UPDATE annotations SET groupId = $groupId, ${columns.map((name) => `${name} = $${name}`)}
     WHERE ${OF_KEYS} OR profileId = $profileId
       AND groupId IN (SELECT groupId FROM annotations WHERE ${OF_KEYS})
       AND NOT EXISTS (SELECT 1 FROM topics WHERE profileId = $profileId AND key = annotations.key)`,
    { profileId, keys, groupId, ...change },
  );
  // This lesson's own empty rows wait for the next change: they may be all that is left of it, and
  // its page is still open to type in.
  await sql.run(
    `DELETE FROM annotations WHERE profileId = $profileId AND note = '' AND NOT isBookmarked
     AND groupId != $groupId`,
    { profileId, groupId },
  );
  sql.changed(profileId, 'annotations');
}

export const copyLessonsToAnnotations = (sql, profileId) =>
  sql.run(
    `UPDATE annotations SET (${LESSON}) = (
       SELECT ${LESSON} FROM ${withSubjectName('topics')}
       WHERE profileId = $profileId AND key = annotations.key)
     WHERE profileId = $profileId
     AND EXISTS (SELECT 1 FROM topics WHERE profileId = $profileId AND key = annotations.key)`,
    { profileId },
  );

export async function rememberRevisionRange(sql, profileId, { subjectKey, range }) {
  await sql.run('INSERT OR REPLACE INTO revisionRanges VALUES ($profileId, $subjectKey, $range)', {
    profileId,
    subjectKey,
    range: JSON.stringify(range),
  });
  sql.changed(profileId, 'revisionRanges');
}
