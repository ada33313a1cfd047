import { PASSES } from '@/lib/model/limits';
import type { ScoreBar } from '@/lib/score/score';

import type { Run } from './playingOrder';

/** A section, with bars of the movement in place of steps. */
export interface FormSection {
  readonly name?: string;
  readonly plays: number;
  readonly bars: { readonly index: number; readonly onPasses?: readonly number[] }[];
}

/** Folds each innermost repeat into a section. Outer repeats and jumps stay written out. */
export function formOf(runs: readonly Run[], bars: readonly ScoreBar[]): FormSection[] {
  const sections: FormSection[] = [];
  /** Bars since the last section, and the passes so far of a repeat that they go round again. */
  let pending: readonly number[] = [];
  let passes: (readonly number[])[] = [];
  let name: string | undefined;

  function add(eachPass: readonly (readonly number[])[]): void {
    const section = { name, plays: eachPass.length, bars: barsOfPasses(eachPass) };
    if (section.bars.length === 0) return;
    const previous = sections.at(-1);
    if (previous?.plays !== 1 || section.plays !== 1 || name) sections.push(section);
    else section.bars.forEach((bar) => previous.bars.push(bar));
    name = undefined;
  }

  function closeRepeat(): void {
    if (passes.length === 0) return;
    const length = lastPassLength(pending, passes, bars);
    add([...passes, pending.slice(0, length)]);
    [pending, passes] = [pending.slice(length), []];
  }

  for (const { after, bars: next } of runs) {
    const start = after === 'repeat' ? next[0] : undefined;
    if (start !== passes[0]?.[0] || passes.length + 1 === PASSES.max) closeRepeat();
    const repeated = pending.findIndex((index) => index === start);
    add([repeated < 0 ? pending : pending.slice(0, repeated)]);
    if (repeated >= 0) passes.push(pending.slice(repeated));
    if (after !== 'repeat') name = after;
    pending = next;
  }
  closeRepeat();
  add([pending]);
  return sections;
}

/** The last pass goes as far as the others went, and on through its own ending. */
function lastPassLength(
  run: readonly number[],
  passes: readonly (readonly number[])[],
  bars: readonly ScoreBar[],
): number {
  const end = Math.max(...passes.map((pass) => pass.at(-1) ?? 0));
  const lastEnding = bars[run.find((index) => index > end) ?? -1]?.ending;
  const isInEnding = (bar?: ScoreBar): boolean =>
    !!lastEnding && !lastEnding.includes(1) && bar?.ending === lastEnding && !bar.opensRepeat;
  const beyond = run.findIndex((index) => index > end && !isInEnding(bars[index]));
  return beyond < 0 ? run.length : beyond;
}

function barsOfPasses(passes: readonly (readonly number[])[]): FormSection['bars'] {
  const playedOn = new Map<number, number[]>();
  passes.forEach((pass, passed) => {
    for (const index of pass) playedOn.set(index, [...(playedOn.get(index) ?? []), passed + 1]);
  });
  return [...playedOn]
    .sort(([one], [other]) => one - other)
    .map(([index, on]) => ({ index, onPasses: on.length < passes.length ? on : undefined }));
}
