import { recordSchemas } from '../contract/records';
import { spellingKey, tidySpaces } from '../utils/folding';
import { groupBy } from '../utils/lists';
import { markValue, markWeight } from '../utils/marks';
import { searchableText } from '../utils/search';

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
 * How each section is stored, in the table of its name. `toRow` turns a record into a row, and
 * `batches` lets rows be completed together. Sync, clearing and removal loop over this.
 */
const STORAGE = {
  grades: {
    columns: 'subjectKey date valueText value weight kind period comment teacher',
    toRow: (grade) => ({
      ...withSubject(grade),
      value: markValue(grade.valueText, grade.valueNumeric),
      weight: markWeight(grade.weight),
    }),
  },
  homework: { columns: 'subjectKey dueOn assignedOn text', toRow: withSubject },
  topics: {
    columns: 'subjectKey date hour topic teacher search',
    toRow: withSubject,
    // The rows of one subject and day may merge, so each is found by the words of all.
    batches: (rows) => [...groupBy(rows, (row) => row.date + row.subjectKey).values()],
    completeBatch(rows) {
      const parts = rows.flatMap((row) => [row.topic, row.subject, row.teacher]);
      const search = searchableText(parts.sort());
      rows.forEach((row) => Object.assign(row, { search }));
    },
  },
  attendance: {
    columns: 'date type hours justified justifiedOn reason justifiedBy',
    toRow: ({ justification, ...event }) => ({
      ...event,
      justifiedOn: justification?.date ?? null,
      reason: justification?.reason ?? null,
      justifiedBy: justification?.justifiedBy ?? null,
    }),
  },
  notes: { columns: 'date text kind teacher' },
  reportCards: {
    columns: 'period publishedOn marks documentUrl',
    toRow: (card) => ({ ...card, marks: JSON.stringify(card.marks) }),
    documentsOf: (row) => (row.documentUrl ? [reportCardDocument(row)] : []),
  },
  communications: {
    columns: 'date title sender body attachments',
    toRow: (notice) => ({ ...notice, attachments: JSON.stringify(notice.attachments) }),
    documentsOf: (row) => attachmentDocuments({ ...row, attachments: JSON.parse(row.attachments) }),
  },
};

export const SECTIONS = Object.entries(STORAGE).map(([name, storage]) => ({
  name,
  schema: recordSchemas[name],
  toRow: (record) => record,
  batches: () => [],
  ...storage,
  columns: storage.columns.split(' '),
}));
