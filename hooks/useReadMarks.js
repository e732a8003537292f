import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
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
  const visit = useRef({ inView: [], seen: null, flag: null });

  useFocusEffect(
    useCallback(() => {
      const state = visit.current;
      // What was in view for another child says nothing about this one.
      if (state.flag && state.flag !== flag) state.inView = [];
      const seen = new Set(state.inView);
      Object.assign(state, { seen, flag });
      return () => {
        state.seen = null;
        if (seen.size) flag({ section, keys: [...seen] });
      };
    }, [flag, section]),
  );

  return useCallback(({ viewableItems }) => {
    const state = visit.current;
    state.inView = viewableItems.map(({ item }) => item?.key).filter(Boolean);
    state.inView.forEach((key) => state.seen?.add(key));
  }, []);
}
