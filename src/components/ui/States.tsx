import {useNavigation} from '@react-navigation/native';
import {range} from 'd3-array';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsOffline} from '../../hooks/app/useOffline';
import type {Loadable} from '../../hooks/app/useRead';
import {colors, radius, space} from '../../styles/tokens';
import {Button} from './Button';
import {CircleAlert, SearchX, WifiOff, type Icon} from './icons';
import {Row, Stack} from './Layout';
import {Pulse} from './Pulse';
import {Heading, Text} from './Text';

export function Skeleton({rows = 5}: {rows?: number}) {
  return (
    <Pulse role="progressbar" aria-label="Loading">
      {range(rows).map(row => (
        <Row
          key={row}
          gap="md"
          style={[styles.boneRow, {opacity: 1 - row / (rows + 1)}]}>
          <View style={[styles.bone, styles.disc]} />
          <Stack fill gap="sm">
            <View style={[styles.bone, styles.long]} />
            <View style={[styles.bone, styles.short]} />
          </Stack>
        </Row>
      ))}
    </Pulse>
  );
}

interface EmptyProps {
  icon: Icon;
  title: string;
  text: string;
  action?: {label: string; onPress(): void};
  children?: ReactNode;
}

export function Empty({
  icon: Glyph,
  title,
  text,
  action,
  children,
}: EmptyProps) {
  return (
    <Stack centered gap="sm" style={styles.empty}>
      <Stack centered style={styles.emblem}>
        <Glyph size={24} color={colors.muted} strokeWidth={1.6} />
      </Stack>
      <Heading align="center">{title}</Heading>
      <Text tone="muted" align="center">
        {text}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Stack>
  );
}

/** What a link to nothing opens. */
export function Missing({
  what,
  why = 'The link may be old or mistyped.',
}: {
  what: string;
  why?: string;
}) {
  const navigation = useNavigation();
  return (
    <Empty
      icon={SearchX}
      title={`We couldn’t find that ${what}`}
      text={why}
      action={{
        label: 'Go to Home',
        onPress: () =>
          navigation.navigate('Tabs', {screen: 'Home'}, {pop: true}),
      }}
    />
  );
}

export function NotLoaded({of, rows}: {of: Loadable<unknown>; rows?: number}) {
  const isOffline = useIsOffline();
  const action = {label: 'Retry', onPress: of.retry};
  if (isOffline) {
    return (
      <Empty
        icon={WifiOff}
        title="Not saved on this phone yet"
        text="It will load once you’re back online."
        action={action}
      />
    );
  }
  return of.failed ? (
    <Empty
      icon={CircleAlert}
      title="That didn’t load"
      text="Check your connection and try again."
      action={action}
    />
  ) : (
    <Skeleton rows={rows} />
  );
}

interface LoadedProps<T> {
  of: Loadable<T>;
  /** What to call it if it turns out not to exist. */
  what?: string;
  why?: string;
  rows?: number;
  children(data: NonNullable<T>): ReactNode;
}

/** Shows data once it is here, and until then the loading, failed, offline or missing state. */
export function Loaded<T>({
  of,
  what = 'page',
  why,
  rows,
  children,
}: LoadedProps<T>) {
  if (of.data === undefined) {
    return <NotLoaded of={of} rows={rows} />;
  }
  return of.data === null ? (
    <Missing what={what} why={why} />
  ) : (
    children(of.data)
  );
}

const styles = StyleSheet.create({
  boneRow: {paddingVertical: space.md},
  bone: {
    height: 12,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  disc: {width: 38, height: 38},
  long: {width: '70%'},
  short: {width: '42%'},
  empty: {paddingVertical: space.xxl, paddingHorizontal: space.xl},
  emblem: {
    width: 56,
    height: 56,
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  action: {marginTop: space.sm, paddingHorizontal: space.xl},
});
