import { randomUUID } from 'expo-crypto';
import { STUDENT_COLOURS } from '../../constants/colours';
import { findSameStudentId } from '../../utils/identity';
import { yearsOf } from '../../utils/profiles';
import { isSameYear, yearEndedBy } from '../../utils/schoolYears';
import { inList } from './fragments';
import { readHousehold } from './household';

/** Adds a student after the others, in a colour that none of them has. Gives its id. */
export async function addStudent(sql, { schoolCode, remoteStudentId }) {
  const students = await sql.all('SELECT position, colour FROM students');
  const id = randomUUID();
  const position = Math.max(-1, ...students.map((student) => student.position)) + 1;
  const colour =
    STUDENT_COLOURS.find((name) => students.every((student) => student.colour !== name)) ??
    STUDENT_COLOURS[position % STUDENT_COLOURS.length];
  await sql.run(
    `INSERT INTO students (id, schoolCode, remoteStudentId, position, colour)
     VALUES ($id, $schoolCode, $remoteStudentId, $position, $colour)`,
    { id, schoolCode, remoteStudentId, position, colour },
  );
  return id;
}

/** The median day of a profile's records, withdrawn and cleared ones too. */
export async function readMiddleDay(sql, profileId) {
  const days = await sql.column(
    'SELECT day FROM records WHERE profileId = $profileId AND day IS NOT NULL ORDER BY day',
    { profileId },
  );
  return days[Math.floor((days.length - 1) / 2)] ?? null;
}

/** Makes the profile a past year if the register's `label` names another. Says if it did. */
async function endYear(sql, profile, label) {
  const isFirstLabel = label !== null && profile.schoolYear === null;
  const middleDay = isFirstLabel ? await readMiddleDay(sql, profile.id) : null;
  const ended = yearEndedBy(label, { ...profile, middleDay });
  if (!ended) return false;
  await sql.run('UPDATE profiles SET isPast = 1, schoolYear = $schoolYear WHERE id = $id', {
    ...ended,
    id: profile.id,
  });
  return true;
}

async function enrol(sql, account, student) {
  const accountId = account.id;
  const { profiles } = await readHousehold(sql);
  const studentId =
    findSameStudentId(profiles, account, student) ??
    (await addStudent(sql, { ...account, ...student }));
  const years = yearsOf(profiles, { accountId, studentId });
  const current = years.find((profile) => !profile.isPast);
  const goesOn = current && !(await endYear(sql, current, student.year));
  // A register that goes back to an earlier year finds that year's profile again.
  const kept = goesOn ? current : years.find((year) => isSameYear(year.schoolYear, student.year));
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
  return { id, isNew: !goesOn || !current.isListed, replaces: goesOn ? undefined : current?.id };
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
