import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSearch } from '@/components/hooks/useSearch';
import { RADIUS, SPACE } from '@/components/theme/tokens';
import type { LibraryRecord } from '@/lib/model/record';

import { ListCell } from './ListCell';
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

  return (
    <View style={styles.fill}>
      {field && <TextField label="Search" inputMode="search" {...field} />}
      <View style={styles.list}>
        <FlashList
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
          keyboardDismissMode="on-drag"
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
  fill: { flex: 1, gap: SPACE.m },
  list: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.card },
  note: { padding: SPACE.m, textAlign: 'center' },
});
