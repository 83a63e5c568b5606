import {accountApi} from '../../../domain/api/account';
import {HANDLE_LENGTH} from '../../../domain/limits';
import {useForm} from '../../hooks/app/useForm';
import {useCallServer} from '../../hooks/app/useServices';
import {useAccountExits} from '../../hooks/account/useAccountExits';
import {CheckField, TextField} from '../forms/Field';
import {FormScreen} from '../forms/FormScreen';
import {COMMUNITY_RULES, Points} from '../profile/Policies';
import {Button} from '../ui/Button';
import {Card} from '../ui/Card';
import {Welcome} from './Welcome';

export function HandleForm() {
  const call = useCallServer();
  const {signOut} = useAccountExits();
  const form = useForm({
    initialValues: {handle: '', acceptsRules: false},
    schema: accountApi.claimHandle.input,
    submit: input => call('account', 'claimHandle', input),
  });
  return (
    <FormScreen
      form={form}
      leavesFreely
      submitLabel="Join Highpost"
      action={<Button kind="plain" label="Sign out" onPress={signOut} />}>
      <Welcome
        title="Pick your handle"
        text={`It’s how other fans know you: ${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} letters, digits or underscores.`}
      />
      <TextField
        name="handle"
        label="Handle"
        placeholder="corner_three"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <CheckField name="acceptsRules" title="I’ll follow the community rules" />
      <Card title="Community rules">
        <Points points={COMMUNITY_RULES} />
      </Card>
    </FormScreen>
  );
}
