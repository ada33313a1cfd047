import { useState, type ReactNode } from 'react';

import { useServices } from '@/components/hooks/services';
import { BpmRow } from '@/components/tempo/BpmRow';
import { ModulationFields } from '@/components/tempo/ModulationFields';
import { CurveFields, type Milestone } from '@/components/tempo/CurveFields';
import { Choice } from '@/components/ui/Choice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { programToEdit } from '@/lib/editing/context';
import { withMark } from '@/lib/editing/marks';
import { barsOf, markAt, stretchAt, stretchBefore, type Point } from '@/lib/editing/points';
import { BPM } from '@/lib/model/limits';
import { PULSES } from '@/lib/model/pulse';
import type { Sequence } from '@/lib/model/sequence';
import type { TempoMark } from '@/lib/model/tempo';
import { pulseSymbol } from '@/lib/text/labels';
import { numberOfBar } from '@/lib/timing/barNumbers';
import type { Program } from '@/lib/timing/program';
import type { ProgramStep } from '@/lib/timing/programStep';
import { isPattern, tempoOn, type Stretch, type Tempo } from '@/lib/timing/tempo';

import type { SequenceEdits } from '../useSequenceEdits';
import {
  changed,
  START_NAMES,
  startKindOf,
  withRampSwitched,
  withStartKind,
  type StartKind,
} from './markChanges';

const MOST_MILESTONES = 10;

export interface MarkProps {
  readonly sequence: Sequence;
  readonly program: Program;
  /** The step that `point` lies in. */
  readonly step: ProgramStep;
  readonly point: Point;
  readonly edits: SequenceEdits;
}

/** A choice that was not made, because its tempo would leave the limits. */
interface Refusal {
  readonly program: Program;
  readonly mark: TempoMark;
  readonly tooFast: boolean;
}

/** What the mark at a point says. Where none stands yet, the first change writes one. */
export function MarkFields(props: MarkProps & { readonly children: ReactNode }): ReactNode {
  const { sequence, program, step, point, edits, children } = props;
  const { drafts } = useServices();
  const [lastRefusal, setRefusal] = useState<Refusal>();
  const refusal = lastRefusal?.program === program ? lastRefusal : undefined;
  const now = tempoOn(step, point.at.bar, point.at.beat);
  const written = markAt(program, point);
  const mark = refusal?.mark ?? written ?? impliedMark(step, point, now);
  const { start, ramp, pulse = now.stretch.pulse } = mark;
  const note = pulse === 'own' ? undefined : pulse;

  function write(wanted: TempoMark): void {
    setRefusal(undefined);
    edits.edit((draft, context) => withMark(draft, step.id, wanted, context));
  }

  function writeIfInRange(wanted: TempoMark): void {
    const context = { findPattern: drafts.pattern.find };
    const trial = programToEdit(withMark(sequence, step.id, wanted, context), context);
    const result = stretchAt(trial, point);
    if (result?.clamped)
      setRefusal({ program, mark: wanted, tooFast: result.ramp.from === BPM.max });
    else write(wanted);
  }

  const setBpm = (bpm: number): void => write(changed(mark, { start: bpm, pulse }));
  return (
    <>
      {stretchBefore(program, point) && (
        <Choice
          label="Starts at"
          options={Object.keys(START_NAMES) as StartKind[]}
          value={startKindOf(mark)}
          textOf={(kind) => START_NAMES[kind]}
          onChange={(kind) => write(withStartKind(mark, kind, now))}
        />
      )}
      {typeof start === 'object' && (
        <ModulationFields
          value={start}
          onChange={(modulation) => writeIfInRange(changed(mark, { start: modulation }))}
        />
      )}
      {refusal && (
        <Text role="alert" variant="caption" tone="danger">
          {refusal.tooFast
            ? `That comes to more than ${BPM.max} BPM. Choose notes closer in length, or count a longer note.`
            : `That comes to less than ${BPM.min} BPM. Choose notes closer in length, or count a shorter note.`}
        </Text>
      )}
      <BpmRow label="Start BPM" pulse={note} value={now.bpm} onChange={setBpm} />
      <SwitchRow
        label="Tempo change across bars"
        hint="Gradual, as in rit. or accel."
        value={ramp !== undefined}
        onChange={(on) => write(withRampSwitched(mark, on, now))}
      />
      {ramp && (
        <BpmRow
          label="End BPM"
          pulse={note}
          value={ramp.toBpm}
          onChange={(toBpm) => write(changed(mark, { ramp: { ...ramp, toBpm } }))}
        />
      )}
      {children}
      {ramp && (
        <CurveFields
          ramp={now.stretch.ramp}
          milestones={milestonesOf(program, now.stretch)}
          onCurve={(curve) => write(changed(mark, { ramp: { ...ramp, ...curve } }))}
        />
      )}
      {typeof start !== 'string' && (
        <>
          <SectionTitle>The note that BPM counts</SectionTitle>
          <Choice
            label="Pulse"
            options={[...new Set([...PULSES, pulse, 'own' as const])]}
            value={pulse}
            textOf={(one) => (one === 'own' ? 'Each beat' : pulseSymbol(one))}
            onChange={(counted) => writeIfInRange(changed(mark, { pulse: counted }))}
          />
        </>
      )}
    </>
  );
}

/** The mark that would change nothing here. A link states its pattern's tempo, unless that is carried. */
function impliedMark(step: ProgramStep, { at }: Point, now: Tempo): TempoMark {
  if (!step.atPatternTempo) return { at };
  const isCarried = step.carryTempo && step.reached !== undefined;
  const pulse = step.grids.find(isPattern)?.pulse ?? 'own';
  return isCarried ? { at, pulse: 'own' } : { at, start: now.bpm, pulse };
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
