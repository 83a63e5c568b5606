import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../../styles/tokens';

/** One row of a card that is too long to draw whole, in a virtual list. */
export function CardSlice({
  first,
  last,
  children,
}: {
  first?: boolean;
  last?: boolean;
  children: ReactNode;
}) {
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {paddingHorizontal: space.md, backgroundColor: colors.card},
  first: {
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: space.sm,
    paddingBottom: space.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
