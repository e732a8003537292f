// What a backup holds: see docs/backup.md. Every file that was ever saved must go on being read,
// so a field that is added needs a default, and no field changes its meaning.
import { z } from 'zod/v3';
import { STUDENT_COLOURS } from '../../constants/colours';
import { day, identifier, optional, optionalList, text } from '../../contract/fields';
import { SECTION_NAMES } from '../../contract/sections';
import { credentialsSchema } from '../../contract/signIn';
import { AVERAGE_METHODS } from '../../utils/averages';

/** Goes up when an earlier app would lose or misread something. That app then refuses the file. */
export const VERSION = 1;

export const DIARY_ENTRY = 'diary.json';

export const headerSchema = z.object({ version: z.number().int().positive() });

const orNull = (schema) => schema.nullable().default(null);
const listOf = (schema) => z.array(schema).default([]);
const instant = z.string().datetime({ precision: 3 });
const count = z.number().int().nonnegative().safe();
const isSo = z.boolean().default(false);

/** `entry` names an entry of the archive. `name` is what the user saw the file called. */
const file = z.object({ entry: z.string(), name: text });

const setting = (schema) => schema.optional().catch(undefined);

export const settingsSchema = z.object({
  autoSync: setting(z.boolean()),
  averageMethod: setting(z.enum(AVERAGE_METHODS)),
  opensOnFamily: setting(z.boolean()),
});

const lessonNote = z.object({
  group: count,
  date: day,
  subjectKey: text,
  subject: orNull(text),
  hour: orNull(count),
  topic: orNull(text),
  note: text,
  isBookmarked: isSo,
});

const task = z.object({
  key: identifier,
  subjectKey: orNull(text),
  subject: orNull(text),
  dueOn: day,
  text,
  isTest: isSo,
  isDone: isSo,
});

const target = z.object({
  subjectKey: text,
  target: z.number().finite(),
  nextWeight: z.number().finite().positive(),
});

const revisionRange = z.union([
  z.object({ kind: z.enum(['lastTest', 'lastMark']) }),
  z.object({ kind: z.literal('mark'), from: day }),
  z.object({ kind: z.literal('dates'), from: day, to: day }),
]);

const section = z.object({
  name: z.enum(SECTION_NAMES),
  entry: z.string(),
  firstSyncedAt: orNull(instant),
  lastSyncedAt: orNull(instant),
  isUnused: isSo,
  skippedCount: count.default(0),
  skippedField: orNull(text),
});

const year = z.object({
  account: count,
  student: count,
  studentName: identifier,
  className: orNull(text),
  schoolName: orNull(text),
  schoolYear: orNull(text),
  createdAt: instant,
  isPast: isSo,
  isListed: z.boolean(),
  isClosed: isSo,
  isActive: isSo,
  period: orNull(text),
  sections: listOf(section),
  tasks: listOf(task),
  targets: listOf(target),
  questions: listOf(z.object({ subjectKey: text, text })),
  revisionRanges: optionalList(z.object({ subjectKey: text, range: revisionRange })),
  /** Those whose lesson has no record any more. */
  lessonNotes: listOf(lessonNote),
});

const student = z.object({
  remoteStudentId: identifier,
  nickname: optional(identifier),
  colour: optional(z.enum(STUDENT_COLOURS)),
  photo: orNull(file),
});

export const diarySchema = z
  .object({
    savedAt: instant,
    settings: settingsSchema.transform((settings) =>
      Object.fromEntries(Object.entries(settings).filter(([, value]) => value !== undefined)),
    ),
    parent: orNull(z.object({ name: optional(identifier), photo: orNull(file) })),
    accounts: z.array(credentialsSchema.omit({ password: true })),
    students: z.array(student),
    years: z.array(year),
  })
  .refine(({ accounts, students, years }) =>
    years.every((each) => accounts[each.account] && students[each.student]),
  );

/** What the matcher knows of a record whose content "Clear cache" has deleted. */
const fingerprints = z.object({
  id: text,
  contentPrint: orNull(text),
  placePrint: orNull(text),
  textPrint: orNull(text),
  newsPrint: orNull(text),
  day: orNull(day),
  kind: orNull(text),
  hour: orNull(count),
  term: orNull(text),
  isExpiring: isSo,
  valueText: orNull(text),
});

const storedDocument = file.extend({
  slot: text,
  type: orNull(text),
  source: orNull(text),
  version: orNull(text),
  isOutdated: isSo,
});

export const recordSchema = z
  .object({
    sent: orNull(z.record(z.unknown())),
    fingerprints: orNull(fingerprints),
    revision: count.default(0),
    arrivedAt: instant,
    changedAt: orNull(instant),
    previousValueText: orNull(text),
    status: z.enum(['listed', 'unconfirmed', 'expired', 'withdrawn']).default('listed'),
    withdrawnAt: orNull(instant),
    withdrawalSize: orNull(count),
    emptied: orNull(z.enum(['section', 'term'])),
    isShown: isSo,
    /** Set on the record as it is now, and on an earlier revision of it. */
    flags: listOf(identifier),
    earlierFlags: listOf(identifier),
    subjectKey: orNull(text),
    lessonNote: orNull(lessonNote),
    documents: listOf(storedDocument),
  })
  .refine((record) => record.sent ?? record.fingerprints)
  .refine((record) => record.status !== 'withdrawn' || record.withdrawnAt);
