import { SECTION_NAMES } from '../../../contract/sections';
import { isNew, hasFlag } from '../../../data/db/fragments';
import { savedLessons } from '../../../data/reads/lessons';
import { sectionNamed } from '../../../data/sections';
import { launch } from './diary';
import { filesUnder, newPhone, phone } from './phone';

export async function saveBackup(diary) {
  await diary.backup.save();
  return phone.shared.at(-1).bytes;
}

export function restore(diary, bytes) {
  phone.documentToPick = bytes;
  return diary.backup.restore();
}

/** Closes the diary, and opens an empty one on another phone. */
export async function onNewPhone(diary) {
  await diary.close();
  expect(phone.consoleLines).toEqual([]);
  newPhone();
  return launch();
}

const all = (source, ...parameters) => phone.database.prepare(source).all(...parameters);

export const tableNames = () =>
  all(`SELECT name FROM sqlite_schema WHERE type = 'table'`).map(({ name }) => name);

const inAnyOrder = (items) => items.map((item) => JSON.stringify(item)).sort();

/** Every row, file and setting, exactly as stored. */
export const storedState = () => ({
  ...Object.fromEntries(
    tableNames().map((table) => [table, inAnyOrder(all(`SELECT * FROM ${table}`))]),
  ),
  files: [...filesUnder('documents'), ...filesUnder('cache')]
    .map(([path, bytes]) => `${path} ${bytes.length}`)
    .sort(),
  settings: JSON.parse(phone.storage.get('settings') ?? '{}'),
});

const FLAGS = ['done', 'test', 'notTest', 'caughtUp', 'revised'];

const fileAt = (path) => path && filesUnder('documents').get(`files/${path}`).toString('latin1');

/** The school's words in each row of a section, without this device's keys. */
export const rowsShown = (profileId, name, extra = []) =>
  inAnyOrder(
    all(
      `SELECT ${['id', ...sectionNamed(name).columns, ...extra]} FROM ${name} WHERE profileId = ?`,
      profileId,
    ),
  );

async function readYear(diary, profile) {
  const { id } = profile;
  const own = (table, columns) =>
    inAnyOrder(all(`SELECT ${columns} FROM ${table} WHERE profileId = ?`, id));
  const bySection = (read) => Object.fromEntries(SECTION_NAMES.map((name) => [name, read(name)]));
  const flagsOf = (name) => FLAGS.map((kind) => `${hasFlag(name, kind)} AS ${kind}`);
  const saved = await diary.read(savedLessons, {}, id);
  return {
    rows: bySection((name) => rowsShown(id, name, flagsOf(name))),
    news: SECTION_NAMES.filter((name) => name !== 'topics')
      .flatMap((name) =>
        all(`SELECT id FROM ${name} WHERE profileId = ? AND ${isNew(name)}`, id).map(
          (row) => `${name} ${row.id}`,
        ),
      )
      .sort(),
    lessons: inAnyOrder(
      saved.map(({ date, topic, note, isBookmarked, isOrphan }) => ({
        date,
        topic,
        note,
        isBookmarked,
        isOrphan,
      })),
    ),
    picked: own(
      'homeworkSubjects JOIN homework USING (profileId, key)',
      'text, homeworkSubjects.subjectKey',
    ),
    tasks: own('tasks', 'key, subjectKey, subject, dueOn, text, isTest, isDone'),
    targets: own('targets', 'subjectKey, target, nextWeight'),
    questions: own('questions', 'subjectKey, text'),
    ranges: own('revisionRanges', 'subjectKey, range'),
    documents: inAnyOrder(
      all('SELECT * FROM documents WHERE profileId = ? AND path NOT NULL', id).map((each) => [
        each.path.split('/').at(-1),
        fileAt(each.path),
      ]),
    ),
  };
}

/** What the user can read in a diary, by account, student and year. */
export async function readDiary(diary) {
  const years = {};
  for (const profile of diary.profiles()) {
    const { account, studentName, schoolYear, className, isPast, isClosed, period } = profile;
    const { nickname, colour, photoPath } = profile;
    years[`${account.schoolCode} ${account.userCode} ${studentName} ${schoolYear}`] = {
      profile: { className, isPast, isClosed, period, nickname, colour, photo: fileAt(photoPath) },
      ...(await readYear(diary, profile)),
    };
  }
  const [parent] = all('SELECT * FROM parent');
  return {
    years,
    order: [...new Set(diary.profiles().map(({ studentName }) => studentName))],
    parent: parent && { name: parent.name, photo: fileAt(parent.photoPath) },
    settings: diary.preferences.settings.get(),
  };
}

/** The same, with the news taken out of it. */
export const withoutNews = ({ years, ...rest }) => ({
  ...rest,
  years: Object.fromEntries(Object.entries(years).map(([name, { news, ...year }]) => [name, year])),
});
