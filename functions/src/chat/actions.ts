import {chatApi} from '../../../domain/api/chat';
import {matchupOf} from '../../../domain/sports/labels';
import {logAction} from '../moderation/log';
import {serveActions} from '../shared/actions';
import {mustExist, mustOwn} from '../shared/refusal';
import {doc, read} from '../shared/store';
import {readMessage} from './removal';
import {send} from './send';

export const dispatch = serveActions(chatApi, {
  send,

  serverTime: async server => server.now(),

  deleteMessage: (server, user, {gameId, messageId}) =>
    server.db.runTransaction(async transaction => {
      const found = mustExist(
        await readMessage(server, transaction, gameId, messageId),
        'message',
      );
      mustOwn(found.message.author?.id, user.id, 'messages');
      found.erase();
    }),

  setSlowMode: (server, moderator, {gameId, seconds}) =>
    server.db.runTransaction(async transaction => {
      const ref = doc(server, 'chatRooms', gameId);
      const room = mustExist(await read(ref, transaction), 'chat');
      transaction.update(ref, {moderatorWaitSeconds: seconds});
      const setting = seconds ? `to ${seconds} seconds` : 'off';
      logAction(
        server,
        transaction,
        moderator,
        `Set slow mode ${setting} in ${matchupOf(room)}`,
      );
    }),
});
