import { withInserted } from '@/lib/editing/insert';
import { times } from '@/lib/lists';
import { BPM, BPM_DECIMALS, DEFAULT_BPM, MAX_STEPS } from '@/lib/model/limits';
import type { FindPattern } from '@/lib/model/pattern';
import type { Mint } from '@/lib/model/record';
import { newSequence, type Section } from '@/lib/model/sequence';
import { STEP_START, type TempoMark } from '@/lib/model/tempo';
import { roundTo } from '@/lib/numbers';
import { failure, success, type Result } from '@/lib/result';
import { bpmText, counted } from '@/lib/text/labels';
import { EMPTY_PROGRAM, sequenceProgram, stepById, type Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import { openingTempo } from '@/lib/timing/tempo';

import { barsIn, formOf, type Item } from './form';
import { Mistake } from './mistake';
import { entriesOf, type TypedBar } from './rows';
import { layOut } from './sections';
import { surroundings, type PlaceInPiece } from './surroundings';
import { hasFigure } from './tempoMark';

export interface Passage {
  /** Their ids hold only within the passage. `buildPassage` gives them lasting ones. */
  readonly sections: readonly Section[];
  /** The passage among the bars that give it its tempos. */
  readonly program: Program;
  /** As a score counts them: the repeats of a bar, but not the passes of a section. */
  readonly barCount: number;
}

interface Setting extends PlaceInPiece {
  /** For a new piece whose first bar states no tempo. */
  readonly defaultBpm?: number;
}

/** How a bar first plays, once the passage is in its piece. */
type Hearing = (bar: TypedBar) => ProgramStep | undefined;

const LONGEST_PASSAGE = 100 * MAX_STEPS;
const NEW_PIECE: Setting = { program: EMPTY_PROGRAM, place: 'end' };

/**
 * Reads text such as `q=126 Verse: (7/8 11/8)x4 rit. >88 4/4x8`, in four stages: tokens, bars with
 * their markings, repeats, and sections. Blank text is a passage of no bars.
 */
export function readPassage(text: string, setting: Setting = NEW_PIECE): Result<Passage> {
  if (text.length > LONGEST_PASSAGE) {
    return failure(`A passage holds up to ${counted(LONGEST_PASSAGE, 'character')}.`);
  }
  try {
    const room = MAX_STEPS - setting.program.stepCount;
    const items = formOf(entriesOf(text, room));
    return success(passageOf(items, { ...setting, ...surroundings(setting) }, room));
  } catch (error) {
    if (error instanceof Mistake) return failure(error.describedIn(text));
    throw error;
  }
}

/** The sections of a passage, with ids that a sequence can keep. */
export function buildPassage({ sections }: Passage, mint: Mint): Section[] {
  return sections.map((section) => ({
    ...section,
    id: mint.id(),
    steps: section.steps.map((step) => ({ ...step, id: mint.id() })),
  }));
}

/**
 * Writing a repeat out can take its opening tempo, which is known only once it is compiled. So each
 * round hands on what it heard, and the next writes out the repeats one level further in.
 */
function passageOf(
  items: readonly Item[],
  setting: Setting,
  room: number,
  earlier?: Hearing,
): Passage {
  const { program: piece, place, defaultBpm = DEFAULT_BPM } = setting;
  let ids = 0;
  const mint: Mint = { id: () => `typed ${++ids}`, timestamp: () => '' };
  const findPattern: FindPattern = (id) => piece.patterns.get(id);

  const stated = (bar: TypedBar): TempoMark | undefined => statedTempo(earlier?.(bar));
  const { sections, firstSteps, complete } = layOut(items, { mint, room, stated });
  const before = { ...newSequence(mint), ...piece.written };
  const after = withInserted(before, sections, place, { findPattern, mint, defaultBpm });
  const program = sequenceProgram(after, findPattern);
  const heard: Hearing = (bar) => stepById(program, firstSteps.get(bar) ?? '');
  if (!complete) return passageOf(items, setting, room, heard);

  const bars = items.flatMap(barsIn);
  const contradicted = bars.filter((bar) => missesItsFigure(bar, heard(bar)));
  for (const bar of contradicted) delete bar.tempo?.relation;
  if (contradicted.length > 0) return passageOf(items, setting, room);

  checkRelativeTempos(bars, heard);
  return { sections, program, barCount: program.barCount - piece.barCount };
}

/** In "q.=q (q=80)", the figure is the modulation's result, rounded. If it is not, the figure holds. */
function missesItsFigure({ tempo }: TypedBar, step: ProgramStep | undefined): boolean {
  if (!tempo?.relation || !step) return false;
  const { bpm, stretch } = openingTempo(step);
  const roundings = times(BPM_DECIMALS + 1, (decimals) => roundTo(bpm, decimals));
  return stretch.clampedFrom !== undefined || !roundings.includes(Number(tempo.value.start));
}

function statedTempo(step: ProgramStep | undefined): TempoMark | undefined {
  if (!step) return undefined;
  const { bpm, stretch } = openingTempo(step);
  return { at: STEP_START, start: bpm, pulse: stretch.pulse, ramp: stretch.mark?.ramp };
}

/** A ramp can set out from the default tempo, but nothing can return to it or modulate from it. */
function checkRelativeTempos(bars: readonly TypedBar[], heard: Hearing): void {
  const [opening] = bars;
  const firstMarked = bars.find(({ tempo }) => tempo);
  for (const bar of bars) {
    const step = heard(bar);
    if (!step || !bar.tempo || hasFigure(bar.tempo.value)) continue;
    const { source, value } = bar.tempo;
    if (value.start && bar === firstMarked && opening && heard(opening)?.reached === undefined) {
      throw new Mistake(source, 'has no tempo before it; begin with one, as in q=120 4/4');
    }
    const { clampedFrom } = openingTempo(step).stretch;
    if (clampedFrom) {
      const problem = `comes to ${bpmText(clampedFrom)}, outside ${BPM.min} to ${BPM.max}`;
      throw new Mistake(
        source,
        `${problem}; write the new tempo in another note, as in h=120 or e=60`,
      );
    }
  }
}
