import { withInserted, type Place } from '@/lib/editing/insert';
import { BPM, DEFAULT_BPM, MAX_STEPS } from '@/lib/model/limits';
import type { FindPattern } from '@/lib/model/pattern';
import type { Mint } from '@/lib/model/record';
import { newSequence, type Section } from '@/lib/model/sequence';
import { modulationRatio, STEP_START, type TempoMark } from '@/lib/model/tempo';
import { failure, success, type Result } from '@/lib/result';
import { bpmText, counted } from '@/lib/text/labels';
import { EMPTY_PROGRAM, sequenceProgram, stepById, type Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import { openingTempo } from '@/lib/timing/tempo';

import { barsIn, formOf, type Item } from './form';
import { Mistake } from './mistake';
import { entriesOf, type TypedBar } from './rows';
import { layOut } from './sections';

export interface Passage {
  /** Their ids hold only within the passage. `buildPassage` gives them lasting ones. */
  readonly sections: readonly Section[];
  /** The whole piece, with the passage in its place. */
  readonly program: Program;
  /** As a score counts them: the repeats of a bar, but not the passes of a section. */
  readonly barCount: number;
}

/** Where in which piece a passage is to go. */
export interface Destination {
  readonly program: Program;
  readonly place: Place;
  /** For a new piece whose first bar states no tempo. */
  readonly defaultBpm?: number;
}

/** How a bar first plays, once the passage is in its piece. */
type Hearing = (bar: TypedBar) => ProgramStep | undefined;

const LONGEST_PASSAGE = 100 * MAX_STEPS;
const NEW_PIECE: Destination = { program: EMPTY_PROGRAM, place: 'end' };

/**
 * Reads text such as `q=126 Verse: (7/8 11/8)x4 rit. >88 4/4x8`, in four stages: tokens, bars with
 * their markings, repeats, and sections. Blank text is a passage of no bars.
 */
export function readPassage(text: string, destination: Destination = NEW_PIECE): Result<Passage> {
  if (text.length > LONGEST_PASSAGE) {
    return failure(`A passage holds up to ${counted(LONGEST_PASSAGE, 'character')}.`);
  }
  try {
    const entries = entriesOf(text, roomIn(destination.program));
    return success(passageOf(formOf(entries), destination));
  } catch (error) {
    if (error instanceof Mistake) return failure(error.describedIn(text));
    throw error;
  }
}

/**
 * Writing a repeat out can take its opening tempo, which only the compiled piece knows. So each
 * round hands on what it heard, and the next writes out the repeats one level further in.
 */
function passageOf(items: readonly Item[], destination: Destination, earlier?: Hearing): Passage {
  const { program: piece, place, defaultBpm = DEFAULT_BPM } = destination;
  let ids = 0;
  const mint: Mint = { id: () => `typed ${++ids}`, timestamp: () => '' };
  const findPattern: FindPattern = (id) => piece.patterns.get(id);

  const { sections, firstSteps, complete } = layOut(items, {
    mint,
    room: roomIn(piece),
    stated: (bar) => statedTempo(earlier?.(bar)),
  });
  const before = { ...newSequence(mint), ...piece.written };
  const after = withInserted(before, sections, place, { findPattern, mint, defaultBpm });
  const program = sequenceProgram(after, findPattern);
  const heard: Hearing = (bar) => stepById(program, firstSteps.get(bar) ?? '');
  if (!complete) return passageOf(items, destination, heard);

  checkRelativeTempos(items.flatMap(barsIn), heard);
  return { sections, program, barCount: program.barCount - piece.barCount };
}

function roomIn({ stepCount }: Program): number {
  return MAX_STEPS - stepCount;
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
    const start = bar.tempo?.value.start;
    if (!bar.tempo || start === undefined || typeof start === 'number') continue;
    const { source } = bar.tempo;
    if (bar === firstMarked && opening && heard(opening)?.reached === undefined) {
      throw new Mistake(source, 'has no tempo before it; begin with one, as in q=120 4/4');
    }
    if (typeof start === 'string') continue;
    const step = heard(bar);
    if (step?.reached && openingTempo(step).stretch.clamped) {
      const result = bpmText(step.reached * modulationRatio(start));
      const advice = 'write the new tempo in another note, as in h=120 or e=60';
      throw new Mistake(source, `comes to ${result}, outside ${BPM.min} to ${BPM.max}; ${advice}`);
    }
  }
}
