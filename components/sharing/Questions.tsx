import type { ReactNode } from 'react';

import { CountInRow } from '@/components/tempo/CountInRow';
import { StepperRow } from '@/components/ui/StepperRow';
import { HOLD, HOLD_STEP, PASSES } from '@/lib/model/limits';
import type { Limits } from '@/lib/numbers';
import type { Answers } from '@/lib/sharing/take';
import { sectionTitle } from '@/lib/text/listLabels';
import {
  hasHoldForGo,
  isLonePattern,
  type Program,
  type ProgramSection,
} from '@/lib/timing/program';

const BARS: Limits = { min: 1, max: 9999 };

interface Props {
  readonly program: Program;
  readonly answers: Answers;
  readonly onChange: (change: Partial<Answers>) => void;
}

/** Asks only what this music leaves open. */
export function Questions({ program, answers, onChange }: Props): ReactNode {
  return (
    <>
      <CountInRow
        value={answers.countInBars}
        onChange={(countInBars) => onChange({ countInBars })}
      />
      {isLonePattern(program) && (
        <StepperRow
          label="Times to play"
          value={answers.bars}
          limits={BARS}
          onChange={(bars) => onChange({ bars })}
        />
      )}
      {program.sections.items.map(
        (section, index) =>
          waitsForCue(section) && (
            <StepperRow
              key={section.id}
              label={`Times to play ${sectionTitle(section, index + 1)}`}
              value={answers.passes[section.id] ?? section.lastPass}
              limits={PASSES}
              onChange={(count) => onChange({ passes: { ...answers.passes, [section.id]: count } })}
            />
          ),
      )}
      {hasHoldForGo(program) && (
        <StepperRow
          label="Fermata"
          hint="Where it waits for Go"
          value={answers.hold}
          limits={HOLD}
          step={HOLD_STEP}
          decimals={1}
          format={(factor) => `×${factor}`}
          onChange={(hold) => onChange({ hold })}
        />
      )}
    </>
  );
}

export function questionCount(program: Program): number {
  const sections = program.sections.items.filter(waitsForCue).length;
  return 1 + Number(isLonePattern(program)) + sections + Number(hasHoldForGo(program));
}

function waitsForCue({ plays, steps }: ProgramSection): boolean {
  return plays === 'cue' && steps.items.length > 0;
}
