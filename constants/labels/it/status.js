import { listOf, SECTION_TITLES } from './common.js';
import { momentText, shortDay } from './dates.js';
import { FAILURES } from './failures.js';
import { counted, inText } from './grammar.js';

const FIELD_NAMES = {
  id: ['il codice', 'i codici'],
  date: ['la data', 'le date'],
  dueOn: ['la data', 'le date'],
  publishedOn: ['la data', 'le date'],
  subject: ['la materia', 'le materie'],
  valueText: ['il voto', 'i voti'],
  type: ['il tipo di assenza', 'i tipi di assenza'],
  period: ['il periodo', 'i periodi'],
  title: ['il titolo', 'i titoli'],
  text: ['il testo', 'i testi'],
};

function reasonOf(code, field) {
  if (code === 'notAList') return 'La risposta del registro non era un elenco di voci.';
  if (code !== 'unreadableRecords') return FAILURES[code];
  return `Impossibile leggere ${FIELD_NAMES[field]?.[1] ?? 'le voci'} del registro.`;
}

export const STATUS = {
  lastUpdated: (at, today) =>
    at ? `Aggiornato ${momentText(at, today)}` : 'Non ancora aggiornato',
  offlineBanner: (at, today) =>
    at
      ? `Senza rete – dati di ${momentText(at, today)}`
      : 'Senza rete – ancora nessun dato su questo dispositivo',
  offlineToast: 'Nessuna connessione',
  signInAgain: 'Accedi di nuovo',
  signInNeeded: 'Per aggiornare serve la password.',
  pastYear: (year) => `Anno passato${year ? ` (${year})` : ''}, in sola lettura.`,
  currentYear: 'Anno in corso',
  unlisted: 'Non più in elenco nel registro. Ciò che è su questo dispositivo resta leggibile.',
  closed: 'Il registro ha chiuso questo anno scolastico. Resta tutto su questo dispositivo.',
  notSynced: 'Il registro non aggiorna più questo profilo',
  stale: (section) => `${SECTION_TITLES[section]}: aggiornamento non riuscito.`,
  staleReason: reasonOf,
  refreshFailed: (sections) =>
    `Impossibile aggiornare: ${listOf(sections.map((name) => SECTION_TITLES[name]))}`,
  retry: 'Riprova',
  skipped: (section, count, field) =>
    `${SECTION_TITLES[section]}: impossibile leggere ${FIELD_NAMES[field]?.[count === 1 ? 0 : 1] ?? 'il contenuto'} di ${counted(count, 'voce, che non compare', 'voci, che non compaiono')}.${
      section === 'grades' ? ' Le medie potrebbero essere incomplete.' : ''
    }`,
  unused: {
    grades: 'La scuola non pubblica qui i voti',
    homework: 'La scuola non pubblica qui i compiti',
    topics: 'La scuola non pubblica qui gli argomenti',
    attendance: 'La scuola non pubblica qui le assenze',
    notes: 'La scuola non pubblica qui le note',
    reportCards: 'La scuola non pubblica qui le pagelle',
    communications: 'La scuola non pubblica qui le circolari',
  },
  unusedHint: 'Se inizierà a farlo, lo vedrai dopo un aggiornamento.',
  unusedWithRecords: (section) =>
    `${SECTION_TITLES[section]}: la scuola non pubblica più questa sezione. Ciò che c’è resta leggibile.`,
  allRead: 'Non resta nulla da leggere',
  notDownloaded: 'Ancora nessun dato scaricato',
  downloadHint: 'Una volta scaricati, i dati si aprono anche senza connessione.',
  neverDownloadedHint: 'Questi dati non sono stati scaricati quando erano ancora nel registro.',
  download: 'Scarica ora',
  downloading: 'Scaricamento…',
  sectionMissing: (section) => `${SECTION_TITLES[section]}: dati non ancora scaricati.`,
};

const RECORD_NAMES = {
  grades: ['voto', 'voti'],
  homework: ['compito', 'compiti'],
  topics: ['lezione', 'lezioni'],
  attendance: ['voce delle assenze', 'voci delle assenze'],
  notes: ['nota', 'note'],
  reportCards: ['pagella', 'pagelle'],
  communications: ['circolare', 'circolari'],
};

export const WITHDRAWN = {
  notice: (section, count, at) =>
    `Il registro ha rimosso ${counted(count, ...RECORD_NAMES[section])} ${inText(shortDay(at))}.`,
  show: 'Mostra',
  title: 'Voci rimosse dal registro',
  hint: 'Non entrano in nessuna media né conteggio. Tornano se il registro le elenca di nuovo.',
  empty: 'Nessuna voce rimossa',
  events: { absence: 'Assenza', late: 'Ritardo', earlyExit: 'Uscita anticipata' },
};
