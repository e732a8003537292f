import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useProfile } from '../context/profile';
import { setFlags } from '../data/db/flags';
import { useWrite } from './useWrite';

/** Marks new items as seen at once, and gives their keys so that this visit still flags them. */
export function useSeenOnView(section, newKeys) {
  const flag = useWrite(setFlags);
  const [shownAsNew, setShownAsNew] = useState([]);
  const unseen = newKeys.filter((key) => !shownAsNew.includes(key));
  if (unseen.length) setShownAsNew([...shownAsNew, ...unseen]);
  useEffect(() => {
    if (shownAsNew.length) flag({ section, keys: shownAsNew });
  }, [flag, section, shownAsNew]);
  return shownAsNew;
}

/** Marks as read, on leaving the screen, the items that were on it. Gives the list's callback. */
export function useReadOnLeaving(section) {
  const flag = useWrite(setFlags);
  const { id } = useProfile();
  const inView = useRef([]);
  /** Null while another screen is in front. */
  const seen = useRef(null);

  useFocusEffect(
    useCallback(() => {
      seen.current = new Set(inView.current);
      return () => {
        // Siblings share keys, so what was in view for one says nothing about the other.
        const own = [...seen.current].filter((item) => item?.profileId === id);
        seen.current = null;
        if (own.length) flag({ section, keys: own.map((item) => item.key) });
      };
    }, [flag, id, section]),
  );

  return useCallback((items) => {
    inView.current = items;
    items.forEach((item) => seen.current?.add(item));
  }, []);
}
