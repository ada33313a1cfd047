import { useMemo, useState } from 'react';

import type { LibraryRecord } from '@/lib/model/record';
import { searchKey } from '@/lib/text/search';

/** A list that is any longer no longer fits on a small phone. */
const SHORT_LIST = 7;

interface Search<Item> {
  readonly found: readonly Item[];
  /** Props for a search field, if the list is long enough to need one. */
  readonly field: { readonly value: string; onChangeText(text: string): void } | undefined;
}

/** Records by date edited, newest first, narrowed to the names that match. */
export function useSearch<Item extends LibraryRecord>(
  records: ReadonlyMap<string, Item>,
): Search<Item> {
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () =>
      [...records.values()]
        .map((item) => ({ item, key: searchKey(item.name), edited: Date.parse(item.updatedAt) }))
        .sort((a, b) => b.edited - a.edited),
    [records],
  );
  const wanted = searchKey(query);
  const searchable = records.size > SHORT_LIST || query !== '';

  return {
    found: entries.filter(({ key }) => key.includes(wanted)).map(({ item }) => item),
    field: searchable ? { value: query, onChangeText: setQuery } : undefined,
  };
}
