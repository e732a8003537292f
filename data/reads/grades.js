import { isNew, withSubjectName } from '../db/fragments';

const NEWEST_FIRST = 'ORDER BY date DESC, key DESC';

/** Every mark, newest first. Grades, a subject's page and the list by date share this one read. */
export const allMarks = {
  tables: ['grades', 'flags', 'subjects'],
  load: (sql, profileId) =>
    sql.all(
      `SELECT key, revision, changedAt, subjectKey, subject, date, valueText, previousValueText,
         value, weight, isCounted, kind, period, comment, teacher, ${isNew('grades')} AS isNew
       FROM ${withSubjectName('grades')} WHERE profileId = $profileId ${NEWEST_FIRST}`,
      { profileId },
    ),
};

export const subjectMarks = {
  tables: allMarks.tables,
  load: (sql, profileId, { subjectKey, date }) =>
    sql.all(
      `SELECT grades.*, subject, ${isNew('grades')} AS isNew FROM ${withSubjectName('grades')}
       WHERE profileId = $profileId AND subjectKey = $subjectKey ${date ? 'AND date = $date' : ''}
       ${NEWEST_FIRST}`,
      { profileId, subjectKey, date },
    ),
};

export const subjectNames = {
  tables: ['subjects'],
  load: (sql, profileId) =>
    sql.all(
      'SELECT subjectKey, subject FROM subjects WHERE profileId = $profileId ORDER BY subjectKey',
      { profileId },
    ),
};

export const subjectTargets = {
  tables: ['targets'],
  load: (sql, profileId) =>
    sql.all('SELECT subjectKey, target, nextWeight FROM targets WHERE profileId = $profileId', {
      profileId,
    }),
};
