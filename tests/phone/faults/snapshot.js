import { SECTION_NAMES } from '../../../contract/sections';
import { filesUnder, phone } from '../harness/phone';
import { STAMPED } from './schoolYear';

const prepared = new WeakMap();

function all(source) {
  if (!prepared.has(phone.database)) prepared.set(phone.database, new Map());
  const statements = prepared.get(phone.database);
  if (!statements.has(source)) statements.set(source, phone.database.prepare(source));
  return statements.get(source).all();
}

// Each row on the screens, with what the user did to it: a flag or, on a lesson, a note.
const ROWS = SECTION_NAMES.map(
  (name) =>
    `SELECT profileId, '${name}' AS section, key, ${STAMPED[name]} AS stamp, ${
      name === 'topics'
        ? `(SELECT nullif(note, '') FROM annotations WHERE profileId = row.profileId AND key = row.key)`
        : `(SELECT 'on' FROM flags WHERE profileId = row.profileId AND section = '${name}' AND key = row.key)`
    } AS deed FROM ${name} AS row`,
).join(' UNION ALL ');

const STUDENTS_DEEDS = `
  SELECT id AS owner, 'nickname' AS name, nickname AS value FROM students WHERE nickname NOT NULL
  UNION ALL SELECT id, 'photo', photoPath FROM students WHERE photoPath NOT NULL`;

/** What the phone holds, read past the app's code. */
export function takeSnapshot() {
  const profiles = new Map(
    all(
      `SELECT profiles.*, students.schoolCode || '/' || remoteStudentId AS student, userCode,
         lastAuthError, isListed AND NOT isPast AS isServed
       FROM profiles JOIN students ON students.id = studentId JOIN accounts ON accounts.id = accountId
       ORDER BY profiles.rowid`,
    ).map((row) => {
      const rows = Object.fromEntries(SECTION_NAMES.map((name) => [name, []]));
      return [row.id, { ...row, rows, documents: [], isLetGo: !row.isServed || row.isClosed }];
    }),
  );
  const strays = [...all('PRAGMA foreign_key_check')];
  if (!strays.length) {
    for (const row of all(ROWS)) profiles.get(row.profileId).rows[row.section].push(row);
    for (const row of all('SELECT * FROM documents WHERE path NOT NULL')) {
      profiles.get(row.profileId).documents.push(row);
    }
  }
  const files = new Map([...filesUnder('documents')].map(([path, bytes]) => [path, `${bytes}`]));
  const deeds = new Map(
    all(STUDENTS_DEEDS).map(({ owner, name, value }) => [
      `${owner} ${name}`,
      name === 'photo' ? (files.get(`files/${value}`) ?? 'a missing file') : value,
    ]),
  );
  const photos = all('SELECT photoPath FROM students WHERE photoPath NOT NULL');
  return {
    accounts: all('SELECT * FROM accounts ORDER BY rowid'),
    profiles,
    strays,
    files,
    deeds,
    photoPaths: photos.map(({ photoPath }) => photoPath),
  };
}
