import {useNavigation} from '@react-navigation/native';
import {marketplaceApi} from '../../../domain/api/marketplace';
import {MAX_CHARACTERS} from '../../../domain/limits';
import type {Creator} from '../../../domain/marketplace/models';
import {ChoiceField, LinkField, TextField} from '../../components/forms/Field';
import {FormScreen} from '../../components/forms/FormScreen';
import {CATEGORY_CHOICES} from '../../components/marketplace/categories';
import {MembersOnly, WhenLoaded} from '../../components/page/Gates';
import {Notice} from '../../components/ui/Notice';
import {Text} from '../../components/ui/Text';
import {useUid} from '../../hooks/account/useViewer';
import {showToast} from '../../hooks/app/toast';
import {useForm} from '../../hooks/app/useForm';
import {useFreshRead} from '../../hooks/app/useRead';
import {useCallServer} from '../../hooks/app/useServices';
import {refresh} from '../../services/data/cache';
import {creatorRead} from '../../services/marketplace/creators';

function Application({earlier}: {earlier: Partial<Creator>}) {
  const navigation = useNavigation();
  const call = useCallServer();
  const {
    displayName = '',
    bio = '',
    category = '',
    link = '',
    status,
    refusalReason,
  } = earlier;
  const form = useForm({
    initialValues: {displayName, bio, category, link},
    schema: marketplaceApi.apply.input,
    async submit(application) {
      await call('marketplace', 'apply', application);
      refresh('creators');
      showToast('Sent. A moderator will review it.');
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title="Creator application"
      submitLabel="Submit for review">
      <Text tone="muted">
        Tell fans what you make. They’ll buy or listen on your own site, and
        Highpost takes no cut.
      </Text>
      {status === 'approved' && (
        <Notice text="Changes are reviewed again, and your page is unlisted until then." />
      )}
      {refusalReason ? (
        <Notice text={`Not approved: ${refusalReason}`} />
      ) : null}
      <TextField
        name="displayName"
        label="Display name"
        most={MAX_CHARACTERS.name}
      />
      <TextField name="bio" label="Bio" multiline most={MAX_CHARACTERS.bio} />
      <ChoiceField
        name="category"
        label="Category"
        choices={CATEGORY_CHOICES}
      />
      <LinkField name="link" label="Link to your store or channel" />
    </FormScreen>
  );
}

export function CreatorApplicationScreen() {
  const uid = useUid();
  const stored = useFreshRead(uid && creatorRead(uid));
  return (
    <MembersOnly reason="apply">
      {() => (
        <WhenLoaded
          of={{...stored, data: stored.data === null ? {} : stored.data}}
          what="application">
          {earlier => <Application earlier={earlier} />}
        </WhenLoaded>
      )}
    </MembersOnly>
  );
}
