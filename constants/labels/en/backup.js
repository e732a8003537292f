import { shortDay } from './dates.js';

export const BACKUP = {
  title: 'Backup',
  hint: 'Past years, your notes and your ticks are on this device only. A backup takes them to a new one.',
  save: 'Save a backup',
  saveTitle: 'The backup contains school records',
  saveMessage:
    'It is one file with every student’s marks, absences, notes and stored documents, and all that you added. It holds no password. Anyone who has the file can read it, so keep it somewhere private.',
  saveConfirm: 'Save backup',
  downloaded: 'The backup is in your browser’s downloads.',
  restore: 'Restore a backup',
  restoreHint: 'Restoring adds what is missing here, and keeps your notes, ticks and sign-ins.',
  restoring: 'Restoring… This can take a moment.',
  restored: (savedAt) => `The backup of ${shortDay(savedAt)} is restored.`,
};
