import type { Place } from '@/lib/editing/insert';
import { plainGrid } from '@/lib/model/grid';
import type { Step } from '@/lib/model/step';
import { LINEAR, STEP_START } from '@/lib/model/tempo';
import { sequenceProgram, type Program } from '@/lib/timing/program';
import { closingTempo, openingTempo, type Stretch } from '@/lib/timing/tempo';

/** Where in which piece a passage is to go. */
export interface PlaceInPiece {
  readonly program: Program;
  readonly place: Place;
}

/**
 * A passage is read at every keystroke, so a few bars stand in for its piece. They have the tempos
 * that it can return to, go on from or join. Where those depend on more, the piece stays whole.
 */
export function surroundings(whole: PlaceInPiece): PlaceInPiece {
  const { program, place } = whole;
  const { items } = program.steps;
  const index = indexOf(whole);
  const [first, above] = [items[0], items[index - 1]];
  const below = place !== 'end' && 'before' in place ? items[index] : undefined;
  const hasGaps = items.length < program.stepCount || !program.written.sections.at(-1)?.steps[0];
  if (!first || !above || above.written.onPasses || hasGaps) return whole;

  const [opening, reached] = [openingTempo(first), closingTempo(above)];
  const joined = below && openingTempo(below);
  const { firstRamp, mark } = reached.stretch;
  const rampGoesOn = mark?.ramp && (place !== 'end' || reached.progress < 1);
  const stretches = [opening.stretch, firstRamp, reached.stretch, joined?.stretch];
  const barsCountOwnNotes = stretches.some((stretch) => stretch?.pulse === 'own');
  if (rampGoesOn || joined?.stretch.mark?.ramp || barsCountOwnNotes) return whole;

  const steps = [
    barAt('opening', opening.bpm, opening.stretch),
    firstRamp && barAt('ramp', firstRamp.ramp.from, firstRamp, reached.bpm),
    barAt('above', reached.bpm, reached.stretch, mark?.ramp?.toBpm),
    joined && barAt('below', joined.bpm, joined.stretch),
  ].filter((step) => step !== undefined);
  const piece = { sections: [{ id: '', plays: 1, steps }], loop: false, carryTempo: false };
  return {
    program: sequenceProgram(piece, () => undefined),
    place: below ? { before: 'below' } : 'end',
  };
}

/** How many steps stand above the place. */
function indexOf({ program: { steps }, place }: PlaceInPiece): number {
  if (place === 'end') return steps.items.length;
  return 'before' in place
    ? (steps.indexById.get(place.before) ?? 0)
    : (steps.indexById.get(place.after) ?? -1) + 1;
}

function barAt(id: string, start: number, { pulse }: Stretch, toBpm?: number): Step {
  const ramp = toBpm ? { ...LINEAR, toBpm } : undefined;
  return {
    id,
    bar: [plainGrid([4], 4)],
    repeats: 1,
    tempo: [{ at: STEP_START, start, pulse, ramp }],
  };
}
