import {useFocusEffect} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import {useCallback, useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {isShown, type Viewpoint} from '../../../domain/chat/timeline';
import type {Millis} from '../../../domain/time';
import {createRoomFeed} from '../../services/chat/roomFeed';
import {useUnwanted} from '../account/useSafety';
import {useUid} from '../account/useViewer';
import {useIsInForeground} from '../app/useIsInForeground';
import {useServices} from '../app/useServices';
import {useUnsentIn} from './useOutbox';

const ENOUGH_TO_FILL_A_SCREEN = 20;

export function useRoomMessages(gameId: string, seenUpTo: Millis) {
  const {db} = useServices();
  const [feed, setFeed] = useState(() => createRoomFeed(db, gameId));
  const isInForeground = useIsInForeground();
  useFocusEffect(
    useCallback(
      () => (isInForeground ? feed.attach() : undefined),
      [feed, isInForeground],
    ),
  );
  const {messages, hasOlder, failed} = useStore(feed.store);

  const uid = useUid() ?? undefined;
  const unwanted = useUnwanted();
  const view = useMemo(
    (): Viewpoint => ({uid, seenUpTo, unwanted}),
    [seenUpTo, uid, unwanted],
  );
  const shown = useMemo(
    () => messages?.filter(message => isShown(message, view)),
    [messages, view],
  );
  // A failed page is asked for again the next time she scrolls to the top.
  const loadOlder = useCallback(() => feed.loadOlder().catch(noop), [feed]);

  // With a long delay in a busy room, the latest hundred can all be held back.
  const needsMore = hasOlder && (shown?.length ?? 0) < ENOUGH_TO_FILL_A_SCREEN;
  useEffect(() => {
    if (needsMore) {
      loadOlder();
    }
  }, [loadOlder, messages, needsMore]);

  return {
    data: shown,
    /** With those that are held back or hidden. */
    all: messages,
    failed,
    retry: async () => setFeed(createRoomFeed(db, gameId)),
    view,
    hasOlder,
    loadOlder,
    feed,
    unsent: useUnsentIn(gameId, messages),
  };
}

export type RoomMessages = ReturnType<typeof useRoomMessages>;
