import { QUARTER } from '@/lib/model/pulse';
import type { Mint } from '@/lib/model/record';
import { newSequence, sizeProblem, type Sequence } from '@/lib/model/sequence';
import { metreText } from '@/lib/notation/metre';
import { sum } from '@/lib/numbers';
import { Refusal } from '@/lib/score/refusal';
import type { Movement, ScoreBar, ScoreTempo } from '@/lib/score/score';
import { counted, durationLabel, joinedByDots, tempoLabel } from '@/lib/text/labels';
import { pieceDuration } from '@/lib/timing/length';
import { sequenceProgram } from '@/lib/timing/program';

import { formOf } from './form';
import { withinLimits } from './marks';
import { playingOrder } from './playingOrder';
import { remarksOn } from './remarks';
import { buildSections } from './sections';
import { timedBars, type TimedBar } from './timedBars';

const TOO_LARGE = 'It has too many tempos and metres to save as one sequence.';

export interface BuildOptions {
  readonly defaultBpm: number;
  readonly mint: Mint;
}

interface Rendition {
  readonly sequence: Sequence;
  /** "180 bars · 31 metres · 64 tempos · 9:48" */
  readonly summary: string;
}

export interface BuiltMovement {
  readonly rendition: (holdFermatas: boolean) => Rendition;
  readonly fermatas: number;
  /** What the click does not follow, or had to assume. */
  readonly remarks: readonly string[];
}

/** Throws a `Refusal` if no sequence can hold the movement. */
export function buildMovement(
  movement: Movement,
  name: string,
  { defaultBpm, mint }: BuildOptions,
): BuiltMovement {
  const assumed = movement.assumedTempo ?? { quartersPerMinute: defaultBpm, pulse: QUARTER };
  const bars = timedBars(movement.bars, assumed);
  const { runs, omissions } = playingOrder(bars);
  const form = formOf(runs, bars);
  const changes = changesLabel(movement.bars);

  function render(played: readonly TimedBar[]): Rendition {
    const sections = buildSections(played, form, mint);
    const sequence = { ...newSequence(mint), name, loop: false, sections };
    if (sizeProblem(sequence)) throw new Refusal(TOO_LARGE);
    const program = sequenceProgram(sequence, () => undefined);
    const length = durationLabel(pieceDuration(program));
    return { sequence, summary: joinedByDots(counted(program.barCount, 'bar'), changes, length) };
  }

  const fermatas = sum(bars.map((bar) => bar.fermatas?.length ?? 0));
  const held = render(bars);
  let inTime = fermatas === 0 ? held : undefined;
  return {
    rendition: (holdFermatas) =>
      holdFermatas ? held : (inTime ??= render(bars.map((bar) => ({ ...bar, fermatas: [] })))),
    fermatas,
    remarks: [...remarksOnOpening(movement, assumed), ...remarksOn(bars, omissions)],
  };
}

/** A metre or a tempo counts each time that it sets in on the page. */
function changesLabel(bars: readonly ScoreBar[]): string {
  const metres = bars.map(({ signature }) => signature?.map(metreText).join() ?? '');
  const tempos = bars.flatMap((bar) => bar.tempos.map((tempo) => tempo.quartersPerMinute));
  return joinedByDots(
    counted(runsIn(metres), 'metre'),
    counted(Math.max(1, runsIn(tempos)), 'tempo'),
  );
}

function runsIn<T>(values: readonly T[]): number {
  return values.filter((value, index) => value !== values[index - 1]).length;
}

function remarksOnOpening({ bars, assumedTempo }: Movement, assumed: ScoreTempo): string[] {
  if (bars[0]?.tempos[0]?.at === 0) return [];
  const { start, pulse } = withinLimits(assumed);
  const where = bars.some(({ tempos }) => tempos.length > 0) ? ' at the start' : '';
  const tempo = (assumedTempo ? '' : 'the default of ') + tempoLabel(start, start, pulse);
  return [`The file gives no tempo${where}, so the click takes ${tempo}.`];
}
