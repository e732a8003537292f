import { canSync, isServed, profilesOfAccount } from '../../utils/profiles';
import { createStore } from '../../utils/store';
import { withRetries } from '../api/retry';
import { readSyncStates, recordFailure } from '../db/syncStates';
import { failureCode } from '../Failure';
import { SECTIONS } from '../sections';
import { hashOf, readReply } from './readReply';
import { IN_BACKGROUND, storeReply, writeIfServed } from './storeReply';
import { holdsBothWitnesses, judgeYear, WITNESS_SECTIONS } from './yearEnd';

export const jobKey = (profileId, section) => `${profileId} ${section}`;

export function createSync({ db, api, household, sessions, documents, connection, timing }) {
  /** The running job of each profile and section. A second sync joins it. */
  const jobs = createStore({});
  /** Failures that the database had no room to record, by job. */
  const unrecordedFailures = createStore({});

  async function download(profile, section, known) {
    const { remoteStudentId, accountId } = profile;
    const signal = sessions.signalOf(accountId);
    const attempt = () =>
      sessions.withToken(profile, (token) =>
        api.readSection({
          remoteStudentId,
          section: section.name,
          etag: known?.etag,
          token,
          signal,
        }),
      );
    const { text, etag } = await withRetries(attempt, timing, signal);
    const hash = text === null ? known.hash : await hashOf(text);
    return { etag, hash, ...(hash !== known?.hash && (await readReply(section, text))) };
  }

  async function finish(profileId, section, reply, yearVerdict) {
    let unrecorded = null;
    try {
      const stored = { db, profileId, section, reply: await reply, yearVerdict };
      if (await storeReply(stored)) await household.reload();
      if (section.documentsOf) await documents.afterSync(profileId, section);
    } catch (error) {
      const code = failureCode(error);
      // The account itself shows "Sign in again", and a cancelled job has no one left to tell.
      if (['cancelled', 'rejected'].includes(code)) return;
      const record = (sql) => recordFailure(sql, profileId, section.name, code);
      await writeIfServed(db, profileId, record).catch(() => (unrecorded = code));
    } finally {
      const key = jobKey(profileId, section.name);
      if ((unrecordedFailures.get()[key] ?? null) !== unrecorded) {
        unrecordedFailures.set({ ...unrecordedFailures.get(), [key]: unrecorded });
      }
      jobs.set({ ...jobs.get(), [key]: undefined });
    }
  }

  /** Syncs all sections of a profile side by side. Never rejects: a failure is its section's state. */
  async function syncProfile(profileId) {
    const profile = household.find(profileId);
    if (!profile || !canSync(profile) || connection.isOffline.get()) return;
    const before = db.read(
      async (sql) => ({
        states: await readSyncStates(sql, profileId),
        couldClose: await holdsBothWitnesses(sql, profileId),
      }),
      IN_BACKGROUND,
    );
    // Each job reports this failure, unless all of them were running already.
    before.catch(() => {});
    const running = { ...jobs.get() };
    const jobOf = (name) => running[jobKey(profileId, name)];
    const yearVerdict = async () =>
      (await before).couldClose
        ? judgeYear(WITNESS_SECTIONS.map((name) => jobOf(name).reply))
        : 'open';

    for (const section of SECTIONS.filter(({ name }) => !jobOf(name))) {
      const reply = before.then(({ states }) =>
        download(
          profile,
          section,
          states.find((state) => state.section === section.name),
        ),
      );
      const done = finish(profileId, section, reply, yearVerdict);
      running[jobKey(profileId, section.name)] = { reply, done };
    }
    jobs.set(running);
    await Promise.all(SECTIONS.map(({ name }) => jobOf(name).done));
  }

  /** An account with no student left reads nothing, so no expired token would ever sign it in. */
  async function lookForStudents(account, profiles) {
    if (profilesOfAccount(profiles, account).some(isServed) || connection.isOffline.get()) return;
    // No section is there to show a failure, and the next sync asks again.
    await sessions.askForStudents(account.id).catch(() => {});
  }

  /** The active profile first, and then the others. */
  async function syncEveryone() {
    const activeId = household.active()?.id;
    await syncProfile(activeId);
    const { accounts, profiles } = household.state.get();
    const others = profiles.filter((profile) => profile.id !== activeId);
    await Promise.all([
      ...others.map((profile) => syncProfile(profile.id)),
      ...accounts.map((account) => lookForStudents(account, profiles)),
    ]);
  }

  return { jobs, unrecordedFailures, syncProfile, syncEveryone };
}
