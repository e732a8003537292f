import { MAX_PASSWORD_LENGTH, MAX_USER_CODE_LENGTH } from '../../../contract/limits.js';
import { counted } from './grammar.js';

export const ROLE_NAMES = { student: 'Student', parent: 'Parent' };

export const ACCOUNTS = {
  tagline: 'Grades, homework, lessons and absences, ready even without a connection.',
  platformNote: (platform) =>
    platform
      ? `Your school must use the register platform “${platform}” for this app to work.`
      : 'Your school must use the register platform for this app to work.',
  add: 'Add account',
  addHint: 'Use the codes that the school gave you for its register.',
  schoolCode: 'School code',
  userCode: 'User code',
  password: 'Password',
  reveal: 'Show what I typed',
  role: 'I am a',
  faults: {
    schoolCodeMissing: 'Enter the school code',
    schoolCodeInvalid: 'The school code is 4–12 letters or digits',
    userCodeMissing: 'Enter the user code',
    userCodeTooLong: `A user code has at most ${MAX_USER_CODE_LENGTH} characters`,
    passwordMissing: 'Enter the password',
    passwordTooLong: `A password has at most ${MAX_PASSWORD_LENGTH} characters`,
  },
  roleHints: {
    student: 'If these are a parent’s codes, choose Parent at the top.',
    parent: 'If these are a student’s own codes, choose Student at the top.',
  },
  demoOffer: 'Fill in a demo sign-in',
  demoHint: 'This is a demo register. Its schools and students are invented.',
  demoTitle: ({ role, schoolCode }) =>
    `Demo ${role === 'parent' ? 'parent' : 'student'} at ${schoolCode}`,
  names: (names) => names.join(', '),
  passwordFor: ({ userCode, schoolCode }) =>
    `Enter the current password of “${userCode}” at ${schoolCode}. Everything on this device stays.`,
  offlineSignIn: 'Connect to the internet to sign in',
  discardTitle: 'Leave without adding the account?',
  discardMessage: 'What you typed will be lost.',
  discard: 'Leave',

  manage: 'Manage accounts',
  describe: ({ role, userCode }) => `${ROLE_NAMES[role]} account “${userCode}”`,
  kinds: { student: 'Student account', parent: 'Parent account' },
  roleDetail: 'Role',
  signedIn: 'Signed in',
  signedOut: 'Password needed',
  noStudents: 'The register lists no students for this account any more.',
  unlisted: 'No longer listed',
  pastYears: (count) => count > 0 && counted(count, 'past year'),
  remove: 'Remove',
  removeTitle: (role, school) =>
    `Remove the ${role === 'parent' ? 'parent' : 'student'} account at ${school}?`,
  removeConfirm: 'Remove account',
  deleteProfile: 'Delete profile',
  deleteProfileTitle: (name) => `Delete the profile of ${name}?`,
  deleteConfirm: 'Delete for good',
  removalMessage:
    'All that is named below leaves this device: its records and documents, and your own ticks, tasks, targets and notes. The register itself is not touched.',
  yearsThatGo: (years) => `${years.length === 1 ? 'Year' : 'Years'}: ${years.join(', ')}`,
  studentGoes: 'The nickname, colour and photo go too.',
  studentStays: 'The nickname, colour and photo stay, for the student’s other profiles.',
  signInGoes: ({ userCode, schoolCode }) =>
    `The sign-in of “${userCode}” at ${schoolCode} goes too.`,
  cannotReturn: 'The register cannot send past years, or a student who has left, again.',
};
