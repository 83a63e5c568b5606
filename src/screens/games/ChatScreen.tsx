import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {CHAT_NOT_OPEN, type ChatRoom} from '../../../domain/chat/models';
import type {Millis} from '../../../domain/time';
import {ChatInput} from '../../components/chat/ChatInput';
import {ClosedRoom} from '../../components/chat/ClosedRoom';
import {PinnedScore} from '../../components/chat/PinnedScore';
import {StreamDelayButton} from '../../components/chat/StreamDelay';
import {Timeline} from '../../components/chat/Timeline';
import {Wallpaper} from '../../components/chat/Wallpaper';
import {Screen} from '../../components/page/Screen';
import {MessageCircle} from '../../components/ui/icons';
import {Stack} from '../../components/ui/Layout';
import {Empty, NotLoaded} from '../../components/ui/States';
import {useRead} from '../../hooks/app/useRead';
import {useRoomMessages} from '../../hooks/chat/useRoomMessages';
import {useSeenUpTo} from '../../hooks/chat/useStreamClock';
import {roomRead} from '../../services/chat/roomFeed';

function Room({room, seenUpTo}: {room: ChatRoom; seenUpTo: Millis}) {
  const messages = useRoomMessages(room.id, seenUpTo);
  return (
    <>
      <Stack fill>
        <Wallpaper />
        <Timeline room={room} messages={messages} />
      </Stack>
      {room.state === 'open' ? (
        <ChatInput room={room} feed={messages.feed} />
      ) : (
        <ClosedRoom room={room} />
      )}
    </>
  );
}

export function ChatScreen({
  route: {params},
}: StaticScreenProps<{gameId: string}>) {
  const navigation = useNavigation();
  const stored = useRead(roomRead(params.gameId), {live: true});
  const seenUpTo = useSeenUpTo();
  const room = stored.data;
  return room ? (
    <Screen
      title={<PinnedScore room={room} seenUpTo={seenUpTo} />}
      action={<StreamDelayButton />}>
      <Room key={room.id} room={room} seenUpTo={seenUpTo} />
    </Screen>
  ) : (
    <Screen title="Chat">
      <Stack inset>
        {room === null ? (
          <Empty
            icon={MessageCircle}
            title="This game has no chat"
            text={CHAT_NOT_OPEN}
            action={{
              label: 'See the game',
              onPress: () => navigation.navigate('Game', params, {pop: true}),
            }}
          />
        ) : (
          <NotLoaded of={stored} />
        )}
      </Stack>
    </Screen>
  );
}
