import {communityApi} from '../../../domain/api/community';
import {serveActions} from '../shared/actions';
import {mustOwn} from '../shared/refusal';
import {doc, read} from '../shared/store';
import {removeComment, saveComment} from './comments';
import {removePost, savePost} from './posts';

export const dispatch = serveActions(communityApi, {
  savePost,
  async deletePost(server, user, {postId}) {
    const post = await read(doc(server, 'posts', postId));
    if (post) {
      mustOwn(post.authorId, user.id, 'posts');
      await removePost(server, post);
    }
  },
  saveComment,
  deleteComment: (server, user, {commentId}) =>
    removeComment(server, user.id, commentId),
});
