import { STUDENT_COLOURS } from '../../constants/colours';
import { findSameAccount, findSameStudentId } from '../../utils/identity';
import { distinct } from '../../utils/lists';
import { newAccount } from '../accounts/accounts';
import { shareReadCirculars } from '../db/circulars';
import { addStudent } from '../db/enrolment';
import {
  orderStudents,
  personaliseStudent,
  readHousehold,
  setAuthError,
  storeAccount,
} from '../db/household';
import { personaliseParent } from '../db/parent';
import { files } from '../device/files';
import { newPath } from '../documents/fileStore';
import { settleEveryYear } from '../records/settleYear';
import { mergeYear } from './mergeYear';
import { placeYear } from './placeYear';

async function storeFile(owner, { name, type, bytes }) {
  const path = newPath({ owner, name, type });
  await files.write(path, (append) => append(bytes));
  return path;
}

/** The device's photo if it has one, or else the backup's. */
async function photoPathOf(owner, own, { photo }) {
  const isThere = own?.photoPath && (await files.exists(own.photoPath));
  return isThere || !photo ? (own?.photoPath ?? null) : storeFile(owner, photo);
}

/** A year's student as a sign-in would name it. */
const studentOf = (backup, year) => ({ ...backup.students[year.student], name: year.studentName });

/** This device's account for each of the backup's. One that is added has no password yet. */
async function placeAccounts(sql, backup) {
  const placed = [];
  for (const [index, codes] of backup.accounts.entries()) {
    const years = backup.years.filter(({ account }) => account === index);
    const students = years.map((year) => studentOf(backup, year));
    placed[index] = findSameAccount(await readHousehold(sql), codes, students);
    if (placed[index] || !years.length) continue;
    placed[index] = { ...newAccount(codes), lastAuthError: 'rejected' };
    await storeAccount(sql, placed[index]);
    await setAuthError(sql, placed[index].id, 'rejected');
  }
  return placed;
}

/**
 * `ids` has this device's id of each of the backup's students. Where two diaries meet for the first
 * time, a colour or an order that is still as the app dealt it out gives way to the backup's.
 */
async function personaliseStudents(sql, backup, ids, profilesBefore) {
  const students = await sql.all('SELECT * FROM students ORDER BY rowid');
  const haveMet = profilesBefore.some(({ createdAt }) =>
    backup.years.some((year) => year.createdAt === createdAt),
  );
  for (const [index, own] of students.entries()) {
    const other = backup.students[ids.indexOf(own.id)];
    if (!other) continue;
    const isAdded = profilesBefore.every(({ studentId }) => studentId !== own.id);
    const isDealt = !haveMet && own.colour === STUDENT_COLOURS[index % STUDENT_COLOURS.length];
    await personaliseStudent(sql, own.id, {
      nickname: own.nickname ?? other.nickname,
      colour: ((isAdded || isDealt) && other.colour) || own.colour,
      photoPath: await photoPathOf(own.id, own, other),
    });
  }
  const isReordered = students.some((own, index) => own.position > students[index + 1]?.position);
  if (haveMet || isReordered) return;
  const waiting = distinct(ids);
  await orderStudents(
    sql,
    students.map(({ id }) => (ids.includes(id) ? waiting.shift() : id)),
  );
}

async function mergeParent(sql, other) {
  const own = await sql.first('SELECT * FROM parent');
  await personaliseParent(sql, {
    name: own?.name ?? other.name,
    photoPath: await photoPathOf('parent', own, other),
  });
}

/**
 * Merges a backup into the diary, and gives the profile of each of its years. Its files are written
 * inside the transaction: a sweep waits for that, and then keeps them or, after a failure, does not.
 */
export async function mergeBackup(sql, backup) {
  const now = new Date();
  const { profiles: profilesBefore } = await readHousehold(sql);
  const accounts = await placeAccounts(sql, backup);
  const studentIds = [];
  const taken = new Set();
  for (const year of backup.years) {
    const { profiles } = await readHousehold(sql);
    const [account, student] = [accounts[year.account], studentOf(backup, year)];
    const studentId =
      findSameStudentId(profiles, account, student) ??
      studentIds[year.student] ??
      (await addStudent(sql, { ...account, ...student }));
    studentIds[year.student] ??= studentId;
    const profile = await placeYear(sql, { all: profiles, taken }, { account, studentId }, year);
    taken.add(profile.id);
    await mergeYear(sql, profile, year, { storeFile, now });
  }
  await personaliseStudents(sql, backup, studentIds, profilesBefore);
  if (backup.parent) await mergeParent(sql, backup.parent);
  // A year that a later one has ended gets back what its register had emptied.
  await settleEveryYear(sql);
  for (const profileId of taken) await shareReadCirculars(sql, profileId);
  return [...taken];
}
