import { isSaved } from '../../utils/annotations';
import { ascending, distinct, groupBy } from '../../utils/lists';
import { readHousehold } from '../db/household';
import { FINGERPRINTS, readRecords } from '../db/records';
import { readSyncState } from '../db/syncStates';
import { files } from '../device/files';
import { SECTIONS } from '../sections';
import { chunksOf, jsonLines, writeArchive } from './archive';
import { DIARY_ENTRY } from './format';
import { COLUMNS, pick, readOfProfile } from './tables';

const KEPT_FINGERPRINTS = FINGERPRINTS.filter((name) => name !== 'sentPrint');

const isEmpty = (value) => value == null || value.length === 0;
const placesOf = (values) => new Map(distinct(values).map((value, index) => [value, index]));

function fileAdder(add) {
  let count = 0;
  return async (path) => {
    if (!path || !(await files.exists(path))) return null;
    const entry = await add(`files/${++count}`, chunksOf(await files.read(path)));
    return { entry, name: path.split('/').at(-1) };
  };
}

/** Gives `deedsOf(section, record)`, which is all that the user has on it, and the notes on no record. */
async function readDeeds(sql, profileId, addFile) {
  const read = (table) => readOfProfile(sql, profileId, table);
  const flags = groupBy(await read('flags'), ({ section, key }) => `${section} ${key}`);
  const subjects = groupBy(await read('homeworkSubjects'), ({ key }) => `homework ${key}`);
  const annotations = (await read('annotations')).filter(isSaved);
  const groups = placesOf(annotations.map(({ groupId }) => groupId));
  const notes = new Map(
    annotations.map((each) => [
      `topics ${each.key}`,
      { ...pick(each, COLUMNS.annotations), group: groups.get(each.groupId) },
    ]),
  );
  const copies = [];
  for (const document of await read('documents')) {
    const file = await addFile(document.path);
    if (file) copies.push({ document, value: { ...pick(document, COLUMNS.documents), ...file } });
  }
  const documents = groupBy(copies, ({ document }) => `${document.section} ${document.recordKey}`);

  function deedsOf(section, { key, revision }) {
    const name = `${section} ${key}`;
    const kinds = (isWanted) =>
      flags
        .get(name)
        ?.filter(isWanted)
        .map(({ kind }) => kind);
    const lessonNote = notes.get(name);
    notes.delete(name);
    return {
      flags: kinds((flag) => flag.revision >= revision),
      earlierFlags: kinds((flag) => flag.revision < revision),
      subjectKey: subjects.get(name)?.[0].subjectKey,
      lessonNote,
      documents: documents.get(name)?.map(({ value }) => value),
    };
  }
  return { deedsOf, notesLeft: () => [...notes.values()] };
}

function describeRecord(record, { subjectKey, ...deeds }) {
  const fields = Object.entries({ ...pick(record, COLUMNS.records), ...deeds });
  return {
    ...(record.sent
      ? { sent: JSON.parse(record.sent) }
      : { fingerprints: pick(record, KEPT_FINGERPRINTS) }),
    ...Object.fromEntries(fields.filter(([, value]) => !isEmpty(value))),
    subjectKey,
  };
}

async function writeYear(sql, profileId, folder, { add, addFile }) {
  const { deedsOf, notesLeft } = await readDeeds(sql, profileId, addFile);
  const sections = [];
  for (const { name } of SECTIONS) {
    const state = await readSyncState(sql, profileId, name);
    const records = await readRecords(sql, profileId, name, { withSent: true });
    if (!records.length && !state?.lastSyncedAt) continue;
    records.sort(ascending((record) => record.key));
    const lines = jsonLines(records, (record) => describeRecord(record, deedsOf(name, record)));
    const entry = await add(`${folder}/${name}.jsonl`, lines);
    sections.push({ name, entry, ...(state && pick(state, COLUMNS.syncStates)) });
  }
  const listOf = async (table) =>
    (await readOfProfile(sql, profileId, table)).map((row) => pick(row, COLUMNS[table]));
  return {
    sections,
    lessonNotes: notesLeft(),
    tasks: await listOf('tasks'),
    targets: await listOf('targets'),
    questions: await listOf('questions'),
    revisionRanges: (await listOf('revisionRanges')).map((each) => ({
      ...each,
      range: JSON.parse(each.range),
    })),
  };
}

/** Appends the bytes of a backup of all that `sql` reads. */
export const writeBackup = (sql, append, { settings, activeId }) =>
  writeArchive(append, async (add) => {
    const addFile = fileAdder(add);
    const withPhoto = async (row, table) => ({
      ...pick(row, COLUMNS[table]),
      photo: await addFile(row.photoPath),
    });
    const { accounts, profiles } = await readHousehold(sql);
    const studentPlaces = placesOf(profiles.map(({ studentId }) => studentId));
    const [students, years] = [[], []];
    for (const profile of profiles) {
      const student = studentPlaces.get(profile.studentId);
      students[student] ??= await withPhoto(profile, 'students');
      years.push({
        account: accounts.indexOf(profile.account),
        student,
        ...pick(profile, COLUMNS.profiles),
        isActive: profile.id === activeId,
        ...(await writeYear(sql, profile.id, `years/${years.length + 1}`, { add, addFile })),
      });
    }
    const parent = await sql.first('SELECT * FROM parent');
    const diary = {
      savedAt: new Date().toISOString(),
      settings,
      parent: parent && (await withPhoto(parent, 'parent')),
      accounts: accounts.map((account) => pick(account, COLUMNS.accounts)),
      students,
      years,
    };
    await add(DIARY_ENTRY, jsonLines([diary]));
  });
