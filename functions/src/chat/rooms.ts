import {isEqual} from 'es-toolkit';
import {
  FieldValue,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type {ChatRoom} from '../../../domain/chat/models';
import {crowdWaitSeconds} from '../../../domain/chat/pace';
import {advanceRoom} from '../../../domain/chat/room';
import type {BoxLine, Game} from '../../../domain/sports/models';
import {MINUTE} from '../../../domain/time';
import type {Server} from '../shared/server';
import {countMatching, doc, inRoom, read} from '../shared/store';

/** Keeps a room in step with its game, and posts the moments that are new. */
export function writeRoom(
  server: Server,
  transaction: Transaction,
  stored: ChatRoom | null,
  game: Game,
  lines: readonly BoxLine[],
): void {
  const {room, moments} = advanceRoom(stored, game, lines, server.now());
  if (!isEqual(stored, room)) {
    transaction.set(doc(server, 'chatRooms', game.id), room);
  }
  for (const {key, text} of moments) {
    // Moments of one commit share a time, so their ids carry their order.
    const id = `moment-${String(room.postedMoments.indexOf(key)).padStart(3, '0')}`;
    transaction.set(inRoom(server, game.id, 'messages').doc(id), {
      id,
      kind: 'moment',
      text,
      author: null,
      card: null,
      quote: null,
      gameClock: '',
      removed: false,
      createdAt: FieldValue.serverTimestamp(),
    });
  }
}

/** Sets slow mode by the last minute's messages. Counting them costs far less than a counter that every fan hears. */
export async function paceRoom(server: Server, gameId: string): Promise<void> {
  const ref = doc(server, 'chatRooms', gameId);
  const aMinuteAgo = Timestamp.fromMillis(server.now() - MINUTE);
  const [room, perMinute] = await Promise.all([
    read(ref),
    countMatching(
      inRoom(server, gameId, 'messages').where('createdAt', '>', aMinuteAgo),
    ),
  ]);
  const wait = crowdWaitSeconds(perMinute, room?.crowdWaitSeconds ?? 0);
  if (room && wait !== room.crowdWaitSeconds) {
    await ref.update({crowdWaitSeconds: wait});
  }
}
