import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useViewer} from '../../hooks/account/useViewer';
import {paletteOf} from '../../styles/teamColors';
import {
  colors,
  MAX_CONTENT_WIDTH,
  space,
  TAP_TARGET,
} from '../../styles/tokens';
import {FanAvatar} from '../ui/Avatar';
import {IconButton} from '../ui/Button';
import {Gradient} from '../ui/Gradient';
import {ChevronLeft, CircleUserRound, Search} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Mark} from '../ui/Mark';
import {Tap} from '../ui/Tap';
import {Heading} from '../ui/Text';
import {OfflineBanner} from './Banners';

interface FrameProps {
  header: ReactNode;
  backdrop?: ReactNode;
  children: ReactNode;
}

function Frame({header, backdrop, children}: FrameProps) {
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      {backdrop}
      <View style={styles.column}>
        <Row gap="xs" style={styles.header}>
          {header}
        </Row>
        <OfflineBanner />
        {children}
      </View>
    </View>
  );
}

const TabHeader = memo(function SearchMarkAndProfile({
  action,
}: {
  action?: ReactNode;
}) {
  const navigation = useNavigation();
  const {user} = useViewer();
  return (
    <>
      <IconButton
        icon={Search}
        label="Search"
        onPress={() => navigation.navigate('Search')}
      />
      {action && <View style={styles.spacer} />}
      <Stack fill centered>
        <Mark />
      </Stack>
      {action}
      <Tap
        label="Profile"
        onPress={() => navigation.navigate('Profile')}
        style={styles.profile}>
        {user ? (
          <FanAvatar fan={user} size={30} />
        ) : (
          <CircleUserRound size={26} color={colors.body} strokeWidth={1.5} />
        )}
      </Tap>
    </>
  );
});

export const TabScreen = ({
  action,
  children,
}: {
  action?: ReactNode;
  children: ReactNode;
}) => <Frame header={<TabHeader action={action} />}>{children}</Frame>;

interface ScreenProps {
  title?: ReactNode;
  action?: ReactNode;
  /** A team's colour, washed over the top of the page. */
  tint?: string | null;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen that is pushed over the tabs. */
export function Screen({title, action, tint, footer, children}: ScreenProps) {
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  const header = (
    <>
      <IconButton
        icon={ChevronLeft}
        tone="primary"
        size={26}
        label="Back"
        onPress={navigation.goBack}
      />
      <Row fill centered>
        {typeof title === 'string' ? (
          <Heading lines={1}>{title}</Heading>
        ) : (
          title
        )}
      </Row>
      {action || <View style={styles.spacer} />}
    </>
  );
  const backdrop = tint !== undefined && (
    <View style={styles.tint}>
      <Gradient direction="down" from={paletteOf(tint).wash} to={colors.page} />
    </View>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.fill}>
      <Frame header={header} backdrop={backdrop}>
        <Stack fill>{children}</Stack>
        <View style={{paddingBottom: bottom}}>{footer}</View>
      </Frame>
    </KeyboardAvoidingView>
  );
}

export const Footer = ({children}: {children: ReactNode}) => (
  <Stack inset gap="sm" style={styles.footer}>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  fill: {flex: 1},
  page: {flex: 1, alignItems: 'center', backgroundColor: colors.page},
  column: {flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH},
  header: {minHeight: 56, paddingHorizontal: space.xs},
  profile: {alignItems: 'center'},
  spacer: {width: TAP_TARGET},
  tint: {position: 'absolute', top: 0, left: 0, right: 0, height: 240},
  footer: {paddingVertical: space.md},
});
