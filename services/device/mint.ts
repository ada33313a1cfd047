import { getRandomValues } from 'expo-crypto';

import type { Mint } from '@/lib/model/record';

const UUID_HEAD = 'xxxxxxxx-xxxx-4xxx-8xxx-';
const UUID_TAIL_LENGTH = 12;

/** Ids are random for each launch and then count up, since a typed passage needs thousands at once. */
export function createMint(): Mint {
  // Not randomUUID(), which browsers withhold from a page served over plain http.
  const random = getRandomValues(new Uint8Array(UUID_HEAD.length));
  const head = UUID_HEAD.replace(/x/g, (_, at: number) => ((random[at] ?? 0) % 16).toString(16));
  let count = 0;

  return {
    id: () => head + (count++).toString(16).padStart(UUID_TAIL_LENGTH, '0'),
    timestamp: () => new Date().toISOString(),
  };
}
