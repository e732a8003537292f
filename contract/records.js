import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';
import {
  day,
  identifier,
  oneOf,
  optional,
  optionalText,
  text,
  trimmedText,
  wholeNumber,
  yesOrNo,
} from './fields.js';

const instant = z
  .string()
  .trim()
  .refine((value) => day.safeParse(value).success)
  .transform((value) => parseISO(value))
  .pipe(z.date())
  .transform((date) => date.toISOString());

const grade = z.object({
  id: identifier,
  subject: trimmedText,
  date: day,
  valueText: text,
  period: oneOf(['T1', 'T2']).nullable().catch(null),
  valueNumeric: optionalText.catch(null),
  // Kept as text: a mark whose weight cannot be read is still listed.
  weight: optionalText.catch('?'),
  kind: oneOf(['written', 'oral', 'practical', 'other']).catch('other'),
  comment: optionalText,
  teacher: optionalText,
});

const homework = z.object({
  id: identifier,
  dueOn: day,
  text,
  subject: optionalText,
  assignedOn: optional(day).catch(null),
});

const topic = z.object({
  id: identifier,
  subject: trimmedText,
  date: day,
  hour: wholeNumber(1, 10),
  topic: optionalText,
  teacher: optionalText,
});

const attendanceEvent = z.object({
  id: identifier,
  date: day,
  type: oneOf(['absence', 'late', 'earlyExit']),
  justified: yesOrNo,
  hours: optional(wholeNumber(0, 24)),
  justification: optional(
    z.object({ date: optional(day).catch(null), reason: optionalText, justifiedBy: optionalText }),
  ).catch(null),
});

const note = z.object({
  id: identifier,
  date: day,
  text,
  kind: oneOf(['class', 'individual']).nullable().catch(null),
  teacher: optionalText,
});

const reportCard = z.object({
  id: identifier,
  period: trimmedText,
  publishedOn: day,
  marks: z.array(z.object({ subject: trimmedText, mark: optionalText })),
  documentUrl: optionalText,
});

const communication = z.object({
  id: identifier,
  title: text,
  date: instant,
  body: optionalText,
  sender: optionalText,
  attachments: optional(z.array(z.object({ name: text, url: trimmedText }))).transform(
    (attachments) => attachments ?? [],
  ),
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

export const SECTION_NAMES = Object.keys(recordSchemas);
