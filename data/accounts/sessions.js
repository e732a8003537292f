import { isServed } from '../../utils/profiles';
import { createQueue } from '../../utils/queue';
import { enrolStudents } from '../db/enrolment';
import { setAuthError, storeAccount } from '../db/household';
import { Failure } from '../Failure';
import { settleEveryYear } from '../records/settleYear';
import { readSecret, saveSecrets } from './secrets';

/**
 * Each account's token, renewed silently. A session is one token's life, so requests that are
 * refused together share one sign-in.
 */
export function createSessions({ api, household, onNewProfiles }) {
  const sessions = new Map();
  const aborts = new Map();
  /** Accounts whose password was refused, also where a full disk kept that from being stored. */
  const refused = new Set();
  let isClosed = false;
  /** Whatever changes accounts or their secrets takes its turn here. */
  const inTurn = createQueue();

  function signalOf(accountId) {
    if (!aborts.has(accountId)) aborts.set(accountId, new AbortController());
    if (isClosed) aborts.get(accountId).abort();
    return aborts.get(accountId).signal;
  }

  /** Stores a sign-in, in turn. Profiles go before the token: a new year's must not read into the old. */
  async function adopt(account, { token, students }, chooseActive) {
    const successor = (enrolled) =>
      enrolled.find(({ replaces }) => replaces && replaces === household.active()?.id)?.id;
    const enrolled = await household.change(
      async (sql) => {
        await storeAccount(sql, account);
        const profiles = await enrolStudents(sql, account, students);
        await settleEveryYear(sql);
        return profiles;
      },
      (profiles) => chooseActive?.(profiles) ?? successor(profiles),
    );
    sessions.set(account.id, { token });
    refused.delete(account.id);
    // Unsaved, the token costs one more sign-in after the next launch.
    await saveSecrets(account, { token }).catch(() => {});
    return enrolled;
  }

  function usableAccount(accountId) {
    const account = household.findAccount(accountId);
    if (!account || isClosed) throw new Failure('cancelled');
    // Repeating a rejected password gets users locked out.
    if (account.lastAuthError) throw new Failure('rejected');
    return account;
  }

  async function signInSilently(accountId, expired) {
    const account = usableAccount(accountId);
    const password = refused.has(accountId) ? null : await readSecret(account, 'password');
    const options = { earlierToken: expired.token, signal: signalOf(accountId) };
    const outcome =
      password !== null &&
      (await api.signIn({ ...account, password }, options).catch((error) => {
        if (error.code !== 'rejected') throw error;
      }));
    await inTurn(async () => {
      // The user signed in or removed the account meanwhile.
      if (sessions.get(accountId) !== expired || !household.findAccount(accountId)) return;
      if (outcome) {
        const enrolled = await adopt(account, outcome);
        onNewProfiles(enrolled.filter(({ isNew }) => isNew).map(({ id }) => id));
      } else {
        refused.add(accountId);
        await household.change((sql) => setAuthError(sql, accountId, 'rejected'));
      }
    });
  }

  function renew(accountId, expired) {
    if (sessions.get(accountId) !== expired) return undefined;
    expired.renewal ??= signInSilently(accountId, expired).finally(() => (expired.renewal = null));
    return expired.renewal;
  }

  const sessionOfAccount = (accountId) =>
    inTurn(async () => {
      const account = usableAccount(accountId);
      if (!sessions.has(accountId)) {
        sessions.set(accountId, { token: await readSecret(account, 'token') });
      }
      return sessions.get(accountId);
    });

  /** A browser forgets the password on a reload. Its token must then last as long as it can. */
  const hasPassword = async (accountId) =>
    (await readSecret(usableAccount(accountId), 'password')) !== null;

  /** Signs in silently, where it can, to learn the account's students. Never rejects. */
  async function askForStudents(accountId) {
    try {
      const session = await sessionOfAccount(accountId);
      if (await hasPassword(accountId)) await renew(accountId, session);
    } catch {
      // A register that is not answering shows on the sections, and the next call asks again.
    }
  }

  async function sessionOf({ id, accountId }) {
    const session = await sessionOfAccount(accountId);
    const profile = household.find(id);
    if (!profile || !isServed(profile)) throw new Failure('cancelled');
    return session;
  }

  /**
   * Calls `send` with the profile's token, and once more after a silent sign-in if it has expired
   * or no longer covers this student.
   */
  async function withToken(profile, send) {
    const session = await sessionOf(profile);
    try {
      if (session.token !== null) return await send(session.token);
    } catch (error) {
      const mayHaveLeft = error.code === 'forbidden' && (await hasPassword(profile.accountId));
      if (error.code !== 'expired' && !mayHaveLeft) throw error;
    }
    await renew(profile.accountId, session);
    return send((await sessionOf(profile)).token);
  }

  function end(accountId) {
    aborts.get(accountId)?.abort();
    aborts.delete(accountId);
    sessions.delete(accountId);
  }

  function close() {
    isClosed = true;
    [...aborts.keys()].forEach(end);
  }

  return { inTurn, adopt, withToken, askForStudents, signalOf, end, close };
}
