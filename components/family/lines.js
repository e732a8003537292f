// How Family words a record or a concern. A line has a `title`, `meta`, the `page` of the child
// that it opens, and either an `icon` in an `accent` or a `mark` to show as a chip.
import { ATTENDANCE } from '../../constants/labels/attendance';
import { metaLine } from '../../constants/labels/common';
import { shortDay } from '../../constants/labels/dates';
import { CONCERNS } from '../../constants/labels/family';
import { GRADES } from '../../constants/labels/grades';
import { TESTS } from '../../constants/labels/homework';
import { COMMUNICATIONS, NOTES } from '../../constants/labels/messages';
import { PATHS } from '../../constants/routes';
import { daysWithEvents } from '../../utils/attendance';
import { distinct, groupBy } from '../../utils/lists';
import { EVENT_LOOKS, lengthOf, statusOf } from '../attendance/eventWords';

const subjectsOf = (items) => CONCERNS.subjects(distinct(items.map((item) => item.subject)));

function markNews({ isNew, changedAt, previousValueText }) {
  if (!isNew) return CONCERNS.mark;
  return changedAt ? CONCERNS.changedMark(previousValueText) : CONCERNS.newMark;
}

const RECORD_LINES = {
  grades: (mark) => ({
    mark,
    title: mark.subject,
    meta: markNews(mark),
    page: PATHS.attention('marks', mark.key),
  }),
  notes: ({ key, text, kind }) => ({
    icon: 'feedback',
    accent: kind === 'individual' ? 'orange' : 'neutral',
    title: text,
    meta: metaLine(CONCERNS.note, NOTES.kind(kind)),
    page: PATHS.attention('notes', key),
  }),
  attendance: (event) => ({
    ...EVENT_LOOKS[event.type],
    title: ATTENDANCE.types[event.type],
    meta: metaLine(lengthOf(event), statusOf(event)?.text),
    page: PATHS.attendanceEvent(event.key),
  }),
  reportCards: ({ key, period }) => ({
    icon: 'description',
    accent: 'teal',
    title: period,
    meta: CONCERNS.reportCard,
    page: PATHS.attention('reportCard', key),
  }),
  communications: ({ key, title }) => ({
    icon: 'campaign',
    accent: 'blue',
    title: title || COMMUNICATIONS.untitled,
    meta: COMMUNICATIONS.one,
    page: PATHS.communication(key),
  }),
};

export const recordLine = (record) => RECORD_LINES[record.section](record);

const dated = (line, { date }) => ({ ...line, meta: metaLine(line.meta, shortDay(date)) });

const oneMark = ([mark]) => dated(RECORD_LINES.grades(mark), mark);

function toJustify(events) {
  const types = distinct(events.map((event) => event.type));
  return {
    icon: 'event-busy',
    accent: 'bad',
    title: CONCERNS.toJustify[types.length > 1 ? 'mixed' : types[0]](events.length),
    meta: CONCERNS.days(daysWithEvents(events)),
    page: events.length > 1 ? PATHS.attention('toJustify') : PATHS.attendanceEvent(events[0].key),
  };
}

function unreadNotes(notes) {
  const line = { ...RECORD_LINES.notes(notes[0]), title: NOTES.unreadCount(notes.length) };
  if (notes.length === 1) return dated({ ...line, meta: NOTES.kind(notes[0].kind) }, notes[0]);
  const kinds = [...groupBy(notes, (note) => note.kind)];
  return {
    ...line,
    accent: notes.some((note) => note.kind === 'individual') ? 'orange' : 'neutral',
    meta: metaLine(...kinds.map(([kind, own]) => CONCERNS.notesOfKind(own.length, kind))),
    page: PATHS.attention('notes'),
  };
}

const CONCERN_LINES = {
  absentToday: ([entry]) => ({
    ...RECORD_LINES.attendance(entry),
    accent: 'bad',
    title: CONCERNS.absentToday,
  }),
  toJustify,
  notes: unreadNotes,
  worryingMark: oneMark,
  reportCard: ([card]) => ({
    ...RECORD_LINES.reportCards(card),
    title: card.changedAt ? CONCERNS.changedReportCard : CONCERNS.newReportCard,
    meta: card.period,
  }),
  test: ([test]) => ({
    icon: 'quiz',
    accent: 'violet',
    title: TESTS.title(test.subject),
    meta: TESTS.day(test),
    page: PATHS.homework(test.key),
  }),
  marks: (marks) =>
    marks.length === 1
      ? oneMark(marks)
      : {
          icon: 'grade',
          accent: 'violet',
          title: GRADES.newMarks(marks.length),
          meta: subjectsOf(marks),
          page: PATHS.attention('marks'),
        },
  events: (events) =>
    events.length === 1
      ? dated(RECORD_LINES.attendance(events[0]), events[0])
      : {
          icon: 'how-to-reg',
          accent: 'gold',
          title: CONCERNS.events(events.length),
          meta: CONCERNS.days(daysWithEvents(events)),
          page: PATHS.attention('events'),
        },
  // Their titles are in the feed, where a circular that siblings share is one row.
  communications: (unread) => ({
    ...RECORD_LINES.communications(unread[0]),
    title: COMMUNICATIONS.unreadCount(unread.length),
    meta: null,
    ...(unread.length > 1 && { page: PATHS.communications }),
  }),
  homework: (items) => ({
    icon: 'assignment',
    accent: 'slate',
    title: CONCERNS.homework(items.length, items[0].dueOn),
    meta: metaLine(items.some((item) => item.isInferred) && CONCERNS.inferred, subjectsOf(items)),
    page: PATHS.attention('homework', items[0].dueOn ?? undefined),
  }),
  newHomework: (items) => ({
    icon: 'assignment',
    accent: 'violet',
    title: CONCERNS.newHomework(items.length),
    meta: subjectsOf(items),
    page: PATHS.homeworkNews,
  }),
};

export const concernLine = ({ kind, items }) => CONCERN_LINES[kind](items);
