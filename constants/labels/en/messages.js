import { parseISO } from 'date-fns/parseISO';
import { MAX_AUTOMATIC_DOCUMENT_BYTES, MEGABYTE } from '../../../contract/limits.js';
import { momentText, shortDay } from './dates.js';
import { counted } from './grammar.js';
import { decimal } from './numbers.js';

const megabytes = (bytes) => decimal(bytes / MEGABYTE, 1);

export const NEWS = { isNew: 'New', changed: 'Changed' };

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
  // A register that gives only the day arrives as midnight.
  sentAt: (at, today) =>
    parseISO(at).toTimeString().startsWith('00:00:00') ? shortDay(at) : momentText(at, today),
  untitled: 'Untitled',
  unreadCount: (count) => counted(count, 'unread communication'),
  hasAttachments: 'Attachment',
  attachments: 'Attachments',
  unnamedAttachment: 'Unnamed attachment',
  empty: 'No communications',
  emptyHint: 'What the school sends appears here.',
  search: 'Search communications',
  noMatch: 'No communication matches',
  noMatchHint: 'Try fewer or shorter words.',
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
  outdated: 'An older copy is stored. The register has a newer one.',
  olderCopy: 'This is an older copy. The newer one is not downloaded.',
  cancel: 'Cancel download',
};
