import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useIsCramped } from '@/components/hooks/room';
import { useSearch } from '@/components/hooks/useSearch';
import { RADIUS, SPACE } from '@/components/theme/tokens';
import type { LibraryRecord } from '@/lib/model/record';

import { ListCell } from './Card';
import { LongList } from './LongList';
import { SearchField } from './SearchField';
import { Text } from './Text';

/** Any more rows than this do not fit on a small phone. */
const SHORT_LIST = 7;

interface Props<Item> {
  readonly records: ReadonlyMap<string, Item>;
  readonly renderRow: (item: Item) => ReactElement;
  /** In a sheet there is no card to see, so the rows line up with the sheet's own margins. */
  readonly inSheet?: boolean;
}

/** Patterns or sequences, newest first, with a search field once the list is long. */
export function RecordList<Item extends LibraryRecord>(props: Props<Item>): ReactNode {
  const { records, renderRow, inSheet } = props;
  const { found, query, setQuery, startKey } = useSearch(records);
  const list = useRef<FlashListRef<Item>>(null);
  // The field then scrolls away with the rows, or it would leave them no room.
  const cramped = useIsCramped();

  function find(text: string): void {
    setQuery(text);
    list.current?.scrollToTop();
  }

  const search = (records.size > SHORT_LIST || query !== '') && (
    <SearchField query={query} onChange={find} />
  );

  return (
    <View style={styles.fill}>
      {!cramped && search}
      <View style={[styles.list, inSheet && !cramped && styles.flush]}>
        <LongList
          key={startKey}
          ref={list}
          data={found}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ListCell first={index === 0} last={index === found.length - 1}>
              {renderRow(item)}
            </ListCell>
          )}
          // Otherwise a new first row would be added out of sight, above the old one.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          // A browser takes any scrolling for a drag, even that of a list which a search shortens.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          ListHeaderComponent={(cramped && search) || undefined}
          ListEmptyComponent={
            <Text variant="caption" style={styles.note}>
              No name matches your search.
            </Text>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card },
  flush: { marginHorizontal: -SPACE.l },
  note: { padding: SPACE.m, textAlign: 'center' },
});
