import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {RefreshControl, ScrollView, StyleSheet} from 'react-native';
import {useRefreshScreen} from '../../hooks/app/useOffline';
import type {Paged} from '../../hooks/app/usePages';
import {colors, PAGE_EDGE, space} from '../../styles/tokens';
import {Stack} from '../ui/Layout';
import {LONG_LIST} from '../ui/longList';
import {NotLoaded} from '../ui/States';

function usePullToRefresh() {
  const refresh = useRefreshScreen();
  const [isRefreshing, setRefreshing] = useState(false);
  return (
    <RefreshControl
      tintColor={colors.muted}
      refreshing={isRefreshing}
      onRefresh={() => {
        setRefreshing(true);
        refresh().finally(() => setRefreshing(false));
      }}
    />
  );
}

/** A screen's scrolling body. */
export function Page({children}: {children: ReactNode}) {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(ref);
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      refreshControl={usePullToRefresh()}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, styles.spaced]}>
      {children}
    </ScrollView>
  );
}

interface ListPageProps<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'getItemType' | 'numColumns' | 'contentContainerStyle'
> {
  of: Paged<Item>;
  renderRow(item: Item, index: number): ReactElement | null;
  header?: ReactNode;
  empty: ReactElement | null;
  footer?: ReactNode;
  /** When this changes, the list is about something else and goes back to its top. */
  startsOverOn?: unknown;
}

/** A screen's body where it is a list that may be long. */
export function ListPage<Item>({
  of,
  renderRow,
  header,
  empty,
  footer,
  startsOverOn,
  ...rest
}: ListPageProps<Item>) {
  const ref = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (ref.current?.getAbsoluteLastScrollOffset()) {
      ref.current.scrollToTop({animated: false});
    }
  }, [startsOverOn]);
  useScrollToTop(ref);
  return (
    <FlashList
      {...LONG_LIST}
      ref={ref}
      data={of.data}
      renderItem={({item, index}) => renderRow(item, index)}
      ListHeaderComponent={<Stack gap="sm">{header}</Stack>}
      ListEmptyComponent={of.data ? empty : <NotLoaded of={of} />}
      ListFooterComponent={
        <>{of.hasMore ? <NotLoaded of={of} rows={1} /> : footer}</>
      }
      onEndReached={of.loadMore}
      onEndReachedThreshold={1}
      refreshControl={usePullToRefresh()}
      contentContainerStyle={styles.content}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: PAGE_EDGE,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  spaced: {gap: space.sm},
});
