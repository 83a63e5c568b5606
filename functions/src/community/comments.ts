import type {communityApi} from '../../../domain/api/community';
import {ownedId} from '../../../domain/ids';
import {notifyOfReply} from '../notifications/notify';
import type {Handlers} from '../shared/actions';
import {readAllowance} from '../shared/allowance';
import {mustExist, mustOwn} from '../shared/refusal';
import {orWarn, type Server} from '../shared/server';
import {doc, read} from '../shared/store';
import {mustBeCivil} from '../shared/wordFilter';
import {countComment} from './counts';

export const saveComment: Handlers<typeof communityApi>['saveComment'] = async (
  server,
  user,
  {postId, clientId, body},
) => {
  mustBeCivil({body});
  const id = ownedId(user.id, clientId);
  const ref = doc(server, 'comments', id);
  const repliedTo = await server.db.runTransaction(async transaction => {
    const [found, stored, allowance] = await Promise.all([
      read(doc(server, 'posts', postId), transaction),
      read(ref, transaction),
      readAllowance(server, transaction, user.id, 'comments'),
    ]);
    const post = mustExist(found?.hidden ? undefined : found, 'post');
    if (stored) {
      if (stored.body !== body) {
        transaction.update(ref, {body, editedAt: server.now()});
      }
      return null;
    }
    allowance.spend();
    transaction.create(ref, {
      id,
      postId,
      authorId: user.id,
      body,
      hidden: false,
      createdAt: server.now(),
      editedAt: null,
    });
    countComment(server, transaction, postId, 1);
    return post.authorId;
  });
  await orWarn(server, `Could not notify of comment ${id}`, () =>
    notifyOfReply(server, {
      id,
      from: user,
      to: repliedTo,
      where: 'On your post',
      path: `/posts/${postId}`,
    }),
  );
};

export function removeComment(
  server: Server,
  uid: string,
  commentId: string,
): Promise<void> {
  const ref = doc(server, 'comments', commentId);
  return server.db.runTransaction(async transaction => {
    const comment = await read(ref, transaction);
    if (comment) {
      mustOwn(comment.authorId, uid, 'comments');
      transaction.delete(ref);
      if (!comment.hidden) {
        countComment(server, transaction, comment.postId, -1);
      }
    }
  });
}
