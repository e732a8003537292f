import { joinTexts } from '../../utils/joinTexts';
import { isPlaceholder } from '../../utils/matcher';
import { findDocument, storeDocument } from '../db/documents';
import { settleYear } from '../records/settleYear';
import { mergeLessonNotes } from './mergeLessonNotes';
import { mergeSection } from './mergeSection';
import { COLUMNS, insertRows, pick, readOfProfile } from './tables';

/** Where the device has one of these on a record, the backup's other one is not taken. */
const OPPOSITES = new Map([
  ['test', 'notTest'],
  ['notTest', 'test'],
]);

/** A backup's flags at this device's revisions. Those set on other content are of an earlier one. */
function flagsOf({ other, joined }) {
  const { key, revision } = joined;
  const isSame = other.newsPrint === joined.newsPrint || isPlaceholder(other);
  const { flags, earlierFlags } = other.deeds;
  // What came as old to the other device was never flagged there, and is no news here either.
  const wasNeverNew = isSame && !other.revision && revision > 0 && !joined.changedAt;
  const flag = (isEarlier) => (kind) => ({ key, kind, isEarlier, revision: revision - isEarlier });
  return [
    ...[...flags, ...(wasNeverNew ? ['seen'] : [])].map(flag(!isSame)),
    ...earlierFlags.map(flag(true)),
  ];
}

async function mergeFlags(sql, profileId, section, pairs) {
  const stored = new Set(
    await sql.column(
      `SELECT key || ' ' || kind FROM flags WHERE profileId = $profileId AND section = $section`,
      { profileId, section },
    ),
  );
  const flags = pairs
    .flatMap(flagsOf)
    .filter(({ key, kind }) => !stored.has(`${key} ${OPPOSITES.get(kind)}`))
    .filter(({ key, kind, isEarlier }) => !(isEarlier && stored.has(`${key} ${kind}`)))
    .map((flag) => ({ ...flag, section }));
  await insertRows(sql, profileId, 'flags', ['section', 'key', 'kind', 'revision'], flags, {
    onConflict: 'revision = excluded.revision WHERE excluded.revision > revision',
  });
}

async function mergeDocuments(sql, profileId, section, pairs, storeFile) {
  for (const { other, joined } of pairs) {
    for (const copy of other.deeds.documents) {
      const { slot, ...fields } = pick(copy, COLUMNS.documents);
      const document = { section, recordKey: joined.key, slot };
      if ((await findDocument(sql, profileId, document)).path) continue;
      const path = await storeFile(profileId, copy);
      await storeDocument(sql, profileId, document, { ...fields, path });
    }
  }
}

/** What the user made or chose apart from any record. */
async function mergeOwnLists(sql, profileId, year) {
  const insert = (table, items, options) =>
    insertRows(sql, profileId, table, COLUMNS[table], items, options);
  await insert('tasks', year.tasks, { onConflict: 'isDone = isDone OR excluded.isDone' });
  await insert('targets', year.targets);
  await insert(
    'revisionRanges',
    year.revisionRanges.map((each) => ({ ...each, range: JSON.stringify(each.range) })),
  );
  const stored = await readOfProfile(sql, profileId, 'questions');
  const texts = new Map(stored.map(({ subjectKey, text }) => [subjectKey, text]));
  const questions = year.questions.map(({ subjectKey, text }) => ({
    subjectKey,
    text: joinTexts(texts.get(subjectKey) ?? '', text),
  }));
  await insert('questions', questions, { onConflict: 'text = excluded.text' });
}

/** Merges a backup's year into a profile. What lay on a record follows it to this device's key. */
export async function mergeYear(sql, profile, year, { storeFile, now }) {
  const lessonNotes = [...year.lessonNotes];
  for (const copy of year.sections) {
    const { name } = copy.section;
    const pairs = await mergeSection(sql, profile, copy, now);
    const kept = pairs.filter(({ joined }) => joined.key);
    await mergeFlags(sql, profile.id, name, kept);
    await mergeDocuments(sql, profile.id, name, kept, storeFile);
    if (name === 'homework') {
      const picked = kept
        .map(({ other, joined }) => ({ key: joined.key, subjectKey: other.deeds.subjectKey }))
        .filter(({ subjectKey }) => subjectKey !== null);
      await insertRows(sql, profile.id, 'homeworkSubjects', ['key', 'subjectKey'], picked);
    }
    if (name === 'topics') {
      for (const { other, joined } of pairs) {
        const { lessonNote } = other.deeds;
        if (lessonNote) lessonNotes.push({ ...lessonNote, key: joined.key });
      }
    }
  }
  await settleYear(sql, profile.id);
  await mergeLessonNotes(sql, profile.id, lessonNotes);
  await mergeOwnLists(sql, profile.id, year);
}
