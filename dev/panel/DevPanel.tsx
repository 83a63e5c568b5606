import {noop, upperFirst} from 'es-toolkit';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {useCallback, useEffect, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SECOND} from '../../domain/time';
import {Card} from '../../src/components/ui/Card';
import {Chip, ChipChoices} from '../../src/components/ui/Chip';
import {Row} from '../../src/components/ui/Layout';
import {LinkRow} from '../../src/components/ui/ListRow';
import {Caption, Text} from '../../src/components/ui/Text';
import {showToast} from '../../src/hooks/app/toast';
import {signOut, useSession} from '../../src/services/account/session';
import type {Backend} from '../../src/services/platform/appServices';
import {space} from '../../src/styles/tokens';
import {credentialsOf, TEST_LOGINS, uidOf} from '../demo/logins';
import {MESSAGES_PER_SECOND, type PanelState} from './protocol';

const LOGINS = [
  {value: null, label: 'Guest'},
  ...Object.entries(TEST_LOGINS).map(([label, value]) => ({value, label})),
];
const PACES = Object.keys(MESSAGES_PER_SECOND).map(value => ({
  value,
  label: upperFirst(value),
}));

export interface DevPanelProps {
  backend: Backend;
  devServer: string;
  openPath(path: string): void;
}

export function DevPanel({backend, devServer, openPath}: DevPanelProps) {
  const uid = useSession(session => session.uid);
  const [state, setState] = useState<PanelState>();
  const reload = useCallback(
    () =>
      fetch(`${devServer}/controls`)
        .then(response => response.json())
        .then(setState, noop),
    [devServer],
  );
  useEffect(() => {
    reload();
    const timer = setInterval(reload, 2 * SECOND);
    return () => clearInterval(timer);
  }, [reload]);

  const press = (path: string, body = {}) =>
    fetch(devServer + path, {method: 'POST', body: JSON.stringify(body)})
      .then(response => response.json())
      .finally(reload);
  const logIn = (handle: string | null) => {
    const {email, password} = credentialsOf(handle ?? '');
    return handle
      ? signInWithEmailAndPassword(backend.auth, email, password)
      : signOut(backend);
  };
  const testPush = () =>
    press(`/push/test/${uid}`).then(
      ({sent}) =>
        sent ||
        showToast('Sign in and turn notifications on in Profile first.'),
    );

  return (
    <ScrollView contentContainerStyle={styles.panel}>
      <Caption>
        Dev panel. Every fan, post, creator and story here is invented.
      </Caption>
      <Card title="Test logins">
        <Row wrap>
          <ChipChoices
            choices={LOGINS}
            value={
              Object.values(TEST_LOGINS).find(
                handle => uidOf(handle) === uid,
              ) ?? uid
            }
            onChange={logIn}
          />
        </Row>
      </Card>
      <Card
        title="Sign-in mailbox"
        note={state?.mailbox.length ? undefined : 'Empty'}>
        {state?.mailbox.slice(0, 3).map(({email, path}) => (
          <LinkRow
            key={path}
            title={email}
            detail="Open the sign-in link"
            onPress={() => openPath(path)}
          />
        ))}
      </Card>
      <Card title="Games">
        {state?.games.map(({id, name, isLive}) => (
          <Row key={id}>
            <Text fill tone={isLive ? 'live' : 'body'}>
              {name}
            </Text>
            <Chip
              text={isLive ? 'Finish' : 'Tip off'}
              onPress={() =>
                press(`/controls/games/${id}/${isLive ? 'finish' : 'tip-off'}`)
              }
            />
            <Chip
              text="Postpone"
              onPress={() => press(`/controls/games/${id}/postpone`)}
            />
          </Row>
        ))}
      </Card>
      <Card title="Invented fans in chat">
        <Row wrap>
          <ChipChoices
            choices={PACES}
            value={state?.pace ?? ''}
            onChange={pace => press('/controls', {pace})}
          />
        </Row>
      </Card>
      <Row wrap>
        <Chip
          selected={state?.outage}
          text={state?.outage ? 'End the feed outage' : 'Start a feed outage'}
          onPress={() => press('/controls', {outage: !state?.outage})}
        />
        <Chip text="Send a test notification" onPress={testPush} />
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {gap: space.sm},
});
