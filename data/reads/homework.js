import { shiftDay } from '../../utils/days';
import { hasFlag, withSubjectName } from '../db/fragments';

export const HOMEWORK_TABLES = ['homework', 'flags', 'subjects'];

export const selectHomework = (sql, condition, parameters) =>
  sql.all(
    `SELECT key, subjectKey, subject, dueOn, assignedOn, text, ${hasFlag('homework', 'done')} AS isDone
     FROM ${withSubjectName('homework')} WHERE profileId = $profileId AND ${condition}
     ORDER BY +dueOn, subjectKey, key`,
    parameters,
  );

export const homeworkWeek = {
  tables: HOMEWORK_TABLES,
  async load(sql, profileId, { monday }) {
    const nextMonday = shiftDay(monday, 7);
    const twoWeeks = await selectHomework(sql, 'dueOn BETWEEN $monday AND $last', {
      profileId,
      monday,
      last: shiftDay(monday, 13),
    });
    const items = twoWeeks.filter((item) => item.dueOn < nextMonday);
    return { monday, items, dueNextWeek: twoWeeks.length - items.length };
  },
};

/** Where the agenda of a past year opens. */
export const lastAgendaDay = {
  tables: ['homework', 'topics'],
  load: (sql, profileId) =>
    sql.first(
      `SELECT coalesce((SELECT max(date) FROM topics WHERE profileId = $profileId),
         (SELECT max(dueOn) FROM homework WHERE profileId = $profileId)) AS day`,
      { profileId },
    ),
};
