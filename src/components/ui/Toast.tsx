import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SECOND} from '../../../domain/time';
import {hideToast, useToast} from '../../hooks/app/toast';
import {
  colors,
  MAX_CONTENT_WIDTH,
  PAGE_EDGE,
  radius,
  space,
} from '../../styles/tokens';
import {Button} from './Button';
import {Row} from './Layout';
import {Text} from './Text';

/** Clears the tab bar and the chat's input. */
const LIFT = 68;

export function Toast() {
  const toast = useToast(state => state.toast);
  const {bottom} = useSafeAreaInsets();
  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.text);
      const timer = setTimeout(hideToast, (toast.action ? 8 : 3) * SECOND);
      return () => clearTimeout(timer);
    }
  }, [toast]);
  if (!toast) {
    return null;
  }
  const {text, action} = toast;
  return (
    <KeyboardStickyView style={[styles.holder, {bottom: bottom + LIFT}]}>
      <Row role="status" style={styles.toast}>
        <Text fill style={styles.text}>
          {text}
        </Text>
        {action && (
          <Button
            kind="plain"
            label={action.label}
            onPress={() => {
              hideToast();
              action.run();
            }}
          />
        )}
      </Row>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  holder: {
    position: 'absolute',
    left: PAGE_EDGE,
    right: PAGE_EDGE,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: radius.card,
    backgroundColor: colors.outline,
  },
  text: {padding: space.md},
});
