// What Family says about a child, as lines that each lead to a `tab` or a `page` of that child.
import { ATTENDANCE } from '../../constants/labels/attendance';
import { metaLine } from '../../constants/labels/common';
import { shortDay } from '../../constants/labels/dates';
import { COMMUNICATIONS, NOTES } from '../../constants/labels/messages';
import { FAMILY } from '../../constants/labels/family';
import { PATHS } from '../../constants/routes';
import { subjectLook } from '../../theme/subjects';
import { distinct } from '../../utils/lists';
import { EVENT_LOOKS, lengthOf, statusOf } from '../attendance/eventWords';

const MARKS_SHOWN = 3;
const DAYS_SHOWN = 3;
const NOTE_LOOK = { icon: 'feedback', accent: 'orange' };
const COMMUNICATION_LOOK = { icon: 'campaign', accent: 'blue' };

function daysOf(items) {
  const days = distinct(items.map((item) => item.date));
  return days.slice(0, DAYS_SHOWN).map(shortDay).join(', ') + (days.length > DAYS_SHOWN ? '…' : '');
}

const lineFor = (items, describe) => (items.length ? [describe(items.length)] : []);

export function attentionLines(digest) {
  const { toJustify, newMarks, unreadNotes, unreadCommunications, nextHomework } = digest;
  const eventsLine = (isAbsence, icon, title) => {
    const events = toJustify.filter((event) => (event.type === 'absence') === isAbsence);
    const line = { icon, accent: 'bad', meta: daysOf(events), tab: PATHS.attendance };
    return lineFor(events, (count) => ({ ...line, title: title(count) }));
  };
  return [
    ...eventsLine(true, 'event-busy', FAMILY.absences),
    ...eventsLine(false, 'schedule', FAMILY.otherEvents),
    ...lineFor(unreadNotes, (count) => ({
      ...NOTE_LOOK,
      title: NOTES.unreadCount(count),
      meta: metaLine(...distinct(unreadNotes.map((note) => NOTES.kind(note.kind)))),
      tab: PATHS.notes,
    })),
    ...newMarks.slice(0, MARKS_SHOWN).map((mark) => ({
      ...subjectLook(mark.subjectKey),
      title: FAMILY.newMark(mark.subject, mark.valueText),
      meta: shortDay(mark.date),
      page: PATHS.subject(mark.subjectKey),
    })),
    ...lineFor(newMarks.slice(MARKS_SHOWN), (count) => ({
      icon: 'grade',
      title: FAMILY.moreMarks(count),
      tab: PATHS.grades,
    })),
    ...lineFor(unreadCommunications, (count) => ({
      ...COMMUNICATION_LOOK,
      title: COMMUNICATIONS.unreadCount(count),
      meta: unreadCommunications[0].title,
      page: PATHS.communications,
    })),
    ...lineFor(nextHomework, (count) => ({
      icon: 'assignment',
      accent: 'teal',
      title: FAMILY.homework(count, nextHomework[0].dueOn),
      meta: distinct(nextHomework.map((item) => item.subject)).join(', '),
      tab: PATHS.agenda('homework', nextHomework[0].dueOn),
    })),
  ];
}

const FEED_LINES = {
  grades: (mark) => ({
    ...subjectLook(mark.subjectKey),
    title: FAMILY.mark(mark.subject, mark.valueText),
    page: PATHS.subject(mark.subjectKey),
  }),
  notes: (note) => ({
    ...NOTE_LOOK,
    title: note.text,
    meta: metaLine(FAMILY.note, NOTES.kind(note.kind)),
    tab: PATHS.notes,
  }),
  attendance: (event) => ({
    ...EVENT_LOOKS[event.type],
    title: ATTENDANCE.types[event.type],
    meta: metaLine(lengthOf(event), statusOf(event)?.text),
    tab: PATHS.attendance,
  }),
  communications: ({ title, key }) => ({
    ...COMMUNICATION_LOOK,
    title: title || COMMUNICATIONS.untitled,
    meta: COMMUNICATIONS.one,
    page: PATHS.communication(key),
  }),
};

export const feedLine = (item) => FEED_LINES[item.section](item);
