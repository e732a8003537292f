import { RECENT_DAYS } from '../../config/limits';
import { counted } from './common';
import { shortDay } from './dates';

export const PROFILES = {
  title: 'Profile',
  active: 'Showing now',
  noYear: 'Year',
  unnamedYear: 'Year not given',
  current: 'Current',
  past: 'Past, read-only',
  onlyYear: 'When the school starts a new year, this one stays here to read.',
  deleteYear: (year) => `Delete ${year}`,
  deleteYearTitle: (year) => `Delete the school year ${year}?`,

  details: {
    className: 'Class',
    schoolName: 'School',
    schoolYear: 'Year',
    account: 'Seen through',
  },
  view: (role) => `${role}’s view`,
  unknown: '—',
  mean: 'Mean of the subject averages',
  homeworkDue: 'Homework due',
  done: (count) => `${count} done`,
  daysAbsent: 'Days absent',
  toJustify: (count) => `${count} to justify`,
  missedLately: `Lessons missed in the last ${RECENT_DAYS} days`,
  subjects: 'Subject by subject',
  hoursMissedNote: 'Hours missed leave out events whose hours the register does not give.',
  dataAge: 'How fresh this is',

  personalise: 'Personalise',
  personaliseHint: 'Kept on this device, and sent nowhere.',
  nickname: 'Nickname',
  colour: 'Colour',
  colours: {
    violet: 'Violet',
    teal: 'Teal',
    orange: 'Orange',
    blue: 'Blue',
    pink: 'Pink',
    green: 'Green',
    gold: 'Gold',
    slate: 'Slate',
  },
  choosePhoto: 'Choose photo',
  removePhoto: 'Remove photo',
};

export const FAMILY = {
  title: 'Family',
  offline: 'Offline – showing what each child’s last update brought',
  refreshAll: 'Refresh all',
  reorder: 'Reorder',
  moveUp: (name) => `Move ${name} up`,
  moveDown: (name) => `Move ${name} down`,
  absences: (count) => counted(count, 'unjustified absence'),
  otherEvents: (count) =>
    `${counted(count, 'late entry or early exit', 'late entries or early exits')} to justify`,
  newMark: (subject, mark) => `New mark: ${mark} in ${subject}`,
  moreMarks: (count) => counted(count, 'more new mark'),
  homework: (count, day) => `${counted(count, 'homework item')} for ${shortDay(day)}`,
  allClear: 'Nothing needs attention',
  partlyDownloaded: 'Not everything is downloaded yet',
  partlyStale: 'Some of this could not be updated.',
  deviceNote: `“New” and “unread” cover the last ${RECENT_DAYS} days, and mean not yet opened on this device.`,
  feed: 'The last seven days',
  quietWeek: 'No marks, notes, absences or communications in these days.',
  note: 'Note',
  mark: (subject, mark) => `${mark} in ${subject}`,
};
