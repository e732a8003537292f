// Lists as plain text for the share sheet. Only `savedText` holds the student's own notes.
import { groupBy } from '../../utils/lists';
import { AGENDA } from './agenda';
import { metaLine } from './common';
import { longDay, monthName, shortDay } from './dates';
import { LESSONS, MISSED, REVISION } from './lessons';

const blocks = (...parts) => parts.flat().filter(Boolean).join('\n\n');
const block = (heading, lines) => lines.length > 0 && [heading, ...lines].join('\n');
const bullet = (lead, text) => `• ${lead}: ${text.trim().replace(/\s*\n\s*/g, '\n  ')}`;
const topicLine = (lead, lesson) => bullet(lead, lesson.topic ?? LESSONS.noTopic);
const when = (lesson) => metaLine(shortDay(lesson.date), LESSONS.hours(lesson.hours));
const datedLine = (lesson) => topicLine(when(lesson), lesson);
const flaggedLine = (lesson) =>
  topicLine(metaLine(when(lesson), lesson.away && LESSONS.away(lesson)), lesson);

const groupedBlocks = (lessons, headingOf, lineOf) =>
  [...groupBy(lessons, headingOf)].map(([heading, own]) => block(heading, own.map(lineOf)));

export const dayText = (day, lessons) =>
  block(
    longDay(day),
    lessons.map((lesson) =>
      topicLine(metaLine(LESSONS.hours(lesson.hours), lesson.subject), lesson),
    ),
  );

export const catchUpText = (span, { lessons, homework, hasUnknownHours }) =>
  blocks(
    metaLine(MISSED.title, span),
    hasUnknownHours && MISSED.unknownHours,
    groupedBlocks(lessons, (lesson) => lesson.subject, flaggedLine),
    block(
      MISSED.homework,
      homework.map((item) => bullet(metaLine(item.subject, AGENDA.due(item.dueOn)), item.text)),
    ),
  );

export const revisionText = (subject, revision) =>
  blocks(
    metaLine(REVISION.title, subject),
    block(REVISION.span(revision), revision.lessons.map(flaggedLine)),
  );

export const subjectYearText = (subject, { teachers, lessons }) =>
  blocks(
    metaLine(subject, teachers.join(', ')),
    groupedBlocks([...lessons].reverse(), (lesson) => monthName(lesson.date), datedLine),
  );

export const savedText = (lessons) =>
  blocks(
    LESSONS.saved,
    lessons.map((lesson) =>
      [
        metaLine(lesson.subject, when(lesson), lesson.isBookmarked && LESSONS.bookmarked),
        lesson.topic,
        lesson.note && `${LESSONS.myNote}: ${lesson.note}`,
      ]
        .filter(Boolean)
        .join('\n'),
    ),
  );
