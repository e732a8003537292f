import { daysBetween } from '../../../utils/days.js';
import { COMMON } from './common.js';
import { shortDay } from './dates.js';
import { counted, inText } from './grammar.js';

export const AGENDA = {
  view: 'Vista dell’agenda',
  previousWeek: 'Settimana precedente',
  nextWeek: 'Settimana successiva',
  empty: 'Niente per questa settimana',
  emptyHint: 'Usa le frecce per vedere un’altra settimana.',
  dueNextWeek: (count) => `${counted(count, 'compito', 'compiti')} per la settimana dopo`,
  noSubject: 'Senza materia',
  nextLesson: 'Per la prossima lezione',
  due({ dueOn, isInferred }) {
    if (!dueOn) return AGENDA.nextLesson;
    return `Per ${inText(shortDay(dueOn))}${isInferred ? ' (data dedotta)' : ''}`;
  },
  setOn: (day) => `Assegnato ${inText(shortDay(day))}`,
  parentTicks:
    'Le spunte restano su questo dispositivo. Non dicono quali compiti sono stati fatti davvero.',
  currentDay: 'giorno corrente',
  nearDay: (day, today) => [COMMON.today, 'Domani'][daysBetween(today, day)],
  dots: {
    homework: 'compiti da fare',
    done: 'compiti fatti',
    test: 'verifica',
    new: 'compiti nuovi',
    lessons: 'con lezioni',
    usual: 'di solito con lezioni',
    absent: 'assente',
  },
};
