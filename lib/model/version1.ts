import * as v from 'valibot';

import { isComplete, mapEach, type NonEmpty } from '@/lib/lists';
import { sum } from '@/lib/numbers';

import { BPM, MAX_STEPS } from './limits';
import { startBpm, type FindPattern } from './pattern';
import { idSchema, integerWithin, listOf, numberWithin } from './schemas';
import { curveSchema, STEP_START, type TempoMark } from './tempo';

// These schemas name only the fields that changed. The rest are checked as those of version 2.

const beatSchema = v.looseObject({ subAccents: v.array(v.unknown()) });

const patternSchema = v.looseObject({
  beats: v.array(beatSchema),
  groups: v.optional(v.array(v.number())),
});

const spanSchema = v.object({
  ...curveSchema.entries,
  startBpm: v.optional(numberWithin(BPM)),
  endBpm: v.optional(numberWithin(BPM)),
  /** The stored steps that this tempo covers, unless one of them states another. */
  spanSteps: integerWithin({ min: 1, max: Infinity }),
});

const stepSchema = v.looseObject({
  patternId: idSchema,
  /** A later part of a long bar, which takes the repeats and tempo of its first. */
  continues: v.optional(v.boolean()),
  tempo: v.optional(spanSchema),
});

const sequenceSchema = v.looseObject({ steps: listOf(stepSchema, { max: MAX_STEPS }) });

type Span = v.InferOutput<typeof spanSchema>;
type Step = v.InferOutput<typeof stepSchema>;
type Bar = NonEmpty<Step>;

const versionSchema = v.object({ version: v.literal(1) });
const tombstoneSchema = v.object({ ...versionSchema.entries, deleted: v.literal(true) });

export function isVersion1(value: unknown): boolean {
  return v.is(versionSchema, value);
}

export function isVersion1Tombstone(value: unknown): boolean {
  return v.is(tombstoneSchema, value);
}

/** Rewrites a pattern of version 1 as version 2 would have stored it. */
export const patternUpgrade: v.GenericSchema = v.pipe(
  patternSchema,
  v.transform(({ groups = [], beats, ...rest }) => ({
    ...rest,
    version: 2,
    groups: sum(groups) === beats.length ? groups : [beats.length],
    beats: beats.map(upgradedBeat),
  })),
);

/** An undivided beat sounded with the accent of its one subdivision, whatever its own was. */
function upgradedBeat(beat: v.InferOutput<typeof beatSchema>): object {
  const kriya = beat.mark;
  if (beat.subAccents.length !== 1) return { ...beat, kriya };
  const accent = beat.accent === 'muted' ? beat.accent : beat.subAccents[0];
  return { ...beat, kriya, accent, subAccents: [accent], firstSetApart: undefined };
}

/** The same for a sequence. `findPattern` is asked only for the tempos that spans borrow. */
export function sequenceUpgrade(findPattern: FindPattern): v.GenericSchema {
  return v.pipe(
    sequenceSchema,
    v.transform(({ steps: stored, ...rest }) => {
      const steps = upgradedSteps(barsOf(stored), rest.carryTempo === true, findPattern);
      return { ...rest, version: 2, sections: [{ id: rest.id, plays: 1, steps }] };
    }),
  );
}

function barsOf(steps: readonly Step[]): Bar[] {
  const bars: [Step, ...Step[]][] = [];
  for (const step of steps) {
    const longBar = step.continues ? bars.at(-1) : undefined;
    if (longBar) longBar.push(step);
    else bars.push([step]);
  }
  return bars;
}

function upgradedSteps(bars: readonly Bar[], carry: boolean, findPattern: FindPattern): object[] {
  /** Undefined for a bar that lacks a pattern, which play skips. */
  function ownStart(bar: Bar): number | undefined {
    const patterns = mapEach(bar, ({ patternId }) => findPattern(patternId));
    return isComplete(patterns) ? startBpm(patterns[0]) : undefined;
  }

  /** A span without a start began at the carried tempo, or else at that of its first bar heard. */
  function borrowedStart(index: number, covered: readonly Bar[]): number | undefined {
    if (carry && bars.findIndex(ownStart) < index) return undefined;
    const firstHeard = covered.find(ownStart);
    return firstHeard && ownStart(firstHeard);
  }

  let endOfSpan = 0;
  return bars.map((bar, index) => {
    const [{ id, repeats, tempo: span }] = bar;
    const step = { id, bar: bar.map(({ patternId }) => ({ patternId })), repeats };
    if (!span) return index < endOfSpan ? step : { ...step, tempo: 'pattern' };
    const covered = barsCovered(bars, index, span);
    endOfSpan = index + covered.length;
    return { ...step, tempo: [markOf(span, span.startBpm ?? borrowedStart(index, covered))] };
  });
}

function barsCovered(bars: readonly Bar[], first: number, { spanSteps }: Span): Bar[] {
  const covered: Bar[] = [];
  for (let steps = 0; steps < spanSteps;) {
    const bar = bars[first + covered.length];
    if (!bar || (steps > 0 && bar[0].tempo)) break;
    covered.push(bar);
    steps += bar.length;
  }
  return covered;
}

/** Under a span, each pattern counted its own note. */
function markOf({ endBpm, curveType, curveTension }: Span, start: number | undefined): TempoMark {
  const ramp = endBpm === undefined ? undefined : { curveType, curveTension, toBpm: endBpm };
  return { at: STEP_START, start, pulse: 'own', ramp };
}
