import { AGENDA } from './agenda';
import { counted, metaLine } from './common';
import { block, blocks, bullet, flaggedLine, groupedBlocks } from './sharedText';

export const MISSED = {
  title: (childName) => (childName ? `What ${childName} missed` : 'What I missed'),
  empty: 'Nothing missed',
  emptyHint: 'After an absence, its lessons and homework are listed here.',
  daysAway: (count) => `${counted(count, 'day')} absent`,
  left: (count, total) =>
    count ? `${count} of ${counted(total, 'lesson')} left` : 'All caught up',
  wholeSpell: 'Caught up on all',
  unknownHours: 'The register does not say which hours were missed.',
  seeTheDay: 'Lessons of that day',
  noneRecorded: 'No lessons are recorded for this time.',
  noneInHours: 'No recorded lesson falls in the hours missed.',
  homework: 'Homework',
  undated: 'No date of setting: it may be from this time',
  showAll: 'Show every absence',
  share: (span) => `Share catch-up list, ${span}`,
};

export const catchUpText = (span, { lessons, homework, hasUnknownHours }) =>
  blocks(
    metaLine(MISSED.title(), span),
    hasUnknownHours && MISSED.unknownHours,
    groupedBlocks(lessons, (lesson) => lesson.subject, flaggedLine),
    block(
      MISSED.homework,
      homework.map((item) => bullet(metaLine(item.subject, AGENDA.due(item.dueOn)), item.text)),
    ),
  );
