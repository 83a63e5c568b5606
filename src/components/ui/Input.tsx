import type {ComponentProps} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {
  colors,
  fonts,
  radius,
  space,
  TAP_TARGET,
  typeScale,
} from '../../styles/tokens';
import {MAX_TEXT_SCALE} from './Text';

export type InputProps = ComponentProps<typeof TextInput>;

export function Input({style, ...rest}: InputProps) {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TAP_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
    color: colors.primary,
    fontFamily: fonts.regular,
    fontSize: typeScale.lead.fontSize,
  },
});
