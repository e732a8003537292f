import { SECTION_NAMES } from '../../../contract/records';
import { filesUnder, phone } from '../harness/phone';
import { STAMPED } from './register';

const prepared = new WeakMap();

function all(source) {
  if (!prepared.has(phone.database)) prepared.set(phone.database, new Map());
  const statements = prepared.get(phone.database);
  if (!statements.has(source)) statements.set(source, phone.database.prepare(source));
  return statements.get(source).all();
}

const STAMPS = SECTION_NAMES.map(
  (name) => `SELECT profileId, '${name}' AS section, id, ${STAMPED[name]} AS stamp FROM ${name}`,
).join(' UNION ALL ');

// Each thing that the user did, as its owner, a name and a value.
const DEEDS = `
  SELECT profileId AS owner, section || ' ' || key AS name, 'on' AS value FROM flags
  UNION ALL SELECT profileId, 'note ' || hour, note FROM annotations
  UNION ALL SELECT id, 'nickname', nickname FROM students WHERE nickname NOT NULL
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
      const stamps = Object.fromEntries(SECTION_NAMES.map((name) => [name, new Map()]));
      return [row.id, { ...row, stamps, documents: [] }];
    }),
  );
  const strays = [...all('PRAGMA foreign_key_check')];
  if (!strays.length) {
    for (const { profileId, section, id, stamp } of all(STAMPS)) {
      profiles.get(profileId).stamps[section].set(Number(id), stamp);
    }
    for (const row of all('SELECT * FROM documents WHERE path NOT NULL')) {
      profiles.get(row.profileId).documents.push(row);
    }
  }
  const files = new Map([...filesUnder('documents')].map(([path, bytes]) => [path, `${bytes}`]));
  const deeds = new Map(
    all(DEEDS).map(({ owner, name, value }) => [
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
