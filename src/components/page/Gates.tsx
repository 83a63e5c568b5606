import type {ReactNode} from 'react';
import type {User} from '../../../domain/account/models';
import {useSignInGate} from '../../hooks/account/useSignInGate';
import {useViewer} from '../../hooks/account/useViewer';
import type {Loadable} from '../../hooks/app/useRead';
import {CircleUserRound, ShieldCheck} from '../ui/icons';
import {Stack} from '../ui/Layout';
import {Empty, Missing, NotLoaded} from '../ui/States';
import {Screen} from './Screen';

const Alone = ({children}: {children: ReactNode}) => (
  <Screen>
    <Stack inset>{children}</Stack>
  </Screen>
);

/** For a screen that can't be drawn at all without its data, such as a form that starts from it. */
export function WhenLoaded<T>({
  of,
  what,
  children,
}: {
  of: Loadable<T>;
  what: string;
  children(data: NonNullable<T>): ReactNode;
}) {
  return of.data ? (
    children(of.data)
  ) : (
    <Alone>
      {of.data === null ? <Missing what={what} /> : <NotLoaded of={of} />}
    </Alone>
  );
}

export function SignInPrompt({reason}: {reason: string}) {
  const signIn = useSignInGate('open', reason, () => {});
  const {uid} = useViewer();
  return (
    <Empty
      icon={CircleUserRound}
      title={`Sign in to ${reason}`}
      text="All it takes is an e-mail link and a handle."
      action={{label: uid ? 'Pick your handle' : 'Sign in', onPress: signIn}}
    />
  );
}

export function MembersOnly({
  reason,
  children,
}: {
  reason: string;
  children(user: User): ReactNode;
}) {
  const {user, account} = useViewer();
  return user ? (
    children(user)
  ) : (
    <Alone>
      {user === null ? (
        <SignInPrompt reason={reason} />
      ) : (
        <NotLoaded of={account} />
      )}
    </Alone>
  );
}

export const ModeratorsOnly = ({children}: {children: ReactNode}) => (
  <MembersOnly reason="moderate">
    {({role}) =>
      role === 'moderator' ? (
        children
      ) : (
        <Alone>
          <Empty
            icon={ShieldCheck}
            title="For moderators only"
            text="To flag something, open its menu and tap Report."
          />
        </Alone>
      )
    }
  </MembersOnly>
);
