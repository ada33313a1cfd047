import { getRandomValues } from 'expo-crypto';

import type { Mint } from '@/lib/model/record';

const UUID_V4 = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

export function createMint(): Mint {
  return {
    // Not randomUUID(), which browsers withhold from a page served over plain http.
    id() {
      const random = getRandomValues(new Uint8Array(UUID_V4.length));
      return UUID_V4.replace(/x/g, (_, at: number) => ((random[at] ?? 0) % 16).toString(16));
    },
    timestamp: () => new Date().toISOString(),
  };
}
