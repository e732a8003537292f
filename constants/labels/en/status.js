import { SECTION_TITLES } from './common.js';
import { momentText, shortDay } from './dates.js';
import { FAILURES } from './failures.js';
import { counted } from './grammar.js';

const FIELD_NAMES = {
  id: ['id', 'ids'],
  date: ['date', 'dates'],
  dueOn: ['date', 'dates'],
  publishedOn: ['date', 'dates'],
  subject: ['subject', 'subjects'],
  valueText: ['mark', 'marks'],
  type: ['kind of absence', 'kinds of absence'],
  period: ['period', 'periods'],
  title: ['title', 'titles'],
  text: ['text', 'texts'],
};

function reasonOf(code, field) {
  if (code === 'notAList') return 'The register’s reply was not a list of records.';
  if (code !== 'unreadableRecords') return FAILURES[code];
  return `The register’s ${FIELD_NAMES[field]?.[1] ?? 'records'} could not be read.`;
}

export const STATUS = {
  lastUpdated: (at, today) => (at ? `Last updated ${momentText(at, today)}` : 'Not updated yet'),
  offlineBanner: (at, today) =>
    at
      ? `Offline – showing data from ${momentText(at, today)}`
      : 'Offline – no data on this device yet',
  offlineToast: 'You are offline',
  signInAgain: 'Sign in again',
  signInNeeded: 'Updates need your password.',
  pastYear: (year) => `Past school year${year ? ` ${year}` : ''}, read-only.`,
  currentYear: 'Current year',
  unlisted: 'No longer listed on the register. What is on this device stays readable.',
  closed: 'The register has closed this school year. Everything stays on this device.',
  notSynced: 'The register no longer updates this profile',
  stale: (section) => `${SECTION_TITLES[section]} not updated.`,
  staleReason: reasonOf,
  refreshFailed: (sections) =>
    `Could not update: ${sections.map((name) => SECTION_TITLES[name]).join(', ')}`,
  retry: 'Retry',
  skipped: (section, count, field) =>
    `${SECTION_TITLES[section]}: ${counted(count, 'record')} could not be read, because of ${count === 1 ? 'its' : 'their'} ${FIELD_NAMES[field]?.[count === 1 ? 0 : 1] ?? 'form'}.${
      section === 'grades' ? ' Averages may be incomplete.' : ''
    }`,
  unused: {
    grades: 'This school does not share grades here',
    homework: 'This school does not share homework here',
    topics: 'This school does not share lesson topics here',
    attendance: 'This school does not share attendance here',
    notes: 'This school does not share notes here',
    reportCards: 'This school does not share report cards here',
    communications: 'This school does not share communications here',
  },
  unusedHint: 'If the school starts to, it will show after a refresh.',
  unusedWithRecords: (section) =>
    `${SECTION_TITLES[section]}: the school no longer shares this. What is here stays readable.`,
  allRead: 'Nothing is left unread',
  notDownloaded: 'Nothing downloaded yet',
  downloadHint: 'Once downloaded, it opens without a connection.',
  neverDownloadedHint: 'This was not downloaded while the register still served it.',
  download: 'Download now',
  downloading: 'Downloading…',
  sectionMissing: (section) => `${SECTION_TITLES[section]}: not downloaded yet.`,
};

const RECORD_NAMES = {
  grades: 'mark',
  homework: 'homework item',
  topics: 'lesson',
  attendance: 'attendance event',
  notes: 'note',
  reportCards: 'report card',
  communications: 'communication',
};

export const WITHDRAWN = {
  notice: (section, count, at) =>
    `The register removed ${counted(count, RECORD_NAMES[section])} on ${shortDay(at)}.`,
  show: 'Show',
  title: 'Removed from the register',
  hint: 'These are in no average or count. They come back if the register lists them again.',
  empty: 'Nothing is removed',
  events: { absence: 'Absence', late: 'Late entry', earlyExit: 'Early exit' },
};
