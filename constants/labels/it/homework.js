import { daysBetween } from '../../../utils/days.js';
import { COMMON } from './common.js';
import { longDay, shortDay } from './dates.js';
import { counted, inText, plural } from './grammar.js';

const inferred = (text, isInferred) => (isInferred ? `${text} (data dedotta)` : text);

export const HOMEWORK = {
  left: (count) => (count ? `${count} da fare` : 'Tutto fatto'),
  isNew: 'Nuovo',
  isChanged: 'Modificato',
  test: 'Verifica',
  own: 'Aggiunto da me',
  inferred: 'Data dedotta dalle lezioni',
  subjectGuessed: 'Materia ricavata dal testo',
  options: (text) => `Opzioni per ${text}`,
  edit: (text) => `Modifica ${text}`,
  nextWork: (day) => `Prossimi compiti: ${inText(shortDay(day))}`,

  newElsewhere: (count) => `${counted(count, 'nuovo', 'nuovi')} in altre settimane`,
  news: 'Compiti nuovi',
  noNews: 'Nessun compito nuovo',
  noNewsHint: 'Ciò che la scuola aggiunge o modifica resta qui finché non lo vedi.',
  markAllSeen: 'Segna tutti come visti',

  gone: 'Questo compito non c’è più',
  goneHint: 'Forse è stato eliminato.',
  isTest: 'È una verifica',
  isTestHint: 'Le verifiche si riconoscono dalle parole usate. Se c’è un errore, correggilo qui.',
  subject: 'Materia',
  subjectHint: 'La scuola non l’ha indicata.',
  subjectGuessedHint: 'La scuola non l’ha indicata, quindi è ricavata dal testo.',
};

export const TESTS = {
  coming: 'Prossime verifiche',
  more: (count) => `+${count}`,
  moreName: (count) => `+${count}, tutte le prossime verifiche`,
  none: 'Nessuna verifica in programma',
  noneHint: 'Aggiungine una tu, oppure apri un compito e indica che è una verifica.',
  title: (subject) => (subject ? `Verifica di ${subject}` : 'Verifica'),
  day: ({ dueOn, isInferred }) =>
    dueOn ? inferred(shortDay(dueOn), isInferred) : 'Alla prossima lezione',
  /** A `figure` over its `unit`, and the two as `words`. */
  countdown(day, today) {
    if (!day) return { unit: 'A breve', words: 'A breve' };
    const days = daysBetween(today, day);
    if (days < 1) return { unit: COMMON.today, words: COMMON.today };
    const unit = plural(days, 'giorno', 'giorni');
    return { figure: `${days}`, unit, words: `Tra ${days} ${unit}` };
  },
  onDay(test, today) {
    if (!test.dueOn) return 'Verifica alla prossima lezione';
    const days = daysBetween(today, test.dueOn);
    const when = ['oggi', 'domani'][days] ?? `tra ${days} giorni, ${inText(longDay(test.dueOn))}`;
    return inferred(`Verifica ${when}`, test.isInferred);
  },
  studyList: 'Da ripassare',
  studyListOf: (subject) => `Da ripassare di ${subject}`,
  pickSubject: 'Scegli la materia',
};

export const TASKS = {
  add: 'Aggiungi compito o verifica',
  edit: 'Modifica la mia voce',
  hint: 'Resta su questo dispositivo, e non viene mai inviato alla scuola.',
  kind: 'Tipo',
  task: 'Compito',
  text: 'Cosa c’è da fare',
  testText: 'Su che cosa',
  day: 'Giorno',
  save: 'Salva',
  noText: 'Scrivi qualche parola',
  tooLong: (limit) => `Puoi scrivere al massimo ${limit.toLocaleString('it')} caratteri`,
  delete: 'Elimina',
  deleteTitle: 'Eliminare questa voce?',
  deleteMessage: 'È solo su questo dispositivo, quindi non si potrà recuperare.',
  deleteConfirm: 'Elimina voce',
  discardTitle: 'Uscire senza salvare?',
  discardMessage: 'Ciò che hai inserito qui andrà perso.',
  discard: 'Esci',
};
