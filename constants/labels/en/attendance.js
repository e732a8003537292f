import { metaLine } from '../../../utils/phrases.js';
import { daySpan, longDay, shortDay } from './dates.js';
import { counted } from './grammar.js';
import { decimal } from './numbers.js';

const hoursText = (hours) => `${decimal(hours)} ${hours === 1 ? 'hour' : 'hours'}`;

/** A length as people say it: minutes under an hour. */
const lengthText = (hours) =>
  hours < 1 ? counted(Math.round(hours * 60), 'minute') : hoursText(Number(hours.toFixed(2)));

export const ATTENDANCE = {
  types: { absence: 'Absence', late: 'Late entry', earlyExit: 'Early exit' },
  wholeDays: (count) => (count === 1 ? 'Whole day' : counted(count, 'day')),
  length: lengthText,
  days: (days) => daySpan(days[0], days.at(-1)),
  justified: { absence: 'Justified', late: 'Justified', earlyExit: 'Justified' },
  toJustify: 'To justify',
  newCount: (count) => counted(count, 'new or changed event'),
  isNew: 'New',
  isChanged: 'Changed',
  justification: ({ justifiedOn, justifiedBy, reason }) =>
    metaLine(
      reason,
      justifiedOn && `on ${shortDay(justifiedOn)}`,
      justifiedBy && `by ${justifiedBy}`,
    ),
  monthTotals: ({ daysAbsent, lateEntries, earlyExits, hoursAbsent }) =>
    metaLine(
      daysAbsent > 0 && `${counted(daysAbsent, 'day')} absent`,
      hoursAbsent > 0 && `${lengthText(hoursAbsent)} absent`,
      lateEntries > 0 && counted(lateEntries, 'late entry', 'late entries'),
      earlyExits > 0 && counted(earlyExits, 'early exit'),
    ),
  missedOfSubject({ hours, lessons }) {
    if (!lessons) return hours ? `${hoursText(hours)} missed` : 'None missed';
    return `${hours ? `${hoursText(hours)} and ` : ''}${counted(lessons, 'lesson')} missed`;
  },
  empty: 'No absences recorded',
  emptyHint: 'Absences, late entries and early exits appear here.',
};

export const ATTENDANCE_SUMMARY = {
  attended: 'Attended',
  percent: (percent) => `${percent}%`,
  shareOf: ({ total, hasHours }) =>
    `of ${counted(total, hasHours ? 'recorded lesson hour' : 'recorded lesson')}`,
  uncounted: (count) => `Not in the share: ${counted(count, 'event')} without hours or lessons`,
  daysAbsent: 'Days absent',
  lateEntries: 'Late entries',
  toJustify: 'Still to justify',
  otherTotals: ({ earlyExits, hoursAbsent }) =>
    metaLine(
      earlyExits > 0 && counted(earlyExits, 'early exit'),
      hoursAbsent > 0 && `${lengthText(hoursAbsent)} of part-day absence`,
    ),
};

export const ATTENDANCE_CALENDAR = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
};

export const ATTENDANCE_EVENT = {
  title: 'Attendance',
  longDays: (days) =>
    days.length > 1 ? `${longDay(days[0])} – ${longDay(days.at(-1))}` : longDay(days[0]),
  noLength: 'Hours not given',
  howToJustify: 'Justifying is done in the school’s register, not in this app.',
  noStatus: 'The register does not say whether this is justified.',
  reason: 'Reason',
  justifiedOn: 'Justified on',
  justifiedBy: 'Justified by',
  sameDay: 'Also that day',
  gone: 'This event is not in the register',
  goneHint: 'The school may have corrected or deleted it.',
};
