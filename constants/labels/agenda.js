import { counted } from './common';
import { shortDay } from './dates';

export const AGENDA = {
  view: 'Agenda view',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  empty: 'Nothing for this week',
  emptyHint: 'Use the arrows to look at another week.',
  dueNextWeek: (count) => `${counted(count, 'homework item')} due next week`,
  noSubject: 'No subject',
  due: (day) => `Due ${shortDay(day)}`,
  setOn: (day) => `Set ${shortDay(day)}`,
  parentTicks: 'Ticks are kept on this device. They do not show what your child has done.',
  currentDay: 'current day',
  dayMarks: { homework: 'homework due', lessons: 'has lessons', absent: 'absent' },
};
