import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, MAX_CONTENT_WIDTH, radius, space} from '../../styles/tokens';
import {IconButton} from '../ui/Button';
import {X} from '../ui/icons';
import {Row, Stack} from '../ui/Layout';
import {Heading} from '../ui/Text';
import {Toast} from '../ui/Toast';
import {closeSheet, useSheet} from './sheet';

/** Draws the open sheet, and the toast above whatever is in front. */
export function SheetHost() {
  const {sheet, count} = useSheet();
  const {top, bottom} = useSafeAreaInsets();
  const isStill = useReducedMotion();
  if (!sheet) {
    return <Toast />;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={sheet.title}
      animationType={isStill ? 'none' : 'fade'}
      onRequestClose={closeSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: top + space.xxl}]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={closeSheet}
          style={StyleSheet.absoluteFill}
        />
        <View
          key={count}
          style={[
            styles.sheet,
            sheet.tall && styles.tall,
            {paddingBottom: bottom},
          ]}>
          <Row style={styles.header}>
            <Heading fill size="heading" weight="bold" lines={2}>
              {sheet.title}
            </Heading>
            <IconButton icon={X} label="Close" onPress={closeSheet} />
          </Row>
          {sheet.tall ? (
            <Stack fill gap="sm" style={styles.tallBody}>
              {sheet.body}
            </Stack>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}>
              {sheet.body}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
      <Toast />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radius.switch,
    borderTopRightRadius: radius.switch,
    backgroundColor: colors.track,
  },
  tall: {flexGrow: 1},
  header: {paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs},
  tallBody: {paddingHorizontal: space.lg},
  body: {gap: space.md, padding: space.lg, paddingTop: space.xs},
});
