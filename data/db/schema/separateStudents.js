import { isSameName } from '../../../utils/identity';
import { addStudent } from '../enrolment';

/**
 * Schema 1 took two children of one school for one student if their accounts gave them one id. The
 * child who came first keeps the nickname, colour and photo.
 */
export async function separateStudents(sql) {
  const views = await sql.all(
    `SELECT accountId, studentId, studentName, schoolCode, remoteStudentId
     FROM profiles JOIN students ON students.id = studentId WHERE NOT isPast
     ORDER BY (SELECT rowid FROM accounts WHERE id = accountId)`,
  );
  const placed = [];
  for (const view of views) {
    const merged = placed.filter(({ studentId }) => studentId === view.studentId);
    const same = merged.find(({ studentName }) => isSameName(studentName, view.studentName));
    const ownId = same?.ownId ?? (merged.length ? await addStudent(sql, view) : view.studentId);
    placed.push({ ...view, ownId });
    await sql.run(
      'UPDATE profiles SET studentId = $ownId WHERE accountId = $accountId AND studentId = $studentId',
      { ...view, ownId },
    );
  }
}
