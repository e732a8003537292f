import { useCallback, useState } from 'react';
import { useDiary } from '../context/diary';
import { useProfile } from '../context/profile';
import { showFailure } from '../context/toasts';

/** Runs one of `data/db`'s changes for the profile in scope. Shows a failure, and says if it saved. */
export function useWrite(change) {
  const { db } = useDiary();
  const { id } = useProfile();
  return useCallback(
    (params) =>
      db
        .write((sql) => change(sql, id, params))
        .then(
          () => true,
          (error) => {
            showFailure(error);
            return false;
          },
        ),
    [db, id, change],
  );
}

/**
 * A stored switch that flips at once, and flips back if `save` fails. Lists reuse their rows, so
 * `key` says which item the pending value is for.
 */
export function useInstantToggle(key, stored, save) {
  const [pending, setPending] = useState(null);
  const isPending = pending?.key === key;
  if (pending && (!isPending || (pending.isSaved && pending.value === stored))) setPending(null);
  const value = isPending ? pending.value : stored;
  async function toggle() {
    const next = { key, value: !value };
    setPending(next);
    const isSaved = await save(next.value);
    setPending((latest) => (latest !== next ? latest : isSaved ? { ...next, isSaved } : null));
  }
  return [value, toggle];
}
