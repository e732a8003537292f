import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { setSeen } from '../data/db/flags';
import { useWrite } from './useWrite';

const NONE = new Set();

/**
 * Saves the new records in view as seen, at once, and only while their screen is in front.
 * `onItemsInView` takes a list's rows: each is a record, or has one as its `record`.
 * `isShownAsNew` goes on saying that such a record is new until the user leaves the screen.
 */
export function useSeen(section) {
  const save = useWrite(setSeen);
  const [seenNow, setSeenNow] = useState(NONE);
  const inView = useRef([]);
  const isFocused = useRef(false);

  const saveThoseInView = useCallback(() => {
    const records = inView.current.map((row) => row?.record ?? row).filter((each) => each?.isNew);
    if (!records.length || !isFocused.current || AppState.currentState === 'background') return;
    setSeenNow((keys) => new Set([...keys, ...records.map(({ key }) => key)]));
    save({ section, records });
  }, [save, section]);

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      saveThoseInView();
      const foreground = AppState.addEventListener('change', saveThoseInView);
      return () => {
        isFocused.current = false;
        foreground.remove();
        setSeenNow(NONE);
      };
    }, [saveThoseInView]),
  );

  return {
    onItemsInView: useCallback(
      (rows) => {
        inView.current = rows;
        saveThoseInView();
      },
      [saveThoseInView],
    ),
    isShownAsNew: useCallback((record) => record.isNew || seenNow.has(record.key), [seenNow]),
  };
}

/** For a page that shows one record whole. Says whether to show it as new. */
export function useSeenOnPage(section, record) {
  const { onItemsInView, isShownAsNew } = useSeen(section);
  useEffect(() => onItemsInView([record]), [onItemsInView, record]);
  return Boolean(record) && isShownAsNew(record);
}
