import { metaLine } from '../../../utils/phrases.js';
import { daySpan, longDay, shortDay } from './dates.js';
import { counted, inText, plural } from './grammar.js';
import { decimal } from './numbers.js';

const hoursText = (hours) => `${decimal(hours)} ${plural(hours, 'ora', 'ore')}`;

/** A length as people say it: minutes under an hour. */
const lengthText = (hours) =>
  hours < 1
    ? counted(Math.round(hours * 60), 'minuto', 'minuti')
    : hoursText(Number(hours.toFixed(2)));

const earlyExitsText = (count) => counted(count, 'uscita anticipata', 'uscite anticipate');

export const ATTENDANCE = {
  types: { absence: 'Assenza', late: 'Ritardo', earlyExit: 'Uscita anticipata' },
  wholeDays: (count) => (count === 1 ? 'Tutto il giorno' : `${count} giorni`),
  length: lengthText,
  days: (days) => daySpan(days[0], days.at(-1)),
  justified: { absence: 'Giustificata', late: 'Giustificato', earlyExit: 'Giustificata' },
  toJustify: 'Da giustificare',
  newCount: (count) => counted(count, 'voce nuova o modificata', 'voci nuove o modificate'),
  isNew: 'Novità',
  isChanged: 'Rettifica',
  justification: ({ justifiedOn, justifiedBy, reason }) =>
    metaLine(
      reason,
      justifiedOn && inText(shortDay(justifiedOn)),
      justifiedBy && `da ${justifiedBy}`,
    ),
  monthTotals: ({ daysAbsent, lateEntries, earlyExits, hoursAbsent }) =>
    metaLine(
      daysAbsent > 0 && `${counted(daysAbsent, 'giorno', 'giorni')} di assenza`,
      hoursAbsent > 0 && `${lengthText(hoursAbsent)} di assenza`,
      lateEntries > 0 && counted(lateEntries, 'ritardo', 'ritardi'),
      earlyExits > 0 && earlyExitsText(earlyExits),
    ),
  missedOfSubject({ hours, lessons }) {
    if (!hours)
      return lessons ? counted(lessons, 'lezione persa', 'lezioni perse') : 'Nessuna lezione persa';
    if (!lessons) return `${hoursText(hours)} ${plural(hours, 'persa', 'perse')}`;
    return `${hoursText(hours)} e ${counted(lessons, 'lezione', 'lezioni')} perse`;
  },
  empty: 'Nessuna assenza registrata',
  emptyHint: 'Qui compaiono assenze, ritardi e uscite anticipate.',
};

export const ATTENDANCE_SUMMARY = {
  attended: 'Presenza',
  percent: (percent) => `${decimal(percent)}%`,
  shareOf: ({ total, hasHours }) =>
    hasHours
      ? `su ${counted(total, 'ora di lezione registrata', 'ore di lezione registrate')}`
      : `su ${counted(total, 'lezione registrata', 'lezioni registrate')}`,
  uncounted: (count) =>
    `Fuori dalla percentuale: ${counted(count, 'voce', 'voci')} senza ore né lezioni`,
  daysAbsent: 'Giorni di assenza',
  lateEntries: 'Ritardi',
  toJustify: 'Da giustificare',
  otherTotals: ({ earlyExits, hoursAbsent }) =>
    metaLine(
      earlyExits > 0 && earlyExitsText(earlyExits),
      hoursAbsent > 0 && `${lengthText(hoursAbsent)} di assenza parziale`,
    ),
};

export const ATTENDANCE_CALENDAR = {
  previousMonth: 'Mese precedente',
  nextMonth: 'Mese successivo',
};

export const ATTENDANCE_EVENT = {
  title: 'Assenze',
  longDays: (days) =>
    days.length > 1 ? `${longDay(days[0])} – ${inText(longDay(days.at(-1)))}` : longDay(days[0]),
  noLength: 'Ore non indicate',
  howToJustify: 'Si giustifica nel registro della scuola, non in questa app.',
  noStatus: 'Il registro non dice se c’è una giustificazione.',
  reason: 'Motivo',
  justifiedOn: 'Data della giustificazione',
  justifiedBy: 'Giustificazione di',
  sameDay: 'Nello stesso giorno',
  gone: 'Questa voce non è nel registro',
  goneHint: 'Forse la scuola l’ha corretta o eliminata.',
};
