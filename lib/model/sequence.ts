import { z } from 'zod';

import { sum } from '@/lib/numbers';

import { curveSchema } from './curve';
import { BPM, MAX_STEPS, REPEATS } from './limits';
import { tidyName } from './name';
import { idSchema, newRecord, numberWithin, recordSchema, type Mint } from './record';

const stepTempoSchema = curveSchema.extend({
  /** Absent: the span starts where the step otherwise would. */
  startBpm: numberWithin(BPM).optional(),
  /** Absent: the span is flat. */
  endBpm: numberWithin(BPM).optional(),
  /** Counts stored steps: this one, and each part of a long bar. */
  spanSteps: z.number().int().min(1),
});

const stepSchema = z.object({
  id: idSchema,
  patternId: idSchema,
  repeats: numberWithin(REPEATS).int(),
  /** A later part of a bar too long for one grid. */
  continues: z.boolean().optional(),
  tempo: stepTempoSchema.optional(),
});

export const sequenceSchema = recordSchema.extend({
  loop: z.boolean(),
  carryTempo: z.boolean(),
  steps: z
    .array(stepSchema)
    .max(MAX_STEPS)
    .refine(
      (steps) => new Set(steps.map((step) => step.id)).size === steps.length,
      'Each step needs an id of its own',
    ),
});

export type StepTempo = z.infer<typeof stepTempoSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Sequence = z.infer<typeof sequenceSchema>;

/**
 * A step with the parts that continue it. To the musician this is one step of one bar: it moves,
 * repeats and counts as a whole, under the id, repeats and tempo of its head.
 */
export type WholeStep = readonly [head: Step, ...parts: Step[]];

export function newSequence(mint: Mint): Sequence {
  return { ...newRecord(mint, ''), loop: true, carryTempo: false, steps: [] };
}

export function newStep(mint: Mint, patternId: string): Step {
  return { id: mint.id(), patternId, repeats: 1 };
}

export function wholeSteps(steps: readonly Step[]): WholeStep[] {
  const wholes: [Step, ...Step[]][] = [];
  for (const step of steps) {
    const open = step.continues ? wholes.at(-1) : undefined;
    if (open) open.push(step);
    else wholes.push([step]);
  }
  return wholes;
}

export function barCount(steps: readonly Step[]): number {
  return sum(wholeSteps(steps).map(([head]) => head.repeats));
}

export function sequenceName(sequence: Sequence): string {
  return tidyName(sequence.name, 'Untitled sequence');
}
