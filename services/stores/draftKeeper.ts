import { createStore, type StoreApi } from 'zustand/vanilla';

import { counted } from '@/lib/text/labels';
import { sleep } from '@/services/jobs';
import type { Notices } from '@/services/notices';
import type { AppLife } from '@/services/ports';
import type { StoredDrafts } from '@/services/storage/storedDrafts';

import type { Drafts } from './drafts';

/** Lets the edit be drawn and heard first. */
const FIRST_WRITE_MS = 250;
const BETWEEN_WRITES_MS = 1000;

/** Keeps unsaved work in storage, since a phone ends apps without asking. */
export interface DraftKeeper {
  readonly state: StoreApi<{ readonly failing: boolean }>;
  /** Brings back the drafts of earlier launches, to wait for their editors. */
  load(): Promise<void>;
  /** Call it once the library is loaded, since that decides what is unsaved. */
  start(): void;
}

interface Needs {
  readonly drafts: Drafts;
  readonly storedDrafts: StoredDrafts;
  readonly appLife: AppLife;
  readonly notices: Notices;
}

export function createDraftKeeper({ drafts, storedDrafts, appLife, notices }: Needs): DraftKeeper {
  const state = createStore(() => ({ failing: false }));

  async function write(): Promise<void> {
    const unsaved = drafts
      .unsaved()
      .map((record) => ({ record, passage: drafts.passageOf(record.id) }));
    state.setState({ failing: !(await storedDrafts.write(unsaved)) });
  }

  return {
    state,
    async load() {
      const { records, passages, damagedKeys, unread } = await storedDrafts.read();
      for (const [sequenceId, text] of passages) drafts.setPassage(sequenceId, text);
      drafts.setAside(records);
      const count = damagedKeys.length + unread;
      if (count === 0) return;
      const discard = (): void => void storedDrafts.removeDamaged(damagedKeys);
      notices.post({
        tone: 'error',
        message: `Couldn't read ${counted(count, 'unsaved draft')}. Nothing saved is affected`,
        action: damagedKeys.length > 0 ? { label: 'Discard', run: discard } : undefined,
      });
    },
    start() {
      const writeSoon = throttled(write);
      drafts.subscribe(() => {
        // At once, or work that was just saved or discarded could come back.
        void storedDrafts.removeAllBut(drafts.unsaved());
        writeSoon();
      });
      storedDrafts.onEmptied(writeSoon);
      appLife.onLeavingScreen(() => void write());
    },
  };
}

/** Runs the job shortly after it is asked for, and then at most once a second. */
function throttled(job: () => Promise<void>): () => void {
  let wanted = false;
  let running = false;

  async function run(): Promise<void> {
    running = true;
    await sleep(FIRST_WRITE_MS);
    while (wanted) {
      wanted = false;
      await job();
      await sleep(BETWEEN_WRITES_MS);
    }
    running = false;
  }

  return () => {
    wanted = true;
    if (!running) void run();
  };
}
