import { metaLine } from './common';
import { shortDay } from './dates';
import { block, blocks, flaggedLine } from './sharedText';

export const REVISION = {
  title: 'Revise',
  range: 'What to revise',
  kinds: { lastMark: 'Since last mark', mark: 'Since a mark', dates: 'Between dates' },
  mark: 'Mark',
  from: 'From',
  to: 'To',
  span({ from, to }) {
    if (!from) return 'The whole year, since there is no mark yet';
    return to ? `From ${shortDay(from)} to ${shortDay(to)}` : `From ${shortDay(from)} on`;
  },
  empty: 'No lessons in this range',
  emptyHint: 'Choose an earlier mark, or other dates.',
};

export const revisionText = (subject, revision) =>
  blocks(
    metaLine(REVISION.title, subject),
    block(REVISION.span(revision), revision.lessons.map(flaggedLine)),
  );
