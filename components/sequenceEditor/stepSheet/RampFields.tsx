import type { ReactNode } from 'react';

import { BpmRow } from '@/components/tempo/BpmRow';
import { CurveFields, type Milestone } from '@/components/tempo/CurveFields';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { barsOf } from '@/lib/editing/points';
import { numberOfBar } from '@/lib/timing/barNumbers';
import type { Program } from '@/lib/timing/program';
import { tempoOn, type Stretch } from '@/lib/timing/tempo';

import { changedMark, withRampSwitched, type MarkProps } from './markChanges';

const MOST_MILESTONES = 10;

/** Whether a mark is steady or gradual. `children` stand between its end and its curve. */
export function RampFields(props: MarkProps & { readonly children: ReactNode }): ReactNode {
  const { program, mark, now, onMark, children } = props;
  const { ramp } = mark;
  return (
    <>
      <SwitchRow
        label="Tempo change across bars"
        hint="Gradual, as in rit. or accel."
        value={ramp !== undefined}
        onChange={(on) => onMark(withRampSwitched(mark, on, now))}
      />
      {ramp && (
        <BpmRow
          label="End BPM"
          value={ramp.toBpm}
          onChange={(toBpm) => onMark(changedMark(mark, { ramp: { ...ramp, toBpm } }))}
        />
      )}
      {children}
      {ramp && (
        <CurveFields
          ramp={now.stretch.ramp}
          milestones={milestonesOf(program, now.stretch)}
          onCurve={(curve) => onMark(changedMark(mark, { ramp: { ...ramp, ...curve } }))}
        />
      )}
    </>
  );
}

/** Every bar of a short ramp, and evenly spaced ones of a long ramp. */
function milestonesOf(program: Program, stretch: Stretch): Milestone[] {
  const milestones = program.steps.items
    .filter(({ spans }) => spans.some((span) => span.stretch === stretch))
    .flatMap((step) =>
      barsOf(step).flatMap((bar) => {
        const [tempo, number] = [tempoOn(step, bar.repeat, 0), numberOfBar(program, bar)];
        const isShown = tempo.stretch === stretch && number !== undefined;
        return isShown ? { label: `Bar ${number}`, progress: tempo.progress } : [];
      }),
    );
  const stride = Math.ceil(milestones.length / MOST_MILESTONES);
  return milestones.filter((_, index) => index % stride === 0);
}
