import { metaLine } from './common';
import { dayAndMonth, shortDay } from './dates';
import { LESSONS } from './lessons';
import { block, blocks, bullet } from './sharedText';

const when = (lesson) =>
  metaLine(shortDay(lesson.date), LESSONS.hours(lesson.hours), lesson.away && LESSONS.away(lesson));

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

export const revisionText = (subject, revision) =>
  blocks(
    metaLine(REVISION.title, subject),
    block(
      REVISION.span(revision),
      revision.topics.map(({ lessons, topic }) => bullet(lessons.map(when).join('; '), topic)),
    ),
  );
