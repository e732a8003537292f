import { MAX_AUTOMATIC_DOCUMENT_BYTES, MEGABYTE } from '../../contract/limits';
import { counted } from './common';
import { shortDay } from './dates';

const megabytes = (bytes) => (bytes / MEGABYTE).toFixed(1);

export const NOTES = {
  kind: (kind) =>
    ({ class: 'For the whole class', individual: 'For this student' })[kind] ??
    'Class or student not stated',
  unreadCount: (count) => counted(count, 'unread note'),
  empty: 'No notes',
  emptyHint: 'Disciplinary notes from teachers appear here.',
};

export const COMMUNICATIONS = {
  one: 'Communication',
  untitled: 'Untitled',
  unreadCount: (count) => counted(count, 'unread communication'),
  hasAttachments: 'Attachment',
  attachments: 'Attachments',
  empty: 'No communications',
  emptyHint: 'Notices from the school appear here.',
  gone: 'This communication is not in the register',
  goneHint: 'The school may have withdrawn it.',
};

export const REPORT_CARDS = {
  published: (day) => `Published ${shortDay(day)}`,
  open: 'Open document',
  empty: 'No report cards yet',
  emptyHint: 'They appear here when the school publishes them.',
};

export const DOCUMENTS = {
  open: 'Open',
  stored: 'Available offline',
  notStored: 'Downloads when you open it',
  oversized: `Over ${MAX_AUTOMATIC_DOCUMENT_BYTES / MEGABYTE} MB: downloads when you open it`,
  progress: ({ received, size }) =>
    `Downloading… ${megabytes(received)}${size ? ` of ${megabytes(size)}` : ''} MB`,
  olderCopy: 'The newer version could not be downloaded. This is the copy from before.',
};
