import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {colors, fonts, typeScale, type Tone} from '../../styles/tokens';
import {mapValues} from 'es-toolkit';

export interface TypeProps extends TextProps {
  size?: keyof typeof typeScale;
  weight?: keyof typeof fonts;
  tone?: Tone;
  /** A team's colour; anything else is a tone. */
  color?: string;
  align?: 'center' | 'right';
  tabular?: boolean;
  /** Takes the room that is left in a row. */
  fill?: boolean;
  lines?: number;
}

export const MAX_TEXT_SCALE = 1.6;

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'primary',
  color,
  align,
  tabular,
  fill,
  lines,
  style,
  ...rest
}: TypeProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      numberOfLines={lines}
      style={[
        sizes[size],
        weights[weight],
        color ? {color} : tones[tone],
        align && styles[align],
        tabular && styles.tabular,
        fill ? styles.fill : lines !== undefined && styles.shrink,
        style,
      ]}
      {...rest}
    />
  );
}

export const Caption = (props: TypeProps) => (
  <Text size="caption" tone="muted" {...props} />
);

export const Heading = (props: TypeProps) => (
  <Text role="heading" size="lead" weight="semibold" {...props} />
);

export const Title = (props: TypeProps) => (
  <Heading size="title" weight="bold" {...props} />
);

const sizes = StyleSheet.create(typeScale);
const weights = StyleSheet.create(
  mapValues(fonts, fontFamily => ({fontFamily})),
);
const tones = StyleSheet.create(mapValues(colors, color => ({color})));
const styles = StyleSheet.create({
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  tabular: {fontVariant: ['tabular-nums']},
  fill: {flex: 1},
  shrink: {flexShrink: 1},
});
