import {useNavigation} from '@react-navigation/native';
import {pick} from 'es-toolkit';
import {z} from 'zod';
import {isEvent, type Post} from '../../../domain/community/models';
import {comparisonRequest} from '../../../domain/stats/cards';
import {DAY, HOUR} from '../../../domain/time';
import type {FormImage} from '../../services/community/uploads';
import {deviceStore} from '../../services/data/deviceStore';
import {useSignInGate} from '../account/useSignInGate';
import {clientIdOf, newClientId} from '../app/drafts';

const draftShape = z.object({
  clientId: z.string().catch(newClientId),
  type: z.enum(['general', 'watch_party', 'open_gym']).catch('general'),
  body: z.string().catch(''),
  images: z.array(z.custom<FormImage>()).catch([]),
  tags: z.array(z.string()).catch([]),
  card: comparisonRequest.nullable().catch(null),
  title: z.string().catch(''),
  venue: z.string().catch(''),
  startAt: z.number().catch(() => Math.ceil((Date.now() + DAY) / HOUR) * HOUR),
  place: z.object({lat: z.number(), lng: z.number()}).nullable().catch(null),
  gameId: z.string().nullable().catch(null),
});

export type PostDraft = z.infer<typeof draftShape>;

export const usePostDraft = deviceStore('postDraft', draftShape);

export const blankDraft = () => draftShape.parse({});

export const draftOf = (post: Post): PostDraft =>
  draftShape.parse({
    ...post,
    clientId: clientIdOf(post.id, post.authorId ?? ''),
    images: post.imageUrls,
    tags: post.pickedTags,
    card: post.card && {
      ...post.card,
      firstId: post.card.first.id,
      secondId: post.card.second.id,
    },
    place: isEvent(post) ? pick(post, ['lat', 'lng']) : null,
  });

/** Opens the composer, after sign-in if need be, adding to whatever draft she has. */
export function useOpenComposer(): (start: Partial<PostDraft>) => void {
  const navigation = useNavigation();
  return useSignInGate('compose', 'post', (start: Partial<PostDraft>) => {
    const {startAt} = usePostDraft.getState();
    usePostDraft.setState({
      startAt: startAt > Date.now() ? startAt : blankDraft().startAt,
      ...start,
    });
    navigation.navigate('Composer');
  });
}
