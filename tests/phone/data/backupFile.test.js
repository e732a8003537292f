// What a backup holds, and what a restore refuses. A file of each version is kept in ../fixtures.
// To write the current version's: WRITE_FIXTURE=1 npx jest backupFile --selectProjects android
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { MAX_BACKUP_BYTES } from '../../../config/limits';
import { SECTION_NAMES } from '../../../contract/sections';
import { jsonLines, writeArchive } from '../../../data/backup/archive';
import { settingsSchema, VERSION } from '../../../data/backup/format';
import { COLUMNS } from '../../../data/backup/tables';
import { annotate, rememberRevisionRange } from '../../../data/db/annotations';
import { savePeriod, saveTarget } from '../../../data/db/gradeChoices';
import { pickSubject, saveTask } from '../../../data/db/homework';
import { FINGERPRINTS } from '../../../data/db/records';
import { allMarks } from '../../../data/reads/grades';
import { range } from '../../../utils/lists';
import { onNewPhone, readDiary, restore, saveBackup } from '../harness/backups';
import { storedState, tableNames } from '../harness/backups';
import { launch, signedIn } from '../harness/diary';
import { filesUnder, hasSetIn, phone } from '../harness/phone';
import { flag, keyOf, tick } from '../harness/records';
import { controls, fillRegisters, OTHER_SCHOOL, PARENT, STUDENT } from '../harness/register';

const fixtureOf = (version) => resolve(`tests/phone/fixtures/backup-${version}.zip`);
const HEADER = 'school-grade-diary.json';

/** Two accounts, a past year, and something in every table of the user's. */
async function usedDiary() {
  await fillRegisters();
  const diary = await signedIn(PARENT);
  const { id, studentId } = diary.household.active();
  const subjectKey = 'maths';
  const keys = [await keyOf(diary, 'topics', 1)];
  await diary.write(annotate, { keys, note: 'Ask why: è così? 🙂', isBookmarked: true });
  await tick(diary, 1);
  await flag(diary, 'notes', 'seen', 1);
  await diary.write(pickSubject, { key: await keyOf(diary, 'homework', 1), subjectKey });
  await diary.write(saveTask, { key: 'a', dueOn: '2027-01-08', text: 'Poster', isTest: true });
  await diary.write(saveTarget, { subjectKey, target: 7.5, nextWeight: 2 });
  await diary.write(rememberRevisionRange, { subjectKey, range: { kind: 'lastMark' } });
  await diary.household.change((sql) => savePeriod(sql, id, 'T1'));
  phone.database.exec(`INSERT INTO questions VALUES ('${id}', 'maths', 'Tutoring?')`);
  await diary.students.setNickname(studentId, 'Giuli');
  await diary.students.setColour(studentId, 'pink');
  phone.photoToPick = 'Giulia at the sea';
  await diary.students.choosePhoto(studentId);
  phone.photoToPick = 'Anna at home';
  await diary.parent.choosePhoto();
  await diary.parent.setName('Anna');
  await diary.preferences.changeSettings({ averageMethod: 'simple' });
  await controls.startNewYear('s-1');
  await diary.refresh();
  await diary.add(OTHER_SCHOOL);
  return diary;
}

if (process.env.WRITE_FIXTURE) {
  test('writes the current version’s fixture', async () => {
    writeFileSync(fixtureOf(VERSION), await saveBackup(await usedDiary()));
    expect(readFileSync(fixtureOf(VERSION)).length).toBeGreaterThan(0);
  });
}

