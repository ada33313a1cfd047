import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useIsCramped } from '@/components/hooks/useIsCramped';
import { useSearch } from '@/components/hooks/useSearch';
import { RADIUS, SPACE } from '@/components/theme/tokens';
import type { LibraryRecord } from '@/lib/model/record';

import { ListCell } from './ListCell';
import { LongList } from './LongList';
import { Text } from './Text';
import { TextField } from './TextField';

interface Props<Item> {
  readonly records: ReadonlyMap<string, Item>;
  readonly renderRow: (item: Item) => ReactElement;
  readonly footnote?: string;
}

/** Patterns or sequences, newest first, with a search field once the list is long. */
export function RecordList<Item extends LibraryRecord>(props: Props<Item>): ReactNode {
  const { records, renderRow, footnote } = props;
  const { found, field } = useSearch(records);
  const note = found.length > 0 ? footnote : 'No name matches your search.';
  const list = useRef<FlashListRef<Item>>(null);
  // The field then scrolls away with the rows, or it would leave them no room.
  const cramped = useIsCramped();

  const search = field && (
    <View style={styles.search}>
      <TextField
        label="Search"
        inputMode="search"
        onChange={() => list.current?.scrollToTop()}
        {...field}
      />
    </View>
  );

  return (
    <View style={styles.fill}>
      {!cramped && search}
      <View style={styles.list}>
        <LongList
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
          ListHeaderComponent={cramped ? search : undefined}
          ListFooterComponent={
            <Text variant="caption" style={styles.note}>
              {note}
            </Text>
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingBottom: SPACE.m },
  list: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card },
  note: { padding: SPACE.m, textAlign: 'center' },
});
