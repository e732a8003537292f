import { scopeOfRemoval } from '../../utils/removals';
import { inList } from './fragments';

const STUDENT_FIELDS = ['nickname', 'colour', 'photoPath'];

/** Every account and every profile, in the user's order. */
export async function readHousehold(sql) {
  const [accounts, profiles] = await Promise.all([
    sql.all('SELECT * FROM accounts ORDER BY rowid'),
    sql.all(
      `SELECT profiles.*, remoteStudentId, ${STUDENT_FIELDS}
     FROM profiles JOIN students ON students.id = studentId ORDER BY position, profiles.rowid`,
    ),
  ]);
  const accountOf = (profile) => accounts.find((account) => account.id === profile.accountId);
  return { accounts, profiles: profiles.map((each) => ({ ...each, account: accountOf(each) })) };
}

export const storeAccount = (sql, account) =>
  sql.run(
    `INSERT INTO accounts VALUES ($id, $schoolCode, $userCode, $role, $credentialRef, $createdAt, NULL)
     ON CONFLICT (id) DO UPDATE SET userCode = excluded.userCode, lastAuthError = NULL`,
    account,
  );

export const setAuthError = (sql, accountId, code) =>
  sql.run('UPDATE accounts SET lastAuthError = $code WHERE id = $accountId', { accountId, code });

export function personaliseStudent(sql, studentId, change) {
  const columns = STUDENT_FIELDS.filter((column) => column in change);
  return sql.run(
    `UPDATE students SET ${columns.map((column) => `${column} = $${column}`)} WHERE id = $studentId`,
    { studentId, ...change },
  );
}

export const orderStudents = (sql, studentIds) =>
  sql.run(
    `UPDATE students SET position = place.key
     FROM json_each($studentIds) AS place WHERE place.value = students.id`,
    { studentIds },
  );

/** Deletes what `scopeOfRemoval` names. A profile's rows go with it. */
export async function applyRemoval(sql, removal) {
  const { profiles, accountId = null } = scopeOfRemoval(
    (await readHousehold(sql)).profiles,
    removal,
  );
  await sql.run(`DELETE FROM profiles WHERE ${inList('id', 'ids')}`, {
    ids: profiles.map(({ id }) => id),
  });
  await sql.run('DELETE FROM accounts WHERE id = $accountId', { accountId });
  await sql.run('DELETE FROM students WHERE id NOT IN (SELECT studentId FROM profiles)');
  await sql.run(
    `DELETE FROM parent WHERE NOT EXISTS (SELECT 1 FROM accounts WHERE role = 'parent')`,
  );
}

/** The profile's row, if replies may still be stored under it. */
export const findServedProfile = (sql, profileId) =>
  sql.first('SELECT * FROM profiles WHERE id = $profileId AND isListed AND NOT isPast', {
    profileId,
  });

export const setYearClosed = (sql, profileId, isClosed) =>
  sql.run(
    'UPDATE profiles SET isClosed = $isClosed WHERE id = $profileId AND isClosed != $isClosed',
    {
      profileId,
      isClosed,
    },
  );
