import type {ChatRoom, Message} from '../../../domain/chat/models';
import {DELETED_USER} from '../../../domain/account/models';
import {quoteOf} from '../../../domain/chat/timeline';
import {useUid} from '../../hooks/account/useViewer';
import {showToast, tryWrite} from '../../hooks/app/toast';
import {useCallServer, useServices} from '../../hooks/app/useServices';
import {useSteady} from '../../hooks/app/useSteady';
import {setQuoting} from '../../hooks/chat/useQuoting';
import {useSafetyMenu} from '../moderation/useSafetyMenu';
import {deleteItem, showMenu} from '../sheets/menus';
import {Copy, Reply} from '../ui/icons';

export function useMessageMenu({id: gameId, state}: ChatRoom) {
  const uid = useUid();
  const {device} = useServices();
  const call = useCallServer();
  const safetyItems = useSafetyMenu();
  return useSteady((message: Message) => {
    const {id, author, text} = message;
    const copy = () =>
      device.copyText(text).then(
        () => showToast('Copied.'),
        () => showToast('That couldn’t be copied.'),
      );
    showMenu(author?.handle ?? DELETED_USER, [
      state === 'open' && {
        title: 'Reply',
        icon: Reply,
        onPress: () => setQuoting(gameId, quoteOf(message)),
      },
      text && {title: 'Copy', icon: Copy, onPress: copy},
      ...(author && author.id === uid
        ? [
            deleteItem(
              'message',
              'It leaves the room for everyone, quotes of it included.',
              () =>
                tryWrite(() =>
                  call('chat', 'deleteMessage', {gameId, messageId: id}),
                ),
            ),
          ]
        : safetyItems({targetType: 'message', targetId: id, gameId}, author)),
    ]);
  });
}
