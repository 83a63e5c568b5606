import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, space, type Tone} from '../../styles/tokens';
import {Check, ChevronRight, Star, type Icon} from './icons';
import {Row, Stack} from './Layout';
import {Tap, type TapProps} from './Tap';
import {Caption, Text} from './Text';

export interface ListRowProps extends TapProps {
  title: string;
  detail?: string;
  icon?: Icon;
  tone?: Tone;
  followed?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const FollowedMark = () => (
  <Stack role="img" aria-label="Followed">
    <Star size={13} color={colors.accent} />
  </Stack>
);

export function ListRow({
  title,
  detail,
  icon: Glyph,
  tone,
  followed,
  leading,
  trailing,
  style,
  ...rest
}: ListRowProps) {
  return (
    <Tap row style={[styles.row, style]} {...rest}>
      {Glyph ? (
        <Glyph size={20} color={colors[tone ?? 'body']} strokeWidth={1.8} />
      ) : (
        leading
      )}
      <Stack fill>
        <Row gap="xs">
          <Text weight="semibold" tone={tone} lines={2}>
            {title}
          </Text>
          {followed && <FollowedMark />}
        </Row>
        {detail ? <Caption>{detail}</Caption> : null}
      </Stack>
      {trailing}
    </Tap>
  );
}

export const LinkRow = (props: ListRowProps) => (
  <ListRow
    trailing={<ChevronRight size={18} color={colors.muted} />}
    {...props}
  />
);

export const Tick = ({on}: {on: boolean}) => (
  <Stack centered style={[styles.tick, on && styles.ticked]}>
    {on && <Check size={14} color={colors.onButton} strokeWidth={3} />}
  </Stack>
);

export const CheckRow = ({
  checked,
  ...rest
}: ListRowProps & {checked: boolean}) => (
  <ListRow
    role="checkbox"
    aria-checked={checked}
    trailing={<Tick on={checked} />}
    {...rest}
  />
);

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    gap: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  tick: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.faint,
  },
  ticked: {backgroundColor: colors.button, borderColor: colors.button},
});
