import { useEffect, useState } from 'react';
import { eraseDatabase } from '../data/db/database';
import { claimStorage } from '../data/device/storageLock';
import { openDiary } from '../data/diary';
import { failureCode } from '../data/Failure';
import { createQueryCache } from './queryCache';

// One connection at a time: a new opening waits until the one before has closed.
let previousClosed = Promise.resolve();

/** Opens the diary for as long as the app is mounted. */
export function useOpenedDiary() {
  const [attempt, setAttempt] = useState({ erasesFirst: false });
  const [state, setState] = useState({});

  useEffect(() => {
    const opening = previousClosed.then(async () => {
      await claimStorage(() => setState({ isInOtherTab: true }));
      if (attempt.erasesFirst) await eraseDatabase();
      const diary = await openDiary();
      return { diary, queries: createQueryCache(diary) };
    });
    opening.then(setState, (error) => setState({ errorCode: failureCode(error) }));
    const close = async ({ diary, queries }) => {
      await diary.close();
      queries.clear();
    };
    return () => {
      previousClosed = opening.then(close).catch(() => {});
    };
  }, [attempt]);

  return {
    ...state,
    tryAgain: () => setAttempt({ erasesFirst: false }),
    startOver: () => setAttempt({ erasesFirst: true }),
  };
}
