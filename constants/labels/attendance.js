import { counted, metaLine } from './common';
import { shortDay } from './dates';

export const ATTENDANCE = {
  types: { absence: 'Absence', late: 'Late entry', earlyExit: 'Early exit' },
  hours({ type, hours }) {
    if (hours !== null) return counted(hours, 'hour');
    return type === 'absence' ? 'Whole day' : 'Hours not given';
  },
  status: (justified) => (justified ? 'Justified' : 'To justify'),
  justification: ({ justifiedOn, justifiedBy, reason }) =>
    metaLine(
      reason,
      justifiedOn && `on ${shortDay(justifiedOn)}`,
      justifiedBy && `by ${justifiedBy}`,
    ),
  daysAbsent: 'Days absent',
  lateEntries: 'Late entries',
  toJustify: 'Still to justify',
  otherTotals: ({ earlyExits, hoursAbsent }) =>
    metaLine(
      earlyExits > 0 && counted(earlyExits, 'early exit'),
      hoursAbsent > 0 && `${counted(hoursAbsent, 'hour')} of part-day absence`,
    ),
  empty: 'No absences recorded',
  emptyHint: 'Absences, late entries and early exits appear here.',
};
