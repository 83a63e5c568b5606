import {limit, limitToLast, orderBy, where} from 'firebase/firestore';
import type {
  EventType,
  ReactionKind,
  RsvpStatus,
} from '../../../domain/community/models';
import {
  cellsAround,
  type Place,
  type Reach,
} from '../../../domain/community/places';
import {writeOwn, type Owner} from '../data/ownDocuments';
import {pagesOf} from '../data/pages';
import {docRead, inChunks, queryRead, unionRead} from '../data/read';

const NEARBY_EVENTS = 30;
const visible = where('hidden', '==', false);
const upcoming = (type: EventType) => [
  visible,
  where('type', '==', type),
  where('startAt', '>', Date.now()),
];

export const postRead = (postId: string) => docRead('posts', postId);

export const postPages = (tags?: readonly string[], size?: number) =>
  pagesOf('posts', {
    key: 'feed',
    orderedBy: ['createdAt', 'desc'],
    filters: [visible],
    tags,
    size,
  });

export const eventPages = (type: EventType) =>
  pagesOf('posts', {
    key: type,
    orderedBy: ['startAt', 'asc'],
    filters: upcoming(type),
  });

export function nearbyEventsRead(type: EventType, place: Place) {
  const within = (reach: Reach) => {
    const cells = cellsAround(place, reach);
    return queryRead(
      'posts',
      `near ${type} ${cells[0]}`,
      ...upcoming(type),
      where('cells', 'array-contains-any', cells),
      orderBy('startAt'),
      limit(NEARBY_EVENTS),
    );
  };
  return unionRead([within('town'), within('region')]);
}

export const watchPartiesRead = (gameId: string) =>
  queryRead(
    'posts',
    `game ${gameId}`,
    visible,
    where('gameId', '==', gameId),
    limit(10),
  );

export const hiddenPostsRead = (uid: string) =>
  queryRead(
    'posts',
    `hidden ${uid}`,
    where('authorId', '==', uid),
    where('hidden', '==', true),
    limit(5),
  );

export const commentsRead = (postId: string, latest: number) =>
  queryRead(
    'comments',
    `${postId} ${latest}`,
    where('postId', '==', postId),
    visible,
    orderBy('createdAt'),
    limitToLast(latest),
  );

export interface Answers {
  reactions: ReactionKind;
  rsvps: RsvpStatus;
}

/** Her reactions and RSVPs among these posts. Only those that exist cost a read. */
export async function fetchAnswers(
  {db, uid}: Owner,
  postIds: readonly string[],
) {
  const among = <Name extends keyof Answers>(name: Name) =>
    Promise.all(
      inChunks(postIds).map(ids =>
        queryRead(
          name,
          '',
          where('userId', '==', uid),
          where('postId', 'in', ids),
        ).fetch(db),
      ),
    );
  const [reactions, rsvps] = await Promise.all([
    among('reactions'),
    among('rsvps'),
  ]);
  return [
    ...reactions.flat().map(({postId, kind}) => ({
      name: 'reactions' as const,
      postId,
      choice: kind,
    })),
    ...rsvps.flat().map(({postId, status}) => ({
      name: 'rsvps' as const,
      postId,
      choice: status,
    })),
  ];
}

export const saveAnswer = <Name extends keyof Answers>(
  owner: Owner,
  name: Name,
  postId: string,
  choice: Answers[Name] | null,
) =>
  writeOwn(
    owner,
    name,
    [postId],
    choice && {postId, [name === 'rsvps' ? 'status' : 'kind']: choice},
  );
