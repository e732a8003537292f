import { canSync, isServed, profilesOfAccount } from '../../utils/profiles';
import { createStore } from '../../utils/store';
import { createBackoff, withRetries } from '../api/retry';
import { findServedProfile } from '../db/household';
import { readSyncState, updateSyncState } from '../db/syncStates';
import { failureCode } from '../Failure';
import { settleYear } from '../records/settleYear';
import { SECTIONS } from '../sections';
import { hashOf, readReply } from './readReply';
import { storeReply } from './storeReply';

const IN_BACKGROUND = { isBackground: true };

export const jobKey = (profileId, section) => `${profileId} ${section}`;

export function createSync({ db, api, household, sessions, documents, connection, timing }) {
  /** The running job of each profile and section. A second sync joins it. */
  const jobs = createStore({});
  /** Failures that the database had no room to record, by job. */
  const unrecordedFailures = createStore({});

  /** A transaction that does nothing if the profile was removed or became a past year. */
  const writeIfServed = (profileId, work) =>
    db.write(async (sql) => (await findServedProfile(sql, profileId)) && work(sql), IN_BACKGROUND);

  async function download(profile, section, backoff) {
    const { id, remoteStudentId, accountId } = profile;
    const signal = sessions.signalOf(accountId);
    const known = await db.read((sql) => readSyncState(sql, id, section.name), IN_BACKGROUND);
    const request = { remoteStudentId, section: section.name, etag: known?.etag, signal };
    const attempt = () =>
      sessions.withToken(profile, (token) => api.readSection({ ...request, token }));
    try {
      const { text, etag } = await withRetries(attempt, timing, signal, backoff);
      const hash = text === null ? known.hash : await hashOf(text);
      if (hash === known?.hash) return { etag, hash, isUnchanged: true };
      return { etag, hash, ...(await readReply(section, text)) };
    } catch (error) {
      if (error.code === 'unused') return { isUnused: true };
      throw error;
    }
  }

  /** Gives the failure if it could not be recorded. */
  async function recordFailure(profileId, section, error) {
    const failure = { errorCode: failureCode(error), errorField: error.field ?? null };
    // The account itself shows "Sign in again", and a cancelled job has no one left to tell.
    if (['cancelled', 'rejected'].includes(failure.errorCode)) return undefined;
    return writeIfServed(profileId, (sql) =>
      updateSyncState(sql, profileId, section, failure),
    ).then(
      () => undefined,
      () => failure,
    );
  }

  /** Says whether the register serves the section as it is now stored. Never rejects. */
  async function syncSection(profile, section, backoff) {
    const key = jobKey(profile.id, section.name);
    let isConfirmed = false;
    let unrecorded;
    try {
      const reply = await download(profile, section, backoff);
      // This holds even if a full disk keeps the time from being stored.
      isConfirmed = Boolean(reply.isUnchanged);
      const hasYearChanged = await writeIfServed(profile.id, async (sql) => {
        await storeReply(sql, profile.id, section, reply);
        return settleYear(sql, profile.id);
      });
      isConfirmed = !reply.isUnused;
      if (hasYearChanged) await household.reload();
      if (section.documentsOf) await documents.afterSync(profile.id, section);
    } catch (error) {
      unrecorded = await recordFailure(profile.id, section.name, error);
    }
    if (unrecordedFailures.get()[key] !== unrecorded) {
      unrecordedFailures.set({ ...unrecordedFailures.get(), [key]: unrecorded });
    }
    jobs.set({ ...jobs.get(), [key]: undefined });
    return isConfirmed;
  }

  function startJob(profile, section) {
    const backoff = createBackoff();
    return { backoff, done: syncSection(profile, section, backoff) };
  }

  /** Syncs all sections of a profile side by side, and gives the names of those confirmed. */
  async function syncProfile(profileId) {
    const profile = household.find(profileId);
    if (!profile || !canSync(profile) || connection.isOffline.get()) return [];
    const running = { ...jobs.get() };
    const outcomes = SECTIONS.map((section) => {
      const job = (running[jobKey(profileId, section.name)] ??= startJob(profile, section));
      job.backoff.skipWait();
      return job.done.then((isConfirmed) => isConfirmed && section.name);
    });
    jobs.set(running);
    return (await Promise.all(outcomes)).filter(Boolean);
  }

  /**
   * Syncs every profile side by side, starting with the active one. Only a sign-in tells who is on
   * an account, so one is made where the user `asksForStudents`, or no student is left to read.
   */
  async function syncEveryone({ asksForStudents = false } = {}) {
    if (connection.isOffline.get()) return;
    const { accounts, profiles, activeId } = household.state.get();
    const hasStudents = (account) => profilesOfAccount(profiles, account).some(isServed);
    await Promise.all([
      ...[...new Set([activeId, ...profiles.map(({ id }) => id)])].map(syncProfile),
      ...accounts
        .filter((account) => asksForStudents || !hasStudents(account))
        .map((account) => sessions.askForStudents(account.id).catch(() => {})),
    ]);
  }

  return { jobs, unrecordedFailures, syncProfile, syncEveryone };
}
