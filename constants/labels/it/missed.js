import { metaLine } from '../../../utils/phrases.js';
import { shortDay } from './dates.js';
import { counted, inText } from './grammar.js';

const lessonsText = (count) => counted(count, 'lezione', 'lezioni');
const homeworkText = (count) => counted(count, 'compito', 'compiti');

export const MISSED = {
  title: (childName) => (childName ? `Cosa ha perso ${childName}` : 'Cosa ho perso'),
  empty: 'Niente da recuperare',
  emptyHint: 'Dopo un’assenza, qui trovi le lezioni e i compiti di quei giorni.',
  daysAway: (count) => `${counted(count, 'giorno', 'giorni')} di assenza`,
  left: ({ lessons, homework }) =>
    metaLine(
      lessons.left > 0 && `${lessonsText(lessons.left)} su ${lessons.total} da recuperare`,
      homework.left > 0 && `${homeworkText(homework.left)} da fare`,
    ),
  allCaughtUp: 'Tutto recuperato',
  allListedDone: 'Di ciò che è in elenco non resta nulla',
  contents: (lessons, tests, homework) =>
    metaLine(
      lessons > 0 && lessonsText(lessons),
      tests > 0 && counted(tests, 'verifica', 'verifiche'),
      homework > 0 && homeworkText(homework),
    ),
  tickAll: 'Tutte le lezioni recuperate',
  remarks: {
    unknownHours: 'Il registro non dice quali ore sono state perse.',
    dayNotOver: 'Le ultime lezioni del giorno potrebbero non essere ancora registrate.',
    noneRecorded: 'Per questa assenza non ci sono lezioni registrate.',
    someNotRecorded: 'Alcuni di questi giorni non hanno lezioni registrate.',
    noWholeLesson: 'Nessuna lezione registrata è stata persa per un’ora intera.',
    notDownloaded: 'Le lezioni non sono ancora state scaricate.',
  },
  seeTheDay: 'Lezioni di quel giorno',
  stillDue: 'Compiti ancora da consegnare',
  tests: 'Verifiche perse',
  guesses: { test: 'Probabile verifica', day: 'Data dedotta' },
  lessons: 'Lezioni',
  lessonsOf: (day) => `Lezioni di ${inText(shortDay(day))}`,
  pastDue: 'Compiti già scaduti',
  undated: 'Senza data di assegnazione: potrebbe essere di quei giorni',
  showAll: 'Mostra tutte le assenze',
  share: (span) => `Condividi l’elenco da recuperare, ${span}`,
};
