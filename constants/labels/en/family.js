import { FRESH_HOURS } from '../../../config/timing.js';
import { shortDay } from './dates.js';
import { averageText, GRADES } from './grades.js';
import { counted } from './grammar.js';

const DAYS_NAMED = 3;

const namesText = (names) =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0];

export const FAMILY = {
  title: 'Family',
  myChildren: 'My children',
  needAttention: (names) =>
    `${namesText(names)} ${names.length === 1 ? 'needs' : 'need'} attention`,
  offline: 'Offline – showing each child’s last update',
  refreshAll: 'Refresh all',
  footnote:
    'Averages are of the whole year. “New” and “unread” mean not yet seen on this device, whatever the date.',

  // The figures come first, as on screen, so that a voice command can name them.
  figures: (average, trend) =>
    trend
      ? `${averageText(average)}, ${GRADES.trendFigure(trend.change)}: the overall average, and its change ${GRADES.trendSince(trend.since)}`
      : `${averageText(average)}: the overall average`,
  belowSix: (subjects) => `Below 6: ${subjects.join(', ')}`,
  more: (count) => `+${count}`,
  moreName: (count, name) => `+${count} more for ${name}`,
  less: 'Show less',

  allClear: 'Nothing needs attention',
  gaps: {
    failed: 'Some updates failed.',
    notDownloaded: 'Nothing downloaded yet',
    partlyDownloaded: 'Not everything is downloaded yet',
    skipped: 'Some records could not be read.',
    withdrawn: 'The register has removed records.',
    old: `Not updated in the last ${FRESH_HOURS} hours.`,
  },
  refresh: 'Update',

  feed: 'The last seven days',
  earlier: 'Earlier, and not seen yet',
};

export const CONCERNS = {
  days: (days) =>
    days.slice(0, DAYS_NAMED).map(shortDay).join(', ') + (days.length > DAYS_NAMED ? '…' : ''),
  absentToday: 'Absent today',
  toJustify: {
    absence: (count) => `${counted(count, 'absence')} to justify`,
    late: (count) => `${counted(count, 'late entry', 'late entries')} to justify`,
    earlyExit: (count) => `${counted(count, 'early exit')} to justify`,
    mixed: (count) => `${count} attendance events to justify`,
  },
  notesOfKind: (count, kind) =>
    ({ class: `${count} for the class`, individual: `${count} individual` })[kind] ??
    `${count} not stated`,
  note: 'Note',
  mark: 'Mark',
  newMark: 'New mark',
  changedMark: (before) => (before ? `Changed from ${before}` : 'Changed mark'),
  reportCard: 'Report card',
  newReportCard: 'New report card',
  changedReportCard: 'Changed report card',
  subjects: (subjects) => subjects.join(', '),
  events: (count) => counted(count, 'attendance update'),
  homework: (count, day) =>
    `${counted(count, 'homework item')} for ${day ? shortDay(day) : 'the next lesson'}`,
  inferred: 'Day inferred',
  newHomework: (count) => counted(count, 'new homework item'),
};

export const ATTENTION = {
  newMarks: 'New marks',
  unreadNotes: 'Unread notes',
  toJustify: 'To justify',
  events: 'Attendance updates',
  belowSix: 'Below 6',
  gone: 'There is nothing here now',
  goneHint: 'It has been dealt with, or the school has changed it.',
};

export const PARENT = {
  title: 'My profile',
  children: (count) => `Parent of ${counted(count, 'child', 'children')}`,
  students: (count) => counted(count, 'student'),
  unnamed: 'No name set',
  role: 'Parent',
  hint: 'Kept on this device, and sent nowhere.',
  name: 'My name',
  choosePhoto: 'Choose photo',
  removePhoto: 'Remove photo',
  opensOnFamily: 'Open on Family',
  opensOnFamilyHint: 'The app starts on Family instead of Grades.',
  order: 'Order of the children',
  moveUp: (name) => `Move ${name} up`,
  moveDown: (name) => `Move ${name} down`,
};
