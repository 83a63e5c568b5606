import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {marketplaceApi} from '../../../domain/api/marketplace';
import {ownedId} from '../../../domain/ids';
import {MAX_CHARACTERS} from '../../../domain/limits';
import type {Offering} from '../../../domain/marketplace/models';
import {ChoiceField, LinkField, TextField} from '../../components/forms/Field';
import {FormScreen} from '../../components/forms/FormScreen';
import {ImagesField} from '../../components/forms/ImagesField';
import {CATEGORY_CHOICES} from '../../components/marketplace/categories';
import {MembersOnly, WhenLoaded} from '../../components/page/Gates';
import {clientIdOf, newClientId} from '../../hooks/app/drafts';
import {useForm} from '../../hooks/app/useForm';
import {useCached, useFreshRead} from '../../hooks/app/useRead';
import {useCallServer, useServices} from '../../hooks/app/useServices';
import {saveWithImages, type FormImage} from '../../services/community/uploads';
import {refresh} from '../../services/data/cache';
import {creatorRead, offeringRead} from '../../services/marketplace/creators';

function OfferingForm({uid, editing}: {uid: string; editing?: Offering}) {
  const navigation = useNavigation();
  const {db, media} = useServices();
  const call = useCallServer();
  const creator = useCached(creatorRead(uid)).data;
  const form = useForm({
    initialValues: {
      clientId: editing
        ? clientIdOf(editing.id, editing.creatorId)
        : newClientId(),
      title: editing?.title ?? '',
      externalUrl: editing?.externalUrl ?? '',
      category: (editing ?? creator)?.category ?? '',
      images: (editing?.imageUrl ? [editing.imageUrl] : []) as FormImage[],
    },
    schema: marketplaceApi.saveOffering.input,
    async submit(input, {images}) {
      await saveWithImages(
        media,
        images,
        ([imageUrl = null]) =>
          call('marketplace', 'saveOffering', {...input, imageUrl}),
        async () => [
          (await offeringRead(ownedId(uid, input.clientId)).fetch(db))
            ?.imageUrl,
        ],
      );
      refresh('creators');
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={editing ? 'Edit offering' : 'New offering'}
      submitLabel="Save">
      <TextField name="title" label="Title" most={MAX_CHARACTERS.title} />
      <LinkField name="externalUrl" label="Link" />
      <ChoiceField
        name="category"
        label="Category"
        choices={CATEGORY_CHOICES}
      />
      <ImagesField label="Picture" most={1} />
    </FormScreen>
  );
}

export function OfferingScreen({
  route: {params},
}: StaticScreenProps<{offeringId?: string} | undefined>) {
  const stored = useFreshRead(
    params?.offeringId && offeringRead(params.offeringId),
  );
  return (
    <MembersOnly reason="edit your offerings">
      {({id}) =>
        params?.offeringId ? (
          <WhenLoaded of={stored} what="offering">
            {editing => <OfferingForm uid={id} editing={editing} />}
          </WhenLoaded>
        ) : (
          <OfferingForm uid={id} />
        )
      }
    </MembersOnly>
  );
}
