import { counted } from './common';
import { decimal } from './numbers';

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
  blankMark: '–',
  countsAs: (value, weight) => `Counts as ${decimal(value)} · weight ${decimal(weight)}`,
  exclusions: {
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
