import { parseISO } from 'date-fns/parseISO';
import { MAX_AUTOMATIC_DOCUMENT_BYTES, MEGABYTE } from '../../../contract/limits.js';
import { momentText, shortDay } from './dates.js';
import { capitalised, counted, inText } from './grammar.js';
import { decimal } from './numbers.js';

const megabytes = (bytes) => decimal(bytes / MEGABYTE, 1);

// Of a nota, a circolare or a pagella.
export const NEWS = { isNew: 'Nuova', changed: 'Modificata' };

export const NOTES = {
  kind: (kind) =>
    ({ class: 'Nota di classe', individual: 'Nota individuale' })[kind] ??
    'Non è indicato se di classe o individuale',
  unreadCount: (count) => `${counted(count, 'nota', 'note')} da leggere`,
  empty: 'Nessuna nota',
  emptyHint: 'Qui compaiono le note disciplinari dei docenti.',
};

export const COMMUNICATIONS = {
  one: 'Circolare',
  // A register that gives only the day arrives as midnight.
  sentAt: (at, today) =>
    parseISO(at).toTimeString().startsWith('00:00:00')
      ? shortDay(at)
      : capitalised(momentText(at, today)),
  untitled: 'Senza titolo',
  unreadCount: (count) => `${counted(count, 'circolare', 'circolari')} da leggere`,
  hasAttachments: 'Allegato',
  attachments: 'Allegati',
  unnamedAttachment: 'Allegato senza nome',
  empty: 'Nessuna circolare',
  emptyHint: 'Qui compaiono le comunicazioni della scuola.',
  search: 'Cerca nelle circolari',
  noMatch: 'Nessuna circolare trovata',
  noMatchHint: 'Prova con meno parole, o più brevi.',
  gone: 'Questa circolare non è nel registro',
  goneHint: 'Forse la scuola l’ha ritirata.',
};

export const REPORT_CARDS = {
  published: (day) => `Pubblicata ${inText(shortDay(day))}`,
  open: 'Apri documento',
  empty: 'Ancora nessuna pagella',
  emptyHint: 'Compaiono qui quando la scuola le pubblica.',
};

export const DOCUMENTS = {
  open: 'Apri',
  stored: 'Disponibile senza connessione',
  notStored: 'Si scarica quando lo apri',
  oversized: `Oltre ${MAX_AUTOMATIC_DOCUMENT_BYTES / MEGABYTE} MB: si scarica quando lo apri`,
  progress: ({ received, size }) =>
    `Scaricamento… ${megabytes(received)}${size ? ` di ${megabytes(size)}` : ''} MB`,
  outdated: 'Qui c’è una copia precedente. Il registro ne ha una più recente.',
  olderCopy: 'Questa è una copia precedente. Quella più recente non è stata scaricata.',
  cancel: 'Annulla lo scaricamento',
};
