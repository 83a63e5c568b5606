import {noop} from 'es-toolkit';
import {useEffect} from 'react';
import {create} from 'zustand';
import {
  REACTION_KINDS,
  RSVP_STATUSES,
  type Post,
} from '../../../domain/community/models';
import {
  fetchAnswers,
  saveAnswer,
  type Answers,
} from '../../services/community/posts';
import {useSignInGate} from '../account/useSignInGate';
import {useViewer} from '../account/useViewer';
import {tryWrite} from '../app/toast';
import {useIsOffline} from '../app/useOffline';
import {useServices} from '../app/useServices';

type Choice = Answers[keyof Answers] | null;

interface Answer {
  choice: Choice;
  /** Until the server's counts move on from `counts`, they still include `counted` and not `choice`. */
  tap?: {counts: string; counted: Choice};
}

const CHOICES = {reactions: REACTION_KINDS, rsvps: RSVP_STATUSES};
const useAnswers = create<Record<string, Answer>>(() => ({}));
const keyOf = (uid: string | undefined, name: keyof Answers, postId: string) =>
  `${uid} ${name} ${postId}`;

/** Loads her reactions and RSVPs for a list of posts, thirty to a query. */
export function useLoadAnswers(posts: readonly Pick<Post, 'id'>[] = []): void {
  const {db} = useServices();
  const uid = useViewer().user?.id;
  const isOffline = useIsOffline();
  const postIds = posts.map(post => post.id).join();
  useEffect(() => {
    const unknown = postIds
      .split(',')
      .filter(id => id && !useAnswers.getState()[keyOf(uid, 'reactions', id)]);
    if (uid && !isOffline && unknown.length > 0) {
      fetchAnswers({db, uid}, unknown).then(found => {
        const none = unknown.map(postId => ({
          name: 'reactions' as const,
          postId,
          choice: null,
        }));
        const loaded = [...none, ...found].map(({name, postId, choice}) => [
          keyOf(uid, name, postId),
          {choice},
        ]);
        useAnswers.setState(tappedMeanwhile => ({
          ...Object.fromEntries(loaded),
          ...tappedMeanwhile,
        }));
      }, noop);
    }
  }, [db, isOffline, postIds, uid]);
}

/** Her reaction or RSVP to a post. A tap shows at once, in the counts too, and is undone if the write fails. */
export function useAnswer<Name extends keyof Answers>(name: Name, post: Post) {
  const {db} = useServices();
  const key = keyOf(useViewer().user?.id, name, post.id);
  const answer = useAnswers(answers => answers[key]) ?? {choice: null};
  const counts = CHOICES[name].map(choice => post.counts[choice]).join();
  const counted =
    answer.tap?.counts === counts ? answer.tap.counted : answer.choice;

  const set = useSignInGate(
    `${name} ${post.id}`,
    name === 'rsvps' ? 'RSVP' : 'react',
    (choice: Answers[Name] | null, uid) =>
      tryWrite(async () => {
        useAnswers.setState({[key]: {choice, tap: {counts, counted}}});
        await saveAnswer({db, uid}, name, post.id, choice).catch(error => {
          useAnswers.setState({[key]: answer});
          throw error;
        });
      }),
  );
  return {
    chosen: answer.choice,
    countOf: (choice: Answers[Name]) =>
      Math.max(0, post.counts[choice] - Number(counted === choice)) +
      Number(answer.choice === choice),
    toggle: (choice: Answers[Name]) =>
      set(answer.choice === choice ? null : choice),
  };
}
