import {
  QueryClient,
  queryOptions,
  type InfiniteData,
  type QueryFilters,
} from '@tanstack/react-query';
import {TimeoutError, withTimeout} from 'es-toolkit';
import type {Firestore} from 'firebase/firestore';
import {MINUTE, SECOND} from '../../../domain/time';
import {reconnect} from './connection';
import {clearDeviceCache, savedEntry, saveEntry} from './deviceCache';
import type {Read} from './read';

const FETCH_TIMEOUT = 15 * SECOND;
const FRESH_FOR = 2 * MINUTE;
const launchedAt = Date.now();

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // What was saved by an earlier launch shows at once, and is always fetched again.
      staleTime: ({state}) =>
        state.dataUpdatedAt < launchedAt ? 0 : FRESH_FOR,
      gcTime: 30 * MINUTE,
      retry: 1,
    },
  },
});

const startingWith = (prefix: string): QueryFilters => ({
  predicate: ({queryKey}) => String(queryKey[0]).startsWith(prefix),
});

export async function fetchAndSave<T>(
  db: Firestore,
  read: Read<T>,
): Promise<T> {
  try {
    const data = await withTimeout(() => read.fetch(db), FETCH_TIMEOUT);
    saveEntry(read.key, data, Date.now());
    return data;
  } catch (error) {
    if (error instanceof TimeoutError) {
      // A stalled connection looks alive until it is made to start again.
      reconnect(db);
    }
    throw error;
  }
}

export function optionsFor<T>(db: Firestore, read: Read<T>) {
  let savedAt: number | undefined;
  return queryOptions<T>({
    queryKey: [read.key],
    queryFn: () => fetchAndSave(db, read),
    initialData() {
      const entry = savedEntry(read.key);
      savedAt = entry?.updatedAt;
      return entry?.data as T;
    },
    initialDataUpdatedAt: () => savedAt,
  });
}

type Listed = {id: string}[];

/** Carries one document's change, or with null its removal, into every loaded list of its collection. */
export function updateInLists(
  name: string,
  id: string,
  latest: object | null,
): void {
  const update = (list: Listed) =>
    list.flatMap(item => (item.id === id ? (latest ?? []) : item));
  for (const {queryKey, state} of queryClient
    .getQueryCache()
    .findAll(startingWith(`${name}?`))) {
    const data = state.data as
      Listed | InfiniteData<{items: Listed}> | undefined;
    const updated = Array.isArray(data)
      ? update(data)
      : data && {
          ...data,
          pages: data.pages.map(page => ({...page, items: update(page.items)})),
        };
    queryClient.setQueryData(queryKey, updated, {
      updatedAt: state.dataUpdatedAt,
    });
  }
}

/** Keeps a read's cached value current until the returned function is called. */
export function keepLive<T>(db: Firestore, read: Read<T>): () => void {
  let current: {data: T} | undefined;
  const stamp = () => {
    if (current) {
      queryClient.setQueryData([read.key], current.data);
      saveEntry(read.key, current.data, Date.now());
    }
  };
  return read.listen(db, {
    next(data) {
      current = {data};
      stamp();
    },
    lost() {
      // It was up to date until now, however long ago it last changed.
      stamp();
      current = undefined;
    },
    // Fetching meets the same failure where a screen can show it.
    error: () => queryClient.prefetchQuery(optionsFor(db, read)),
  });
}

/** Refetches what is shown from a collection, after a save. */
export const refresh = (name: string) =>
  queryClient.invalidateQueries(startingWith(name));

export async function forgetCachedData(): Promise<void> {
  await clearDeviceCache();
  queryClient.removeQueries({
    predicate: query => query.getObserversCount() === 0,
  });
}