describe('a backup', () => {
  /** In the file in a shape of their own: nested, by position, or as a file. */
  const RESHAPED = {
    '*': 'profileId section',
    students: 'schoolCode position photoPath',
    parent: 'photoPath',
    profiles: 'accountId studentId',
    records: `sent ${FINGERPRINTS.join(' ')}`,
    flags: 'key kind revision',
    annotations: 'key groupId',
    homeworkSubjects: 'key subjectKey',
    documents: 'recordKey path',
  };
  /** This device's own ids and sign-ins, and what is worked out or downloaded again. */
  const LEFT_OUT = {
    accounts: 'id credentialRef lastAuthError createdAt',
    students: 'id',
    parent: 'id',
    profiles: 'id',
    records: 'key',
    syncStates: 'etag hash errorCode errorField lastKey',
    annotations: 'search',
    documents: 'oversizedVersion',
  };
  const READ_FROM_RECORDS = ['subjects', ...SECTION_NAMES];

  test('holds every table, column and setting that is not left out on purpose', async () => {
    const diary = await launch();
    const forgotten = tableNames()
      .filter((table) => !READ_FROM_RECORDS.includes(table))
      .flatMap((table) => {
        const named = `${RESHAPED['*']} ${RESHAPED[table]} ${LEFT_OUT[table]}`.split(' ');
        return phone.database
          .pragma(`table_info(${table})`)
          .filter(({ name }) => !named.includes(name) && !COLUMNS[table]?.includes(name))
          .map(({ name }) => `${table}.${name}`);
      });
    expect(forgotten).toEqual([]);
    const settings = Object.keys(diary.preferences.settings.get());
    expect(Object.keys(settingsSchema.shape).sort()).toEqual(settings.sort());
  });

  test('of a diary with a row in every table reads the same on a new phone', async () => {
    let diary = await usedDiary();
    const isEmpty = (table) => !storedState()[table].length;
    expect(tableNames().filter(isEmpty)).toEqual([]);
    const [original, backup] = [await readDiary(diary), await saveBackup(diary)];
    diary = await onNewPhone(diary);
    await restore(diary, backup);
    expect(await readDiary(diary)).toEqual(original);
    expect(tableNames().filter(isEmpty)).toEqual([]);
    expect(diary.household.active().studentName).toBe('Sofia Conti');
  });

  test.each([PARENT, OTHER_SCHOOL])('of the demo year of $schoolCode does too', async (account) => {
    let diary = await signedIn(account);
    const [original, backup] = [await readDiary(diary), await saveBackup(diary)];
    diary = await onNewPhone(diary);
    await restore(diary, backup);
    expect(await readDiary(diary)).toEqual(original);
  });

  test('holds no password, token or credential reference', async () => {
    await fillRegisters();
    await controls.changePassword('student', 'MARKER-7f3a');
    const diary = await signedIn({ ...STUDENT, password: 'MARKER-7f3a' });
    const text = (await saveBackup(diary)).toString('latin1');
    expect(text).toContain('Homework of Giulia');
    const secrets = [...phone.keychain.values(), ...diary.accountIds()];
    expect(secrets).toContain('MARKER-7f3a');
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });

  test.each(range(1, VERSION))('of version %i restores whole', async (version) => {
    const diary = await launch();
    await restore(diary, readFileSync(fixtureOf(version)));
    const { years, parent, settings, order } = await readDiary(diary);
    expect(order).toEqual(['Giulia Conti', 'Marco Conti', 'Sofia Conti']);
    expect(parent).toEqual({ name: 'Anna', photo: 'Anna at home' });
    expect(settings.averageMethod).toBe('simple');
    expect(Object.keys(years)).toHaveLength(4);

    const past = diary.profiles().find(({ isPast }) => isPast);
    expect(await diary.read(allMarks, {}, past.id)).toMatchObject([
      { subject: 'Subject of Giulia', value: 7, isNew: true },
    ]);
    const year = Object.values(years).find(({ profile }) => profile.isPast);
    const holding = (text) => [expect.stringContaining(text)];
    expect(year).toMatchObject({
      profile: { nickname: 'Giuli', colour: 'pink', photo: 'Giulia at the sea', period: 'T1' },
      rows: { homework: holding('"done":1') },
      news: ['communications 1', 'grades 1', 'reportCards 1'],
      lessons: holding('"note":"Ask why: è così? 🙂","isBookmarked":true,"isOrphan":false'),
      picked: holding('maths'),
      tasks: holding('"text":"Poster","isTest":1'),
      targets: holding('"target":7.5,"nextWeight":2'),
      questions: holding('Tutoring?'),
      ranges: holding('lastMark'),
      documents: holding('"Term of Giulia.pdf","%PDF-'),
    });
    expect(Object.values(year.rows).map((rows) => rows.length)).toEqual(SECTION_NAMES.map(() => 1));
  });
});

