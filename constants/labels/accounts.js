import { counted } from './common';

export const ROLE_NAMES = { student: 'Student', parent: 'Parent' };

export const ACCOUNTS = {
  tagline: 'Grades, homework, lessons and absences, ready even without a connection.',
  platformNote: 'Your school must use the register platform for this app to work.',
  add: 'Add account',
  addHint: 'Use the codes that the school gave you for its register.',
  schoolCode: 'School code',
  userCode: 'User code',
  password: 'Password',
  reveal: 'Show what I typed',
  role: 'I am a',
  passwordFor: ({ userCode, schoolCode }) =>
    `Enter the current password of “${userCode}” at ${schoolCode}. Everything on this device stays.`,
  offlineSignIn: 'Connect to the internet to sign in',
  discardTitle: 'Leave without adding the account?',
  discardMessage: 'What you typed will be lost.',
  discard: 'Leave',

  manage: 'Manage accounts',
  describe: ({ role, userCode }) => `${ROLE_NAMES[role]} account “${userCode}”`,
  signedIn: 'Signed in',
  signedOut: 'Password needed',
  noStudents: 'The register lists no students for this account any more.',
  unlisted: 'No longer listed',
  pastYears: (count) => count > 0 && counted(count, 'past year'),
  remove: 'Remove',
  removeTitle: 'Remove this account?',
  removeMessage: (names) =>
    `This deletes from this device the sign-in and everything about ${names.join(', ')}: all years, documents, photos, ticks and your own notes on lessons. The register itself is not touched.`,
  removeConfirm: 'Remove account',
  deleteProfile: 'Delete profile',
  deleteProfileTitle: (name) => `Delete the profile of ${name}?`,
  deleteMessage:
    'Its grades, lessons, documents and your own notes are deleted for good. The register cannot send them again.',
  deleteConfirm: 'Delete for good',
};
