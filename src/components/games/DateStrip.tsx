import {range} from 'd3-array';
import {format} from 'date-fns/format';
import {
  memo,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  dayStart,
  localDay,
  shiftDay,
  type Day,
} from '../../../domain/sports/days';
import {colors} from '../../styles/tokens';
import {nearDayName} from '../../utils/dates';
import {Tap} from '../ui/Tap';
import {Text} from '../ui/Text';

const DAY_WIDTH = 80;
const REACH = 14;

interface DateStripProps {
  day: Day;
  onChange(day: Day): void;
}

const DayTab = memo(function OneDay({
  day,
  today,
  selected,
  onChange,
}: DateStripProps & {today: Day; selected: boolean}) {
  const start = dayStart(day);
  const isThisMonth = day.slice(0, 7) === today.slice(0, 7);
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      onPress={() => onChange(day)}
      style={[styles.day, selected && styles.selected]}>
      <Text
        weight={selected ? 'semibold' : 'medium'}
        tone={selected ? 'primary' : 'muted'}
        maxFontSizeMultiplier={1.15}>
        {nearDayName(start, dayStart(today)) ??
          format(start, isThisMonth ? 'EEE d' : 'MMM d')}
      </Text>
    </Tap>
  );
});

/** Keeps the chosen day in the middle, with two weeks to scroll through on either side. */
export function DateStrip({day, onChange}: DateStripProps) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [width, setWidth] = useState(0);
  const days = useMemo(
    () => range(-REACH, REACH + 1).map(offset => shiftDay(day, offset)),
    [day],
  );
  const today = localDay(Date.now());
  useLayoutEffect(() => {
    scroller.current?.scrollTo({
      x: (REACH + 0.5) * DAY_WIDTH - width / 2,
      animated: false,
    });
  }, [day, width]);

  return (
    <View
      style={styles.strip}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}>
        <View role="tablist" aria-label="Day" style={styles.days}>
          {days.map(one => (
            <DayTab
              key={one}
              day={one}
              today={today}
              selected={one === day}
              onChange={onChange}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {borderBottomWidth: 1, borderColor: colors.hairline},
  days: {flexDirection: 'row'},
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: {borderColor: colors.primary},
});
