export const MORE = {
  hints: {
    profile: 'The year at a glance',
    family: 'Everyone on one screen',
    reportCards: 'Final marks and documents',
    communications: 'Notices from the school',
    accounts: 'Add, sign in or remove',
    settings: 'Sync, averages and storage',
  },
};

export const SETTINGS = {
  title: 'Settings',
  autoSync: 'Auto-sync on launch',
  autoSyncHint: 'Also when the connection returns, and after 15 minutes away.',
  averageMethod: 'Average method',
  methods: { weighted: 'Weighted', simple: 'Simple' },
  methodHint: 'Weighted counts each mark by the weight that its teacher gave it.',
  clearCache: 'Clear cache',
  clearHint: 'Frees space by removing what can be downloaded again.',
  clearTitle: 'Clear downloaded data?',
  clearMessage:
    'This removes the grades, lessons, documents and other records that the register can send again. Accounts, ticks, read marks, your own notes, and years or students that it no longer serves all stay.',
  clearOffline: 'You are offline: nothing can be downloaded again until you reconnect.',
  clearConfirm: 'Clear now',
  cleared: 'Cache cleared. Refresh to download again.',
  testNotice: 'Send a test notice',
  testNoticeHint: 'Notices show inside the app, and carry no school data.',
  testMessage: 'Test notice: notices are working',
  version: (version) => `App version ${version}`,
};
