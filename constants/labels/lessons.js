import { counted } from './common';
import { shortDay } from './dates';

const hourSpan = (hours) => (hours.length > 1 ? `${hours[0]}–${hours.at(-1)}` : `${hours[0]}`);
const hourWord = (hours) => (hours.length > 1 ? 'Hours' : 'Hour');
const hoursText = (hours) => `${hourWord(hours)} ${hourSpan(hours)}`;

export const LESSONS = {
  hours: hoursText,
  hourWord,
  hourSpan,
  hourCount: (count) => counted(count, 'hour'),
  noTopic: 'No topic recorded',
  orphan: 'This lesson is not among those downloaded from the register.',
  homeworkSet: 'Homework set',
  away: ({ away, hours, missedHours }) =>
    (away === 'probably' ? 'Probably missed' : 'Missed') +
    (missedHours.length < hours.length ? ` ${hoursText(missedHours).toLowerCase()}` : ''),
  hasNote: 'Note',
  bookmarked: 'Bookmarked',
  bookmark: 'Bookmark',
  caughtUp: 'Caught up',

  lesson: 'Lesson',
  lessonGone: 'This lesson is not in the register',
  lessonGoneHint: 'The school may have moved or deleted it.',
  myNote: 'My note',
  notePlaceholder: 'What to remember, or to ask',
  noteHint: 'Saved as you type. Never sent to the school, but anyone using this device can see it.',
  noteTooLong: (limit) =>
    `Not saved: a note holds at most ${limit.toLocaleString('en')} characters.`,
  homeworkOfDay: 'Homework set that day',
  marksOfDay: 'Marks of that day',
  previous: 'Previous lesson',
  next: 'Next lesson',
  wholeSubject: 'All lessons of this subject',

  search: 'Search lessons',
  clearSearch: 'Clear search',
  allSubjects: 'All subjects',
  narrow: 'Narrow to a subject',
  noMatches: 'No lesson matches',
  noMatchesHint: 'Try fewer or shorter words.',

  bySubject: 'By subject',
  hoursTaught: (count) => `${counted(count, 'hour')} taught`,
  noLessons: 'No lessons recorded yet',
  noLessonsHint: 'Topics appear here as teachers sign their hours.',

  saved: 'Saved',
  noneSaved: 'Nothing saved yet',
  noneSavedHint: 'Open a lesson to write a note on it or to bookmark it.',

  shareDay: (day) => `Share ${day}`,
};

export const MISSED = {
  title: 'What I missed',
  empty: 'Nothing missed',
  emptyHint: 'After an absence, its lessons and homework are listed here.',
  daysAway: (count) => `${counted(count, 'day')} absent`,
  left: (count, total) =>
    count ? `${count} of ${counted(total, 'lesson')} left` : 'All caught up',
  wholeSpell: 'Caught up on all',
  unknownHours: 'The register does not say which hours were missed.',
  seeTheDay: 'Lessons of that day',
  noneRecorded: 'No lessons are recorded for this time.',
  noneInHours: 'No recorded lesson falls in the hours missed.',
  homework: 'Homework',
  undated: 'No date of setting: it may be from this time',
  showAll: 'Show every absence',
  share: (span) => `Share catch-up list, ${span}`,
};

export const REVISION = {
  title: 'Revise',
  range: 'What to revise',
  kinds: { lastMark: 'Since last mark', mark: 'Since a mark', dates: 'Between dates' },
  mark: 'Mark',
  from: 'From',
  to: 'To',
  span({ from, to }) {
    if (!from) return 'The whole year, since there is no mark yet';
    return to ? `From ${shortDay(from)} to ${shortDay(to)}` : `From ${shortDay(from)} on`;
  },
  empty: 'No lessons in this range',
  emptyHint: 'Choose an earlier mark, or other dates.',
};
