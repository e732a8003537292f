import { RECENT_DAYS } from '../../../config/limits.js';
import { dayAndMonth, momentText } from './dates.js';
import { averageText } from './grades.js';
import { counted } from './grammar.js';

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

  view: (role) => `${role}’s view`,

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

/** The student's profile: a year at a glance. */
export const OVERVIEW = {
  unknown: '—',
  courseName: (points) =>
    `Chart of the overall average, ${points
      .map(({ date, average }) => `${averageText(average)} on ${dayAndMonth(date)}`)
      .join(', ')}`,

  terms: 'Term against term',
  belowSix: 'Below 6',
  slipping: 'Slipping',
  strongest: 'Strongest',

  attendance: 'Attendance',
  earlyExits: 'Early exits',
  now: 'Work in hand',
  homeworkDue: 'Homework due',
  done: (count) => `${count} done`,
  missedLately: `Lessons missed in the last ${RECENT_DAYS} days`,

  subjects: 'Subject by subject',
  reportCard: 'Report card',
  shownReportCard: 'Report card to compare',
  /** One figure with its label, for a control's name and for shared text. */
  figure: (label, figure) => `${label}: ${figure}`,

  years: 'Year by year',
  subjectsBelowSix: 'Subjects below 6',
  lastYear: 'Last school year',
  openLastYear: (year) => (year ? `Open ${year}` : 'Open last year'),

  allUpdated: (at, today) => `Everything updated ${momentText(at, today)}`,
  notUpToDate: 'Not up to date',
  skipped: (count) => `${counted(count, 'record')} could not be read.`,
};
