import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {space, TAP_TARGET} from '../../styles/tokens';

export interface TapProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  /** For screen readers, where the content alone does not say what it does. */
  label?: string;
  /** Lays its content out in a row. */
  row?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Every control: a thumb-sized target that shows when it is pressed. */
export function Tap({
  label,
  role = 'button',
  row,
  style,
  onPress,
  ...rest
}: TapProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.target,
        row && styles.row,
        style,
        pressed && styles.pressed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TAP_TARGET,
    minWidth: TAP_TARGET,
    justifyContent: 'center',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
  pressed: {opacity: 0.6},
});
