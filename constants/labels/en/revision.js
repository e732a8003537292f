import { metaLine } from '../../../utils/phrases.js';
import { dayAndMonth, shortDay } from './dates.js';
import { LESSONS } from './lessons.js';

export const REVISION = {
  title: 'Revise',
  range: 'What to revise',
  change: 'Change',
  changeName: 'Change what to revise',
  kinds: {
    lastTest: 'Since the last written test',
    lastMark: 'Since the newest mark of any kind',
    mark: 'From a mark that I pick',
    dates: 'Between two dates',
  },
  mark: 'Mark',
  markOption: (valueText, kind) => `${valueText} (${kind})`,
  from: 'From',
  to: 'To',
  span({ range, from, to }) {
    if (to) return `From ${shortDay(from)} to ${shortDay(to)}`;
    if (from) return `From ${shortDay(from)} on`;
    return range.kind === 'lastTest'
      ? 'The whole year, since no written test has a mark yet'
      : 'The whole year, since there is no mark yet';
  },
  progressTitle: 'Topics revised',
  progress: ({ revised, total }) => `${revised} of ${total}`,
  revised: ({ revised, total }) => `${revised} of ${total} revised`,
  lessons: (lessons) =>
    lessons
      .map(({ date, hours }) =>
        hours.length
          ? `${dayAndMonth(date)} (${LESSONS.hours(hours).toLowerCase()})`
          : dayAndMonth(date),
      )
      .join(', '),
  missed: (lesson) =>
    metaLine(LESSONS.away(lesson), dayAndMonth(lesson.date), lesson.isCaughtUp && LESSONS.caughtUp),
  homework: 'Homework set',
  bullet: (text) => `• ${text}`,
  note: (text) => `My note: ${text}`,

  empty: 'No topics in this range',
  emptyHint: 'Change it to an earlier mark, or to other dates.',
};
