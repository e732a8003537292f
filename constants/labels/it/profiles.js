import { RECENT_DAYS } from '../../../config/limits.js';
import { dayAndMonth, momentText } from './dates.js';
import { averageText } from './grades.js';
import { counted } from './grammar.js';

export const PROFILES = {
  title: 'Profilo',
  active: 'In uso',
  noYear: 'Anno',
  unnamedYear: 'Anno non indicato',
  current: 'In corso',
  past: 'Passato, sola lettura',
  onlyYear: 'Quando la scuola inizia un nuovo anno, questo resta qui da consultare.',
  deleteYear: (year) => `Elimina ${year}`,
  deleteYearTitle: (year) => `Eliminare l’anno scolastico ${year}?`,

  view: (role) => `Vista ${role.toLowerCase()}`,

  personalise: 'Personalizza',
  personaliseHint: 'Resta su questo dispositivo, e non viene inviato a nessuno.',
  nickname: 'Soprannome',
  colour: 'Colore',
  colours: {
    violet: 'Viola',
    teal: 'Verde acqua',
    orange: 'Arancione',
    blue: 'Blu',
    pink: 'Rosa',
    green: 'Verde',
    gold: 'Oro',
    slate: 'Ardesia',
  },
  choosePhoto: 'Scegli foto',
  removePhoto: 'Rimuovi foto',
};

/** The student's profile: a year at a glance. */
export const OVERVIEW = {
  unknown: '—',
  courseName: (points) =>
    `Grafico della media generale, ${points
      .map(({ date, average }) => `${dayAndMonth(date)}: ${averageText(average)}`)
      .join('; ')}`,

  terms: 'Periodi a confronto',
  belowSix: 'Sotto il 6',
  slipping: 'In calo',
  strongest: 'Punti di forza',

  attendance: 'Frequenza',
  earlyExits: 'Uscite anticipate',
  now: 'Da fare',
  homeworkDue: 'Compiti in scadenza',
  done: (count) => counted(count, 'fatto', 'fatti'),
  missedLately: `Lezioni perse negli ultimi ${RECENT_DAYS} giorni`,

  subjects: 'Materia per materia',
  reportCard: 'Pagella',
  shownReportCard: 'Pagella da confrontare',
  /** One figure with its label, for a control's name and for shared text. */
  figure: (label, figure) => `${label}: ${figure}`,

  years: 'Anno per anno',
  subjectsBelowSix: 'Materie sotto il 6',
  lastYear: 'Anno scolastico precedente',
  openLastYear: (year) => (year ? `Apri il ${year}` : 'Apri l’anno precedente'),

  allUpdated: (at, today) => `Tutto aggiornato ${momentText(at, today)}`,
  notUpToDate: 'Dati non aggiornati',
  skipped: (count) => `Impossibile leggere ${counted(count, 'voce', 'voci')}.`,
};
