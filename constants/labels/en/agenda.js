import { daysBetween } from '../../../utils/days.js';
import { COMMON } from './common.js';
import { shortDay } from './dates.js';
import { counted } from './grammar.js';

export const AGENDA = {
  view: 'Agenda view',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  empty: 'Nothing for this week',
  emptyHint: 'Use the arrows to look at another week.',
  dueNextWeek: (count) => `${counted(count, 'homework item')} due next week`,
  noSubject: 'No subject',
  nextLesson: 'For the next lesson',
  due({ dueOn, isInferred }) {
    if (!dueOn) return AGENDA.nextLesson;
    return isInferred ? `Due ${shortDay(dueOn)} (inferred)` : `Due ${shortDay(dueOn)}`;
  },
  setOn: (day) => `Set ${shortDay(day)}`,
  parentTicks: 'Ticks are kept on this device. They do not show what your child has done.',
  currentDay: 'current day',
  nearDay: (day, today) => [COMMON.today, 'Tomorrow'][daysBetween(today, day)],
  dots: {
    homework: 'homework due',
    done: 'homework done',
    test: 'test',
    new: 'new homework',
    lessons: 'has lessons',
    usual: 'usually has lessons',
    absent: 'absent',
  },
};
