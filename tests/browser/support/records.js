// A small register whose every value a test can name. The full demo year is `demoYear: true`.
import { SECTION_NAMES } from '../../../contract/sections.js';

/** A Wednesday. */
export const TODAY = '2026-11-18';

let lastId = 0;
const record = (fields, more) => ({
  id: `r${String(++lastId).padStart(4, 0)}`,
  ...fields,
  ...more,
});

export const mark = (subject, date, valueText, more) =>
  record({ subject, date, valueText, period: 'T1', kind: 'written' }, more);
export const homework = (subject, dueOn, text, more) => record({ subject, dueOn, text }, more);
export const lesson = (subject, date, hour, topic, more) =>
  record({ subject, date, hour, topic }, more);
export const event = (type, date, more) => record({ type, date, justified: false }, more);
export const note = (date, text, more) => record({ date, text, kind: 'individual' }, more);
export const communication = (day, title, more) =>
  record({ date: `${day}T08:00:00Z`, title }, more);
export const reportCard = (period, documentUrl, more) =>
  record({ period, documentUrl, publishedOn: '2026-11-02', marks: [] }, more);

export const documentAt = (id) => `/students/s-1/documents/${id}`;

export const GIULIA = 's-1';
export const MARCO = 's-2';
export const SOFIA = 'DEMO02/s-1';

const FERRARI = { teacher: 'Paola Ferrari' };

const REGISTERS = {
  [GIULIA]: {
    grades: [
      mark('Maths', '2026-10-05', '6', { weight: 1, comment: 'Check the signs', ...FERRARI }),
      mark('Maths', '2026-10-20', '8+', { weight: 2, kind: 'oral', ...FERRARI }),
      mark('Maths', '2026-11-16', 'good', { weight: 1, ...FERRARI }),
      mark('History', '2026-10-12', '5', { period: 'T2' }),
    ],
    homework: [
      homework('Maths', '2026-11-19', 'Exercises 4 to 9', { id: 'h1', assignedOn: '2026-11-16' }),
      homework('History', '2026-11-20', 'Read chapter 3', { id: 'h2', assignedOn: '2026-11-17' }),
    ],
    topics: [
      lesson('Maths', '2026-11-10', 1, 'Factoring', { id: 't1', ...FERRARI }),
      lesson('Maths', '2026-11-16', 1, 'Quadratic equations', { id: 't2', ...FERRARI }),
      lesson('History', '2026-11-17', 2, 'The French Revolution', { id: 't3' }),
    ],
    attendance: [event('absence', '2026-11-10', { id: 'a1' })],
    notes: [note('2026-11-13', 'Forgot the lab coat', { teacher: 'Anna Ricci' })],
    reportCards: [
      reportCard('First term', documentAt('first-term'), {
        marks: [{ subject: 'Maths', mark: '7' }],
      }),
    ],
    communications: [
      communication('2026-11-17', 'Trip to Turin', {
        sender: 'Head teacher',
        body: 'We leave at seven.',
      }),
    ],
  },
  [MARCO]: {
    grades: [mark('Spanish', '2026-11-17', '9')],
    homework: [homework('Spanish', '2026-11-20', 'Learn the irregular verbs', { id: 'h1' })],
    topics: [lesson('Spanish', '2026-11-16', 3, 'Ser and estar', { id: 't1' })],
    attendance: [event('late', '2026-11-16', { id: 'a1', hours: 1, justified: true })],
    reportCards: [reportCard('Autumn interim')],
    communications: [communication('2026-11-16', 'Swimming gala')],
  },
  [SOFIA]: {
    grades: [mark('English', '2026-11-13', '7½')],
    homework: [homework('English', '2026-11-19', 'Write a sonnet', { id: 'h1' })],
  },
};

const documentsOf = (record) =>
  [record.documentUrl, ...(record.attachments ?? []).map(({ url }) => url)].filter(Boolean);

/** Gives each student the small register, with `changes[student]` in place of those sections. */
export async function fillRegisters(controls, changes = {}) {
  for (const [student, usual] of Object.entries(REGISTERS)) {
    await controls.emptyRegister(student);
    for (const section of SECTION_NAMES) {
      const records = changes[student]?.[section] ?? usual[section] ?? [];
      await controls.replaceRecords(student, section, records);
      for (const url of records.flatMap(documentsOf)) await controls.putDocument(student, url);
    }
  }
}
