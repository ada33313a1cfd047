import * as v from 'valibot';

import { isNewer, parseJson } from '@/lib/model/readRecord';
import {
  DEFAULT_SETTINGS,
  SETTINGS_VERSION,
  settingsSchema,
  type Settings,
} from '@/lib/model/settings';
import type { KeyValueStore } from '@/services/ports';

const KEY = 'settings';
const DAMAGED_KEY = 'settings:damaged';

/** `settings` is what the app can use, with defaults for whatever could not be read. */
export type StoredSettings = { readonly settings: Settings } & (
  | { readonly condition: 'intact' | 'newer' | 'unread' }
  | { readonly condition: 'damaged'; readonly text: string }
);

export async function readSettings(storage: KeyValueStore): Promise<StoredSettings> {
  const entries = await storage.multiGet([KEY]).catch(() => undefined);
  if (!entries) return { condition: 'unread', settings: DEFAULT_SETTINGS };
  const text = entries[0]?.[1];
  if (text === undefined) return { condition: 'intact', settings: DEFAULT_SETTINGS };

  const json = parseJson(text);
  if (isNewer(json, SETTINGS_VERSION)) return { condition: 'newer', settings: DEFAULT_SETTINGS };
  const settings = validated(json);
  if (settings) return { condition: 'intact', settings };
  return { condition: 'damaged', settings: salvaged(json), text };
}

/** Damaged settings are set aside first, in a write of their own that has to succeed. */
export async function writeSettings(
  storage: KeyValueStore,
  settings: Settings,
  replaced: StoredSettings,
): Promise<StoredSettings> {
  if (replaced.condition === 'damaged') await storage.multiSet([[DAMAGED_KEY, replaced.text]]);
  else if (replaced.condition !== 'intact') throw new Error('Unknown settings must be kept');
  await storage.multiSet([[KEY, JSON.stringify(settings)]]);
  return { condition: 'intact', settings };
}

function validated(json: unknown): Settings | undefined {
  const reading = v.safeParse(settingsSchema, json);
  return reading.success ? reading.output : undefined;
}

/** One bad field does not cost the others. */
function salvaged(json: unknown): Settings {
  const fields = typeof json === 'object' ? Object.entries(json ?? {}) : [];
  return fields.reduce(
    (kept, [name, value]) => validated({ ...kept, [name]: value }) ?? kept,
    DEFAULT_SETTINGS,
  );
}
