import { cached } from '@/lib/cached';
import { isNonEmpty, mapEach } from '@/lib/lists';
import type { Grid } from '@/lib/model/grid';
import { withoutDownbeat } from '@/lib/model/gridEdits';
import type { FindPattern, Pattern } from '@/lib/model/pattern';
import { lastPassOf, linkedPatternIds, type Section, type Sequence } from '@/lib/model/sequence';
import { beatsIn, gridsOf, type Step } from '@/lib/model/step';

import { indexed, itemOf, mapItems, type List } from './order';
import { haveSameBar, haveSameTempo, isSameMusic, type ProgramStep } from './programStep';
import { isSteady, pulsesTo, type Bars } from './tempo';
import { arePatterns, tempoMapOf } from './tempoMap';

/** All of a sequence that can be heard. */
export type Piece = Pick<Sequence, 'sections' | 'loop' | 'carryTempo'>;

export interface ProgramSection extends Omit<Section, 'steps'> {
  readonly steps: List<ProgramStep>;
  readonly lastPass: number;
}

/** Music ready to play. Repeats and passes are never unrolled, so they do not add to its size. */
export interface Program {
  readonly written: Piece;
  readonly patterns: ReadonlyMap<string, Pattern | undefined>;
  readonly sections: List<ProgramSection>;
  /** Each at its first playing in a run from the top. One whose pattern is missing is left out. */
  readonly steps: List<ProgramStep>;
  /** Both counts include the steps that were left out, so numbers match the editor's. */
  readonly stepCount: number;
  readonly barCount: number;
}

/** An edit checks its result by compiling it. Playback and the next edit then need the same. */
let lastCompiled: Program | undefined;

/**
 * `previous` is the program of the same sequence before an edit. It comes back as it is if nothing
 * that is heard or listed has changed.
 */
export function sequenceProgram(
  piece: Piece,
  findPattern: FindPattern,
  previous?: Program,
): Program {
  if (previous && isProgramOf(piece, findPattern, previous)) return previous;
  if (!lastCompiled || !isProgramOf(piece, findPattern, lastCompiled)) {
    lastCompiled = compile(piece, findPattern);
  }
  return previous ? withRevisions(lastCompiled, previous) : lastCompiled;
}

function compile({ sections, loop, carryTempo }: Piece, findPattern: FindPattern): Program {
  const barOf = (step: Step): Bars['grids'] | undefined => heardGrids(step, findPattern);
  const tempos = tempoMapOf(sections, barOf, carryTempo);
  const steps: ProgramStep[] = [];
  let [stepCount, barCount, nextBar] = [0, 0, 1];

  function addStep(written: Step, sectionId: string): void {
    const { id, repeats, pickup, barNumber: firstBar = nextBar } = written;
    stepCount += 1;
    barCount += repeats;
    nextBar = pickup ? firstBar : firstBar + repeats;
    const [grids, tempo] = [barOf(written), tempos.get(written)];
    if (!grids || !tempo || !isNonEmpty(tempo.spans)) return;
    steps.push({
      id,
      written,
      sectionId,
      number: stepCount,
      firstBar,
      grids,
      beats: beatsIn(grids),
      repeats,
      spans: tempo.spans,
      reached: tempo.reached,
      pulsesBeforePass: tempo.pulsesBeforePass,
      atPatternTempo: written.tempo === 'pattern' && arePatterns(grids),
      carryTempo,
      revision: 0,
    });
  }

  const compiled = sections.map((section) => {
    const first = steps.length;
    section.steps.forEach((step) => addStep(step, section.id));
    return { ...section, steps: indexed(steps.slice(first)), lastPass: lastPassOf(section) };
  });
  return {
    written: { sections, loop, carryTempo },
    patterns: new Map([...linkedPatternIds(sections)].map((id) => [id, findPattern(id)])),
    sections: indexed(compiled),
    steps: indexed(steps),
    stepCount,
    barCount,
  };
}

export const EMPTY_PROGRAM: Program = sequenceProgram(
  { sections: [], loop: false, carryTempo: false },
  () => undefined,
);

