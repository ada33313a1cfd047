import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/model/settings';
import { createQueue } from '@/services/jobs';
import type { Notices } from '@/services/notices';
import type { KeyValueStore } from '@/services/ports';
import {
  readSettings,
  writeSettings,
  type StoredSettings,
} from '@/services/storage/storedSettings';

const TOPIC = 'settings';
const NOT_LOADED = {
  damaged: "Couldn't read some settings, so they are back to their defaults",
  newer: 'Your settings are from a newer version of Aksak. Using the defaults',
  unread: "Couldn't read your settings. Using the defaults for now",
};
const NOT_SAVED = "Couldn't save. Try again";
const NOT_SAVED_OVER_NEWER = 'This change lasts until you close Aksak. Update the app to keep it';

export interface SettingsStore {
  readonly state: StoreApi<Settings>;
  load(): Promise<void>;
  /** Applies at once. Changes made while a write is under way share the next one. */
  change(patch: Partial<Settings>): void;
  replace(settings: Settings): void;
  /** Undefined if the stored settings could not be read, and defaults stand in for them. */
  forBackup(): Promise<Settings | undefined>;
}

interface Needs {
  readonly storage: KeyValueStore;
  readonly notices: Notices;
}

export function createSettingsStore({ storage, notices }: Needs): SettingsStore {
  const state = createStore<Settings>(() => DEFAULT_SETTINGS);
  const enqueue = createQueue();
  let stored: StoredSettings = { condition: 'unread', settings: DEFAULT_SETTINGS };
  /** What the user chose since launch wins over a read that succeeds later. */
  let chosen: Partial<Settings> = {};
  let writeIsWaiting = false;

  async function read(): Promise<void> {
    stored = await readSettings(storage);
    state.setState({ ...stored.settings, ...chosen });
  }

  async function load(): Promise<void> {
    await read();
    if (stored.condition === 'intact') return;
    notices.post({ message: NOT_LOADED[stored.condition], tone: 'error', topic: TOPIC });
  }

  async function write(): Promise<void> {
    if (stored.condition === 'unread') await read();
    writeIsWaiting = false;
    try {
      stored = await writeSettings(storage, state.getState(), stored);
      notices.withdraw(TOPIC);
    } catch {
      const message = stored.condition === 'newer' ? NOT_SAVED_OVER_NEWER : NOT_SAVED;
      notices.post({ message, tone: 'error', topic: TOPIC });
    }
  }

  function change(patch: Partial<Settings>): void {
    chosen = { ...chosen, ...patch };
    state.setState(patch);
    if (writeIsWaiting) return;
    writeIsWaiting = true;
    void enqueue(write);
  }

  async function forBackup(): Promise<Settings | undefined> {
    if (stored.condition === 'unread') await read();
    return ['intact', 'damaged'].includes(stored.condition) ? state.getState() : undefined;
  }

  return {
    state,
    load: () => enqueue(load),
    change,
    replace(settings) {
      const cleared = Object.keys(state.getState()).map((name) => [name, undefined]);
      change({ ...Object.fromEntries(cleared), ...settings });
    },
    forBackup: () => enqueue(forBackup),
  };
}
