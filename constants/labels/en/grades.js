import { quarterText } from '../../../utils/marks.js';
import { dayAndMonth } from './dates.js';
import { counted } from './grammar.js';
import { decimal } from './numbers.js';

/** A rounded average, or a dash for none. */
export const averageText = (rounded) => (rounded === null ? '—' : decimal(rounded, 2));

/** What a mark's colour says, for screen readers. */
const LEVELS = { bad: 'well below 6', warning: 'below 6' };

export const GRADES = {
  period: 'Period',
  empty: 'No grades recorded yet',
  emptyHint: 'Marks appear here as teachers enter them.',
  emptyPeriod: 'No marks in this period',
  showYear: 'Show the year',
  withoutTerm: (count) =>
    count === 1
      ? '1 mark has no term, and counts in the whole year only.'
      : `${count} marks have no term, and count in the whole year only.`,
  newElsewhere: (count) => `${counted(count, 'new mark')} outside this term`,

  overall: 'Overall average',
  trendFigure: (change) =>
    change === 0 ? 'Steady' : `${change > 0 ? '+' : '−'}${decimal(Math.abs(change), 2)}`,
  trendSince: (day) => `since ${dayAndMonth(day)}`,
  subjectsBelowSix: (count) => `${count === 1 ? 'subject' : 'subjects'} below 6`,
  belowSixLately: 'below 6 in the latest term',
  marksFigure: (count) => (count === 1 ? 'mark' : 'marks'),

  latest: 'Latest marks',
  allMarks: 'All marks',
  byDate: 'Marks by date',
  effect: (before, after) => `${averageText(before)} → ${averageText(after)}`,
  newMarks: (count) => counted(count, 'new mark'),
  isNew: 'New',
  isChanged: 'Changed',
  changedFrom: (valueText) => `changed from ${valueText}`,

  subjects: 'Subjects',
  averageName: (average) => `average ${averageText(average)}`,
  averageCaption: 'average',
  noMarks: 'No marks',
  // A mark may hold a comma or a slash itself.
  lastMarks: (marks, count) =>
    `${marks.join('; ')} (${count > marks.length ? 'latest of ' : ''}${counted(count, 'mark')})`,
  belowSix: 'Below 6',

  methods: { weighted: 'Weighted average', simple: 'Simple average' },
  countedFigure: (count, total) => (count === total ? `${total}` : `${count} of ${total}`),
  countedMarks: (total) => `${total === 1 ? 'mark' : 'marks'} averaged`,
  kinds: { written: 'Written', oral: 'Oral', practical: 'Practical', other: 'Other' },
  markText: (valueText) => valueText.trim() || '–',
  withLevel: (text, level) => (LEVELS[level] ? `${text}, ${LEVELS[level]}` : text),
  countsAs: (value) => `Counts as ${decimal(value)}`,
  weight: (weight) => `Weight ${decimal(weight)}`,
  notAveraged: 'Not averaged',
  exclusions: {
    notCounted: 'Not averaged: the register says that it does not count',
    noValue: 'Not averaged',
    zeroWeight: 'Not averaged: its weight is 0',
    negativeWeight: 'Not averaged: its weight is negative',
    unreadableWeight: 'Not averaged: its weight could not be read',
  },
  wholeYearOnly: 'No term: whole year only',

  trend: 'Trend',
  trendOfLatest: (count) => `Last ${count} marks`,
  runningAverage: 'Running average',
  trendName: (values) =>
    `Trend chart, oldest mark first: ${values.map((value) => decimal(value)).join(', ')}`,
};

export const NEEDS = {
  title: 'What I need',
  first: (value) => `A first mark of ${quarterText(value)}`,
  one: (value) => `One more mark of ${quarterText(value)}`,
  several: (count, value) => `One is not enough: ${count} marks of ${quarterText(value)}`,
  outOfReach: (count) => `More than ${count} marks of 10`,
  safe: (value) => `Safe down to ${quarterText(value)}`,
  safeWithAny: 'Safe with any next mark',
  now: (average) => `now ${averageText(average)}`,
  withWeight: (weight) => `at weight ${decimal(weight)}`,
  adjust: 'Adjust and try',
  target: { label: 'Target', lower: 'Lower the target', raise: 'Raise the target' },
  weight: { label: 'Next mark’s weight', lower: 'Lower the weight', raise: 'Raise the weight' },
  tryTitle: 'Try marks',
  tryHint: 'They are not saved, and change no real average.',
  tryMark: (value) => `Try ${quarterText(value)}`,
  tried: (number) => ({
    label: `Mark ${number}`,
    lower: `Lower tried mark ${number}`,
    raise: `Raise tried mark ${number}`,
  }),
  removeTried: (number) => `Remove tried mark ${number}`,
};
