import { counted } from './grammar.js';

const hourSpan = (hours) => (hours.length > 1 ? `${hours[0]}–${hours.at(-1)}` : `${hours[0]}`);
const hourWord = (hours) => (hours.length > 1 ? 'Hours' : 'Hour');
const hoursText = (hours) => (hours.length ? `${hourWord(hours)} ${hourSpan(hours)}` : '');

/** Lessons are counted only where the register gives no hours. */
const totalText = ({ hours, lessonsWithoutHour }) =>
  [hours && counted(hours, 'hour'), lessonsWithoutHour && counted(lessonsWithoutHour, 'lesson')]
    .filter(Boolean)
    .join(' and ');

const NO_SUBJECT = 'No subject';

export const LESSONS = {
  hours: hoursText,
  hourWord,
  hourSpan,
  total: totalText,
  subjectName: ({ subject }) => subject || NO_SUBJECT,
  noSubject: NO_SUBJECT,
  noTopic: 'No topic recorded',
  deleted: 'No longer in the register',
  notDownloaded: 'Not downloaded',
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
  ownNote: (note) => `My note: ${note}`,
  notePlaceholder: 'What to remember, or to ask',
  noteHint: 'Saved as you type. Never sent to the school, but anyone using this device can see it.',
  noteTooLong: (limit) =>
    `Not saved: a note holds at most ${limit.toLocaleString('en')} characters.`,
  leaveNoteTitle: 'Leave without saving your note?',
  leaveNoteMessage: 'Your latest changes are not saved. The note goes back to how it was before.',
  leaveNote: 'Leave',
  homeworkOfDay: 'Homework set that day',
  homeworkDue: 'Homework due that day',
  marksOfDay: 'Marks of that day',
  neighbours: 'Before and after',
  previous: 'Previous lesson',
  next: 'Next lesson',
  noPrevious: 'None recorded before this one',
  noNext: 'None recorded yet',
  wholeSubject: 'All lessons of this subject',

  search: 'Search lessons',
  searchShort: 'Search',
  allSubjects: 'All subjects',
  narrow: 'Narrow to a subject',
  noMatches: 'No lesson or homework matches. Try fewer or shorter words.',

  bySubject: 'By subject',
  taught: (total) => `${totalText(total)} taught`,
  taughtAfterFigure: (total) => `${totalText(total).replace(/^\d+ /, '')} taught`,
  inTheYear: 'In the school year',
  noLessons: 'No lessons recorded yet',
  noLessonsHint: 'Topics appear here as teachers record their lessons.',

  saved: 'Saved',
  noneSaved: 'Nothing saved yet',
  noneSavedHint: 'Open a lesson to write a note on it or to bookmark it.',

  shareDay: (day) => `Share ${day}`,
};
