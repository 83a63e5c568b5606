import {memo, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {chatApi} from '../../../domain/api/chat';
import type {ChatRoom} from '../../../domain/chat/models';
import {slowModeSeconds} from '../../../domain/chat/pace';
import {MAX_CHARACTERS} from '../../../domain/limits';
import type {CardRequest} from '../../../domain/stats/cards';
import {useSignInGate} from '../../hooks/account/useSignInGate';
import {useViewer} from '../../hooks/account/useViewer';
import {newClientId, readDraft, setDraft} from '../../hooks/app/drafts';
import {tryWrite} from '../../hooks/app/toast';
import {useSteady} from '../../hooks/app/useSteady';
import {useSendMessage} from '../../hooks/chat/useOutbox';
import {setQuoting, useQuoting} from '../../hooks/chat/useQuoting';
import type {RoomMessages} from '../../hooks/chat/useRoomMessages';
import {useTyping} from '../../hooks/chat/useTyping';
import {colors, space} from '../../styles/tokens';
import {SendBar} from '../forms/SendBar';
import {IconButton} from '../ui/Button';
import {Plus, Smile, X} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Caption} from '../ui/Text';
import {Cheers, EmojiTray} from './Emoji';
import {QuoteBlock} from './QuoteBlock';
import {useRoomExtras} from './RoomExtras';

/** A cheer or a card; with neither, her draft. */
type Sendable = {cheer?: string; card?: CardRequest};

export const ChatInput = memo(function OpenRoomInput({
  room,
  feed,
}: {
  room: ChatRoom;
  feed: RoomMessages['feed'];
}) {
  const gameId = room.id;
  const {user} = useViewer();
  const [problem, setProblem] = useState<string>();
  const [showsTray, setShowsTray] = useState(false);
  const quote = useQuoting(gameId);
  const {whoIsTyping, onKeystroke} = useTyping(gameId, feed);
  const sendMessage = useSendMessage();
  const wait = slowModeSeconds(room);

  const queue = useSteady(async ({cheer, card}: Sendable) => {
    const isDraft = !cheer && !card;
    const {data, error} = chatApi.send.input.safeParse({
      gameId,
      clientId: newClientId(),
      text: isDraft ? readDraft(gameId) : (cheer ?? ''),
      card,
    });
    setProblem(error?.issues[0]?.message);
    if (data) {
      sendMessage({...data, quote: isDraft ? quote : null});
    }
    if (data && isDraft) {
      setDraft(gameId, '');
      setQuoting(gameId, null);
    }
  });
  const send = useSignInGate('send', 'join the chat', (what: Sendable) =>
    tryWrite(() => queue(what)),
  );
  const openExtras = useSignInGate(
    'extras',
    'join the chat',
    useRoomExtras(room, card => send({card})),
  );
  const cheer = useSteady((emoji: string) => send({cheer: emoji}));
  const addEmoji = useSteady((emoji: string) =>
    setDraft(gameId, readDraft(gameId) + emoji),
  );

  function onType() {
    setProblem(undefined);
    feed.noteKeystroke();
    onKeystroke();
  }
  function toggleTray() {
    Keyboard.dismiss();
    setShowsTray(!showsTray);
  }

  return (
    <>
      <Row inset style={styles.status}>
        <Caption fill lines={1}>
          {whoIsTyping}
        </Caption>
        {wait > 0 && (
          <Caption tone="warning">{`Slow mode · one message every ${wait} s`}</Caption>
        )}
      </Row>
      {quote ? (
        <Row gap="xs" style={styles.reply}>
          <Stack fill>
            <QuoteBlock quote={quote} />
          </Stack>
          <IconButton
            icon={X}
            size={18}
            label="Cancel reply"
            onPress={() => setQuoting(gameId, null)}
          />
        </Row>
      ) : (
        <Cheers onCheer={cheer} />
      )}
      <SendBar
        label={user ? 'Message the room' : 'Sign in to chat'}
        place={gameId}
        most={MAX_CHARACTERS.message}
        problem={problem}
        focusOn={quote}
        onType={onType}
        onFocus={() => setShowsTray(false)}
        onSend={() => send({})}
        leading={
          <>
            <IconButton
              icon={Plus}
              label="Share stats and more"
              onPress={openExtras}
            />
            <IconButton
              icon={Smile}
              label="Emoji"
              aria-expanded={showsTray}
              tone={showsTray ? 'accent' : 'body'}
              onPress={toggleTray}
            />
          </>
        }
      />
      {showsTray && <EmojiTray onPick={addEmoji} />}
    </>
  );
});

const styles = StyleSheet.create({
  status: {minHeight: 24, borderBottomWidth: 1, borderColor: colors.hairline},
  reply: {paddingTop: space.sm, paddingLeft: space.md, paddingRight: space.xs},
});
