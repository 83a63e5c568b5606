import {
  FieldValue,
  GrpcStatus,
  type Transaction,
} from 'firebase-admin/firestore';
import {REACTION_KINDS, RSVP_STATUSES} from '../../../domain/community/models';
import type {Server} from '../shared/server';
import {collection, countMatching, doc, read, unless} from '../shared/store';

const SOURCES = {
  reactions: {field: 'kind', choices: REACTION_KINDS},
  rsvps: {field: 'status', choices: RSVP_STATUSES},
};

/**
 * Triggers repeat and race, so this counts from the source, and counts again
 * after every write. Whichever run writes last has then checked its own figure,
 * and no lock is held on a post that a crowd is reacting to.
 */
export async function recount(
  server: Server,
  source: keyof typeof SOURCES,
  postId: string,
): Promise<void> {
  const {field, choices} = SOURCES[source];
  const ref = doc(server, 'posts', postId);
  const answers = collection(server, source).where('postId', '==', postId);
  const [post, ...counts] = await Promise.all([
    read(ref),
    ...choices.map(choice => countMatching(answers.where(field, '==', choice))),
  ]);
  if (
    !post ||
    choices.every((choice, index) => post.counts[choice] === counts[index])
  ) {
    return;
  }
  await ref
    .update(
      Object.fromEntries(
        choices.map((choice, index) => [`counts.${choice}`, counts[index]]),
      ),
    )
    .catch(unless(GrpcStatus.NOT_FOUND));
  await recount(server, source, postId);
}

/** Comments come and go only in the server's own transactions, so their count moves with them. */
export function countComment(
  server: Server,
  transaction: Transaction,
  postId: string,
  change: 1 | -1,
) {
  transaction.update(doc(server, 'posts', postId), {
    'counts.comments': FieldValue.increment(change),
  });
}
