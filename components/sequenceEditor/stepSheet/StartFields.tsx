import { useState, type ReactNode } from 'react';

import { useServices } from '@/components/hooks/services';
import { BpmRow } from '@/components/tempo/BpmRow';
import { ModulationFields } from '@/components/tempo/ModulationFields';
import { Choice } from '@/components/ui/Choice';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { programToEdit } from '@/lib/editing/context';
import { withMark } from '@/lib/editing/marks';
import { stretchAt, stretchBefore } from '@/lib/editing/points';
import { BPM } from '@/lib/model/limits';
import { PULSES, type Pulse } from '@/lib/model/pulse';
import type { TempoMark } from '@/lib/model/tempo';
import { pulseSymbol } from '@/lib/text/symbols';
import type { Program } from '@/lib/timing/program';

import {
  changedMark,
  START_KINDS,
  START_NAMES,
  startKindOf,
  withPulse,
  withStartBpm,
  withStartKind,
  type MarkProps,
} from './markChanges';

const ADVICE = 'Choose notes closer in length, or count a';
const TOO_FAST = `That comes to more than ${BPM.max} BPM. ${ADVICE} longer note.`;
const TOO_SLOW = `That comes to less than ${BPM.min} BPM. ${ADVICE} shorter note.`;

const RETURNS = {
  aTempo: 'Returns to the tempo before the last gradual change.',
  tempoPrimo: 'Returns to the opening tempo.',
};

/** A mark whose tempo is out of range. It stays on screen, since changing a note may mend it. */
interface Refusal {
  readonly program: Program;
  readonly mark: TempoMark;
  readonly problem: string;
}

/** The tempo at which a mark starts, and the note that it counts. */
export function StartFields(props: MarkProps): ReactNode {
  const { sequence, program, point, now, onMark } = props;
  const { drafts } = useServices();
  const [lastRefusal, setRefusal] = useState<Refusal>();
  const refusal = lastRefusal?.program === program ? lastRefusal : undefined;
  const mark = refusal?.mark ?? props.mark;
  const { start, pulse = now.stretch.pulse } = mark;

  function offer(wanted: TempoMark): void {
    const context = { findPattern: drafts.pattern.find };
    const trial = programToEdit(withMark(sequence, point.stepId, wanted, context), context);
    const result = stretchAt(trial, point)?.clampedFrom;
    const problem = result && (result > BPM.max ? TOO_FAST : TOO_SLOW);
    setRefusal(problem ? { program, mark: wanted, problem } : undefined);
    if (!problem) onMark(wanted);
  }

  return (
    <>
      {stretchBefore(program, point) && (
        <Choice
          label="Starts at"
          options={START_KINDS}
          value={startKindOf(mark)}
          textOf={(kind) => START_NAMES[kind]}
          onChange={(kind) => kind !== startKindOf(mark) && offer(withStartKind(mark, kind, now))}
        />
      )}
      {(start === undefined || typeof start === 'number') && (
        <BpmRow
          label={mark.ramp ? 'Start BPM' : 'BPM'}
          hint={start === undefined ? 'The tempo reached' : undefined}
          value={now.bpm}
          onChange={(bpm) => onMark(withStartBpm(props.mark, bpm, now))}
        />
      )}
      {typeof start === 'object' && (
        <ModulationFields
          value={start}
          onChange={(modulation) => offer(changedMark(mark, { start: modulation }))}
        />
      )}
      {refusal && (
        <Text role="alert" variant="caption" tone="danger">
          {refusal.problem}
        </Text>
      )}
      {typeof start === 'string' ? (
        <Text variant="caption">{RETURNS[start]}</Text>
      ) : (
        <PulseField value={pulse} onChange={(note) => offer(withPulse(mark, note, now))} />
      )}
    </>
  );
}

interface PulseProps {
  readonly value: Pulse | 'own';
  readonly onChange: (pulse: Pulse | 'own') => void;
}

/** One row, which opens to show the notes. */
function PulseField({ value, onChange }: PulseProps): ReactNode {
  const [open, setOpen] = useState(false);
  const textOf = (pulse: Pulse | 'own'): string => (pulse === 'own' ? 'Beat' : pulseSymbol(pulse));
  return (
    <>
      <LinkRow
        label="Note that BPM counts"
        value={textOf(value)}
        icon={open ? 'chevron-down' : 'chevron-forward'}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Choice
          label="Pulse"
          large
          options={[...new Set([...PULSES, value, 'own' as const])]}
          value={value}
          textOf={textOf}
          onChange={onChange}
        />
      )}
    </>
  );
}
