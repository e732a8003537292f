import { parseISO } from 'date-fns/parseISO';
import { FEED_DAYS, RECENT_DAYS } from '../../config/limits';
import { eventsToJustify } from '../../utils/attendance';
import { dayOf, shiftDay } from '../../utils/days';
import { isNew, withSubjectName } from '../db/fragments';
import { ATTENDANCE_TABLES, selectEvents } from './attendance';
import { homeworkAhead } from './homework';
import { newsCounts } from './status';

/** What a parent should look at for one child, and the child's last days. It marks nothing. */
export const childDigest = {
  tables: [...newsCounts.tables, ...homeworkAhead.tables, ...ATTENDANCE_TABLES],
  async load(sql, profileId, { today }) {
    const since = shiftDay(today, 1 - RECENT_DAYS);
    const feedStart = shiftDay(today, 1 - FEED_DAYS);
    const recent = (table, columns, { from = table, start = since } = {}) =>
      sql.all(
        `SELECT '${table}' AS section, key, date, ${columns}, ${isNew(table)} AS isUnread
         FROM ${from} WHERE profileId = $profileId AND date >= $start ORDER BY date DESC, key DESC`,
        { profileId, start },
      );
    const [marks, notes, notices, events, homework] = await Promise.all([
      recent('grades', 'subjectKey, subject, valueText', { from: withSubjectName('grades') }),
      recent('notes', 'text, kind'),
      recent('communications', 'title', { start: parseISO(since).toISOString() }),
      selectEvents(sql, profileId),
      homeworkAhead.load(sql, profileId, { today, from: shiftDay(today, 1) }),
    ]);
    const communications = notices.map((each) => ({ ...each, date: dayOf(parseISO(each.date)) }));
    const unread = (items) => items.filter((item) => item.isUnread);
    return {
      toJustify: eventsToJustify(events),
      newMarks: unread(marks),
      unreadNotes: unread(notes),
      unreadCommunications: unread(communications),
      nextHomework: homework.items.filter((item) => item.dueOn && item.dueOn === homework.day),
      feed: [
        ...events.map((event) => ({ ...event, section: 'attendance' })),
        ...notes,
        ...marks,
        ...communications,
      ].filter((item) => item.date >= feedStart && item.date <= today),
    };
  },
};
