import { isNew, withSubjectName } from '../db/fragments';

const NEWEST_FIRST = 'ORDER BY date DESC, key DESC';

/** What the averages need of every mark, newest first. */
export const allMarks = {
  tables: ['grades', 'flags', 'subjects'],
  load: (sql, profileId) =>
    sql.all(
      `SELECT subjectKey, subject, valueText, value, weight, isCounted, period, ${isNew('grades')} AS isNew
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
