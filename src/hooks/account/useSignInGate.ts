import {
  useFocusEffect,
  useNavigation,
  useRoute,
  type NavigationState,
} from '@react-navigation/native';
import {useCallback} from 'react';
import {z} from 'zod';
import {deviceStore} from '../../services/data/deviceStore';
import {useSteady} from '../app/useSteady';
import {useViewer} from './useViewer';

export interface Intent {
  /** Finishes "Sign in to…". */
  reason: string;
  action: string;
  argument: unknown;
  screen: string;
  /** The screens that she had open, for when the e-mail link starts the app afresh. */
  screens: NavigationState;
}

export const useSignInIntent = deviceStore(
  'signInIntent',
  z.object({intent: z.custom<Intent>(Boolean).nullable().catch(null)}),
);

/**
 * Wraps an action that needs an account. A guest is sent to sign in, and the
 * action runs when she is back, with the same argument, which must be JSON.
 */
export function useSignInGate<Argument = void>(
  action: string,
  reason: string,
  run: (argument: Argument, uid: string) => void,
): (argument: Argument) => void {
  const navigation = useNavigation();
  const screen = useRoute().name;
  const uid = useViewer().user?.id;
  const latestRun = useSteady(run);

  useFocusEffect(
    useCallback(() => {
      const {intent} = useSignInIntent.getState();
      if (uid && intent?.action === action && intent.screen === screen) {
        useSignInIntent.setState({intent: null});
        latestRun(intent.argument as Argument, uid);
      }
    }, [action, latestRun, screen, uid]),
  );

  return useCallback(
    argument => {
      if (uid) {
        return latestRun(argument, uid);
      }
      const screens = (navigation.getParent() ?? navigation).getState()!;
      useSignInIntent.setState({
        intent: {reason, action, argument, screen, screens},
      });
      navigation.navigate('SignIn');
    },
    [action, latestRun, navigation, reason, screen, uid],
  );
}
