import { randomUUID } from 'expo-crypto';
import { accountsLike, findSameAccount } from '../../utils/identity';
import { setAuthError } from '../db/household';
import { Failure } from '../Failure';
import { createRemovals } from './removals';
import { keepOnlySecretsOf, readSecret, saveSecrets } from './secrets';

export function newAccount({ schoolCode, userCode, role }) {
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  return { id, schoolCode, userCode, role, credentialRef: `account.${id}`, createdAt };
}

export function createAccounts(parts) {
  const { api, household, sessions, sync, connection } = parts;
  const dropStraySecrets = () => keepOnlySecretsOf(household.state.get().accounts);

  async function earlierTokenOf(credentials) {
    const [account] = accountsLike(household.state.get().accounts, credentials);
    return account ? readSecret(account, 'token').catch(() => null) : null;
  }

  /** Adds an account, or updates the password of a known one. Syncs in the background after. */
  async function signIn(credentials, { activatesFirstStudent, signal }) {
    if (connection.isOffline.get()) throw new Failure('offline');
    const earlierToken = await earlierTokenOf(credentials);
    const session = await api.signIn(credentials, { earlierToken, signal });
    await sessions.inTurn(async () => {
      if (signal?.aborted) throw new Failure('cancelled');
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
    add: (credentials, signal) => signIn(credentials, { activatesFirstStudent: true, signal }),
    signInAgain: (accountId, password, signal) =>
      signIn({ ...household.findAccount(accountId), password }, { signal }),
    readAbout: api.readAbout,
    ...createRemovals(parts),
    tidyUp,
  };
}
