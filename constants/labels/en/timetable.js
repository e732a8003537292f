import { shortDay } from './dates.js';
import { counted } from './grammar.js';

const testName = ({ isInferred }) => (isInferred ? 'Test, probably on this day' : 'Test');

export const TIMETABLE = {
  title: 'Timetable',
  basis: 'The usual week, worked out from the lessons recorded lately. The school may change it.',
  noHours: 'The register gives no hours, so each day’s subjects are in alphabetical order.',
  subjects: 'Subjects',
  weeklyLoad: ({ hours, days }) =>
    `${hours ? counted(hours, 'hour') : counted(days.length, 'day')} a week`,
  unknown: 'No usual timetable to show',
  unknownHint: 'It is worked out from recent lessons, and needs more than two weeks of them.',
  yearOver: 'This school year is over',
  yearOverHint: 'Its lessons are still in Agenda, and under By subject.',

  usually: 'Usually',
  guess: 'A guess from recent weeks',
  usuallyOn: (day) => `Usually ${shortDay(day)}`,
  lastTopic: (topic) => `Last time: ${topic}`,
  alsoDue: 'Also due',
  test: testName,
  dueItem({ text, isTest, isDone, isInferred }) {
    if (isTest) return `${testName({ isInferred })}: ${text}`;
    if (isDone) return `Done: ${text}`;
    return `${isInferred ? 'Probably due' : 'Due'}: ${text}`;
  },
};
