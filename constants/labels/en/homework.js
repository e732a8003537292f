import { daysBetween } from '../../../utils/days.js';
import { COMMON } from './common.js';
import { longDay, shortDay } from './dates.js';
import { counted } from './grammar.js';

export const HOMEWORK = {
  left: (count) => (count ? `${count} left` : 'All done'),
  isNew: 'New',
  isChanged: 'Changed',
  test: 'Test',
  own: 'Added by me',
  inferred: 'Day inferred from the lessons',
  subjectGuessed: 'Subject taken from the text',
  options: (text) => `Options for ${text}`,
  edit: (text) => `Edit ${text}`,
  nextWork: (day) => `Next work: ${shortDay(day)}`,

  newElsewhere: (count) => `${count} new in other weeks`,
  news: 'New homework',
  noNews: 'No new homework',
  noNewsHint: 'What the school adds or changes is listed here until you have seen it.',
  markAllSeen: 'Mark all as seen',

  gone: 'This homework is no longer here',
  goneHint: 'It may have been deleted.',
  isTest: 'This is a test',
  isTestHint: 'Tests are recognised by their words. If that went wrong, correct it here.',
  subject: 'Subject',
  subjectHint: 'The school named none.',
  subjectGuessedHint: 'The school named none, so this one is taken from the text.',
};

export const TESTS = {
  coming: 'Coming tests',
  more: (count) => `+${count}`,
  moreName: (count) => `+${count}, all coming tests`,
  none: 'No test is announced',
  noneHint: 'Add one yourself, or open a school’s entry and say that it is one.',
  title: (subject) => (subject ? `${subject} test` : 'Test'),
  day: ({ dueOn, isInferred }) => {
    if (!dueOn) return 'At the next lesson';
    return isInferred ? `${shortDay(dueOn)} (inferred)` : shortDay(dueOn);
  },
  /** A `figure` over its `unit`, and the two as `words`. */
  countdown(day, today) {
    if (!day) return { unit: 'Soon', words: 'Soon' };
    const days = daysBetween(today, day);
    if (days < 1) return { unit: COMMON.today, words: COMMON.today };
    const figure = `${days}`;
    if (days === 1) return { figure, unit: 'day', words: 'In 1 day' };
    return { figure, unit: 'days', words: `In ${counted(days, 'day')}` };
  },
  onDay(test, today) {
    if (!test.dueOn) return 'Test at the next lesson';
    const days = daysBetween(today, test.dueOn);
    const when = ['today', 'tomorrow'][days] ?? `in ${days} days, on ${longDay(test.dueOn)}`;
    return test.isInferred ? `Test ${when} (inferred)` : `Test ${when}`;
  },
  studyList: 'Study list',
  studyListOf: (subject) => `Study list of ${subject}`,
  pickSubject: 'Pick its subject',
};

export const TASKS = {
  add: 'Add a task or test',
  edit: 'Edit my entry',
  hint: 'Kept on this device, and never sent to the school.',
  kind: 'Kind',
  task: 'Task',
  text: 'What to do',
  testText: 'What it is on',
  day: 'Day',
  save: 'Save',
  noText: 'Write a few words about it',
  tooLong: (limit) => `An entry holds at most ${limit.toLocaleString('en')} characters`,
  delete: 'Delete',
  deleteTitle: 'Delete this entry?',
  deleteMessage: 'It is only on this device, so it cannot be brought back.',
  deleteConfirm: 'Delete entry',
  discardTitle: 'Leave without saving?',
  discardMessage: 'What you entered here will be lost.',
  discard: 'Leave',
};
