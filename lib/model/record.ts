import { z } from 'zod';

import type { Limits } from '@/lib/numbers';

import { MAX_NAME_LENGTH } from './limits';
import { fitName } from './name';

export const FORMAT_VERSION = 1;

/** Where fresh ids and dates come from. Handing it in keeps `lib` pure. */
export interface Mint {
  id(): string;
  /** The present moment as an ISO string. */
  timestamp(): string;
}

const LONGEST_ID = 200;

export const idSchema = z.string().min(1).max(LONGEST_ID);

export function numberWithin({ min, max }: Limits): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** What patterns and sequences have in common. */
export const recordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  id: idSchema,
  name: z
    .string()
    .refine((name) => fitName(name) === name, `A name holds up to ${MAX_NAME_LENGTH} characters`),
  createdAt: z.iso.datetime({ offset: true }),
  updatedAt: z.iso.datetime({ offset: true }),
});

export type LibraryRecord = z.infer<typeof recordSchema>;

export type RecordKind = 'pattern' | 'sequence';

export interface RecordRef {
  readonly kind: RecordKind;
  readonly id: string;
}

export function isSameRecord(one: RecordRef, other: RecordRef | undefined): boolean {
  return one.kind === other?.kind && one.id === other.id;
}

export function newRecord(mint: Mint, name: string): LibraryRecord {
  const now = mint.timestamp();
  return { version: FORMAT_VERSION, id: mint.id(), name, createdAt: now, updatedAt: now };
}
