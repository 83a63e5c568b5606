import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {z} from 'zod';
import {communityApi, startTimeProblem} from '../../../domain/api/community';
import {isEvent, type Post} from '../../../domain/community/models';
import {ownedId} from '../../../domain/ids';
import {postRead} from '../../services/community/posts';
import {saveWithImages, uriOf} from '../../services/community/uploads';
import {refresh} from '../../services/data/cache';
import {useSignInGate} from '../account/useSignInGate';
import {useViewer} from '../account/useViewer';
import {showToast} from '../app/toast';
import {useForm} from '../app/useForm';
import {useCallServer, useServices} from '../app/useServices';
import {
  blankDraft,
  draftOf,
  usePostDraft,
  type PostDraft,
} from './usePostDraft';

const schema = z.preprocess(
  (draft: PostDraft) => ({...draft, imageUrls: draft.images.map(uriOf)}),
  communityApi.savePost.input,
);

/** The composer's form: for her saved draft, or for a post of hers that she is editing. */
export function usePostForm(editing?: Post) {
  const navigation = useNavigation();
  const {db, media} = useServices();
  const call = useCallServer();
  const {user} = useViewer();
  const signInThenPost: () => void = useSignInGate('post', 'post', () =>
    form.submitForm(),
  );

  const form = useForm({
    initialValues: editing ? draftOf(editing) : usePostDraft.getState(),
    schema,
    moreErrors: ({type, startAt}) => ({
      startAt:
        type === 'general'
          ? undefined
          : startTimeProblem(
              startAt,
              Date.now(),
              editing && isEvent(editing) ? editing.startAt : undefined,
            ),
    }),
    async submit(input, {images}) {
      if (!user) {
        return signInThenPost();
      }
      await saveWithImages(
        media,
        images,
        imageUrls => call('community', 'savePost', {...input, imageUrls}),
        async () =>
          (await postRead(ownedId(user.id, input.clientId)).fetch(db))
            ?.imageUrls ?? [],
      );
      if (!editing) {
        usePostDraft.setState(blankDraft());
      }
      refresh('posts');
      showToast(editing ? 'Saved.' : 'Posted.');
      navigation.goBack();
    },
  });

  useEffect(() => {
    if (!editing) {
      usePostDraft.setState(form.values);
    }
  }, [editing, form.values]);
  return form;
}
