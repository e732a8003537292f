import { randomUUID } from 'expo-crypto';
import { STUDENT_COLOURS } from '../../constants/colours';
import { inList } from './fragments';

async function findOrAddStudent(sql, schoolCode, remoteStudentId) {
  const students = await sql.all('SELECT * FROM students');
  const known = students.find(
    (student) => student.schoolCode === schoolCode && student.remoteStudentId === remoteStudentId,
  );
  if (known) return known.id;
  const id = randomUUID();
  const position = Math.max(-1, ...students.map((student) => student.position)) + 1;
  const colour =
    STUDENT_COLOURS.find((name) => students.every((student) => student.colour !== name)) ??
    STUDENT_COLOURS[position % STUDENT_COLOURS.length];
  await sql.run(
    'INSERT INTO students VALUES ($id, $schoolCode, $remoteStudentId, $position, NULL, $colour, NULL)',
    { id, schoolCode, remoteStudentId, position, colour },
  );
  return id;
}

/** A profile made in the summer has no year. It takes the first one named, unless it has ended. */
const startsNewYear = (profile, year) =>
  year !== null && (profile.schoolYear === null ? profile.isClosed : profile.schoolYear !== year);

async function enrol(sql, account, student) {
  const accountId = account.id;
  const studentId = await findOrAddStudent(sql, account.schoolCode, student.remoteStudentId);
  const years = await sql.all(
    'SELECT * FROM profiles WHERE accountId = $accountId AND studentId = $studentId',
    { accountId, studentId },
  );
  const current = years.find((profile) => !profile.isPast);
  const ended = current && startsNewYear(current, student.year) ? current : null;
  if (ended) await sql.run('UPDATE profiles SET isPast = 1 WHERE id = $id', { id: ended.id });
  const kept = ended ? years.find((profile) => profile.schoolYear === student.year) : current;
  const id = kept?.id ?? randomUUID();
  await sql.run(
    `INSERT INTO profiles
       (id, accountId, studentId, studentName, className, schoolName, schoolYear, createdAt)
     VALUES ($id, $accountId, $studentId, $name, $class, $school, $year, $now)
     ON CONFLICT (id) DO UPDATE SET studentName = $name, className = coalesce($class, className),
       schoolName = coalesce($school, schoolName), schoolYear = coalesce($year, schoolYear),
       isPast = 0, isListed = 1`,
    { ...student, id, accountId, studentId, now: new Date().toISOString() },
  );
  return { id, isNew: id !== current?.id || !current.isListed, replaces: ended?.id };
}

/** Brings an account's profiles in line with the students of a sign-in. Deletes nothing. */
export async function enrolStudents(sql, account, students) {
  const enrolled = [];
  for (const student of students) enrolled.push(await enrol(sql, account, student));
  await sql.run(
    `UPDATE profiles SET isListed = 0
     WHERE accountId = $accountId AND NOT isPast AND NOT ${inList('id', 'listed')}`,
    { accountId: account.id, listed: enrolled.map((profile) => profile.id) },
  );
  return enrolled;
}
