import {mapValues} from 'es-toolkit';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, PAGE_EDGE, space} from '../../styles/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  fill?: boolean;
  /** Keeps the page's edge clear on both sides. */
  inset?: boolean;
  centered?: boolean;
}

export function Stack({
  gap,
  fill,
  inset,
  centered,
  style,
  ...rest
}: StackProps) {
  return (
    <View
      style={[
        gap && gaps[gap],
        fill && styles.fill,
        inset && styles.inset,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

interface RowProps extends StackProps {
  wrap?: boolean;
  top?: boolean;
}

export function Row({gap = 'sm', wrap, top, style, ...rest}: RowProps) {
  return (
    <Stack
      gap={gap}
      style={[styles.row, wrap && styles.wrap, top && styles.top, style]}
      {...rest}
    />
  );
}

export const Rule = () => <View style={styles.rule} />;

const gaps = StyleSheet.create(mapValues(space, gap => ({gap})));
const styles = StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  inset: {paddingHorizontal: PAGE_EDGE},
  centered: {alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap', rowGap: 0},
  top: {alignItems: 'flex-start'},
  rule: {height: 1, backgroundColor: colors.raised},
});
