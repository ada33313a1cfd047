import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';

import type { Mint } from '@/lib/model/record';

export function createMint(): Mint {
  return {
    // Not randomUUID(), which browsers withhold from a page served over plain http.
    id: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
    timestamp: () => new Date().toISOString(),
  };
}
