import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {faded} from '../../styles/teamColors';
import {colors, PAGE_EDGE, radius, space} from '../../styles/tokens';
import {showPicker, type Choice} from '../sheets/Picker';
import {ChevronDown, type Icon} from './icons';
import {Tap, type TapProps} from './Tap';
import {Text} from './Text';

interface ChipProps extends TapProps {
  text: string;
  selected?: boolean;
  icon?: Icon;
}

export function Chip({text, selected, icon: Glyph, ...rest}: ChipProps) {
  return (
    <Tap {...rest}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text
          size="caption"
          weight="medium"
          tone={selected ? 'primary' : 'body'}
          lines={1}>
          {text}
        </Text>
        {Glyph && <Glyph size={13} color={colors.body} />}
      </View>
    </Tap>
  );
}

interface ChipChoiceProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A few choices, all in view. */
export function ChipChoices<Value>({
  choices,
  value,
  onChange,
}: ChipChoiceProps<Value>) {
  return choices.map(choice => (
    <Chip
      key={choice.label}
      role="radio"
      aria-checked={choice.value === value}
      selected={choice.value === value}
      text={choice.label}
      onPress={() => onChange(choice.value)}
    />
  ));
}

/** Many choices, behind one chip that shows the current one. */
export function SelectChip<Value>({
  title,
  choices,
  value,
  onChange,
}: ChipChoiceProps<Value> & {title: string}) {
  const text = choices.find(choice => choice.value === value)?.label ?? title;
  return (
    <Chip
      text={text}
      label={`${title}: ${text}`}
      icon={ChevronDown}
      onPress={() => showPicker({title, choices, value, onPick: onChange})}
    />
  );
}

/** Scrolls sideways, out to the edges of an inset page. */
export function ChipRow({children}: {children: ReactNode}) {
  return (
    <View style={styles.bleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
        keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: faded(colors.primary, 0.18),
  },
  selected: {backgroundColor: colors.selected, borderColor: colors.selected},
  bleed: {marginHorizontal: -PAGE_EDGE},
  row: {gap: space.sm, paddingHorizontal: PAGE_EDGE},
});
