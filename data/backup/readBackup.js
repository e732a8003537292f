import { Failure } from '../Failure';
import { readSent } from '../records/readSent';
import { sectionNamed } from '../sections';
import { forEachInSlices } from '../slices';
import { openArchive, valueOf, valuesOfLines } from './archive';
import { COLUMNS, pick } from './tables';
import { DIARY_ENTRY, diarySchema, recordSchema } from './format';

const NO_CONTENT = { sent: null, sentPrint: null };

/** Reads what the register sent as a reply's records are read, so a later app reads it its own way. */
async function readSection({ name, entry, ...state }, { take, withBytes, lessonNotes }) {
  const section = sectionNamed(name);
  const records = [];
  await forEachInSlices(valuesOfLines(take(entry)), (value) => {
    const { sent, fingerprints, documents, ...rest } = recordSchema.parse(value);
    const content = sent ? readSent(section, sent) : { ...fingerprints, ...NO_CONTENT };
    if (content.field) {
      state.skippedCount++;
      state.skippedField ??= content.field;
      if (rest.lessonNote) lessonNotes.push(rest.lessonNote);
      return;
    }
    const { flags, earlierFlags, subjectKey, lessonNote } = rest;
    const deeds = { flags, earlierFlags, subjectKey, lessonNote };
    deeds.documents = documents.map(withBytes);
    records.push({ ...content, ...pick(rest, COLUMNS.records), deeds });
  });
  return { section, state, records };
}

async function read(bytes) {
  const take = await openArchive(bytes);
  const withBytes = (file) => file && { ...file, bytes: take(file.entry) };
  const diary = diarySchema.parse(valueOf(take(DIARY_ENTRY)));
  for (const person of [...diary.students, diary.parent]) {
    if (person) person.photo = withBytes(person.photo);
  }
  for (const year of diary.years) {
    const { lessonNotes } = year;
    for (const [index, section] of year.sections.entries()) {
      year.sections[index] = await readSection(section, { take, withBytes, lessonNotes });
    }
  }
  return diary;
}

/** The whole of a backup, checked and in memory, or a refusal. The diary is not touched. */
export const readBackup = (bytes) =>
  read(bytes).catch((error) => {
    throw error instanceof Failure ? error : new Failure('damagedBackup');
  });
