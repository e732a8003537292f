import { spellingKey, tidySpaces } from '../utils/folding';
import { markValue, markWeight } from '../utils/marks';
import { searchableText } from '../utils/search';
import { ordinaryName } from '../utils/subjectNames';

const withSubject = (record) => ({
  ...record,
  subject: record.subject && tidySpaces(record.subject),
  subjectKey: record.subject && spellingKey(record.subject),
});

export const reportCardDocument = (card) => ({
  section: 'reportCards',
  recordKey: card.key,
  slot: 'document',
  url: card.documentUrl,
  revision: card.publishedOn,
  name: card.period,
});

/** A slot holds the name, so that a file follows its attachment when the list is reordered. */
export const attachmentDocuments = ({ key, attachments }) =>
  attachments.map(({ name, url }, index) => ({
    section: 'communications',
    recordKey: key,
    slot: `${name}#${attachments.slice(0, index).filter((other) => other.name === name).length}`,
    url,
    revision: '',
    name,
  }));

/**
 * How each section is stored, in the table of its name. Sync, clearing and upgrades loop over this.
 * - `toRow` turns a record into a row.
 * - `identify` gives what the matcher knows a row by, when its content has changed.
 * - `newsOf` gives what makes a row new again when it changes.
 * - `newAtFirst` says which rows of a first download are new: `all`, the `recent` ones or `none`.
 * - `documentsOf` gives a row's files. Unless the section `fetchesUnasked`, only a tap requests one:
 *   a register may record the request as the user's reading.
 */
const STORAGE = {
  grades: {
    columns: 'subjectKey date valueText value weight isCounted kind period comment teacher',
    history: 'previousValueText',
    toRow: (mark) => ({
      ...withSubject(mark),
      value: markValue(mark.valueText, mark.valueNumeric),
      weight: markWeight(mark.weight),
      isCounted: mark.counts,
    }),
    identify: ({ subjectKey, date, kind, period, comment }) => ({
      place: [subjectKey, date],
      day: date,
      kind,
      term: period,
      // Teachers of all subjects write "Good".
      text: comment && [subjectKey, comment],
    }),
    newsOf: (row) => [row.subjectKey, row.date, row.valueText, row.weight, row.kind, row.comment],
    newAtFirst: 'recent',
  },
  homework: {
    columns: 'subjectKey dueOn assignedOn text search',
    toRow: (item) => ({ ...withSubject(item), search: searchableText([item.text, item.subject]) }),
    identify: ({ subjectKey, dueOn, assignedOn, text }) => ({
      place: [subjectKey, dueOn ?? assignedOn],
      day: dueOn ?? assignedOn,
      text,
    }),
    newsOf: (row) => [row.subjectKey, row.dueOn, row.text],
    newAtFirst: 'none',
  },
  topics: {
    columns: 'subjectKey date hour topic teacher search',
    toRow(lesson) {
      const row = withSubject(lesson);
      const search = searchableText([row.topic, row.subject, row.teacher]);
      return { ...row, subjectKey: row.subjectKey ?? '', search };
    },
    identify: ({ subjectKey, date, hour, topic }) => ({
      place: [subjectKey, date],
      day: date,
      hour,
      text: topic,
    }),
    // A lesson is never news, but one that gets its topic is to catch up again.
    newsOf: (row) => row.topic !== null,
    newAtFirst: 'none',
  },
  attendance: {
    columns: 'date type hours justified justifiedOn reason justifiedBy',
    toRow: ({ justification, ...event }) => ({
      ...event,
      justifiedOn: justification?.date ?? null,
      reason: justification?.reason ?? null,
      justifiedBy: justification?.justifiedBy ?? null,
    }),
    identify: ({ date, type }) => ({ place: date, day: date, kind: type }),
    newsOf: (row) => [row.date, row.type, row.hours, row.justified],
    newAtFirst: 'none',
  },
  notes: {
    columns: 'date text kind teacher',
    identify: ({ date, text, kind, teacher }) => ({
      place: [teacher, date],
      day: date,
      kind,
      text,
    }),
    newsOf: (row) => [row.date, row.text, row.kind],
    newAtFirst: 'all',
  },
  reportCards: {
    columns: 'period publishedOn marks documentUrl',
    toRow: (card) => ({
      ...card,
      marks: JSON.stringify(
        card.marks.map(({ subject, mark }) => ({ subject: ordinaryName(subject), mark })),
      ),
    }),
    identify: ({ period, publishedOn }) => ({ place: period, day: publishedOn }),
    // An address may be signed anew in each reply.
    newsOf: (row) => [row.period, row.publishedOn, row.marks, row.documentUrl !== null],
    newAtFirst: 'recent',
    fetchesUnasked: true,
    documentsOf: (row) => (row.documentUrl ? [reportCardDocument(row)] : []),
  },
  communications: {
    columns: 'date title sender body attachments search',
    toRow: (communication) => ({
      ...communication,
      attachments: JSON.stringify(communication.attachments),
      search: searchableText([communication.title, communication.sender, communication.body]),
    }),
    identify: ({ date, title, sender }) => ({
      place: [sender, date.slice(0, 10)],
      day: date.slice(0, 10),
      text: title,
    }),
    newsOf: (row) => [row.title, row.body, JSON.parse(row.attachments).map(({ name }) => name)],
    newAtFirst: 'recent',
    documentsOf: (row) => attachmentDocuments({ ...row, attachments: JSON.parse(row.attachments) }),
  },
};

export const SECTIONS = Object.entries(STORAGE).map(([name, storage]) => ({
  name,
  toRow: (record) => record,
  ...storage,
  columns: storage.columns.split(' '),
  history: ['revision', 'arrivedAt', 'changedAt', storage.history].filter(Boolean),
}));

export const sectionNamed = (name) => SECTIONS.find((section) => section.name === name);
