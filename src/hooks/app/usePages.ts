import {useInfiniteQuery} from '@tanstack/react-query';
import {uniqBy} from 'es-toolkit';
import {useMemo} from 'react';
import {fetchAndSave} from '../../services/data/cache';
import {savedEntry} from '../../services/data/deviceCache';
import {PAGE_SIZE, type Pages} from '../../services/data/pages';
import {useRetry, useShownOnScreen} from './useOffline';
import type {Loadable} from './useRead';
import {useServices} from './useServices';

export interface Paged<T> extends Loadable<T[]> {
  hasMore?: boolean;
  loadMore?(): void;
}

// Noted as the page arrives, so that deleting one of its items does not end the list.
const pageOf = <T>(items: T[]) => ({
  items,
  continuesAfter: items[PAGE_SIZE - 1],
});

export function usePages<T extends {id: string}>(pages: Pages<T>): Paged<T> {
  const {db} = useServices();
  const {key} = pages();
  const saved = useMemo(() => savedEntry(key), [key]);
  const {data, isError, refetch, hasNextPage, fetchNextPage} = useInfiniteQuery(
    {
      // Apart from the same read made on its own, which caches another shape.
      queryKey: [key, 'pages'],
      queryFn: ({pageParam}) =>
        fetchAndSave(db, pages((pageParam as T | null) ?? undefined)).then(
          pageOf,
        ),
      initialPageParam: null as T | null,
      getNextPageParam: page => page.continuesAfter,
      initialData: saved && {
        pages: [pageOf(saved.data as T[])],
        pageParams: [null],
      },
      initialDataUpdatedAt: saved?.updatedAt,
    },
  );
  useShownOnScreen(key);
  return {
    data: useMemo(
      () =>
        data &&
        uniqBy(
          data.pages.flatMap(page => page.items),
          item => item.id,
        ),
      [data],
    ),
    failed: isError,
    retry: useRetry(refetch),
    hasMore: hasNextPage,
    loadMore: () => hasNextPage && fetchNextPage({cancelRefetch: false}),
  };
}
