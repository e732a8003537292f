import { counted } from './common';
import { decimal } from './numbers';

/** A rounded average, or a dash for none. */
export const averageText = (rounded) => (rounded === null ? '—' : decimal(rounded, 2));

/** What a mark's colour says, for screen readers. */
const LEVELS = { bad: 'well below 6', warning: 'below 6' };

export const GRADES = {
  periods: { T1: 'First term', T2: 'Second term', year: 'Whole year' },
  period: 'Period',
  empty: 'No grades recorded yet',
  emptyHint: 'Marks appear here as teachers enter them.',
  emptyPeriod: 'No marks in this period',
  markCount: (count) => (count ? counted(count, 'mark') : 'No marks'),
  // A mark may hold a comma or a slash itself.
  latest: (marks) => marks.length > 0 && `latest ${marks.join('; ')}`,
  newMarks: (count) => counted(count, 'new mark'),
  isNew: 'New',
  average: 'average',
  methods: { weighted: 'Weighted average', simple: 'Simple average' },
  countedMarks: (count, total) => `${count} of ${counted(total, 'mark')} averaged`,
  kinds: { written: 'Written', oral: 'Oral', practical: 'Practical', other: 'Other' },
  markText: (valueText) => valueText.trim() || '–',
  withLevel: (text, level) => (LEVELS[level] ? `${text}, ${LEVELS[level]}` : text),
  blankMark: '–',
  countsAs: (value, weight) => `Counts as ${decimal(value)} · weight ${decimal(weight)}`,
  exclusions: {
    notCounted: 'Not averaged: the register says that it does not count',
    noValue: 'Not averaged',
    zeroWeight: 'Not averaged: its weight is 0',
    negativeWeight: 'Not averaged: its weight is negative',
    unreadableWeight: 'Not averaged: its weight could not be read',
  },
  wholeYearOnly: 'Whole year only',
  trend: 'Trend',
  trendOfLatest: (count) => `Trend of the last ${count} marks`,
  trendName: (values) => `Trend chart, oldest mark first: ${values.join(', ')}`,
};