/** A lone pattern is a sequence of one endless step. A new name leaves `previous` as it is. */
export function patternProgram(pattern: Pattern, previous?: Program): Program {
  const { id } = pattern;
  if (previous && isSameMusic(previous.patterns.get(id), pattern)) return previous;
  const step: Step = { id, bar: [{ patternId: id }], repeats: Infinity, tempo: 'pattern' };
  const piece = { sections: [{ id, plays: 1, steps: [step] }], loop: true, carryTempo: false };
  return sequenceProgram(previous?.written ?? piece, () => pattern, previous);
}

export function isLonePattern(program: Program): boolean {
  return program.barCount === Infinity;
}

export function stepById({ steps }: Program, id: string): ProgramStep | undefined {
  return itemOf(steps, id);
}

export const hasTempoCurve = cached(({ steps }: Program): boolean =>
  steps.items.some(({ spans }) => spans.some(({ stretch }) => !isSteady(stretch))),
);

/** Whether anything in the piece waits for Go. */
export const hasCue = cached(
  (program: Program): boolean =>
    program.sections.items.some(({ plays }) => plays === 'cue') || hasHoldForGo(program),
);

export const hasHoldForGo = cached(({ steps }: Program): boolean =>
  steps.items.some(({ grids }) =>
    grids.some(({ beats }) => beats.some(({ hold }) => hold === 'cue')),
  ),
);

/** In whole notes. */
export function barLength(bars: Bars): number {
  return pulsesTo(bars.beats, bars, '1/1');
}

function heardGrids(step: Step, findPattern: FindPattern): Bars['grids'] | undefined {
  const grids = gridsOf(step, findPattern);
  if (!grids || !step.pickup) return grids;
  return mapEach(grids, (grid, part) => (part === 0 ? asPickup(grid) : grid));
}

const asPickup = cached(withoutDownbeat<Grid | Pattern>);

/** Whether `program` is that of this piece, down to the names of its patterns. */
function isProgramOf(piece: Piece, findPattern: FindPattern, program: Program): boolean {
  const hasName = ([id, pattern]: [string, Pattern | undefined]): boolean =>
    pattern?.name === findPattern(id)?.name;
  return playsPiece(program, piece, findPattern) && [...program.patterns].every(hasName);
}

/** Whether two programs differ only in the names of their patterns, if at all. */
export function soundAlike(one: Program, other: Program): boolean {
  return one === other || playsPiece(one, other.written, (id) => other.patterns.get(id));
}

function playsPiece(
  { written, patterns }: Program,
  piece: Piece,
  findPattern: FindPattern,
): boolean {
  return (
    piece.sections === written.sections &&
    piece.loop === written.loop &&
    piece.carryTempo === written.carryTempo &&
    [...patterns].every(([id, pattern]) => isSameMusic(pattern, findPattern(id)))
  );
}

/** Where the form stayed as it was, a step's tempo can differ only because it was edited. */
function withRevisions(program: Program, previous: Program): Program {
  const sameForm = hasSameForm(program, previous);
  const steps = mapItems(program.steps, (step) => {
    const before = stepById(previous, step.id) ?? step;
    const edited = !haveSameBar(step, before) || (sameForm && !haveSameTempo(step, before));
    const revision = before.revision + Number(edited);
    return revision === step.revision ? step : { ...step, revision };
  });
  const sections = mapItems(program.sections, (section) => ({
    ...section,
    steps: mapItems(section.steps, (step) => itemOf(steps, step.id) ?? step),
  }));
  return { ...program, steps, sections };
}

/** The same steps in the same order, each as long and played as often. */
function hasSameForm(one: Program, other: Program): boolean {
  return (
    one.stepCount === other.stepCount &&
    one.sections.items.every(({ plays }, at) => plays === other.sections.items[at]?.plays) &&
    one.steps.items.every((step, at) => {
      const twin = other.steps.items[at];
      return (
        step.id === twin?.id &&
        step.sectionId === twin.sectionId &&
        step.repeats === twin.repeats &&
        step.written.onPasses === twin.written.onPasses &&
        barLength(step) === barLength(twin)
      );
    })
  );
}
