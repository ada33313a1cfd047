import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Choice } from '@/components/ui/Choice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { atPatternTempo, atTempoReached, withoutMark } from '@/lib/editing/marks';
import {
  comparePoints,
  freePointIn,
  markAt,
  markPointOf,
  stretchBefore,
  type Point,
} from '@/lib/editing/points';
import { isEqual } from '@/lib/equality';
import { STEP_START } from '@/lib/model/tempo';
import { patternTempoLabel } from '@/lib/text/labels';
import { stepById } from '@/lib/timing/program';
import { isSteady } from '@/lib/timing/tempo';
import { arePatterns } from '@/lib/timing/tempoMap';

import { pointLabel } from './BarStepper';
import { MarkFields } from './MarkFields';
import { MarkPlace } from './MarkPlace';
import type { PageProps } from './pages';

/**
 * Edits one mark at a time. It opens on the ramp that the step lies in, and otherwise at the step's
 * start, where the first change writes a mark.
 */
export function TempoPage({ sequence, program, step, edits }: PageProps): ReactNode {
  const [chosen, setChosen] = useState<Point>();
  const { id, grids, spans } = step;
  const { stretch } = spans[0];
  const rampPoint = stretch.mark?.ramp && markPointOf(stretch);
  const point = chosen ?? rampPoint ?? { stepId: id, at: STEP_START };
  const owner = stepById(program, point.stepId);
  if (!owner) return null;

  const marked = spans.flatMap((span) => markPointOf(span.stretch) ?? []);
  const points = [...marked.filter((one) => !isEqual(one, point)), point].sort((one, other) =>
    comparePoints(program, one, other),
  );
  const isWritten = markAt(program, point) !== undefined;
  const canRemove = isWritten && (arePatterns(owner.grids) || stretchBefore(program, point));
  const free = isWritten && freePointIn(step);
  // A pattern's own ramp is shaped in its editor.
  const hasFields = !step.atPatternTempo || spans.every((span) => isSteady(span.stretch));
  const place = { sequence, program, step: owner, point, edits };

  function setPatternTempo(on: boolean): void {
    const change = on ? atPatternTempo : atTempoReached;
    edits.edit((draft, context) => change(draft, id, context), `pattern tempo ${id}`);
    setChosen(undefined);
  }

  function remove(): void {
    edits.edit((draft, context) => withoutMark(draft, point, context));
    setChosen(undefined);
  }

  return (
    <>
      {arePatterns(grids) && (
        <SwitchRow
          label="Pattern's own tempo"
          hint={patternTempoLabel(grids[0])}
          value={step.atPatternTempo}
          onChange={setPatternTempo}
        />
      )}
      {points.length > 1 && (
        <Choice
          label="Tempo mark"
          options={points.map((_, index) => index)}
          value={points.indexOf(point)}
          textOf={(index) => `From ${pointLabel(program, points[index] ?? point)}`}
          onChange={(index) => setChosen(points[index])}
        />
      )}
      {hasFields && (
        <MarkFields {...place}>
          {!step.atPatternTempo && <MarkPlace {...place} onPoint={setChosen} />}
        </MarkFields>
      )}
      <ButtonRow>
        {free && <Button label="Add a mark" icon="add" onPress={() => setChosen(free)} />}
        {canRemove && <Button label="Remove mark" variant="danger" onPress={remove} />}
      </ButtonRow>
    </>
  );
}
