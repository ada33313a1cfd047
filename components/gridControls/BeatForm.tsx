import type { ReactNode } from 'react';

import { subdivisionLane } from '@/components/grid/cells';
import { EditableGrid } from '@/components/grid/EditableGrid';
import { useServices } from '@/components/hooks/services';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/Choice';
import { StepperRow } from '@/components/ui/StepperRow';
import {
  accentAfter,
  ACCENTS,
  KRIYAS,
  SOUNDS,
  withAccent,
  withHold,
  withSubAccent,
  withSubdivisions,
  type Beat,
} from '@/lib/model/beat';
import { HOLD, HOLD_STEP, SUBDIVISIONS } from '@/lib/model/limits';
import { withBeat, withSubdivisionEverywhere } from '@/lib/model/gridEdits';
import { capitalised } from '@/lib/text/labels';

import type { GridProps } from './gridProps';

interface Props extends GridProps {
  readonly index: number;
  readonly onIndex: (index: number) => void;
}

export function BeatForm(props: Props): ReactNode {
  const { grid, onEdit, index, onIndex } = props;
  const { notices } = useServices();
  const beat = grid.beats[index];
  if (!beat) return null;

  function change(update: (beat: Beat) => Beat): void {
    onEdit((draft) => withBeat(draft, index, update));
  }

  const applyToAll = (): void => {
    onEdit((draft) => withSubdivisionEverywhere(draft, draft.beats[index] ?? beat));
    notices.post({ tone: 'done', message: 'Applied to all beats' });
  };

  return (
    <>
      <StepperRow
        label="Beat"
        buttonLabels={['Previous beat', 'Next beat']}
        value={index + 1}
        limits={{ min: 1, max: grid.beats.length }}
        onChange={(number) => onIndex(number - 1)}
      />
      <ChoiceRow
        label="Accent"
        options={ACCENTS}
        value={beat.accent}
        textOf={capitalised}
        onChange={(accent) => change((old) => withAccent(old, accent))}
      />
      <StepperRow
        label="Subdivisions"
        hint="Tap one for its accent"
        value={beat.subdivisions}
        limits={SUBDIVISIONS}
        onChange={(count) => change((old) => withSubdivisions(old, count))}
      />
      <EditableGrid
        lane={subdivisionLane(beat, index, props)}
        captionLines={0}
        onTap={(sub) =>
          change((old) => withSubAccent(old, sub, accentAfter(old.subAccents[sub] ?? 'muted')))
        }
      />
      <Button label="Apply subdivision to all beats" variant="plain" onPress={applyToAll} />
      <ChoiceRow
        label="Sound"
        options={[undefined, ...SOUNDS]}
        value={beat.sound}
        textOf={(sound) => capitalised(sound ?? 'auto')}
        onChange={(sound) => change((old) => ({ ...old, sound }))}
      />
      <ChoiceRow
        label="Tāla mark"
        options={[undefined, ...KRIYAS]}
        value={beat.kriya}
        textOf={(kriya) => capitalised(kriya ?? 'off')}
        onChange={(kriya) => change((old) => ({ ...old, kriya }))}
      />
      <StepperRow
        label="Fermata"
        hint="Holds the beat longer"
        value={typeof beat.hold === 'number' ? beat.hold : 1}
        limits={HOLD}
        step={HOLD_STEP}
        decimals={1}
        format={(hold) => `×${hold}`}
        onChange={(hold) => change((old) => withHold(old, hold))}
      />
    </>
  );
}
