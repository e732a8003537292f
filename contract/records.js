import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';
import {
  day,
  identifier,
  numeric,
  oneOf,
  optional,
  optionalList,
  optionalText,
  text,
  trimmedText,
  yesOrNo,
} from './fields.js';

const HOURS_IN_A_DAY = 24;

const instant = z
  .string()
  .trim()
  .refine((value) => day.safeParse(value).success)
  .transform((value) => parseISO(value))
  .pipe(z.date())
  .transform((date) => date.toISOString());

/** `T1`, `Q1` and `1` are one term. */
const term = text
  .pipe(z.string().regex(/^\s*[tq]?\s*[123]\s*$/i))
  .transform((value) => `T${value.trim().at(-1)}`);

const record = (fields) =>
  z.object({ id: identifier, expires: yesOrNo.default(false).catch(false), ...fields });

const grade = record({
  subject: trimmedText,
  date: day,
  valueText: text,
  period: optional(term),
  valueNumeric: optionalText,
  // Kept as text: a mark whose weight cannot be read is listed, and left out of the weighted average.
  weight: text.nullable().default(null).catch('?'),
  counts: yesOrNo.default(true).catch(true),
  kind: oneOf(['written', 'oral', 'practical', 'other']).catch('other'),
  comment: optionalText,
  teacher: optionalText,
});

const homework = record({
  text,
  dueOn: optional(day),
  assignedOn: optional(day),
  subject: optionalText,
}).refine(({ dueOn, assignedOn }) => dueOn ?? assignedOn, { path: ['dueOn'] });

const topic = record({
  date: day,
  subject: optionalText,
  hour: optional(numeric(z.number().int().min(0).max(HOURS_IN_A_DAY))),
  topic: optionalText,
  teacher: optionalText,
});

const attendanceEvent = record({
  date: day,
  type: oneOf(['absence', 'late', 'earlyExit']),
  justified: optional(yesOrNo),
  hours: optional(numeric(z.number().min(0).max(HOURS_IN_A_DAY))),
  justification: optional(
    z.object({ date: optional(day), reason: optionalText, justifiedBy: optionalText }),
  ),
});

const note = record({
  date: day,
  text,
  kind: optional(oneOf(['class', 'individual'])),
  teacher: optionalText,
});

const reportCard = record({
  period: trimmedText,
  publishedOn: day,
  marks: optionalList(z.object({ subject: trimmedText, mark: optionalText })),
  documentUrl: optionalText,
});

const communication = record({
  title: text,
  date: instant,
  body: optionalText,
  sender: optionalText,
  attachments: optionalList(z.object({ name: text.catch(''), url: trimmedText })),
});

/** One record of each section of `GET /students/{id}/{section}`. */
export const recordSchemas = {
  grades: grade,
  homework,
  topics: topic,
  attendance: attendanceEvent,
  notes: note,
  reportCards: reportCard,
  communications: communication,
};

/** Gives the `record` as read, or the `field` that makes it unreadable: `record` for no object at all. */
export function readRecord(section, sent) {
  const { data, error } = recordSchemas[section].safeParse(sent);
  return data ? { record: data } : { field: error.issues[0].path[0] ?? 'record' };
}
