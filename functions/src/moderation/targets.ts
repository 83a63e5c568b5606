import type {Transaction} from 'firebase-admin/firestore';
import {isEvent, type Post} from '../../../domain/community/models';
import type {ReportedCopy, Target} from '../../../domain/moderation/models';
import {cardInWords} from '../../../domain/stats/cards';
import {readMessage} from '../chat/removal';
import {countComment} from '../community/counts';
import type {Server} from '../shared/server';
import {doc, read} from '../shared/store';

interface Reportable {
  copy: ReportedCopy;
  hiddenBy: Post['hiddenBy'];
  setHiddenBy(by: Post['hiddenBy']): void;
}

const textOf = (...parts: (string | false | null)[]) =>
  parts.filter(Boolean).join('\n');

/** Posts, comments and messages, as moderation sees them all. Undefined once deleted. */
export async function readTarget(
  server: Server,
  transaction: Transaction,
  target: Target,
): Promise<Reportable | undefined> {
  switch (target.targetType) {
    case 'post': {
      const ref = doc(server, 'posts', target.targetId);
      const post = await read(ref, transaction);
      return (
        post && {
          copy: {
            authorId: post.authorId,
            text: textOf(
              isEvent(post) && `${post.title} · ${post.venue}`,
              post.body,
              post.card && cardInWords(post.card),
            ),
            imageUrls: post.imageUrls,
          },
          hiddenBy: post.hiddenBy,
          setHiddenBy: hiddenBy =>
            transaction.update(ref, {hidden: hiddenBy !== null, hiddenBy}),
        }
      );
    }
    case 'comment': {
      const ref = doc(server, 'comments', target.targetId);
      const comment = await read(ref, transaction);
      return (
        comment && {
          copy: {authorId: comment.authorId, text: comment.body, imageUrls: []},
          hiddenBy: comment.hidden ? 'moderator' : null,
          setHiddenBy(by) {
            const hidden = by !== null;
            if (hidden !== comment.hidden) {
              transaction.update(ref, {hidden});
              countComment(
                server,
                transaction,
                comment.postId,
                hidden ? -1 : 1,
              );
            }
          },
        }
      );
    }
    case 'message': {
      const found = await readMessage(
        server,
        transaction,
        target.gameId,
        target.targetId,
      );
      if (!found) {
        return undefined;
      }
      const {author, text, card, removed} = found.message;
      return {
        copy: {
          authorId: author?.id ?? null,
          text: textOf(text, card && cardInWords(card)),
          imageUrls: [],
        },
        hiddenBy: removed ? 'moderator' : null,
        setHiddenBy: by => (by ? found.hide() : found.restore()),
      };
    }
  }
}
