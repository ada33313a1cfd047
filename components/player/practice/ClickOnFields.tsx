import type { ReactNode } from 'react';

import { usePlayback, useServices } from '@/components/hooks/services';
import { ChoiceTable } from '@/components/ui/Choice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { cached } from '@/lib/cached';
import { times } from '@/lib/lists';
import { SUBDIVISIONS } from '@/lib/model/limits';
import { capitalised } from '@/lib/text/labels';
import { CLICK_ON_NAMES, layerLabel } from '@/lib/text/playbackLabels';
import type { ClickOn } from '@/lib/timing/clickOn';
import type { Program } from '@/lib/timing/program';

const LEVELS = [undefined, 'bars', 'groups', 'beats', 'backbeat'] as const;
const DIVISIONS = times(SUBDIVISIONS.max - 1, (index) => index + 2);

export function ClickOnFields(): ReactNode {
  const { practice } = useServices();
  const choice = {
    value: usePlayback((state) => state.practice.clickOn),
    onChange: (clickOn: ClickOn | undefined) => practice.change({ clickOn }),
    textOf,
  };
  return (
    <>
      <ChoiceTable label="Click on" options={LEVELS} columns={3} {...choice} />
      <ChoiceTable label="Every beat in" options={DIVISIONS} columns={4} {...choice} />
    </>
  );
}

function textOf(clickOn: ClickOn | undefined): string {
  if (typeof clickOn === 'number') return String(clickOn);
  return clickOn ? capitalised(CLICK_ON_NAMES[clickOn]) : 'As written';
}

const mostLayers = cached(({ steps }: Program) =>
  Math.max(
    0,
    ...new Set(steps.items.flatMap(({ grids }) => grids.map(({ layers = [] }) => layers.length))),
  ),
);

/** As many as any bar has layers, so that no row comes or goes while the music plays. */
export function LayerSwitches(): ReactNode {
  const count = usePlayback(({ program }) => mostLayers(program));
  return times(count, (index) => <LayerSwitch key={index} index={index} />);
}

function LayerSwitch({ index }: { readonly index: number }): ReactNode {
  const { practice } = useServices();
  const layer = usePlayback(({ position }) => position?.step.grids[position.part]?.layers?.[index]);
  const muted = usePlayback((state) => state.practice.layersMuted?.[index] ?? layer?.muted);
  return (
    <SwitchRow
      label={`Layer ${index + 1}`}
      hint={layer ? layerLabel(layer) : 'Not in this bar'}
      value={!muted}
      onChange={(heard) => practice.muteLayer(index, !heard)}
    />
  );
}
