import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {StyleSheet, View} from 'react-native';
import {
  CalendarDays,
  ChartNoAxesColumn,
  House,
  Store,
  UsersRound,
  type Icon,
} from '../components/ui/icons';
import {Tap} from '../components/ui/Tap';
import {Caption} from '../components/ui/Text';
import {colors, MAX_CONTENT_WIDTH, space} from '../styles/tokens';

const ICONS: Record<string, Icon> = {
  Home: House,
  Schedule: CalendarDays,
  Analytics: ChartNoAxesColumn,
  Community: UsersRound,
  Marketplace: Store,
};

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" aria-label="Sections" style={styles.tabs}>
        {state.routes.map(({key, name, params}, index) => {
          const isActive = index === state.index;
          const tone = isActive ? 'primary' : 'muted';
          const Glyph = ICONS[name] ?? House;
          const open = () => {
            // A second press scrolls the screen to its top.
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name, params);
          };
          return (
            <Tap
              key={key}
              role="tab"
              aria-selected={isActive}
              onPress={open}
              style={styles.tab}>
              <Glyph
                size={22}
                color={colors[tone]}
                strokeWidth={isActive ? 2.2 : 1.6}
              />
              <Caption
                tone={tone}
                maxFontSizeMultiplier={1.1}
                style={styles.label}>
                {name}
              </Caption>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: space.xs,
  },
  tab: {
    flexGrow: 1,

    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
  },
  label: {fontSize: 10},
});
