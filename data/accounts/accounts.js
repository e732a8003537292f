import { randomUUID } from 'expo-crypto';
import { yearsOf } from '../../utils/profiles';
import { deleteAccount, deleteUnservedProfile, setAuthError } from '../db/household';
import { Failure } from '../Failure';
import { keepOnlySecretsOf, readSecret, saveSecrets } from './secrets';

function newAccount({ schoolCode, userCode, role }) {
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  return { id, schoolCode, userCode, role, credentialRef: `account.${id}`, createdAt };
}

/** Some platforms ignore the case of a user code. Seeing the same student shows that this one does. */
function findSameAccount({ accounts, profiles }, credentials, students) {
  const { schoolCode, role, userCode } = credentials;
  const candidates = accounts.filter(
    (each) => each.schoolCode === schoolCode && each.role === role,
  );
  const seesSameStudent = ({ id }) =>
    profiles.some(
      ({ accountId, remoteStudentId }) =>
        accountId === id && students.some((student) => student.remoteStudentId === remoteStudentId),
    );
  return (
    candidates.find((each) => each.userCode === userCode) ??
    candidates.find(
      (each) => each.userCode.toLowerCase() === userCode.toLowerCase() && seesSameStudent(each),
    )
  );
}

export function createAccounts({ db, api, household, sessions, sync, fileStore, connection }) {
  const dropStraySecrets = () => keepOnlySecretsOf(household.state.get().accounts);

  /** Adds an account, or updates the password of a known one. Syncs in the background after. */
  async function signIn(credentials, { activatesFirstStudent }) {
    if (connection.isOffline.get()) throw new Failure('offline');
    const session = await api.signIn(credentials);
    await sessions.inTurn(async () => {
      const known = findSameAccount(household.state.get(), credentials, session.students);
      if (!known && !session.students.length) throw new Failure('noStudents');
      const account = { ...(known ?? newAccount(credentials)), userCode: credentials.userCode };
      try {
        await saveSecrets(account, { password: credentials.password });
        await sessions.adopt(account, session, ([first]) =>
          activatesFirstStudent ? first?.id : null,
        );
      } catch (error) {
        await dropStraySecrets();
        throw error;
      }
    });
    sync.syncEveryone();
  }

  async function erase(work, chooseActive) {
    await household.change(work, chooseActive);
    await Promise.all([dropStraySecrets(), fileStore.sweep(), db.compact()]);
  }

  /** Finishes what a crash cut short, and notices secrets that a restored backup lacks. */
  const tidyUp = () =>
    sessions.inTurn(async () => {
      await dropStraySecrets();
      for (const account of household.state.get().accounts) {
        const secret =
          (await readSecret(account, 'token')) ?? (await readSecret(account, 'password'));
        if (secret !== null || account.lastAuthError) continue;
        await household.change((sql) => setAuthError(sql, account.id, 'rejected'));
      }
    });

  return {
    add: (credentials) => signIn(credentials, { activatesFirstStudent: true }),
    signInAgain: (accountId, password) =>
      signIn({ ...household.findAccount(accountId), password }, { activatesFirstStudent: false }),
    remove: (accountId) =>
      sessions.inTurn(() => {
        sessions.end(accountId);
        return erase((sql) => deleteAccount(sql, accountId));
      }),
    deleteProfile: (profileId) =>
      sessions.inTurn(() => {
        // Deleting the year on screen leads to the same student's current one.
        const { profiles, activeId } = household.state.get();
        const next = activeId === profileId && yearsOf(profiles, household.find(profileId))[0];
        return erase(
          (sql) => deleteUnservedProfile(sql, profileId),
          () => next?.id,
        );
      }),
    tidyUp,
  };
}
