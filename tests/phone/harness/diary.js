import { TIMING } from '../../../config/timing';
import { openDiary } from '../../../data/diary';
import { afterThisTest } from './cleanups';
import { pause } from './waiting';

export const QUICK = { ...TIMING, requestTimeoutMs: 60_000, retryDelaysMs: [1, 1, 1] };

export const isSyncing = (diary) => Object.values(diary.sync.jobs.get()).some(Boolean);

/** Waits until no sync runs, those that others started included. */
export async function settle(diary) {
  do {
    await Promise.all(Object.values(diary.sync.jobs.get()).map((job) => job?.done));
    await pause();
  } while (isSyncing(diary));
}

/** The real data layer on this test's phone, with shorthands for what the screens do with it. */
export async function launch(timing = QUICK) {
  const diary = await openDiary({ timing });
  let closed;
  const close = () => (closed ??= diary.close());
  afterThisTest(close);
  const activeId = () => diary.household.active().id;
  const profiles = () => diary.household.state.get().profiles;
  return {
    ...diary,
    close,
    profiles,
    profileOf: (name) => profiles().findLast((each) => each.studentName.startsWith(name)),
    accountIds: () => diary.household.state.get().accounts.map(({ id }) => id),
    read: (read, params, id = activeId()) => diary.db.read((sql) => read.load(sql, id, params)),
    write: (change, params, id = activeId()) => diary.db.write((sql) => change(sql, id, params)),
    rows: (table, profileId = activeId()) =>
      diary.db.read((sql) =>
        sql.all(`SELECT * FROM ${table} WHERE profileId = $profileId ORDER BY 2, 3`, { profileId }),
      ),
    stateOf: (section, profileId = activeId()) =>
      diary.db.read((sql) =>
        sql.first('SELECT * FROM syncStates WHERE profileId = $profileId AND section = $section', {
          profileId,
          section,
        }),
      ),
    async add(credentials) {
      await diary.accounts.add(credentials);
      await settle(diary);
    },
    async refresh(id = activeId()) {
      await diary.sync.syncProfile(id);
      await settle(diary);
    },
  };
}

export async function signedIn(credentials, timing) {
  const diary = await launch(timing);
  await diary.add(credentials);
  await globalThis.host.controls.clearRequests();
  return diary;
}
