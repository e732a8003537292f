import { counted, plural } from './grammar.js';

const hourSpan = (hours) => (hours.length > 1 ? `${hours[0]}ª–${hours.at(-1)}ª` : `${hours[0]}ª`);
const hoursText = (hours) => (hours.length ? `${hourSpan(hours)} ora` : '');

/** Lessons are counted only where the register gives no hours. */
const totalText = ({ hours, lessonsWithoutHour }) =>
  [
    hours && counted(hours, 'ora', 'ore'),
    lessonsWithoutHour && counted(lessonsWithoutHour, 'lezione', 'lezioni'),
  ]
    .filter(Boolean)
    .join(' e ');

const taughtText = (total) =>
  `${totalText(total)} ${plural(total.hours + total.lessonsWithoutHour, 'svolta', 'svolte')}`;

const NO_SUBJECT = 'Senza materia';

export const LESSONS = {
  hours: hoursText,
  hourWord: (hours) => plural(hours.length, 'Ora', 'Ore'),
  hourSpan,
  total: totalText,
  subjectName: ({ subject }) => subject || NO_SUBJECT,
  noSubject: NO_SUBJECT,
  noTopic: 'Argomento non registrato',
  deleted: 'Non più nel registro',
  notDownloaded: 'Non scaricata',
  homeworkSet: 'Con compiti',
  away: ({ away, hours, missedHours }) =>
    (away === 'probably' ? 'Forse persa' : 'Persa') +
    (missedHours.length < hours.length ? `: ${hoursText(missedHours)}` : ''),
  hasNote: 'Appunto',
  bookmarked: 'Con segnalibro',
  bookmark: 'Segnalibro',
  caughtUp: 'Recuperata',

  lesson: 'Lezione',
  lessonGone: 'Questa lezione non è nel registro',
  lessonGoneHint: 'Forse la scuola l’ha spostata o eliminata.',
  myNote: 'Il mio appunto',
  ownNote: (note) => `Il mio appunto: ${note}`,
  notePlaceholder: 'Cosa ricordare, o chiedere',
  noteHint:
    'Si salva mentre scrivi. Non viene mai inviato alla scuola, ma lo vede chiunque usi questo dispositivo.',
  noteTooLong: (limit) =>
    `Non salvato: un appunto ha al massimo ${limit.toLocaleString('it')} caratteri.`,
  leaveNoteTitle: 'Uscire senza salvare l’appunto?',
  leaveNoteMessage: 'Le ultime modifiche non sono salvate. L’appunto torna com’era prima.',
  leaveNote: 'Esci',
  homeworkOfDay: 'Compiti assegnati quel giorno',
  homeworkDue: 'Compiti per quel giorno',
  marksOfDay: 'Voti di quel giorno',
  neighbours: 'Prima e dopo',
  previous: 'Lezione precedente',
  next: 'Lezione successiva',
  noPrevious: 'Nessuna registrata prima di questa',
  noNext: 'Non ancora registrata',
  wholeSubject: 'Tutte le lezioni della materia',

  search: 'Cerca nelle lezioni',
  searchShort: 'Cerca',
  allSubjects: 'Tutte le materie',
  narrow: 'Filtra per materia',
  noMatches: 'Nessun risultato tra lezioni e compiti. Prova con meno parole, o più brevi.',

  bySubject: 'Materie',
  taught: taughtText,
  taughtAfterFigure: (total) => taughtText(total).replace(/^\d+ /, ''),
  inTheYear: 'Nell’anno scolastico',
  noLessons: 'Ancora nessuna lezione registrata',
  noLessonsHint: 'Gli argomenti compaiono qui quando i docenti registrano le lezioni.',

  saved: 'Salvate',
  noneSaved: 'Ancora nessuna lezione salvata',
  noneSavedHint: 'Apri una lezione per scrivere un appunto o mettere un segnalibro.',

  shareDay: (day) => `Condividi ${day}`,
};
