import { isToJustify, isWholeDay } from '../../utils/attendance';

export const EVENT_LOOKS = {
  absence: { icon: 'event-busy', accent: 'pink' },
  late: { icon: 'schedule', accent: 'gold' },
  earlyExit: { icon: 'logout', accent: 'blue' },
};

/** How long an event, or an entry of several `days`, lasted. Null where that is not given. */
export function lengthOf({ ATTENDANCE }, event) {
  if (isWholeDay(event)) return ATTENDANCE.wholeDays(event.days?.length ?? 1);
  return event.hours ? ATTENDANCE.length(event.hours) : null;
}

/** Null where the register gives no status. */
export function statusOf({ ATTENDANCE }, event) {
  if (isToJustify(event)) return { text: ATTENDANCE.toJustify, accent: 'bad' };
  return event.justified ? { text: ATTENDANCE.justified[event.type], accent: 'good' } : null;
}

/** "New" or "Changed" for an entry with an event that `isShownAsNew`, or else null. */
export function newsOf({ ATTENDANCE }, entry, isShownAsNew) {
  const news = entry.events.filter(isShownAsNew);
  if (!news.length) return null;
  const text = news.every((event) => event.changedAt) ? ATTENDANCE.isChanged : ATTENDANCE.isNew;
  return { text, accent: 'violet' };
}
