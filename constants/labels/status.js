import { counted, SECTION_TITLES } from './common';
import { momentText } from './dates';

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
  stale: (section, reason) => `${SECTION_TITLES[section]} not updated. ${reason}`,
  refreshFailed: (sections) =>
    `Could not update: ${sections.map((name) => SECTION_TITLES[name]).join(', ')}`,
  retry: 'Retry',
  skipped: (section, count) =>
    `${SECTION_TITLES[section]}: ${counted(count, 'record')} could not be read and ${
      count === 1 ? 'was' : 'were'
    } left out.${section === 'grades' ? ' Averages may be incomplete.' : ''}`,
  notDownloaded: 'Nothing downloaded yet',
  downloadHint: 'Once downloaded, it opens without a connection.',
  neverDownloadedHint: 'This was not downloaded while the register still served it.',
  download: 'Download now',
  downloading: 'Downloading…',
  sectionMissing: (section) => `${SECTION_TITLES[section]}: not downloaded yet.`,
};
