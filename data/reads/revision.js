import { revisionDays } from '../../utils/revision';
import { subjectMarks } from './grades';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';

const OF_SUBJECT = 'profileId = $profileId AND subjectKey = $subjectKey';

/** A subject's lessons in the range last chosen for it, oldest first. `limit` counts days. */
export const revisionList = {
  tables: [...LESSON_TABLES, 'grades', 'revisionRanges'],
  async load(sql, profileId, { subjectKey, limit }) {
    const scope = { profileId, subjectKey, limit };
    const [marks, [stored]] = await Promise.all([
      subjectMarks.load(sql, profileId, { subjectKey }),
      sql.column(`SELECT range FROM revisionRanges WHERE ${OF_SUBJECT}`, scope),
    ]);
    const range = stored ? JSON.parse(stored) : { kind: 'lastMark' };
    const { from, to } = revisionDays(range, marks);
    const days = await sql.column(
      `SELECT DISTINCT date FROM topics WHERE ${OF_SUBJECT}
       AND date BETWEEN coalesce($from, '') AND coalesce($to, '~') ORDER BY date LIMIT $limit`,
      { ...scope, from, to },
    );
    const { lessons } = await loadLessonDays(sql, profileId, days, subjectKey);
    return { range, from, to, marks, lessons, hasMore: days.length === limit };
  },
};
