import { SECTION_TITLES } from './common.js';

export const MORE = {
  hints: {
    profile: 'The year at a glance',
    family: 'Everyone on one screen',
    reportCards: 'Final marks and documents',
    communications: 'Notices from the school',
    accounts: 'Add, sign in or remove',
    settings: 'Sync, averages and backup',
  },
};

export const SETTINGS = {
  title: 'Settings',
  autoSync: 'Auto-sync on launch',
  autoSyncHint: 'Also when the connection returns, and after 15 minutes away.',
  averageMethod: 'Average method',
  methods: { weighted: 'Weighted', simple: 'Simple' },
  methodHint: 'Weighted counts each mark by the weight that its teacher gave it.',
  language: 'Language',
  deviceLanguage: 'Automatic',
  languageHint: 'Automatic follows the device. What the school writes stays as it is.',
  clearCache: 'Clear cache',
  clearHint: 'Frees space by removing what can be downloaded again.',
  clearTitle: 'Clear downloaded data?',
  clearMessage:
    'This updates every student, then removes the records and documents that the register has just confirmed it can send again. Accounts, ticks, read marks, your own tasks and notes, and past or closed years all stay.',
  clearOffline:
    'You are offline, so the register can confirm nothing. It all stays, unless you then erase it anyway.',
  clearConfirm: 'Clear now',
  clearing: 'Checking what the register can send again…',
  cleared: 'Cache cleared. Refresh to download again.',
  notAllCleared: 'What the register did not confirm has stayed.',
  stayed: 'This stayed, because the register did not confirm that it can send it again:',
  sectionList: (sections) => sections.map((name) => SECTION_TITLES[name]).join(', '),
  eraseAnyway: 'Erase it anyway',
  eraseTitle: 'Erase what may not come back?',
  eraseMessage:
    'If the register no longer has these records and documents, they are gone for good. Your ticks, tasks and notes stay, and so do past and closed years.',
  eraseConfirm: 'Erase now',
  privacyHint: 'What is kept here, and what is sent.',
  testNotification: 'Send a test notification',
  testNotificationHint: 'It shows inside the app, and carries no school data.',
  testMessage: 'Test notification: notifications are working',
  version: (version) => `App version ${version}`,
};
