import type { ReactNode } from 'react';

import { subdivisionLane } from '@/components/grid/cells';
import { EditableGrid } from '@/components/grid/EditableGrid';
import { useServices } from '@/components/hooks/services';
import { Sheet } from '@/components/shell/Sheet';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/Choice';
import { StepperRow } from '@/components/ui/StepperRow';
import {
  accentAfter,
  ACCENTS,
  MARKS,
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

import type { PatternSheetProps } from './patternProps';

interface Props extends PatternSheetProps {
  readonly index: number;
  readonly onIndex: (index: number) => void;
}

export function BeatSheet({ pattern, edit, index, onIndex, onClose }: Props): ReactNode {
  const { notices } = useServices();
  const beat = pattern.beats[index];
  if (!beat) return null;

  function change(update: (beat: Beat) => Beat): void {
    edit((draft) => withBeat(draft, index, update));
  }

  const applyToAll = (): void => {
    edit((draft) => withSubdivisionEverywhere(draft, draft.beats[index] ?? beat));
    notices.post({ tone: 'done', message: 'Applied to all beats' });
  };

  return (
    <Sheet title={`Beat ${index + 1}`} height={590} onClose={onClose}>
      <StepperRow
        label="Beat"
        buttonLabels={['Previous beat', 'Next beat']}
        value={index + 1}
        limits={{ min: 1, max: pattern.beats.length }}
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
        lane={subdivisionLane(beat)}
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
        options={[undefined, ...MARKS]}
        value={beat.mark}
        textOf={(mark) => capitalised(mark ?? 'off')}
        onChange={(mark) => change((old) => ({ ...old, mark }))}
      />
      <StepperRow
        label="Fermata"
        hint="Holds the beat longer"
        value={beat.hold ?? 1}
        limits={HOLD}
        step={HOLD_STEP}
        decimals={1}
        format={(hold) => `×${hold}`}
        onChange={(hold) => change((old) => withHold(old, hold))}
      />
    </Sheet>
  );
}
