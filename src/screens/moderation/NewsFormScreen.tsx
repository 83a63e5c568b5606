import {MAX_CHARACTERS} from '../../../domain/limits';
import {LinkField, TextField} from '../../components/forms/Field';
import {FormScreen} from '../../components/forms/FormScreen';
import {TagsField} from '../../components/forms/TagsField';
import {newClientId} from '../../hooks/app/drafts';
import {useDeskForm} from '../../hooks/moderation/useDeskForm';

export function NewsFormScreen() {
  const form = useDeskForm('saveNews', {
    clientId: newClientId(),
    headline: '',
    source: '',
    url: '',
    imageUrl: '',
    tags: [],
  });
  return (
    <FormScreen form={form} title="News story" submitLabel="Save">
      <TextField
        name="headline"
        label="Headline"
        most={MAX_CHARACTERS.headline}
      />
      <TextField name="source" label="Source" most={MAX_CHARACTERS.name} />
      <LinkField
        name="url"
        label="Link to the story"
        placeholder="news.example.com/story"
      />
      <LinkField
        name="imageUrl"
        label="Link to a picture (optional)"
        placeholder="news.example.com/photo.jpg"
      />
      <TagsField />
    </FormScreen>
  );
}
