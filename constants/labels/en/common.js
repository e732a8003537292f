export const listOf = (items) => items.join(', ');

export const COMMON = {
  appName: 'School Grade Diary',
  back: 'Back',
  close: 'Close',
  clearSearch: 'Clear search',
  cancel: 'Cancel',
  done: 'Done',
  share: 'Share',
  copied: 'Copied to the clipboard',
  today: 'Today',
  loading: 'Loading',
  unread: 'Unread',
  unreadCount: (count) => `${count} unread`,
  newCount: (count) => `${count} new`,
  markAllRead: 'Mark all as read',
  badge: (count) => (count > 9 ? '9+' : `${count}`),
};

export const SECTION_TITLES = {
  grades: 'Grades',
  homework: 'Homework',
  topics: 'Lesson topics',
  attendance: 'Attendance',
  notes: 'Notes',
  reportCards: 'Report cards',
  communications: 'Communications',
};

export const SHELL = {
  tabs: {
    grades: 'Grades',
    agenda: 'Agenda',
    attendance: 'Attendance',
    notes: 'Notes',
    more: 'More',
  },
  switchProfile: 'Switch profile',
  schoolYear: 'School year',
  refresh: 'Refresh',
  tryAgain: 'Try again',
  crashTitle: 'This screen ran into a problem',
  crashHint: 'Your data is safe on this device.',
  goHome: 'Go to Grades',
  notFoundTitle: 'There is no such page',
  otherTabTitle: 'The diary is open in another tab',
  otherTabHint: 'Close that tab and it opens here.',
};
