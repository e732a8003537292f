import { metaLine } from '../../../utils/phrases.js';
import { shortDay } from './dates.js';
import { counted } from './grammar.js';

export const MISSED = {
  title: (childName) => (childName ? `What ${childName} missed` : 'What I missed'),
  empty: 'Nothing missed',
  emptyHint: 'After an absence, its lessons and homework are listed here.',
  daysAway: (count) => `${counted(count, 'day')} absent`,
  left: ({ lessons, homework }) =>
    metaLine(
      lessons.left > 0 && `${lessons.left} of ${counted(lessons.total, 'lesson')} left`,
      homework.left > 0 && `${counted(homework.left, 'homework item')} to do`,
    ),
  allCaughtUp: 'All caught up',
  allListedDone: 'Nothing left of what is listed',
  contents: (lessons, tests, homework) =>
    metaLine(
      lessons > 0 && counted(lessons, 'lesson'),
      tests > 0 && counted(tests, 'test'),
      homework > 0 && counted(homework, 'homework item'),
    ),
  tickAll: 'Caught up on all lessons',
  remarks: {
    unknownHours: 'The register does not say which hours were missed.',
    dayNotOver: 'The day’s last lessons may not be recorded yet.',
    noneRecorded: 'No lessons are recorded for this time.',
    someNotRecorded: 'Some of these days have no recorded lessons.',
    noWholeLesson: 'No recorded lesson was missed for a whole hour.',
    notDownloaded: 'The lessons are not downloaded yet.',
  },
  seeTheDay: 'Lessons of that day',
  stillDue: 'Homework still due',
  tests: 'Tests missed',
  guesses: { test: 'Probably a test', day: 'Day inferred' },
  lessons: 'Lessons',
  lessonsOf: (day) => `Lessons of ${shortDay(day)}`,
  pastDue: 'Earlier homework',
  undated: 'No date of setting: it may be from this time',
  showAll: 'Show every absence',
  share: (span) => `Share catch-up list, ${span}`,
};
