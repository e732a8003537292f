import { spellingKey } from './folding.js';
import { distinct, groupBy } from './lists.js';
import { mentionsTest } from './schoolTests.js';
import { titleOf } from './topicTitles.js';

export const DEFAULT_RANGE = { kind: 'lastTest' };

/**
 * The first and last day to revise, null where open. A range's `kind` is `lastTest`, `lastMark`,
 * `mark` with `from`, or `dates` with `from` and `to`; `marks` come newest first.
 * A mark's own day is in: that lesson may have gone on to something new.
 */
export function revisionDays({ kind, from, to }, marks) {
  const since = (mark) => ({ from: mark?.date ?? null, to: null });
  if (kind === 'lastTest') return since(marks.find((mark) => mark.kind === 'written'));
  if (kind === 'lastMark') return since(marks[0]);
  if (kind === 'mark') return { from, to: null };
  return from <= to ? { from, to } : { from: to, to: from };
}

const topicKey = (lesson) => spellingKey(titleOf(lesson.topic));

/**
 * One item for each topic of `lessons`, which come oldest first. `revisedKeys` is a Set of the rows
 * that were ticked, so a topic that is taught again is to revise again. The lesson of `testDay` in
 * which that test was sat is nothing to revise.
 */
export function studyList({ lessons, homework, revisedKeys, testDay }) {
  const taught = lessons.filter(
    ({ topic, date }) => topic && !(date === testDay && mentionsTest(topic)),
  );
  // Homework names a day and no lesson, so it goes with the day's last topic.
  const lastOfDay = new Map(taught.map((lesson) => [lesson.date, lesson]));
  return [...groupBy(taught, topicKey).values()].map((own) => {
    const keys = own.flatMap((lesson) => lesson.keys);
    return {
      key: keys[0],
      keys,
      topic: titleOf(own[0].topic),
      lessons: own,
      homework: homework.filter((item) => own.includes(lastOfDay.get(item.assignedOn))),
      notes: distinct(own.map((lesson) => lesson.note)),
      isRevised: keys.every((key) => revisedKeys.has(key)),
    };
  });
}

export const studyProgress = (topics) => ({
  revised: topics.filter((topic) => topic.isRevised).length,
  total: topics.length,
});
