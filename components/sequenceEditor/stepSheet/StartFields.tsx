import { useState, type ReactNode } from 'react';

import { useServices } from '@/components/hooks/services';
import { ModulationFields } from '@/components/tempo/ModulationFields';
import { Choice } from '@/components/ui/Choice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { programToEdit } from '@/lib/editing/context';
import { withMark } from '@/lib/editing/marks';
import { stretchAt, stretchBefore } from '@/lib/editing/points';
import { BPM } from '@/lib/model/limits';
import { PULSES } from '@/lib/model/pulse';
import type { TempoMark } from '@/lib/model/tempo';
import { pulseSymbol, tempoLabel } from '@/lib/text/labels';
import type { Program } from '@/lib/timing/program';

import {
  changed,
  START_KINDS,
  START_NAMES,
  startKindOf,
  withStartKind,
  type MarkProps,
} from './markChanges';

const ADVICE = 'Choose notes closer in length, or count a';
const TOO_FAST = `That comes to more than ${BPM.max} BPM. ${ADVICE} longer note.`;
const TOO_SLOW = `That comes to less than ${BPM.min} BPM. ${ADVICE} shorter note.`;

/** A choice that is shown but not made, so that the next one can go on from it. */
interface Refusal {
  readonly program: Program;
  readonly mark: TempoMark;
  readonly problem: string;
}

/** How a mark relates to the tempo before it, and which note it counts. */
export function StartFields({
  sequence,
  program,
  point,
  now,
  onMark,
  ...props
}: MarkProps): ReactNode {
  const { drafts } = useServices();
  const [lastRefusal, setRefusal] = useState<Refusal>();
  const refusal = lastRefusal?.program === program ? lastRefusal : undefined;
  const mark = refusal?.mark ?? props.mark;
  const { start, pulse = now.stretch.pulse } = mark;

  function offer(wanted: TempoMark): void {
    const context = { findPattern: drafts.pattern.find };
    const trial = programToEdit(withMark(sequence, point.stepId, wanted, context), context);
    const { clampedFrom: clamped, ramp } = stretchAt(trial, point) ?? now.stretch;
    const problem = ramp.from === BPM.max ? TOO_FAST : TOO_SLOW;
    setRefusal(clamped ? { program, mark: wanted, problem } : undefined);
    if (!clamped) onMark(wanted);
  }

  return (
    <>
      {stretchBefore(program, point) && (
        <>
          <SectionTitle>Starts at</SectionTitle>
          <Choice
            label="Starts at"
            options={START_KINDS}
            value={startKindOf(mark)}
            textOf={(kind) => START_NAMES[kind]}
            onChange={(kind) => offer(withStartKind(mark, kind, now))}
          />
        </>
      )}
      {typeof start === 'object' && (
        <ModulationFields
          value={start}
          result={refusal ? 'Out of range' : tempoLabel(now.bpm, now.bpm, now.pulse)}
          onChange={(modulation) => offer(changed(mark, { start: modulation }))}
        />
      )}
      {refusal && (
        <Text role="alert" variant="caption" tone="danger">
          {refusal.problem}
        </Text>
      )}
      {typeof start !== 'string' && (
        <>
          <SectionTitle>The note that BPM counts</SectionTitle>
          <Choice
            label="Pulse"
            large
            options={[...new Set([...PULSES, pulse, 'own' as const])]}
            value={pulse}
            textOf={(one) => (one === 'own' ? 'Beat' : pulseSymbol(one))}
            onChange={(counted) => offer(changed(mark, { pulse: counted }))}
          />
        </>
      )}
    </>
  );
}
