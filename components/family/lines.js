// How Family words a record or a concern. A line has a `title`, `meta`, the `page` of the child
// that it opens, and either an `icon` in an `accent` or a `mark` to show as a chip.
import { PATHS } from '../../constants/routes';
import { daysWithEvents } from '../../utils/attendance';
import { distinct, groupBy } from '../../utils/lists';
import { metaLine } from '../../utils/phrases';
import { EVENT_LOOKS, lengthOf, statusOf } from '../attendance/eventWords';

const subjectsOf = ({ CONCERNS }, items) =>
  CONCERNS.subjects(distinct(items.map((item) => item.subject)));

function markNews({ CONCERNS }, { isNew, changedAt, previousValueText }) {
  if (!isNew) return CONCERNS.mark;
  return changedAt ? CONCERNS.changedMark(previousValueText) : CONCERNS.newMark;
}

const recordLines = (labels) => {
  const { ATTENDANCE, COMMUNICATIONS, CONCERNS, NOTES } = labels;
  return {
    grades: (mark) => ({
      mark,
      title: mark.subject,
      meta: markNews(labels, mark),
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
      meta: metaLine(lengthOf(labels, event), statusOf(labels, event)?.text),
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
};

export const recordLine = (labels, record) => recordLines(labels)[record.section](record);

const dated = ({ shortDay }, line, { date }) => ({
  ...line,
  meta: metaLine(line.meta, shortDay(date)),
});

const oneMark = (labels, [mark]) => dated(labels, recordLines(labels).grades(mark), mark);

function toJustify({ CONCERNS }, events) {
  const types = distinct(events.map((event) => event.type));
  return {
    icon: 'event-busy',
    accent: 'bad',
    title: CONCERNS.toJustify[types.length > 1 ? 'mixed' : types[0]](events.length),
    meta: CONCERNS.days(daysWithEvents(events)),
    page: events.length > 1 ? PATHS.attention('toJustify') : PATHS.attendanceEvent(events[0].key),
  };
}

function unreadNotes(labels, notes) {
  const { CONCERNS, NOTES } = labels;
  const line = { ...recordLines(labels).notes(notes[0]), title: NOTES.unreadCount(notes.length) };
  if (notes.length === 1)
    return dated(labels, { ...line, meta: NOTES.kind(notes[0].kind) }, notes[0]);
  const kinds = [...groupBy(notes, (note) => note.kind)];
  return {
    ...line,
    accent: notes.some((note) => note.kind === 'individual') ? 'orange' : 'neutral',
    meta: metaLine(...kinds.map(([kind, own]) => CONCERNS.notesOfKind(own.length, kind))),
    page: PATHS.attention('notes'),
  };
}

const concernLines = (labels) => {
  const { COMMUNICATIONS, CONCERNS, GRADES, TESTS } = labels;
  return {
    absentToday: ([entry]) => ({
      ...recordLines(labels).attendance(entry),
      accent: 'bad',
      title: CONCERNS.absentToday,
    }),
    toJustify: (events) => toJustify(labels, events),
    notes: (notes) => unreadNotes(labels, notes),
    worryingMark: (marks) => oneMark(labels, marks),
    reportCard: ([card]) => ({
      ...recordLines(labels).reportCards(card),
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
        ? oneMark(labels, marks)
        : {
            icon: 'grade',
            accent: 'violet',
            title: GRADES.newMarks(marks.length),
            meta: subjectsOf(labels, marks),
            page: PATHS.attention('marks'),
          },
    events: (events) =>
      events.length === 1
        ? dated(labels, recordLines(labels).attendance(events[0]), events[0])
        : {
            icon: 'how-to-reg',
            accent: 'gold',
            title: CONCERNS.events(events.length),
            meta: CONCERNS.days(daysWithEvents(events)),
            page: PATHS.attention('events'),
          },
    // Their titles are in the feed, where a circular that siblings share is one row.
    communications: (unread) => ({
      ...recordLines(labels).communications(unread[0]),
      title: COMMUNICATIONS.unreadCount(unread.length),
      meta: null,
      ...(unread.length > 1 && { page: PATHS.communications }),
    }),
    homework: (items) => ({
      icon: 'assignment',
      accent: 'slate',
      title: CONCERNS.homework(items.length, items[0].dueOn),
      meta: metaLine(
        items.some((item) => item.isInferred) && CONCERNS.inferred,
        subjectsOf(labels, items),
      ),
      page: PATHS.attention('homework', items[0].dueOn ?? undefined),
    }),
    newHomework: (items) => ({
      icon: 'assignment',
      accent: 'violet',
      title: CONCERNS.newHomework(items.length),
      meta: subjectsOf(labels, items),
      page: PATHS.homeworkNews,
    }),
  };
};

export const concernLine = (labels, { kind, items }) => concernLines(labels)[kind](items);
