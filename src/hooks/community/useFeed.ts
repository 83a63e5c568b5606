import {sort} from 'd3-array';
import {uniqBy} from 'es-toolkit';
import {useMemo} from 'react';
import {
  isEvent,
  type EventType,
  type Post,
} from '../../../domain/community/models';
import {milesBetween} from '../../../domain/community/places';
import {MINUTE} from '../../../domain/time';
import {
  eventPages,
  hiddenPostsRead,
  nearbyEventsRead,
  postPages,
} from '../../services/community/posts';
import {useUnwanted} from '../account/useSafety';
import {useUid} from '../account/useViewer';
import {useNow} from '../app/useNow';
import {usePages} from '../app/usePages';
import {useRead} from '../app/useRead';
import {useLoadAnswers} from './useAnswer';
import {useWhereabouts} from './useWhereabouts';

export function useWantedPosts<Kind extends Post>(posts: Kind[] | undefined) {
  const unwanted = useUnwanted();
  useLoadAnswers(posts);
  return useMemo(
    () =>
      posts?.filter(
        post => !unwanted.has(post.id) && !unwanted.has(post.authorId ?? ''),
      ),
    [posts, unwanted],
  );
}

/** Newest first; with `tags`, only posts that carry one. */
export function useFeed(tags?: readonly string[]) {
  const uid = useUid();
  const pages = usePages(postPages(tags));
  const [newest] = useRead(postPages(tags, 1)(), {live: true}).data ?? [];
  const hers = useRead(uid && !tags && hiddenPostsRead(uid), {live: true}).data;
  const posts = useMemo(
    () =>
      pages.data &&
      sort(
        uniqBy([...(hers ?? []), ...pages.data], post => post.id),
        post => -post.createdAt,
      ),
    [hers, pages.data],
  );
  return {
    ...pages,
    data: useWantedPosts(posts),
    hasNew:
      newest !== undefined &&
      posts !== undefined &&
      newest.authorId !== uid &&
      newest.createdAt > (posts[0]?.createdAt ?? 0),
  };
}

/** Upcoming events: by distance and then time with her location, and by time without. */
export function useEvents(type: EventType) {
  const {place} = useWhereabouts();
  const now = useNow(MINUTE);
  const soonest = usePages(eventPages(type));
  const nearby = useRead(place && nearbyEventsRead(type, place)).data;
  const events = useMemo(
    () =>
      soonest.data &&
      sort(
        uniqBy([...soonest.data, ...(nearby ?? [])], post => post.id)
          .filter(isEvent)
          .filter(event => event.startAt > now),
        event => (place ? milesBetween(place, event) : 0),
        event => event.startAt,
      ),
    [nearby, now, place, soonest.data],
  );
  return {...soonest, data: useWantedPosts(events)};
}
