import {
  CHAT_CLOSED,
  CHAT_NOT_OPEN,
  type ChatRoom,
} from '../../../domain/chat/models';
import {useDraft} from '../../hooks/app/drafts';
import {Footer} from '../page/Screen';
import {Card} from '../ui/Card';
import {Caption, Text} from '../ui/Text';

/** Says nothing of why: her stream may not have reached the final buzzer. */
export function ClosedRoom({room}: {room: ChatRoom}) {
  const draft = useDraft(room.id);
  return (
    <Footer>
      {draft ? (
        <Card>
          <Caption>Your unsent draft</Caption>
          <Text selectable tone="body" lines={6}>
            {draft}
          </Text>
        </Card>
      ) : null}
      <Text tone="muted" align="center">
        {room.state === 'waiting' ? CHAT_NOT_OPEN : CHAT_CLOSED}
      </Text>
    </Footer>
  );
}
