import type { ReactNode } from 'react';

import { subdivisionLane } from '@/components/grid/cells';
import { EditableGrid } from '@/components/grid/EditableGrid';
import { useServices } from '@/components/hooks/services';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/Choice';
import { LinkRow } from '@/components/ui/LinkRow';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import {
  ACCENTS,
  KRIYAS,
  SOUNDS,
  subAccentsOf,
  withAccent,
  withHold,
  withSubAccent,
  withSubdivisions,
  type Beat,
} from '@/lib/model/beat';
import { cellAt, type BeatCell } from '@/lib/model/cells';
import { withBeat, withSubdivisionEverywhere } from '@/lib/model/gridEdits';
import { HOLD, HOLD_STEP, SUBDIVISIONS } from '@/lib/model/limits';
import { tupletLabel } from '@/lib/text/gridLabels';
import { capitalised } from '@/lib/text/labels';
import { canSwing } from '@/lib/timing/feel';

import { FeelRow } from './FeelForm';
import { gridShown, nextAccent, offersAccent, type BeatProps } from './gridProps';

interface Props extends BeatProps {
  readonly onIndex: (index: number) => void;
  /** Asks for the page that holds `TupletForm`. */
  readonly onTuplet: () => void;
}

export function BeatForm(props: Props): ReactNode {
  const { index, onEdit, onIndex, onTuplet } = props;
  const grid = gridShown(props);
  const [beat, cell] = [grid.beats[index], cellAt(grid, index)];
  if (!beat || !cell) return null;
  const { hold = 1 } = beat;

  function change(update: (beat: Beat) => Beat): void {
    onEdit((draft) => withBeat(draft, index, update));
  }

  return (
    <>
      <StepperRow
        label="Beat"
        buttonLabels={['Previous beat', 'Next beat']}
        value={index + 1}
        limits={{ min: 1, max: grid.beats.length }}
        onChange={(number) => onIndex(number - 1)}
      />
      {cell.first === index ? (
        <ClickFields {...props} cell={cell} change={change} />
      ) : (
        <>
          <Text variant="caption">
            {`This beat lies under the tuplet from beat ${cell.first + 1}, so it has no click of its own.`}
          </Text>
          <LinkRow label="Tuplet" value={tupletLabel(cell)} onPress={onTuplet} />
        </>
      )}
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
        value={hold === 'cue' ? 1 : hold}
        limits={HOLD}
        step={HOLD_STEP}
        decimals={1}
        format={(factor) => (hold === 'cue' ? 'Go' : `×${factor}`)}
        onChange={(factor) => change((old) => withHold(old, factor))}
      />
      <SwitchRow
        label="Hold until Go"
        hint="The music waits on this beat for your cue"
        value={hold === 'cue'}
        onChange={(waits) => change((old) => withHold(old, waits ? 'cue' : 1))}
      />
    </>
  );
}

interface ClickProps extends Props {
  readonly cell: BeatCell;
  readonly change: (update: (beat: Beat) => Beat) => void;
}

/** What the beat sounds like. */
function ClickFields({ cell, change, ...props }: ClickProps): ReactNode {
  const { grid, index, onEdit, onTuplet } = props;
  const { notices } = useServices();
  const { beat } = cell;

  function cycleAccent(subdivision: number): void {
    change((old) => {
      const accent = nextAccent(props, subAccentsOf(old)[subdivision] ?? 'muted');
      return withSubAccent(old, subdivision, accent);
    });
  }

  function applyToAll(): void {
    onEdit((draft) => withSubdivisionEverywhere(draft, index));
    notices.post({ tone: 'done', message: 'Applied to all beats' });
  }

  return (
    <>
      <ChoiceRow
        label="Accent"
        options={ACCENTS.filter((accent) => offersAccent(props, accent))}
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
      <EditableGrid lane={subdivisionLane(grid, cell, props)} onTap={cycleAccent} />
      <Button label="Apply subdivision to all beats" variant="plain" onPress={applyToAll} />
      {canSwing(cell) && <FeelRow {...props} feel="swing" />}
      <LinkRow label="Tuplet" value={tupletLabel(cell) ?? 'Off'} onPress={onTuplet} />
      <ChoiceRow
        label="Sound"
        options={[undefined, ...SOUNDS]}
        value={beat.sound}
        textOf={(sound) => capitalised(sound ?? 'auto')}
        onChange={(sound) => change((old) => ({ ...old, sound }))}
      />
    </>
  );
}
