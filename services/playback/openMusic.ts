import { createStore, type StoreApi } from 'zustand/vanilla';

import { nameOf } from '@/lib/model/library';
import { isSameRecord, type RecordRef } from '@/lib/model/record';
import { hasBar, rangeAfterEdit } from '@/lib/timing/barNumbers';
import { AS_WRITTEN, type Practice } from '@/lib/timing/practice';
import { EMPTY_PROGRAM, soundAlike, type Program } from '@/lib/timing/program';
import { barAfterSplit } from '@/lib/timing/splitSteps';
import type { Notices } from '@/services/notices';
import type { Drafts } from '@/services/stores/drafts';

import type { ProgramOf } from './programs';
import type { Transport } from './transport';

interface OpenMusicState {
  readonly subject: RecordRef | undefined;
  readonly title: string;
}

/** The one pattern or sequence that is open for playing. Its edits go straight to the sound. */
export interface OpenMusic {
  readonly state: StoreApi<OpenMusicState>;
  /** Opening something else stops the sound. Each piece keeps its own practice aids. */
  open(subject: RecordRef): void;
  /** Plays `subject`, or else whatever is open. */
  play(subject?: RecordRef): Promise<void>;
  /** Does nothing if something else is open. */
  close(subject: RecordRef): void;
}

interface Dependencies {
  readonly transport: Transport;
  readonly drafts: Drafts;
  readonly programOf: ProgramOf;
  readonly notices: Notices;
}

export function createOpenMusic({
  transport,
  drafts,
  programOf,
  notices,
}: Dependencies): OpenMusic {
  const state = createStore<OpenMusicState>(() => ({ subject: undefined, title: '' }));
  const aidsLeftOn = new Map<string, Practice>();

  function titleOf({ kind, id }: RecordRef): string {
    const record = drafts[kind].find(id);
    return record ? nameOf(record) : '';
  }

  /** `before` is the program that the aids were set for. */
  function show(subject: RecordRef, aids: Practice, before?: Program): void {
    const program = programOf(subject);
    if (!program) return clear();
    if (before && soundAlike(program, before)) {
      if (program !== before) transport.rename(program);
    } else {
      const practice = fittedTo(program, aids, before ?? program);
      transport.change({ program, practice });
      if (aids.range && !practice.range) {
        notices.post({
          tone: 'info',
          message: 'The looped bars changed, so the loop was cleared.',
        });
      }
    }
    const title = titleOf(subject);
    if (!before || title !== state.getState().title) state.setState({ subject, title });
  }

  function clear(): void {
    const { subject } = state.getState();
    if (subject) aidsLeftOn.set(subject.id, transport.state.getState().practice);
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
    show(subject, aidsLeftOn.get(subject.id) ?? AS_WRITTEN);
  }

  drafts.subscribe(() => {
    const { subject } = state.getState();
    const { practice, program } = transport.state.getState();
    if (subject) show(subject, practice, program);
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

/** Drops a starting bar or a range that `program` no longer has. */
function fittedTo(program: Program, practice: Practice, before: Program): Practice {
  const bar = practice.start && (barAfterSplit(practice.start, before, program) ?? practice.start);
  const start = bar && hasBar(program, bar) ? bar : undefined;
  const range = practice.range && rangeAfterEdit(practice.range, before, program);
  const intact = start === practice.start && range === practice.range;
  return intact ? practice : { ...practice, start, range };
}
