import * as v from 'valibot';

import { times } from '@/lib/lists';
import { newRecord, recordSchema } from '@/lib/model/record';
import { createMint } from '@/services/device/mint';

// All that a page served over plain http has.
jest.mock('expo-crypto', () => ({ getRandomValues: (array) => crypto.getRandomValues(array) }));

test('ids are distinct UUIDs, also across launches', () => {
  const ids = times(10, () => times(100, createMint().id)).flat();
  expect(new Set(ids).size).toBe(1000);
  expect(ids.filter((id) => !v.UUID_REGEX.test(id))).toEqual([]);
});

test('a new record is valid and dated now', () => {
  jest.useFakeTimers({ now: Date.UTC(2026, 0, 2) });
  const record = v.parse(recordSchema, newRecord(createMint(), 'Seven'));
  expect(record.createdAt).toBe('2026-01-02T00:00:00.000Z');
});
