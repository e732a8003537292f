// Lists as plain text for the share sheet. Only `savedText` holds the student's own notes.
import { groupBy } from '../../utils/lists';
import { metaLine } from './common';
import { longDay, monthName, shortDay } from './dates';
import { LESSONS } from './lessons';

export const blocks = (...parts) => parts.flat().filter(Boolean).join('\n\n');
export const block = (heading, lines) => lines.length > 0 && [heading, ...lines].join('\n');
export const bullet = (lead, text) => `• ${lead}: ${text.trim().replace(/\s*\n\s*/g, '\n  ')}`;
const topicLine = (lead, lesson) => bullet(lead, lesson.topic ?? LESSONS.noTopic);
const when = (lesson) => metaLine(shortDay(lesson.date), LESSONS.hours(lesson.hours));
const datedLine = (lesson) => topicLine(when(lesson), lesson);
export const flaggedLine = (lesson) =>
  topicLine(metaLine(when(lesson), lesson.away && LESSONS.away(lesson)), lesson);

export const groupedBlocks = (lessons, headingOf, lineOf) =>
  [...groupBy(lessons, headingOf)].map(([heading, own]) => block(heading, own.map(lineOf)));

export const dayText = (day, lessons) =>
  block(
    longDay(day),
    lessons.map((lesson) =>
      topicLine(metaLine(LESSONS.hours(lesson.hours), LESSONS.subjectName(lesson)), lesson),
    ),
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
