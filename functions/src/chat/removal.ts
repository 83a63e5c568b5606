import {
  FieldValue,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import type {Message} from '../../../domain/chat/models';
import {quoteOf, REMOVED} from '../../../domain/chat/timeline';
import {DAY} from '../../../domain/time';
import type {Server} from '../shared/server';
import {doc, expiresIn, inRoom, read, type Writer} from '../shared/store';

/** Open rooms hear of this even when the message is older than the ones they listen to. */
export function noteRevision(
  server: Server,
  writer: Writer,
  message: DocumentReference<Message>,
  removed: boolean,
) {
  writer.set(message.parent.parent!.collection('revisions').doc(message.id), {
    removed,
    at: FieldValue.serverTimestamp(),
    expireAt: expiresIn(server, 7 * DAY),
  });
}

/**
 * Reads a message with every quote of it, and returns the ways to change them
 * together. Anyone can read a room, so removed text leaves the documents
 * themselves; a hidden message's waits where only the server can read it.
 */
export async function readMessage(
  server: Server,
  transaction: Transaction,
  gameId: string,
  messageId: string,
) {
  const messages = inRoom(server, gameId, 'messages');
  const ref = messages.doc(messageId);
  const keptRef = doc(server, 'hiddenMessages', `${gameId}_${messageId}`);
  const [message, kept, replies] = await Promise.all([
    read(ref, transaction),
    read(keptRef, transaction),
    transaction.get(messages.where('quote.id', '==', messageId)),
  ]);
  if (!message) {
    return undefined;
  }
  const revise = (change: Pick<Message, 'removed' | 'text' | 'card'>) => {
    transaction.update(ref, change);
    const {text} = quoteOf({...message, ...change});
    replies.forEach(reply =>
      transaction.update(reply.ref, {'quote.text': text}),
    );
    noteRevision(server, transaction, ref, change.removed);
  };
  return {
    message: {...message, ...(kept && {text: kept.text, card: kept.card})},
    erase() {
      transaction.delete(keptRef);
      revise(REMOVED);
    },
    hide() {
      if (!message.removed) {
        const {text, card, author} = message;
        transaction.set(keptRef, {text, card, authorId: author?.id ?? null});
        revise(REMOVED);
      }
    },
    restore() {
      if (kept) {
        transaction.delete(keptRef);
        revise({removed: false, text: kept.text, card: kept.card});
      }
    },
  };
}
