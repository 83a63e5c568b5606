import type {StaticScreenProps} from '@react-navigation/native';
import {EmailForm} from '../../components/auth/EmailForm';
import {HandleForm} from '../../components/auth/HandleForm';
import {Welcome} from '../../components/auth/Welcome';
import {Footer, Screen} from '../../components/page/Screen';
import {Button} from '../../components/ui/Button';
import {Stack} from '../../components/ui/Layout';
import {NotLoaded} from '../../components/ui/States';
import {useSignIn} from '../../hooks/account/useSignIn';
import {useSignInIntent} from '../../hooks/account/useSignInGate';
import {useViewer} from '../../hooks/account/useViewer';
import {tryWrite} from '../../hooks/app/toast';

export function SignInScreen({
  route: {params},
}: StaticScreenProps<{link?: string} | undefined>) {
  const {uid, user, account} = useViewer();
  const {step, sendLink, finish, startOver, continueWithApple} = useSignIn(
    params?.link,
  );
  const reason = useSignInIntent(({intent}) => intent?.reason) ?? 'join in';

  if (uid && user === null) {
    return <HandleForm />;
  }
  if (uid || step.name === 'finishing') {
    return (
      <Screen title="Signing you in">
        <Stack inset>
          <NotLoaded of={account} rows={2} />
        </Stack>
      </Screen>
    );
  }
  if (step.name === 'confirmAddress') {
    return (
      <EmailForm
        key="confirm"
        title="Confirm your e-mail"
        text="Type the address that this link was sent to."
        submitLabel="Sign in"
        onSubmit={finish}
      />
    );
  }
  if (step.name === 'sent') {
    const footer = (
      <Footer>
        <Button
          kind="secondary"
          label="Send it again"
          onPress={() => tryWrite(() => sendLink(step.email), 'Sent again.')}
        />
        <Button kind="plain" label="Use another address" onPress={startOver} />
      </Footer>
    );
    return (
      <Screen footer={footer}>
        <Stack inset>
          <Welcome
            title="Check your e-mail"
            text={`We sent a sign-in link to ${step.email}. Open it on this phone to carry on where you were.`}
          />
        </Stack>
      </Screen>
    );
  }
  return (
    <EmailForm
      title={`Sign in to ${reason}`}
      text="No password. We’ll e-mail you a link."
      email={step.email}
      problem={step.problem}
      submitLabel={step.problem ? 'Send a new link' : 'E-mail me a link'}
      onSubmit={sendLink}>
      {continueWithApple && (
        <Button
          kind="secondary"
          label="Continue with Apple"
          onPress={continueWithApple}
        />
      )}
    </EmailForm>
  );
}
