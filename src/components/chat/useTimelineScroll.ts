import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollViewInstance,
} from 'react-native';
import {SECOND, type Millis} from '../../../domain/time';
import {showToast} from '../../hooks/app/toast';
import {useSteady} from '../../hooks/app/useSteady';
import type {RoomMessages} from '../../hooks/chat/useRoomMessages';

const NEAR_THE_END = 60;
// For a moment after rows are added above, FlashList holds its place against any scroll.
const LIST_SETTLES_IN = 200;
const HIGHLIGHT_FOR = 2 * SECOND;

/** Follows the newest message until she scrolls up, and then holds still and counts what she is missing. */
export function useTimelineScroll<Row>({
  data: messages = [],
  all,
  hasOlder,
  loadOlder,
  feed,
  unsent,
}: RoomMessages) {
  const list = useRef<FlashListRef<Row>>(null);
  const position = useRef({offset: 0, isAtEnd: true});
  /** The newest message's time when she scrolled away; null while she follows along. */
  const [leftAt, setLeftAt] = useState<Millis | null>(null);
  const [soughtId, setSoughtId] = useState<string>();
  const [highlightedId, setHighlightedId] = useState<string>();
  const newest = messages.at(-1);
  const isFollowing = leftAt === null;
  // The scroll view's own method acts in this frame, where the list's waits for a timer.
  const toEnd = () =>
    (
      list.current?.getNativeScrollRef() as unknown as ScrollViewInstance | null
    )?.scrollToEnd({animated: false});

  useEffect(() => {
    if (isFollowing && newest) {
      feed.trimBefore(newest);
    }
  }, [feed, isFollowing, newest]);

  const scrollTo = useSteady((id: string) => {
    const index = messages.findIndex(message => message.id === id);
    if (index < 0) {
      showToast('That message is no longer here.');
    } else {
      list.current?.scrollToIndex({index, viewPosition: 0.4, animated: false});
    }
  });

  const lastSentId = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (lastSentId) {
      setLeftAt(null);
    }
  }, [lastSentId]);

  useEffect(() => {
    if (isFollowing) {
      toEnd();
    }
  }, [isFollowing, lastSentId, newest]);

  useEffect(() => {
    if (!soughtId) {
      return;
    }
    const isLoaded = all?.some(message => message.id === soughtId);
    if (!isLoaded && hasOlder) {
      loadOlder();
      return;
    }
    setSoughtId(undefined);
    setHighlightedId(soughtId);
    setTimeout(() => scrollTo(soughtId), LIST_SETTLES_IN);
  }, [all, hasOlder, loadOlder, scrollTo, soughtId]);

  useEffect(() => {
    if (highlightedId) {
      const timer = setTimeout(() => {
        setHighlightedId(undefined);
        setLeftAt(at => (position.current.isAtEnd ? null : at));
      }, HIGHLIGHT_FOR);
      return () => clearTimeout(timer);
    }
  }, [highlightedId]);

  const leave = () => setLeftAt(at => at ?? newest?.createdAt ?? 0);
  return {
    list,
    isFollowing,
    highlightedId,
    missed: isFollowing
      ? 0
      : messages.filter(message => message.createdAt > leftAt).length,
    follow: () => setLeftAt(null),
    jumpTo(id: string) {
      leave();
      setSoughtId(id);
    },
    keepUp: () => isFollowing && toEnd(),
    onScroll({
      nativeEvent: {contentOffset, contentSize, layoutMeasurement},
    }: NativeSyntheticEvent<NativeScrollEvent>) {
      // New messages also put the end out of sight, so only moving up counts as leaving it.
      const isAtEnd =
        contentSize.height - layoutMeasurement.height - contentOffset.y <
        NEAR_THE_END;
      if (isAtEnd && !soughtId && !highlightedId) {
        setLeftAt(null);
      } else if (!isAtEnd && contentOffset.y < position.current.offset) {
        leave();
      }
      position.current = {offset: contentOffset.y, isAtEnd};
    },
  };
}
