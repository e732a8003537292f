// Lists as plain text for the share sheet, in the words of `labels`. Only `savedText` holds the
// student's own notes.
import { groupBy } from './lists.js';
import { metaLine } from './phrases.js';

export const blocks = (...parts) => parts.flat().filter(Boolean).join('\n\n');
export const bullet = (lead, text) => `• ${lead}: ${text.trim().replace(/\s*\n\s*/g, '\n  ')}`;
const block = (heading, lines) => lines.length > 0 && [heading, ...lines].join('\n');

const groupedBlocks = (lessons, headingOf, lineOf) =>
  [...groupBy(lessons, headingOf)].map(([heading, own]) => block(heading, own.map(lineOf)));

const topicLine = ({ LESSONS }, lead, lesson) => bullet(lead, lesson.topic ?? LESSONS.noTopic);

const when = ({ LESSONS, shortDay }, lesson) =>
  metaLine(shortDay(lesson.date), LESSONS.hours(lesson.hours));

const whenAndMissed = (labels, lesson) =>
  metaLine(when(labels, lesson), lesson.away && labels.LESSONS.away(lesson));

export function dayText(labels, day, lessons) {
  const { LESSONS, longDay } = labels;
  const leadOf = (lesson) => metaLine(LESSONS.hours(lesson.hours), LESSONS.subjectName(lesson));
  return block(
    longDay(day),
    lessons.map((lesson) => topicLine(labels, leadOf(lesson), lesson)),
  );
}

export const subjectYearText = (labels, subject, { teachers, lessons }) =>
  blocks(
    metaLine(subject, labels.listOf(teachers)),
    groupedBlocks(
      [...lessons].reverse(),
      (lesson) => labels.monthName(lesson.date),
      (lesson) => topicLine(labels, when(labels, lesson), lesson),
    ),
  );

export function savedText(labels, lessons) {
  const { LESSONS } = labels;
  return blocks(
    LESSONS.saved,
    lessons.map((lesson) =>
      [
        metaLine(lesson.subject, when(labels, lesson), lesson.isBookmarked && LESSONS.bookmarked),
        lesson.topic,
        lesson.note && LESSONS.ownNote(lesson.note),
      ]
        .filter(Boolean)
        .join('\n'),
    ),
  );
}

export function catchUpText(labels, title, span, { stillDue, tests, lessons, pastDue, remark }) {
  const { AGENDA, LESSONS, MISSED, shortDay } = labels;
  const homeworkLine = (item) => bullet(metaLine(item.subject, AGENDA.due(item)), item.text);
  const testLine = ({ subject, date, guessed, text }) =>
    bullet(metaLine(subject, shortDay(date), MISSED.guesses[guessed]), text);
  const lessonLine = (lesson) => topicLine(labels, whenAndMissed(labels, lesson), lesson);
  return blocks(
    metaLine(title, span),
    MISSED.remarks[remark],
    block(MISSED.stillDue, stillDue.map(homeworkLine)),
    block(MISSED.tests, tests.map(testLine)),
    groupedBlocks(lessons, LESSONS.subjectName, lessonLine),
    block(MISSED.pastDue, pastDue.map(homeworkLine)),
  );
}

export const revisionText = (labels, subject, revision) =>
  blocks(
    metaLine(labels.REVISION.title, subject),
    block(
      labels.REVISION.span(revision),
      revision.topics.map(({ lessons, topic }) =>
        bullet(lessons.map((lesson) => whenAndMissed(labels, lesson)).join('; '), topic),
      ),
    ),
  );
