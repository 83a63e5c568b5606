import {createHash} from 'node:crypto';
import {FieldValue} from 'firebase-admin/firestore';
import {profileOf} from '../../../domain/account/models';
import type {chatApi} from '../../../domain/api/chat';
import {
  CHAT_CLOSED,
  CHAT_NOT_OPEN,
  type ChatRoom,
} from '../../../domain/chat/models';
import {slowModeSeconds, tooSoonReason} from '../../../domain/chat/pace';
import {quoteOf} from '../../../domain/chat/timeline';
import {ownedId} from '../../../domain/ids';
import {statusLabel} from '../../../domain/sports/labels';
import type {CardRequest, StatCard} from '../../../domain/stats/cards';
import {sumCounts} from '../../../domain/stats/counts';
import {notifyOfReply} from '../notifications/notify';
import {fillComparison} from '../seasons/cards';
import type {Handlers} from '../shared/actions';
import {readAllowance} from '../shared/allowance';
import {refuse} from '../shared/refusal';
import {orWarn, type Server} from '../shared/server';
import {doc, inRoom, read} from '../shared/store';
import {isAbusive, mustBeCivil} from '../shared/wordFilter';

async function fillCard(
  server: Server,
  room: ChatRoom,
  request: CardRequest,
): Promise<StatCard> {
  if (request.kind === 'comparison') {
    return fillComparison(server, request);
  }
  const box = await read(doc(server, 'boxScores', room.id));
  const line =
    box?.lines.find(one => one.playerId === request.playerId) ??
    refuse('not-found', 'She has not played in this game yet.');
  const team = line.teamId === room.home?.id ? room.home : room.away;
  return {
    kind: 'line',
    player: {
      id: request.playerId,
      name: line.name,
      photoUrl: line.photoUrl,
      color: team?.color ?? null,
    },
    counts: sumCounts([line]),
  };
}

/** A player's name is never a slur in her own game, whatever it looks like. */
async function withoutPlayersNames(
  server: Server,
  gameId: string,
  text: string,
) {
  const {lines = []} = (await read(doc(server, 'boxScores', gameId))) ?? {};
  const names = new Set(
    lines.flatMap(({name}) => name.toLowerCase().split(/[ -]/)),
  );
  return text.replace(/\p{L}+/gu, word =>
    names.has(word.toLowerCase()) ? '' : word,
  );
}

/** Enough to know a repeat by, without keeping her words anywhere but the room. */
const fingerprintOf = (text: string, card: CardRequest | null) =>
  createHash('sha256')
    .update(JSON.stringify([text.toLowerCase(), card]))
    .digest('base64');

export const send: Handlers<typeof chatApi>['send'] = async (
  server,
  user,
  input,
) => {
  const {gameId, text, quoteId} = input;
  if (isAbusive(text)) {
    mustBeCivil({text: await withoutPlayersNames(server, gameId, text)});
  }
  const id = ownedId(user.id, input.clientId);
  const messages = inRoom(server, gameId, 'messages');

  const quote = await server.db.runTransaction(async transaction => {
    const [room, allowance, earlierTry, quoted] = await Promise.all([
      // Outside the transaction: every sender locking the room would hold up its score.
      read(doc(server, 'chatRooms', gameId)),
      readAllowance(server, transaction, user.id, 'messages'),
      read(messages.doc(id), transaction),
      quoteId ? read(messages.doc(quoteId), transaction) : undefined,
    ]);
    if (earlierTry) {
      return earlierTry.quote;
    }
    if (room?.state !== 'open') {
      refuse(
        'failed-precondition',
        room?.state === 'archived' ? CHAT_CLOSED : CHAT_NOT_OPEN,
      );
    }
    const sent = {
      at: server.now(),
      fingerprint: fingerprintOf(text, input.card),
    };
    const wait = user.role === 'moderator' ? 0 : slowModeSeconds(room);
    const tooSoon = tooSoonReason(allowance.lastSent[gameId], sent, wait);
    if (tooSoon) {
      refuse('resource-exhausted', tooSoon);
    }
    allowance.spend({[gameId]: sent});
    const frame = room.frames.at(-1);
    const message = {
      id,
      kind: 'fan' as const,
      author: profileOf(user),
      text,
      card: input.card && (await fillCard(server, room, input.card)),
      quote: quoted ? quoteOf(quoted) : null,
      gameClock: frame?.period ? statusLabel(frame) : '',
      removed: false,
      createdAt: FieldValue.serverTimestamp(),
    };
    transaction.create(messages.doc(id), message);
    return message.quote;
  });

  await orWarn(server, `Could not notify of reply ${id}`, () =>
    notifyOfReply(server, {
      id,
      from: user,
      to: quote?.authorId,
      where: 'In the game chat',
      path: `/games/${gameId}/chat`,
    }),
  );
};
