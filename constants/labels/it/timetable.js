import { shortDay } from './dates.js';
import { counted, inText } from './grammar.js';

const testName = ({ isInferred }) =>
  isInferred ? 'Verifica, probabilmente in questo giorno' : 'Verifica';

export const TIMETABLE = {
  title: 'Orario',
  basis: 'La settimana tipo, ricavata dalle ultime lezioni registrate. La scuola può cambiarla.',
  noHours: 'Il registro non indica le ore, quindi le materie del giorno sono in ordine alfabetico.',
  subjects: 'Materie',
  weeklyLoad: ({ hours, days }) =>
    `${hours ? counted(hours, 'ora', 'ore') : counted(days.length, 'giorno', 'giorni')} a settimana`,
  unknown: 'Nessun orario da mostrare',
  unknownHint: 'Si ricava dalle lezioni recenti, e ne servono più di due settimane.',
  yearOver: 'Questo anno scolastico è finito',
  yearOverHint: 'Le sue lezioni restano in Agenda e in Materie.',

  usually: 'Di solito',
  guess: 'Una stima dalle ultime settimane',
  usuallyOn: (day) => `Di solito ${inText(shortDay(day))}`,
  lastTopic: (topic) => `L’ultima volta: ${topic}`,
  alsoDue: 'Altri compiti del giorno',
  test: testName,
  dueItem({ text, isTest, isDone, isInferred }) {
    if (isTest) return `${testName({ isInferred })}: ${text}`;
    if (isDone) return `Fatto: ${text}`;
    return `${isInferred ? 'Probabilmente da fare' : 'Da fare'}: ${text}`;
  },
};
