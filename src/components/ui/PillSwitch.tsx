import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsCramped} from '../../hooks/app/useIsCramped';
import {colors, radius, space} from '../../styles/tokens';
import {Tap} from './Tap';
import {Text} from './Text';

const ROOM_FOR_LETTERS = 28;

interface PillSwitchProps<Value extends string> {
  /** Each value with its label, in order. */
  options: Partial<Record<Value, string>>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function PillSwitch<Value extends string>({
  options,
  value,
  onChange,
}: PillSwitchProps<Value>) {
  const entries = Object.entries(options) as [Value, string][];
  const isTight =
    useIsCramped() && Object.values(options).join('').length > ROOM_FOR_LETTERS;
  return (
    <View style={styles.track}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scroller}
        keyboardShouldPersistTaps="handled">
        <View role="tablist" style={styles.options}>
          {entries.map(([option, label]) => {
            const isActive = option === value;
            return (
              <Tap
                key={option}
                role="tab"
                aria-selected={isActive}
                onPress={() => onChange(option)}
                style={styles.option}>
                <View
                  style={[
                    styles.pill,
                    isTight && styles.tight,
                    isActive && styles.active,
                  ]}>
                  <Text
                    size={isTight ? 'caption' : 'body'}
                    weight="medium"
                    tone={isActive ? 'onButton' : 'muted'}
                    lines={1}>
                    {label}
                  </Text>
                </View>
              </Tap>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radius.switch,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  scroller: {flexGrow: 1},
  options: {flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.xs},
  option: {flexGrow: 1, paddingVertical: space.xs},
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.switch - space.xs,
  },
  tight: {paddingHorizontal: space.xs},
  active: {backgroundColor: colors.button},
});
