import { eraseDatabase } from '../data/db/database';
import { loadLanguageChoice } from '../data/device/languageChoice';
import { withSecondChance } from '../data/device/reopening';
import { claimStorage } from '../data/device/storageLock';
import { openDiary } from '../data/diary';
import { failureCode } from '../data/Failure';
import { allMarks } from '../data/reads/grades';
import { sectionStates, newsCounts } from '../data/reads/status';
import { withdrawals } from '../data/reads/withdrawn';
import { createStore } from '../utils/store';
import { createQueryCache, queryOf } from './queryCache';

/** What the Grades tab and the frame around it show. */
export const FIRST_SCREEN_READS = [allMarks, sectionStates, newsCounts, withdrawals];

// One connection at a time: a new opening waits until the one before has closed.
let previousClosed = Promise.resolve();
let earlyOpening = null;

async function openWithFirstScreen() {
  const diary = await openDiary();
  const queries = createQueryCache(diary);
  const profile = diary.household.active();
  const readAhead = (read) => queries.prefetchQuery(queryOf(diary.db, read, profile.id));
  if (profile) await Promise.all(FIRST_SCREEN_READS.map(readAhead));
  return { diary, queries };
}

/** Starts to open the diary. `state` comes to hold it, or the reason why it is not open. */
export function startOpening({ erasesFirst = false } = {}) {
  loadLanguageChoice();
  const state = createStore({});
  const claimed = claimStorage(() => state.set({ isInOtherTab: true }));
  const settled = Promise.all([previousClosed, claimed])
    .then(() => erasesFirst && eraseDatabase())
    .then(() => withSecondChance(openWithFirstScreen()))
    .then(state.set, (error) => state.set({ errorCode: failureCode(error) }));

  async function close() {
    await settled;
    await state.get().diary?.close();
    state.get().queries?.clear();
  }

  return {
    state,
    close() {
      earlyOpening = null;
      previousClosed = close().catch(() => {});
    },
  };
}

/** The opening that the app starts with: begun by the first call, and shared until it is closed. */
export const openEarly = () => (earlyOpening ??= startOpening());
