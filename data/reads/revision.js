import { distinct } from '../../utils/lists';
import { DEFAULT_RANGE, revisionDays, studyList, studyProgress } from '../../utils/revision';
import { hasFlag } from '../db/fragments';
import { subjectMarks } from './grades';
import { HOMEWORK_TABLES, loadHomework } from './homework';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';

const OF_SUBJECT = 'profileId = $profileId AND subjectKey = $subjectKey';

/** A subject's study list in the range last chosen for it, oldest first, and its `progress`. */
export const revisionList = {
  tables: [...LESSON_TABLES, ...HOMEWORK_TABLES, 'grades', 'revisionRanges'],
  async load(sql, profileId, { subjectKey }) {
    const scope = { profileId, subjectKey };
    const [marks, [stored]] = await Promise.all([
      subjectMarks.load(sql, profileId, { subjectKey }),
      sql.column(`SELECT range FROM revisionRanges WHERE ${OF_SUBJECT}`, scope),
    ]);
    const range = stored ? JSON.parse(stored) : DEFAULT_RANGE;
    const { from, to } = revisionDays(range, marks);
    const rows = await sql.all(
      `SELECT key, date, ${hasFlag('topics', 'revised')} AS isRevised FROM topics
       WHERE ${OF_SUBJECT} AND date BETWEEN coalesce($from, '') AND coalesce($to, '~')`,
      { ...scope, from, to },
    );
    const days = distinct(rows.map((row) => row.date));
    const [{ lessons }, homework] = await Promise.all([
      loadLessonDays(sql, profileId, days, subjectKey),
      loadHomework(sql, profileId, { setOn: days, subjectKey }),
    ]);
    const topics = studyList({
      lessons,
      homework: homework.filter((item) => !item.isTest),
      revisedKeys: new Set(rows.filter((row) => row.isRevised).map((row) => row.key)),
      testDay: range.kind === 'dates' ? null : from,
    });
    return { range, from, to, marks, topics, progress: studyProgress(topics) };
  },
};
