import type { ReactNode } from 'react';

import { BpmRow } from '@/components/tempo/BpmRow';
import { RampFields, type Milestone } from '@/components/tempo/RampFields';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { times } from '@/lib/lists';
import { BPM_DECIMALS } from '@/lib/model/limits';
import { firstRampEnd } from '@/lib/model/gridEdits';
import { barCount, type StepTempo, type WholeStep } from '@/lib/model/sequence';
import { withTempoChanged } from '@/lib/model/sequenceEdits';
import { roundTo } from '@/lib/numbers';
import { counted } from '@/lib/text/labels';
import { barNumbered } from '@/lib/timing/barNumbers';
import { stepById, type Program } from '@/lib/timing/program';
import { stepsCovered } from '@/lib/timing/spans';
import { gridsOf, openingTempo, type PlayableStep } from '@/lib/timing/stepTempo';

import type { Listing } from './listing';

const MOST_MILESTONES = 10;

interface Props extends Listing {
  readonly step: PlayableStep;
}

export function StepTempoFields({ steps, program, edits, step }: Props): ReactNode {
  const index = step.number - 1;
  const tempo = steps[index]?.[0].tempo;
  const start = openingTempo(step);
  const reachable = stepsCovered(steps, index, Infinity);
  const covered = stepsCovered(steps, index, tempo?.spanSteps ?? 1);
  const bars = barCount(covered.flat());
  const { pulse } = step.parts[0];

  function change(fields: Partial<StepTempo>): void {
    const inherited = inheritedTempo(step, reachable, program);
    edits.edit((sequence) => withTempoChanged(sequence, step.id, { ...inherited, ...fields }));
  }

  const reach = (
    <>
      <SwitchRow
        label="Fixed start"
        hint="Overrides the pattern's tempo and a carried one"
        value={tempo?.startBpm !== undefined}
        onChange={(on) => change({ startBpm: on ? start : undefined })}
      />
      {tempo && (
        <StepperRow
          label="Steps covered"
          hint={counted(bars, 'bar')}
          value={covered.length}
          limits={{ min: 1, max: reachable.length }}
          onChange={(count) => change({ spanSteps: reachable.slice(0, count).flat().length })}
        />
      )}
    </>
  );

  return (
    <>
      <SwitchRow
        label="Tempo change across bars"
        value={tempo?.endBpm !== undefined}
        onChange={(on) => change({ endBpm: on ? firstRampEnd(start) : undefined })}
      />
      {tempo?.endBpm === undefined ? (
        <>
          <BpmRow
            label="Start BPM"
            pulse={pulse}
            value={start}
            onChange={(startBpm) => change({ startBpm })}
          />
          {reach}
        </>
      ) : (
        <RampFields
          ramp={gridsOf(step, 0)[0].ramp}
          pulse={pulse}
          milestones={milestonesOf(program, step.firstBar, bars)}
          onStart={(startBpm) => change({ startBpm })}
          onEnd={(endBpm) => change({ endBpm })}
          onCurve={change}
        >
          {reach}
        </RampFields>
      )}
    </>
  );
}

/**
 * A new tempo cuts short the span that it stands in. Like a mark in a score, it takes over the
 * tempo and the rest of that span, or those steps would jump to their patterns' own tempos.
 */
function inheritedTempo(
  step: PlayableStep,
  reachable: readonly WholeStep[],
  program: Program,
): Partial<StepTempo> {
  const ownerId = step.span?.ownerId ?? step.id;
  if (ownerId === step.id) return {};
  const rest = reachable.filter(([{ id }]) => stepById(program, id)?.span?.ownerId === ownerId);
  return { startBpm: roundTo(openingTempo(step), BPM_DECIMALS), spanSteps: rest.flat().length };
}

/** Every bar of a short span, and evenly spaced ones of a long span. */
function milestonesOf(program: Program, firstBar: number, bars: number): Milestone[] {
  const stride = Math.ceil(bars / MOST_MILESTONES);
  return times(Math.ceil(bars / stride), (index) => firstBar + index * stride).flatMap((number) => {
    const bar = barNumbered(program, number);
    const step = bar && stepById(program, bar.stepId);
    if (!step || step.firstBar + bar.repeat !== number) return [];
    return { label: `Bar ${number}`, progress: gridsOf(step, bar.repeat)[0].from };
  });
}
