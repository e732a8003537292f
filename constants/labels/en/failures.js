import { MAX_BACKUP_BYTES, MAX_PHOTO_BYTES } from '../../../config/limits.js';
import { MAX_REPLY_BYTES, MAX_REPLY_RECORDS, MEGABYTE } from '../../../contract/limits.js';

const megabytes = (bytes) => `${bytes / MEGABYTE} MB`;

export const FAILURES = {
  offline: 'Connect to the internet to add an account',
  rejected: 'User code or password not accepted',
  unknownSchool: 'School not found on the register platform',
  noStudents: 'This account has no students on the register. Ask the school to link one.',
  badRequest: 'The register could not read the sign-in. Check each field.',
  tooManyAttempts: 'Too many attempts. Wait a few minutes, then try again.',
  unreachable: 'The register is not answering.',
  timeout: 'The register is not answering in time.',
  unreadable: 'The register’s reply could not be read. A Wi-Fi sign-in page can cause this.',
  tooLarge: `The reply is over ${megabytes(MAX_REPLY_BYTES)} or ${MAX_REPLY_RECORDS.toLocaleString('en')} records, so it was refused.`,
  expired: 'The register did not accept a fresh sign-in.',
  forbidden: 'The register does not let this account see this.',
  missing: 'The register does not have this any more.',
  cancelled: 'This was stopped before it finished.',
  noBackend: 'This build of the app has no secure register address.',
  unused: 'This school does not use this part of the register.',
  locked: 'The stored sign-in could not be read. Unlock the device, then try again.',
  diskFull: 'The device’s storage is full. Free some space, then try again.',
  unexpected: 'Something went wrong in the app. Try again.',
  notSaved: 'This could not be saved.',
  notADocument: 'What arrived was not the document. A Wi-Fi sign-in page can cause this.',
  offlineDocument: 'This is not downloaded yet. Connect to the internet to open it.',
  noViewer: 'No app on this device opens this kind of file. Use Share instead.',
  photoTooLarge: `Choose a photo under ${megabytes(MAX_PHOTO_BYTES)}.`,
  notAPhoto: 'That file is not a picture that can be shown.',
  notABackup: 'That file is not a backup saved by this app. Nothing has changed.',
  damagedBackup:
    'That backup is cut short or damaged. Nothing has changed. Try another copy of it.',
  newerBackup: 'That backup is from a newer version of the app. Update the app, then restore it.',
  backupTooLarge: `That file is over ${megabytes(MAX_BACKUP_BYTES)}, which no backup is. Nothing has changed.`,
  tooMuchToBackUp: `The backup would be over ${megabytes(MAX_BACKUP_BYTES)}. Clear the cache, which removes documents that can be downloaded again, then try again.`,
  clipboard: 'The browser did not allow copying to the clipboard.',
};

export const OPENING = {
  title: 'Your diary could not be opened',
  reasons: {
    newerDatabase: 'It was saved by a newer version of the app. Update the app to open it.',
    upgradeFailed:
      'This version of the app could not upgrade it. Everything is still there, unchanged. Try again, or wait for the app’s next update.',
    diskFull:
      'Nothing has been deleted. The device’s storage is full: free some space, then try again.',
    unexpected: 'Nothing has been deleted. If trying again does not help, restart the device.',
  },
  otherOptions: 'Other options',
  startOver: 'Start over',
  startOverTitle: 'Erase everything on this device?',
  startOverMessage:
    'Accounts, past years, ticks and your own notes are erased for good. The register itself is not touched.',
  startOverConfirm: 'Erase everything',
};
