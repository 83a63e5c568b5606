import {useEffect, useState} from 'react';
import {commentsRead, postRead} from '../../services/community/posts';
import {updateInLists} from '../../services/data/cache';
import {useUnwanted} from '../account/useSafety';
import {useRead} from '../app/useRead';
import {useLoadAnswers} from './useAnswer';

const COMMENTS_AT_A_TIME = 30;

export function usePost(postId: string) {
  const post = useRead(postRead(postId), {live: true});
  useLoadAnswers([{id: postId}]);
  useEffect(() => {
    if (post.data !== undefined) {
      updateInLists('posts', postId, post.data);
    }
  }, [post.data, postId]);
  return useUnwanted().has(postId) ? {...post, data: null} : post;
}

export function useComments(postId: string) {
  const [wanted, setWanted] = useState(COMMENTS_AT_A_TIME);
  const comments = useRead(commentsRead(postId, wanted), {
    live: true,
    keepsPrevious: true,
  });
  const unwanted = useUnwanted();
  return {
    ...comments,
    data: comments.data?.filter(
      comment =>
        !unwanted.has(comment.id) && !unwanted.has(comment.authorId ?? ''),
    ),
    showEarlier:
      comments.data?.length === wanted
        ? () => setWanted(wanted + COMMENTS_AT_A_TIME)
        : undefined,
  };
}
