import { FRESH_HOURS } from '../../../config/timing.js';
import { listOf } from './common.js';
import { shortDay } from './dates.js';
import { averageText, GRADES } from './grades.js';
import { capitalised, counted, inText } from './grammar.js';

const DAYS_NAMED = 3;

export const FAMILY = {
  title: 'Famiglia',
  myChildren: 'La mia famiglia',
  needAttention: (names) => `C’è qualcosa da vedere per ${listOf(names)}`,
  offline: 'Senza rete – dati dell’ultimo aggiornamento di ogni profilo',
  refreshAll: 'Aggiorna tutti',
  footnote:
    'Le medie sono di tutto l’anno. “Nuovo” e “da leggere” indicano ciò che non è ancora stato visto su questo dispositivo, di qualsiasi data.',

  // The figures come first, as on screen, so that a voice command can name them.
  figures: (average, trend) =>
    trend
      ? `${averageText(average)}, ${GRADES.trendFigure(trend.change)}: la media generale, e la sua variazione ${GRADES.trendSince(trend.since)}`
      : `${averageText(average)}: la media generale`,
  belowSix: (subjects) => `Sotto il 6: ${listOf(subjects)}`,
  more: (count) => `+${count}`,
  moreName: (count, name) => `+${count} per ${name}`,
  less: 'Mostra meno',

  allClear: 'Niente da segnalare',
  gaps: {
    failed: 'Alcuni aggiornamenti non sono riusciti.',
    notDownloaded: 'Ancora nessun dato scaricato',
    partlyDownloaded: 'Non è ancora stato scaricato tutto',
    skipped: 'Alcune voci non sono leggibili.',
    withdrawn: 'Il registro ha rimosso delle voci.',
    old: `Nessun aggiornamento nelle ultime ${FRESH_HOURS} ore.`,
  },
  refresh: 'Aggiorna',

  feed: 'Ultimi sette giorni',
  earlier: 'Meno recenti, ancora da vedere',
};

export const CONCERNS = {
  days(days) {
    const named = days.slice(0, DAYS_NAMED).map((day) => inText(shortDay(day)));
    return capitalised(days.length > DAYS_NAMED ? `${named.join(', ')}…` : listOf(named));
  },
  absentToday: 'Oggi assente',
  toJustify: {
    absence: (count) => `${counted(count, 'assenza', 'assenze')} da giustificare`,
    late: (count) => `${counted(count, 'ritardo', 'ritardi')} da giustificare`,
    earlyExit: (count) =>
      `${counted(count, 'uscita anticipata', 'uscite anticipate')} da giustificare`,
    mixed: (count) => `${count} da giustificare tra assenze, ritardi e uscite`,
  },
  notesOfKind: (count, kind) =>
    ({ class: `${count} di classe`, individual: counted(count, 'individuale', 'individuali') })[
      kind
    ] ?? `${count} di tipo non indicato`,
  note: 'Nota',
  mark: 'Voto',
  newMark: 'Voto nuovo',
  changedMark: (before) => (before ? `Prima era ${before}` : 'Voto modificato'),
  reportCard: 'Pagella',
  newReportCard: 'Pagella nuova',
  changedReportCard: 'Pagella modificata',
  subjects: (subjects) => listOf(subjects),
  events: (count) => `${count} novità nelle assenze`,
  homework: (count, day) =>
    `${counted(count, 'compito', 'compiti')} per ${day ? inText(shortDay(day)) : 'la prossima lezione'}`,
  inferred: 'Data dedotta',
  newHomework: (count) => counted(count, 'compito nuovo', 'compiti nuovi'),
};

export const ATTENTION = {
  newMarks: 'Voti nuovi',
  unreadNotes: 'Note da leggere',
  toJustify: 'Da giustificare',
  events: 'Novità nelle assenze',
  belowSix: 'Sotto il 6',
  gone: 'Ora qui non c’è nulla',
  goneHint: 'È già stato sistemato, oppure la scuola l’ha modificato.',
};

export const PARENT = {
  title: 'Il mio profilo',
  children: (count) => `Genitore di ${counted(count, 'studente', 'studenti')}`,
  students: (count) => counted(count, 'studente', 'studenti'),
  unnamed: 'Nome non impostato',
  role: 'Genitore',
  hint: 'Resta su questo dispositivo, e non viene inviato a nessuno.',
  name: 'Il mio nome',
  choosePhoto: 'Scegli foto',
  removePhoto: 'Rimuovi foto',
  opensOnFamily: 'Apri su Famiglia',
  opensOnFamilyHint: 'L’app si apre su Famiglia invece che su Voti.',
  order: 'Ordine dei profili',
  moveUp: (name) => `Sposta ${name} in su`,
  moveDown: (name) => `Sposta ${name} in giù`,
};
