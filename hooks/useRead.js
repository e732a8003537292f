import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useState } from 'react';
import { useDiary } from '../context/diary';
import { useIsDrawnAhead } from '../context/drawnAhead';
import { useProfile } from '../context/profile';
import { queryOf } from './queryCache';

/**
 * What one of `data/reads` gives for the profile in scope, or undefined until it has.
 * With `keepsPrevious`, the last answer stays while new `params` are read for the same profile.
 */
export function useRead(read, params, { keepsPrevious = false, ...options } = {}) {
  const { db } = useDiary();
  const { id } = useProfile();
  const placeholderData = (previous, query) => (query?.queryKey[0] === id ? previous : undefined);
  const { data } = useQuery({
    ...queryOf(db, read, id, params),
    ...options,
    ...(keepsPrevious && { placeholderData }),
  });
  // An answer is drawn at once, which in a tab that nobody sees yet would hold up a touch.
  const isAhead = useIsDrawnAhead();
  const unhurried = useDeferredValue(isAhead ? data : undefined);
  return isAhead ? unhurried : data;
}

const dataOfEach = (results) => results.map((result) => result.data);

export function useReadOfEach(read, profiles, params, options) {
  const { db } = useDiary();
  const queries = profiles.map(({ id }) => ({ ...queryOf(db, read, id, params), ...options }));
  return useQueries({ queries, combine: dataOfEach });
}

/** A read with a `limit` and a `hasMore`, so that a long list costs only what is scrolled to. */
export function usePagedRead(read, params, pageSize) {
  const scope = JSON.stringify(params);
  const [grown, setGrown] = useState(null);
  const limit = grown?.scope === scope ? grown.limit : pageSize;
  const page = useRead(read, { ...params, limit }, { keepsPrevious: true });
  // While a longer page is being read, `page` is still the one that asked for it.
  const loadMore = () =>
    page?.hasMore && grown?.page !== page && setGrown({ scope, limit: limit * 3, page });
  return [page, loadMore];
}

/** Reads ahead what the next tap is likely to show: each of `reads`, with each of `paramsList`. */
export function useReadAhead(reads, paramsList = [null]) {
  const { db } = useDiary();
  const { id } = useProfile();
  const queries = useQueryClient();
  // A read that is cached costs nothing, so this may run after every render.
  useEffect(() => {
    for (const read of reads) {
      for (const params of paramsList) queries.prefetchQuery(queryOf(db, read, id, params));
    }
  });
}

/** A function that reads outside the cache, for a tap that needs more than the screen holds. */
export function useReadOnce(read) {
  const { db } = useDiary();
  const { id } = useProfile();
  return (params) => db.read((sql) => read.load(sql, id, params));
}
