import * as v from 'valibot';

import { isComplete, isNonEmpty, mapEach, type NonEmpty } from '@/lib/lists';

import { shortGridSchema, type Grid } from './grid';
import { BAR_NUMBER, MAX_STEPS, PASSES, REPEATS } from './limits';
import type { FindPattern, Pattern } from './pattern';
import type { Mint } from './record';
import { idSchema, integerWithin, listOf, nameSchema } from './schemas';
import { compareAt, tempoMarkSchema, type TempoMark } from './tempo';

const linkSchema = v.object({ patternId: idSchema });

/** Plays a saved pattern, as it stands. */
export type Link = v.InferOutput<typeof linkSchema>;

/** One grid of a bar. A bar has several if it is too long for one, or mixes units as 3/8+2/4 does. */
export type BarPart = Grid | Link;

const barPartSchema = v.lazy((part) => (v.is(linkSchema, part) ? linkSchema : shortGridSchema));

const marksSchema = v.pipe(
  listOf(tempoMarkSchema),
  v.check(areInOrder, 'Tempo marks must be in order, each at a place of its own'),
);

export const stepSchema = v.object({
  id: idSchema,
  bar: v.pipe(
    listOf<BarPart>(barPartSchema, { max: MAX_STEPS }),
    v.guard(isNonEmpty<BarPart>, 'A bar needs a grid or a pattern'),
  ),
  repeats: integerWithin(REPEATS),
  /** Absent: the tempo in force. With `pattern`, each link plays at its pattern's tempo. */
  tempo: v.optional(v.lazy((tempo) => (Array.isArray(tempo) ? marksSchema : v.literal('pattern')))),
  /** The rehearsal mark. */
  label: v.optional(nameSchema),
  /** Numbering goes on from here. */
  barNumber: v.optional(integerWithin(BAR_NUMBER)),
  /** Has neither a number nor a downbeat. */
  pickup: v.optional(v.boolean()),
  /** An ending: the passes of its section, from 1, on which the step plays. */
  onPasses: v.optional(listOf(integerWithin(PASSES), PASSES)),
});

/** One bar, played once or more. */
export type Step = v.InferOutput<typeof stepSchema> & {
  /** The id of the step that this was a part of, so that playback can follow. It is not stored. */
  readonly splitFrom?: string;
};

function areInOrder(marks: readonly TempoMark[]): boolean {
  return marks.every(({ at }, index) => {
    const next = marks[index + 1];
    return !next || compareAt(at, next.at) < 0;
  });
}

export function newStep(mint: Mint, bar: NonEmpty<BarPart>): Step {
  return { id: mint.id(), bar, repeats: 1 };
}

export function newLinkStep(mint: Mint, patternId: string): Step {
  return { ...newStep(mint, [{ patternId }]), tempo: 'pattern' };
}

export function isLink(part: BarPart): part is Link {
  return 'patternId' in part;
}

export function linkedIds({ bar }: Step): string[] {
  return bar.filter(isLink).map(({ patternId }) => patternId);
}

export function marksOf({ tempo }: Step): readonly TempoMark[] {
  return tempo === 'pattern' ? [] : (tempo ?? []);
}

/** Undefined if a linked pattern is missing. */
export function gridsOf(
  step: Step,
  findPattern: FindPattern,
): NonEmpty<Grid | Pattern> | undefined {
  const grids = mapEach(step.bar, (part) => (isLink(part) ? findPattern(part.patternId) : part));
  return isComplete(grids) ? grids : undefined;
}

export function beatsIn(grids: readonly Grid[]): number {
  return grids.reduce((total, { beats }) => total + beats.length, 0);
}

export function playsOn({ onPasses }: Pick<Step, 'onPasses'>, pass: number): boolean {
  return !onPasses || onPasses.includes(pass);
}

export function firstPassOf({ onPasses }: Pick<Step, 'onPasses'>): number {
  return onPasses ? Math.min(...onPasses) : 1;
}
