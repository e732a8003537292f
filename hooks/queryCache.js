import { notifyManager, QueryClient } from '@tanstack/react-query';
import { nameOfRead } from '../data/readNames';

// By default a timer tells screens of an answer, which delays every read.
notifyManager.setScheduler(queueMicrotask);

/** The cache of database reads. Each write refreshes the reads of the tables that it changed. */
export function createQueryCache({ db, household }) {
  const queries = new QueryClient({
    defaultOptions: {
      // By default React Query would pause these local reads while offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    },
  });

  db.onChange(async ({ profileId, tables }) => {
    const affected = {
      queryKey: [profileId],
      predicate: ({ meta }) => meta.tables.some((table) => tables.includes(table)),
    };
    queries.removeQueries({ ...affected, type: 'inactive' });
    // An invalidation during a read's first load would be lost.
    await queries.cancelQueries(affected);
    await queries.invalidateQueries(affected);
  });

  household.state.subscribe(() =>
    queries.removeQueries({ predicate: ({ queryKey }) => !household.find(queryKey[0]) }),
  );

  return queries;
}

/** React Query's options for one of `data/reads`. The key starts with the profile. */
export function queryOf(db, read, profileId, params) {
  return {
    queryKey: [profileId, nameOfRead(read), params ?? null],
    queryFn: () => db.read((sql) => read.load(sql, profileId, params)),
    meta: { tables: read.tables },
    throwOnError: true,
  };
}
