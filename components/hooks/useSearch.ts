import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { cached } from '@/lib/cached';
import type { LibraryRecord } from '@/lib/model/record';
import { matcherFor } from '@/lib/text/search';

interface Search<Item> {
  readonly found: readonly Item[];
  readonly query: string;
  setQuery(text: string): void;
  /** Changes whenever the list should start from the top, to show what was just saved. */
  readonly startKey: number;
}

const editedAt = cached(({ updatedAt }: LibraryRecord) => Date.parse(updatedAt));

/** Records by date edited, newest first. The search is cleared if it would hide a saved one. */
export function useSearch<Item extends LibraryRecord>(
  records: ReadonlyMap<string, Item>,
): Search<Item> {
  const [query, setQuery] = useState('');
  const [startKey, setStartKey] = useState(0);
  const [known, setKnown] = useState(records);
  const inFront = useIsFocused();

  if (records !== known) {
    const saved = [...records.values()].filter((record) => record !== known.get(record.id));
    const hidden = !saved.every(matcherFor(query));
    if (hidden) setQuery('');
    if (hidden || (!inFront && records.size > known.size)) setStartKey(startKey + 1);
    setKnown(records);
  }

  const sorted = useMemo(
    () => [...records.values()].sort((a, b) => editedAt(b) - editedAt(a)),
    [records],
  );
  const found = useMemo(() => sorted.filter(matcherFor(query)), [sorted, query]);
  return { found, query, setQuery, startKey };
}
