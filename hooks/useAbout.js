import { useEffect, useState } from 'react';
import { useDiary } from '../context/diary';
import { useIsOffline } from './useStore';

const UNKNOWN = { platform: null, signIns: [] };

/** What the backend says of itself, if and when it does. No screen waits for it. */
export function useAbout() {
  const { accounts } = useDiary();
  const isOffline = useIsOffline();
  const [about, setAbout] = useState(UNKNOWN);
  useEffect(() => {
    const request = new AbortController();
    if (!isOffline) accounts.readAbout(request.signal).then(setAbout, () => {});
    return () => request.abort();
  }, [accounts, isOffline]);
  return about;
}
