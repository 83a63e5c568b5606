import {memo} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radius, space, type Tone} from '../../styles/tokens';
import type {Icon} from './icons';
import {Tap, type TapProps} from './Tap';
import {Text} from './Text';

const TONES = {
  primary: 'onButton',
  secondary: 'primary',
  danger: 'danger',
  plain: 'link',
} as const;

interface ButtonProps extends TapProps {
  label: string;
  spokenLabel?: string;
  kind?: keyof typeof TONES;
  icon?: Icon;
  busy?: boolean;
  /** Shares a row equally with its neighbours. */
  fill?: boolean;
}

export function Button({
  label,
  spokenLabel,
  kind = 'primary',
  icon: Glyph,
  busy,
  fill,
  style,
  ...rest
}: ButtonProps) {
  const tone = TONES[kind];
  return (
    <Tap
      row
      label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={busy}
      style={[styles.button, styles[kind], fill && styles.fill, style]}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        Glyph && <Glyph size={18} color={colors[tone]} />
      )}
      <Text weight="semibold" tone={tone} align="center" lines={2}>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends TapProps {
  icon: Icon;
  label: string;
  tone?: Tone;
  size?: number;
}

export const IconButton = memo(function GlyphButton({
  icon: Glyph,
  tone = 'body',
  size = 22,
  style,
  ...rest
}: IconButtonProps) {
  return (
    <Tap style={[styles.icon, style]} {...rest}>
      <Glyph size={size} color={colors[tone]} strokeWidth={1.8} />
    </Tap>
  );
});

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  primary: {backgroundColor: colors.button},
  secondary: {backgroundColor: colors.outline},
  danger: {backgroundColor: colors.raised},
  plain: {},
  fill: {flex: 1},
  icon: {alignItems: 'center'},
});
