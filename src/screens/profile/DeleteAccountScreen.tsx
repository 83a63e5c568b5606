import {useNavigation} from '@react-navigation/native';
import {DELETED_USER} from '../../../domain/account/models';
import {accountApi} from '../../../domain/api/account';
import {CheckField} from '../../components/forms/Field';
import {FormScreen} from '../../components/forms/FormScreen';
import {Text} from '../../components/ui/Text';
import {useAccountExits} from '../../hooks/account/useAccountExits';
import {showToast} from '../../hooks/app/toast';
import {useForm} from '../../hooks/app/useForm';

export function DeleteAccountScreen() {
  const navigation = useNavigation();
  const {deleteAccount, unfinishedDeletion} = useAccountExits();
  const form = useForm({
    initialValues: unfinishedDeletion ?? {eraseContent: false},
    schema: accountApi.deleteAccount.input,
    async submit(choice) {
      await deleteAccount(choice);
      navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});
      showToast('Your account is deleted.');
    },
  });
  const warning = {
    title: 'Delete your account for good?',
    text: 'This can’t be undone.',
    confirmLabel: 'Delete',
  };
  return (
    <FormScreen
      form={form}
      leavesFreely
      title="Delete account"
      submitLabel="Delete my account"
      warning={warning}>
      <Text size="lead" tone="body">
        This removes your profile, photo, follows, reactions, RSVPs, blocks and
        creator page, and frees your handle.
      </Text>
      <Text
        size="lead"
        tone="body">{`Your posts, comments and chat messages stay, signed “${DELETED_USER}”, unless you erase them too.`}</Text>
      <CheckField
        name="eraseContent"
        title="Also erase my words and pictures"
      />
    </FormScreen>
  );
}
