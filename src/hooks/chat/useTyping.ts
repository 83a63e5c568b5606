import {useFocusEffect} from '@react-navigation/native';
import {noop} from 'es-toolkit';
import {useCallback, useRef, useState} from 'react';
import {silenceReason} from '../../../domain/account/models';
import {messagesPerMinute} from '../../../domain/chat/timeline';
import {
  shouldAnnounceTyping,
  TYPING_SHOWN_FOR,
  typingInWords,
  type Typist,
} from '../../../domain/chat/typing';
import {SECOND} from '../../../domain/time';
import {announceTyping, watchTypists} from '../../services/chat/typing';
import {isOffline} from '../../services/data/connection';
import {useUnwanted} from '../account/useSafety';
import {useViewer} from '../account/useViewer';
import {useIsInForeground} from '../app/useIsInForeground';
import {useNow} from '../app/useNow';
import {useServices} from '../app/useServices';
import type {RoomMessages} from './useRoomMessages';
import {useClockOffset, useStreamDelay} from './useStreamClock';

const RECENT_MESSAGES = 30;

export function useTyping(gameId: string, feed: RoomMessages['feed']) {
  const {db} = useServices();
  const {user} = useViewer();
  const unwanted = useUnwanted();
  const isInForeground = useIsInForeground();
  const isDelayed = useStreamDelay(stream => stream.seconds > 0);
  const offset = useClockOffset();
  const now = useNow(SECOND) + offset;
  const [typists, setTypists] = useState<Typist[]>([]);
  const lastTried = useRef(0);
  useFocusEffect(
    useCallback(
      () => (isInForeground ? watchTypists(db, gameId, setTypists) : undefined),
      [db, gameId, isInForeground],
    ),
  );

  const messages = () => feed.store.getState().messages ?? [];
  const hasSentSince = ({userId, at}: Typist) =>
    messages()
      .slice(-RECENT_MESSAGES)
      .some(
        message =>
          message.author?.id === userId && message.createdAt > at - SECOND / 2,
      );
  const typing = typists.filter(
    typist =>
      typist.at > now - TYPING_SHOWN_FOR &&
      typist.userId !== user?.id &&
      !unwanted.has(typist.userId) &&
      !hasSentSince(typist),
  );

  return {
    // A sudden burst of typing would give a play away.
    whoIsTyping: isDelayed
      ? ''
      : typingInWords(typing.map(typist => typist.handle)),
    onKeystroke() {
      const at = Date.now() + offset;
      const room = {
        sinceLastAnnounced:
          at - Math.max(typists[0]?.at ?? 0, lastTried.current),
        messagesPerMinute: messagesPerMinute(messages(), at),
        roll: Math.random(),
      };
      if (
        user &&
        !silenceReason(user, at) &&
        !isOffline() &&
        shouldAnnounceTyping(room)
      ) {
        lastTried.current = at;
        // Nothing of hers depends on it, so a failure needs no toast.
        announceTyping(db, gameId, user).catch(noop);
      }
    },
  };
}
