import type { RecordRef } from '@/lib/model/record';
import { patternProgram, sequenceProgram, type Program } from '@/lib/timing/program';
import type { Drafts } from '@/services/stores/drafts';

/** More than are ever on screen or sounding at once. */
const KEPT = 8;

/** A record as it would play now, unsaved edits included. Undefined if there is no such record. */
export type ProgramOf = (ref: RecordRef) => Program | undefined;

/** Compiles each edit once, for the editor and the sound alike. */
export function createPrograms(drafts: Drafts): ProgramOf {
  const latest = new Map<string, Program | undefined>();

  function compile({ kind, id }: RecordRef, previous: Program | undefined): Program | undefined {
    const pattern = kind === 'pattern' && drafts.pattern.find(id);
    if (pattern) return patternProgram(pattern, previous);
    const sequence = kind === 'sequence' && drafts.sequence.find(id);
    return sequence ? sequenceProgram(sequence, drafts.pattern.find, previous) : undefined;
  }

  return (ref) => {
    const key = `${ref.kind}:${ref.id}`;
    const program = compile(ref, latest.get(key));
    latest.delete(key);
    latest.set(key, program);
    const [oldest] = latest.keys();
    if (oldest && latest.size > KEPT) latest.delete(oldest);
    return program;
  };
}
