import {useFocusEffect} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {fetchAndSave, keepLive, optionsFor} from '../../services/data/cache';
import type {Read} from '../../services/data/read';
import {betweenPaints} from '../../utils/betweenPaints';
import {useRetry, useShownOnScreen} from './useOffline';
import {useServices} from './useServices';

export interface Loadable<T> {
  /** Undefined until it has loaded. */
  data: T | undefined;
  failed: boolean;
  retry(): Promise<unknown>;
}

export const loaded = <T>(data: T): Loadable<T> => ({
  data,
  failed: false,
  retry: async () => {},
});

type Wanted<T> = Read<T> | null | undefined | false | '';

const NOTHING: Read<never> = {
  key: '',
  fetch: () => new Promise(() => {}),
  listen: () => () => {},
};

/** A read is built anew on each render, but its key says whether it is the same one. */
function useSameRead<T>(wanted: Wanted<T>): Read<T> {
  const read = wanted || NOTHING;
  // eslint-disable-next-line react-hooks/exhaustive-deps
  return useMemo(() => read, [read.key]);
}

/** A value that something else keeps current. */
export function useCached<T>(
  wanted: Wanted<T>,
  {fetches = false, keepsPrevious = false} = {},
): Loadable<T> {
  const {db} = useServices();
  const {data, isError, refetch} = useQuery({
    ...optionsFor(db, wanted || NOTHING),
    enabled: fetches && Boolean(wanted),
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
  });
  return {data, failed: isError, retry: useRetry(refetch)};
}

/**
 * Shows the cached value at once. While the screen is in front, it is then
 * listened to if `live`, and otherwise fetched again once it is stale.
 */
export function useRead<T>(
  wanted: Wanted<T>,
  {live = false, keepsPrevious = false} = {},
): Loadable<T> {
  const {db} = useServices();
  const read = useSameRead(wanted);
  const loadable = useCached(wanted, {fetches: !live, keepsPrevious});
  useShownOnScreen(read.key);
  useFocusEffect(
    useCallback(
      () => (live ? betweenPaints(() => keepLive(db, read)) : undefined),
      [db, live, read],
    ),
  );
  return loadable;
}

/** Straight from the server, for a form to start from: saving over a cached copy could undo a newer edit. */
export function useFreshRead<T>(wanted: Wanted<T>): Loadable<T> {
  const {db} = useServices();
  const read = wanted || NOTHING;
  const {data, isError, refetch} = useQuery({
    queryKey: ['fresh', read.key],
    queryFn: () => fetchAndSave(db, read),
    enabled: Boolean(wanted),
    staleTime: Infinity,
    gcTime: 0,
  });
  return {data, failed: isError, retry: useRetry(refetch)};
}

/** The same loading state, around something worked out from its data. */
export function useDerived<T, U>(
  source: Loadable<T>,
  derive: (data: T) => U,
): Loadable<U> {
  const {data} = source;
  return {
    ...source,
    data: useMemo(
      () => (data === undefined ? undefined : derive(data)),
      [data, derive],
    ),
  };
}
