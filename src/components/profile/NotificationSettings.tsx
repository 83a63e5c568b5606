import {StyleSheet, View} from 'react-native';
import type {NotifyKind, User} from '../../../domain/account/models';
import {usePermission} from '../../hooks/account/usePermission';
import {tryWrite} from '../../hooks/app/toast';
import {useServices} from '../../hooks/app/useServices';
import {colors, radius} from '../../styles/tokens';
import {Button} from '../ui/Button';
import {Section} from '../ui/Card';
import {Row, Stack} from '../ui/Layout';
import {ListRow} from '../ui/ListRow';
import {Caption, Text} from '../ui/Text';

const TOPICS: {kind: NotifyKind; title: string; detail: string}[] = [
  {
    kind: 'gameStart',
    title: 'Game start',
    detail: 'When a team you follow tips off',
  },
  {
    kind: 'replies',
    title: 'Replies',
    detail: 'To your posts and chat messages',
  },
  {
    kind: 'events',
    title: 'Event reminders',
    detail: 'An hour before one you RSVPed to',
  },
];

export function NotificationSettings({user}: {user: User}) {
  const {push, device} = useServices();
  const {permission, ask} = usePermission('notifications');
  if (!push) {
    return (
      <Section title="Notifications">
        <Text tone="muted">
          Notifications are unavailable in this version of Highpost.
        </Text>
      </Section>
    );
  }
  return (
    <Section title="Notifications">
      <Stack>
        {permission && permission !== 'granted' && (
          <Row>
            <Caption fill tone="warning">
              Off on this phone
            </Caption>
            {permission === 'denied' ? (
              <Button
                kind="plain"
                role="link"
                label="Enable in Settings"
                onPress={device.openSettings}
              />
            ) : (
              <Button kind="plain" label="Turn on" onPress={ask} />
            )}
          </Row>
        )}
        {TOPICS.map(({kind, ...words}) => {
          const isOn = user.notifyPrefs[kind];
          const toggle = (
            <View style={[styles.track, isOn && styles.on]}>
              <View style={styles.thumb} />
            </View>
          );
          return (
            <ListRow
              key={kind}
              role="switch"
              aria-checked={isOn}
              {...words}
              trailing={toggle}
              onPress={() => tryWrite(() => push.setEnabled(kind, !isOn))}
            />
          );
        })}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.selected,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.live},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
});
