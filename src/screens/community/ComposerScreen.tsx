import type {StaticScreenProps} from '@react-navigation/native';
import {POST_TYPES, type Post} from '../../../domain/community/models';
import {IMAGE_LIMITS, MAX_CHARACTERS} from '../../../domain/limits';
import {AttachedComparison} from '../../components/community/AttachedComparison';
import {EventFields} from '../../components/community/EventFields';
import {TextField} from '../../components/forms/Field';
import {FormScreen} from '../../components/forms/FormScreen';
import {ImagesField} from '../../components/forms/ImagesField';
import {TagsField} from '../../components/forms/TagsField';
import {WhenLoaded} from '../../components/page/Gates';
import {askFirst} from '../../components/sheets/menus';
import {IconButton} from '../../components/ui/Button';
import {Trash2} from '../../components/ui/icons';
import {PillSwitch} from '../../components/ui/PillSwitch';
import {useUid} from '../../hooks/account/useViewer';
import {useFreshRead} from '../../hooks/app/useRead';
import {blankDraft} from '../../hooks/community/usePostDraft';
import {usePostForm} from '../../hooks/community/usePostForm';
import {postRead} from '../../services/community/posts';

function Composer({editing}: {editing?: Post}) {
  const form = usePostForm(editing);
  const {type} = form.values;
  const discard = () =>
    askFirst({
      title: 'Discard this draft?',
      text: 'Everything in it is cleared.',
      confirmLabel: 'Discard',
      onConfirm: () => form.resetForm({values: blankDraft()}),
    });
  return (
    <FormScreen
      form={form}
      title={`${editing ? 'Edit' : 'New'} ${POST_TYPES[type].toLowerCase()}`}
      submitLabel={editing ? 'Save' : 'Publish'}
      leavesFreely={!editing}
      action={
        !editing && (
          <IconButton icon={Trash2} label="Discard draft" onPress={discard} />
        )
      }>
      {!editing && (
        <PillSwitch
          options={POST_TYPES}
          value={type}
          onChange={picked => form.setFieldValue('type', picked)}
        />
      )}
      {type !== 'general' && <EventFields linksGame={type === 'watch_party'} />}
      <TextField
        name="body"
        multiline
        label={type === 'general' ? 'What’s on your mind?' : 'Details'}
        most={MAX_CHARACTERS.post}
      />
      <AttachedComparison />
      <ImagesField label="Photos" most={IMAGE_LIMITS.perPost} />
      <TagsField />
    </FormScreen>
  );
}

export function ComposerScreen({
  route: {params},
}: StaticScreenProps<{postId?: string} | undefined>) {
  const uid = useUid();
  const post = useFreshRead(params?.postId && postRead(params.postId));
  const hers =
    post.data && (uid && post.data.authorId === uid ? post.data : null);
  return params?.postId ? (
    <WhenLoaded of={{...post, data: hers}} what="post">
      {editing => <Composer editing={editing} />}
    </WhenLoaded>
  ) : (
    <Composer />
  );
}