describe('a restore', () => {
  const fixture = () => readFileSync(fixtureOf(1));

  /** The fixture with one entry's text changed, and right checksums. */
  async function rewritten(name, change) {
    const { [HEADER]: header, 'checksums.json': checksums, ...entries } = unzipSync(fixture());
    const chunks = [];
    await writeArchive(
      (bytes) => chunks.push(bytes),
      async (add) => {
        const changed = change(strFromU8(entries[name]));
        expect(changed).not.toBe(strFromU8(entries[name]));
        entries[name] = strToU8(changed);
        for (const [each, bytes] of Object.entries(entries)) await add(each, [bytes]);
      },
    );
    return Buffer.concat(chunks);
  }
  const replaced = (name, from, to) => () => rewritten(name, (text) => text.replace(from, to));
  const headerOf = (version) => [[...jsonLines([{ version }])][0], { level: 0 }];
  const withMarkChanged = () =>
    Buffer.from(
      fixture().toString('latin1').replace('"valueText":"7"', '"valueText":"3"'),
      'latin1',
    );

  test.each([
    ['an empty file', 'notABackup', () => Buffer.alloc(0)],
    ['a PDF', 'notABackup', () => Buffer.from('%PDF-1.7 '.repeat(100))],
    ['another zip', 'notABackup', () => zipSync({ 'holiday.txt': strToU8('Sea') })],
    ['half a backup', 'damagedBackup', () => fixture().subarray(0, fixture().length / 2)],
    ['a backup without its last bytes', 'damagedBackup', () => fixture().subarray(0, -30)],
    ['a backup with one byte changed', 'damagedBackup', withMarkChanged],
    ['a newer backup', 'newerBackup', () => zipSync({ [HEADER]: headerOf(VERSION + 1), a: {} })],
    ['a file over the limit', 'backupTooLarge', () => Buffer.alloc(MAX_BACKUP_BYTES + 1)],
    [
      'an entry that unpacks to more than it takes',
      'damagedBackup',
      () => zipSync({ [HEADER]: headerOf(1), 'diary.json': new Uint8Array(5_000_000) }),
    ],
    ['one file named twice', 'damagedBackup', replaced('diary.json', /files\/\d+/g, 'files/1')],
    ['an unknown section', 'damagedBackup', replaced('diary.json', '"grades"', '"accounts; --"')],
    ['a year of no account', 'damagedBackup', replaced('diary.json', '"account":1', '"account":7')],
    ['a task on no day', 'damagedBackup', replaced('diary.json', '2027-01-08', '2027-02-30')],
    ['a record that is no JSON', 'damagedBackup', replaced('years/1/notes.jsonl', '{', '')],
  ])('refuses %s, and changes nothing', async (_, code, fileOf) => {
    await fillRegisters();
    const diary = await signedIn(STUDENT);
    const before = storedState();
    await expect(restore(diary, await fileOf())).rejects.toMatchObject({ code });
    expect(storedState()).toEqual(before);
  });

  test('does nothing when no file is picked', async () => {
    expect(await restore(await launch(), null)).toBe(null);
  });

  test('never takes a name for a path', async () => {
    const diary = await launch();
    await restore(diary, await replaced('diary.json', /photo\.jpg/g, '../../../sqlite/x.jpg')());
    const paths = [...filesUnder('.').keys()].filter((path) => path.endsWith('.jpg'));
    const inStore = expect.stringMatching(/^documents\/files\/[\w-]+\/[\w-]+\/sqlite-x\.jpg$/);
    expect(paths).toEqual([inStore, inStore]);
  });

  test('counts a record that can no longer be read, and keeps its note', async () => {
    const diary = await launch();
    await restore(diary, await replaced('years/1/topics.jsonl', '"date"', '"day"')());
    const { id } = diary.profiles()[0];
    expect(await diary.stateOf('topics', id)).toMatchObject({ skippedCount: 1 });
    expect(await diary.rows('annotations', id)).toMatchObject([{ topic: 'Topic of Giulia' }]);
  });

  test('that meets a full disk at any point changes nothing, and leaves no file', async () => {
    await fillRegisters();
    const diary = await signedIn(STUDENT);
    const [before, household] = [storedState(), diary.household.state.get()];
    let failures = 0;
    for (let after = 0; ; after += 13) {
      phone.trouble = { kind: 'fullDisk', after };
      const error = await restore(diary, fixture()).then(
        () => null,
        (thrown) => thrown,
      );
      if (!error) break;
      failures++;
      expect([hasSetIn('fullDisk'), error.message]).toEqual([
        true,
        expect.stringMatching(/is full/),
      ]);
      expect([storedState(), diary.household.state.get()]).toEqual([before, household]);
    }
    phone.trouble = null;
    expect(failures).toBeGreaterThan(20);
    expect(diary.profiles()).toHaveLength(5);
  });
});
