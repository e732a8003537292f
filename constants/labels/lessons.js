import { counted } from './common';

const hourSpan = (hours) => (hours.length > 1 ? `${hours[0]}–${hours.at(-1)}` : `${hours[0]}`);
const hourWord = (hours) => (hours.length > 1 ? 'Hours' : 'Hour');
const hoursText = (hours) => (hours.length ? `${hourWord(hours)} ${hourSpan(hours)}` : '');

export const LESSONS = {
  hours: hoursText,
  hourWord,
  hourSpan,
  hourCount: (count) => counted(count, 'hour'),
  subjectName: ({ subject }) => subject || 'No subject',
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
