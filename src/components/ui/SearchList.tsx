import {FlashList} from '@shopify/flash-list';
import {once} from 'es-toolkit';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {searchOver} from '../../../domain/search';
import {colors, radius, space} from '../../styles/tokens';
import {IconButton} from './Button';
import {Search, SearchX, X} from './icons';
import {Input} from './Input';
import {Row, Stack} from './Layout';
import {LONG_LIST} from './longList';
import {Empty} from './States';

interface SearchListProps<Item> {
  label: string;
  items: readonly Item[];
  textOf(item: NoInfer<Item>): string;
  renderRow(item: Item): ReactElement;
  columns?: number;
  autoFocus?: boolean;
}

export function SearchList<Item>({
  label,
  items,
  textOf,
  renderRow,
  columns,
  autoFocus,
}: SearchListProps<Item>) {
  const [typed, setTyped] = useState('');
  const wanted = useDeferredValue(typed.trim());
  const search = useMemo(
    () => once(() => searchOver(items, textOf)),
    [items, textOf],
  );
  const found = useMemo(
    () => (wanted ? search()(wanted) : items),
    [items, search, wanted],
  );
  return (
    <Stack fill gap="sm" aria-busy={wanted !== typed.trim()}>
      <Row gap="xs" style={styles.field}>
        <Search size={18} color={colors.muted} />
        <Input
          role="searchbox"
          aria-label={label}
          placeholder={label}
          value={typed}
          onChangeText={setTyped}
          autoFocus={autoFocus}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          style={styles.input}
        />
        {typed ? (
          <IconButton
            icon={X}
            size={18}
            label="Clear search"
            onPress={() => setTyped('')}
          />
        ) : null}
      </Row>
      {found.length === 0 ? (
        <Empty
          icon={SearchX}
          title={
            wanted
              ? `Nothing matches “${wanted}”`
              : 'Nothing to choose from yet'
          }
          text={
            wanted
              ? 'Try fewer letters, or another spelling.'
              : 'Check back soon.'
          }
        />
      ) : (
        <FlashList
          {...LONG_LIST}
          data={found}
          extraData={renderRow}
          numColumns={columns}
          renderItem={({item}) => renderRow(item)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  input: {flex: 1, minWidth: 0, paddingHorizontal: space.xs},
});
