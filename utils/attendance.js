import { distinct, sumOf } from './lists.js';

export const isWholeDay = (event) => event.type === 'absence' && event.hours === null;

export function attendanceTotals(events) {
  const wholeDays = new Set(events.filter(isWholeDay).map((event) => event.date));
  const ofType = (type) => events.filter((event) => event.type === type);
  const partDays = ofType('absence').filter((event) => !wholeDays.has(event.date));
  return {
    daysAbsent: wholeDays.size,
    lateEntries: ofType('late').length,
    earlyExits: ofType('earlyExit').length,
    hoursAbsent: sumOf(partDays, (event) => event.hours),
    toJustify: events.filter((event) => !event.justified).length,
  };
}

export const daysWithEvents = (events) => distinct(events.map((event) => event.date));
