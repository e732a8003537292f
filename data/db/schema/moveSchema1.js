// Schema 1 kept only what it had read from a record, so each row is written as the register would
// have sent it. Keys stay as they were, and with them the flags and documents.
import { printOf } from '../../records/readSent';
import { separateStudents } from './separateStudents';

const SUBJECT = `'subject', (SELECT subject FROM subjects
  WHERE profileId = old.profileId AND subjectKey = old.subjectKey)`;

const SENT = {
  grades: `${SUBJECT}, 'date', date, 'valueText', valueText, 'valueNumeric', value, 'kind', kind,
    'weight', iif(weight IS NULL, '?', printf('%.9f', weight)), 'period', period,
    'comment', comment, 'teacher', teacher`,
  homework: `${SUBJECT}, 'dueOn', dueOn, 'assignedOn', assignedOn, 'text', text`,
  topics: `${SUBJECT}, 'date', date, 'hour', hour, 'topic', topic, 'teacher', teacher`,
  attendance: `'date', date, 'type', type, 'hours', hours, 'justified', justified, 'justification',
    json_object('date', justifiedOn, 'reason', reason, 'justifiedBy', justifiedBy)`,
  notes: `'date', date, 'text', text, 'kind', kind, 'teacher', teacher`,
  reportCards: `'period', period, 'publishedOn', publishedOn, 'marks', json(marks),
    'documentUrl', documentUrl`,
  communications: `'date', date, 'title', title, 'sender', sender, 'body', body,
    'attachments', json(attachments)`,
};

/** Schema 1 knew news in three sections. In the others all starts as seen. */
const revisionIn = (section) => `${section} IN ('grades', 'notes', 'communications')`;
const CREATED_AT = '(SELECT createdAt FROM profiles WHERE id = old.profileId)';

const moveRows = ([section, fields]) => `
  INSERT INTO records (profileId, section, key, id, revision, arrivedAt, isShown, sent)
  SELECT profileId, '${section}', key, id, ${revisionIn(`'${section}'`)}, ${CREATED_AT}, true,
    json_object('id', id, ${fields})
  FROM ${section} AS old;`;

/** A flag without a row gets a placeholder, which the matcher gives to a record with its id. */
const MOVE_FLAGS = `
  INSERT OR IGNORE INTO records (profileId, section, key, id, revision, arrivedAt)
  SELECT profileId, section, key, substr(key, 1, length(rtrim(key, '0123456789')) - 1),
    ${revisionIn('section')}, ${CREATED_AT}
  FROM oldFlags AS old;
  INSERT INTO flags
  SELECT profileId, section, key, iif(section = 'homework', 'done', 'seen'), ${revisionIn('section')}
  FROM oldFlags;`;

/** An annotation named a day, subject and hour. It goes to each row there, or to a placeholder. */
const MOVE_ANNOTATIONS = `
  CREATE TEMP TABLE moved AS
  SELECT old.*, coalesce(topics.key, 'slot ' || old.rowid) AS key, topic
  FROM oldAnnotations AS old LEFT JOIN topics USING (profileId, date, subjectKey, hour);
  INSERT OR IGNORE INTO records (profileId, section, key, id, day, hour, revision, arrivedAt)
  SELECT profileId, 'topics', key, '', date, hour, 0, ${CREATED_AT} FROM moved AS old;
  INSERT INTO annotations
  SELECT profileId, key,
    'lesson ' || dense_rank() OVER (ORDER BY date, subjectKey, note, isBookmarked),
    date, subjectKey, subject, hour, topic, note, search, isBookmarked
  FROM moved WHERE note != '' OR isBookmarked;
  INSERT INTO flags SELECT profileId, 'topics', key, 'caughtUp', 0 FROM moved WHERE isCaughtUp;`;

/** In a closed year, a section without a hash held rows that the register no longer listed. */
const MOVE_SYNC_STATES = `
  UPDATE records SET status = 'withdrawn', withdrawnAt = kept.lastSyncedAt, emptied = 'section',
    withdrawalSize = kept.size
  FROM (
    SELECT profileId, section, lastSyncedAt, count(*) AS size
    FROM syncStates JOIN records USING (profileId, section)
    WHERE hash IS NULL AND lastSyncedAt IS NOT NULL AND isShown
      AND profileId IN (SELECT id FROM profiles WHERE isClosed)
    GROUP BY profileId, section) AS kept
  WHERE records.profileId = kept.profileId AND records.section = kept.section AND isShown;
  -- Records that were left out arrive as in a first download, so that the upgrade is no news.
  UPDATE syncStates SET errorCode = NULL, firstSyncedAt = iif(skippedCount, NULL, lastSyncedAt);`;

export async function moveSchema1(sql) {
  await sql.exec(`
    INSERT INTO students (id, schoolCode, remoteStudentId, position, nickname, colour, photoPath)
    SELECT * FROM oldStudents;
    ${Object.entries(SENT).map(moveRows).join('')}
    ${MOVE_FLAGS} ${MOVE_ANNOTATIONS} ${MOVE_SYNC_STATES}`);
  const slots = await sql.all(`SELECT * FROM moved WHERE key LIKE 'slot %' AND key NOT LIKE '%#%'`);
  for (const { profileId, key, subjectKey, date } of slots) {
    await sql.run(
      `UPDATE records SET placePrint = $placePrint
       WHERE profileId = $profileId AND section = 'topics' AND key = $key`,
      { profileId, key, placePrint: printOf([subjectKey, date]) },
    );
  }
  await sql.exec('DROP TABLE moved');
  await separateStudents(sql);
}
