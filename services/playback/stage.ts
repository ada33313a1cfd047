import { createStore, type StoreApi } from 'zustand/vanilla';

import { patternName } from '@/lib/model/pattern';
import { isSameRecord, type RecordRef } from '@/lib/model/record';
import { sequenceName } from '@/lib/model/sequence';
import { AS_WRITTEN } from '@/lib/timing/performance';
import { EMPTY_PROGRAM, patternProgram, sequenceProgram, type Program } from '@/lib/timing/program';
import type { Notices } from '@/services/notices';
import type { Drafts } from '@/services/stores/drafts';

import { fittedTo } from './practiceAids';
import type { Transport } from './transport';

interface StageState {
  readonly subject: RecordRef | undefined;
  readonly title: string;
}

/** Holds the one pattern or sequence that is open for playing, and feeds its edits to the sound. */
export interface Stage {
  readonly state: StoreApi<StageState>;
  /** Opening something else stops the sound and resets the practice aids. */
  open(subject: RecordRef): void;
  /** Plays `subject`, or else whatever is open. */
  play(subject?: RecordRef): Promise<void>;
  /** Does nothing if something else is open. */
  close(subject: RecordRef): void;
}

interface Dependencies {
  readonly transport: Transport;
  readonly drafts: Drafts;
  readonly notices: Notices;
}

export function createStage({ transport, drafts, notices }: Dependencies): Stage {
  const state = createStore<StageState>(() => ({ subject: undefined, title: '' }));

  function musicOf({ kind, id }: RecordRef): { title: string; program: Program } | undefined {
    if (kind === 'pattern') {
      const pattern = drafts.pattern.find(id);
      return pattern && { title: patternName(pattern), program: patternProgram(pattern) };
    }
    const sequence = drafts.sequence.find(id);
    if (!sequence) return undefined;
    return {
      title: sequenceName(sequence),
      program: sequenceProgram(sequence, drafts.pattern.find),
    };
  }

  function show(subject: RecordRef): void {
    const music = musicOf(subject);
    if (!music) return clear();
    const { program, title } = music;
    const before = transport.state.getState().practice;
    const practice = fittedTo(program, before);
    transport.change({ program, practice });
    state.setState({ subject, title });
    if (before.range && !practice.range) {
      notices.post({ tone: 'info', message: 'The looped bars changed, so the loop was cleared.' });
    }
  }

  function clear(): void {
    transport.stop();
    transport.change({ program: EMPTY_PROGRAM, practice: AS_WRITTEN });
    state.setState({ subject: undefined, title: '' });
  }

  function isOpen(subject: RecordRef): boolean {
    return isSameRecord(subject, state.getState().subject);
  }

  function open(subject: RecordRef): void {
    if (isOpen(subject)) return;
    clear();
    show(subject);
  }

  drafts.subscribe(() => {
    const { subject } = state.getState();
    if (subject) show(subject);
  });

  return {
    state,
    open,
    play(subject) {
      if (subject) open(subject);
      return transport.play(state.getState().title);
    },
    close(subject) {
      if (isOpen(subject)) clear();
    },
  };
}
