import {CommonActions, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {signInWithApple} from '../../services/account/apple';
import {finishSignIn, sendSignInLink} from '../../services/account/emailLink';
import {useSession} from '../../services/account/session';
import {failureOf} from '../../services/data/failure';
import {tryWrite} from '../app/toast';
import {useServices} from '../app/useServices';
import {useSignInIntent} from './useSignInGate';
import {useViewer} from './useViewer';

type Step =
  | {name: 'start'; problem?: string; email?: string}
  | {name: 'sent'; email: string}
  | {name: 'finishing'}
  /** The link was asked for on another device, or for another address. */
  | {name: 'confirmAddress'};

/** Once she has an account and a handle, takes her back to whatever asked for them. */
function useReturnWhenSignedIn() {
  const navigation = useNavigation();
  const isMember = Boolean(useViewer().user);
  useEffect(() => {
    if (!isMember) {
      return navigation.addListener('beforeRemove', () =>
        useSignInIntent.setState({intent: null}),
      );
    }
    const {intent} = useSignInIntent.getState();
    navigation.dispatch(
      intent
        ? CommonActions.reset({
            index: intent.screens.index,
            routes: intent.screens.routes as never,
          })
        : CommonActions.goBack(),
    );
  }, [isMember, navigation]);
}

export function useSignIn(link: string | undefined) {
  const services = useServices();
  const [step, setStep] = useState<Step>(
    link ? {name: 'finishing'} : {name: 'start'},
  );
  useReturnWhenSignedIn();

  const finish = useCallback(
    (email: string) =>
      finishSignIn(services, email, link ?? '').catch(error => {
        const {reason, field} = failureOf(error);
        if (field === 'email') {
          throw error;
        }
        setStep({name: 'start', problem: reason, email});
      }),
    [link, services],
  );

  useEffect(() => {
    if (link && !useSession.getState().uid) {
      setStep({name: 'finishing'});
      services.device.signInEmail
        .read()
        .then(email => (email ? finish(email) : Promise.reject()))
        .catch(() => setStep({name: 'confirmAddress'}));
    }
  }, [finish, link, services]);

  const {apple} = services.device;
  return {
    step,
    finish,
    startOver: () => setStep({name: 'start'}),
    async sendLink(email: string) {
      await sendSignInLink(services, email);
      setStep({name: 'sent', email});
    },
    continueWithApple:
      apple &&
      (() =>
        tryWrite(async () => {
          const authorization = await apple.authorize();
          return authorization && signInWithApple(services.auth, authorization);
        })),
  };
}
