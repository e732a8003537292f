import { roundedAverageOf } from './averages.js';
import { markValue } from './marks.js';

const FEWEST = 3;
const MOST = 5;

/** A mark that the school has just changed was there before, with its old value. */
const beforeTheNews = (mark) =>
  mark.isNew && mark.previousValueText
    ? [{ ...mark, value: markValue(mark.previousValueText) }]
    : [];

/**
 * The latest few of `marks`, which come newest first, with the new ones ahead. Each has its
 * subject's average `before` and `after` it. They are undone in the order shown, so that a
 * subject's first one ends at today's average even if it was entered weeks late.
 */
export function latestMarks(marks, method) {
  const fresh = marks.filter((mark) => mark.isNew);
  const count = Math.min(Math.max(fresh.length, FEWEST), MOST);
  const latest = [...fresh, ...marks.filter((mark) => !mark.isNew)].slice(0, count);
  const remaining = new Map();
  return latest.map((mark) => {
    const { subjectKey } = mark;
    const own = remaining.get(subjectKey) ?? marks.filter((each) => each.subjectKey === subjectKey);
    const earlier = [...own.filter((each) => each !== mark), ...beforeTheNews(mark)];
    remaining.set(subjectKey, earlier);
    return {
      mark,
      before: roundedAverageOf(earlier, method),
      after: roundedAverageOf(own, method),
    };
  });
}
