import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import type {ChatRoom, Message} from '../../../domain/chat/models';
import {withCommas} from '../../../domain/text';
import {useSteady} from '../../hooks/app/useSteady';
import type {RoomMessages} from '../../hooks/chat/useRoomMessages';
import {PAGE_EDGE, radius, space} from '../../styles/tokens';
import {Button} from '../ui/Button';
import {ArrowDown, MessageCircle} from '../ui/icons';
import {Stack} from '../ui/Layout';
import {LONG_LIST} from '../ui/longList';
import {Empty, NotLoaded} from '../ui/States';
import {Bubble, MomentPill} from './Bubble';
import {UnsentBubble} from './UnsentBubble';
import {useMessageMenu} from './useMessageMenu';
import {useTimelineScroll} from './useTimelineScroll';

type Entry = Message | RoomMessages['unsent'][number];

const FROM_THE_BOTTOM = {startRenderingFromBottom: true};
const keyOf = (entry: Entry) => entry.id;
const typeOf = (entry: Entry) => ('kind' in entry ? entry.kind : 'unsent');

export function Timeline({
  room,
  messages,
}: {
  room: ChatRoom;
  messages: RoomMessages;
}) {
  const {data, unsent, view} = messages;
  const entries = useMemo(() => [...(data ?? []), ...unsent], [data, unsent]);
  const scroll = useTimelineScroll<Entry>(messages);
  const openMenu = useMessageMenu(room);
  const jumpTo = useSteady(scroll.jumpTo);

  function renderItem({item}: {item: Entry}) {
    if (!('kind' in item)) {
      return <UnsentBubble message={item} />;
    }
    return item.kind === 'moment' ? (
      <MomentPill text={item.text} />
    ) : (
      <Bubble
        message={item}
        season={room.season}
        isOwn={item.author !== null && item.author.id === view.uid}
        isAhead={item.createdAt > view.seenUpTo}
        isQuoteUnwanted={[item.quote?.id, item.quote?.authorId].some(id =>
          view.unwanted.has(id ?? ''),
        )}
        isHighlighted={item.id === scroll.highlightedId}
        onMenu={openMenu}
        onQuote={jumpTo}
      />
    );
  }

  if (!data) {
    return (
      <Stack inset>
        <NotLoaded of={messages} />
      </Stack>
    );
  }
  if (entries.length === 0) {
    return (
      <Empty
        icon={MessageCircle}
        title="Nothing here yet"
        text={
          room.state === 'open'
            ? 'Be the first to say something.'
            : 'Messages sent during the game show here.'
        }
      />
    );
  }
  return (
    <Stack fill role="log" aria-label="Messages" aria-live="off">
      <FlashList
        {...LONG_LIST}
        ref={scroll.list}
        data={entries}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onStartReached={messages.loadOlder}
        onStartReachedThreshold={1}
        onScroll={scroll.onScroll}
        onLayout={scroll.keepUp}
        onContentSizeChange={scroll.keepUp}
        contentContainerStyle={styles.content}
      />
      {!scroll.isFollowing && (
        <Button
          kind={scroll.missed ? 'primary' : 'secondary'}
          icon={ArrowDown}
          label={scroll.missed ? `${withCommas(scroll.missed)} new` : 'Latest'}
          onPress={scroll.follow}
          style={styles.jump}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: PAGE_EDGE},
  jump: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
});
