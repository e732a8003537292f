import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { setSeen } from '../data/db/flags';
import { useWrite } from './useWrite';

const NONE = new Set();

/**
 * Saves the new records in view as seen, at once. `onItemsInView` is for a `List`, whose rows each
 * are a record or have one as their `record`. `isShownAsNew` goes on saying that such a record is
 * new until the user leaves the screen.
 */
export function useSeen(section) {
  const save = useWrite(setSeen);
  const [seenNow, setSeenNow] = useState(NONE);
  if (!useIsFocused() && seenNow !== NONE) setSeenNow(NONE);

  const onItemsInView = useCallback(
    (rows) => {
      const records = rows.map((row) => row?.record ?? row).filter((record) => record?.isNew);
      if (!records.length) return;
      setSeenNow((keys) => new Set([...keys, ...records.map(({ key }) => key)]));
      save({ section, records });
    },
    [save, section],
  );
  const isShownAsNew = useCallback((record) => record.isNew || seenNow.has(record.key), [seenNow]);
  return { onItemsInView, isShownAsNew };
}

/** For a page that shows one record whole. Says whether to show it as new. */
export function useSeenOnPage(section, record) {
  const { onItemsInView, isShownAsNew } = useSeen(section);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) onItemsInView([record]);
  }, [isFocused, onItemsInView, record]);
  return Boolean(record) && isShownAsNew(record);
}
