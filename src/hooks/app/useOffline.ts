import {useFocusEffect} from '@react-navigation/native';
import {max} from 'd3-array';
import {useCallback} from 'react';
import {create} from 'zustand';
import {queryClient} from '../../services/data/cache';
import {
  isOffline,
  reconnect,
  useConnection,
} from '../../services/data/connection';
import {useServices} from './useServices';

export const useIsOffline = () => useConnection(isOffline);

const useOnScreen = create<{reads: {key: string}[]}>(() => ({reads: []}));

const refetch = (key: string, stale?: true) =>
  queryClient.refetchQueries({queryKey: [key], stale}, {cancelRefetch: false});

/** While offline, trying again means trying to reconnect. */
export function useRetry(fetchAgain: () => Promise<unknown>) {
  const {db} = useServices();
  return useCallback(
    () => (isOffline() ? reconnect(db) : fetchAgain()),
    [db, fetchAgain],
  );
}

const refetchScreen = () =>
  Promise.all(useOnScreen.getState().reads.map(({key}) => refetch(key)));

export const useRefreshScreen = () => useRetry(refetchScreen);

/** Counts a read as part of the screen in front, and renews it if it went stale while she was elsewhere. */
export function useShownOnScreen(key: string): void {
  useFocusEffect(
    useCallback(() => {
      const shown = {key};
      refetch(key, true);
      useOnScreen.setState(({reads}) => ({reads: [...reads, shown]}));
      return () =>
        useOnScreen.setState(({reads}) => ({
          reads: reads.filter(read => read !== shown),
        }));
    }, [key]),
  );
}

/** When the screen in front last heard from the server; 0 if it never has. */
export const useScreenUpdatedAt = () =>
  useOnScreen(
    ({reads}) =>
      max(
        reads,
        ({key}) =>
          queryClient.getQueryCache().find({queryKey: [key], exact: false})
            ?.state.dataUpdatedAt,
      ) ?? 0,
  );
