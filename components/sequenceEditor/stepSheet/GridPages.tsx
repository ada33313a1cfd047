import type { ReactNode } from 'react';

import { BeatForm } from '@/components/gridControls/BeatForm';
import { Beats } from '@/components/gridControls/Beats';
import { FeelForm } from '@/components/gridControls/FeelForm';
import type { GridProps } from '@/components/gridControls/gridProps';
import { LayersForm, layersLabel } from '@/components/gridControls/LayersForm';
import { TupletForm } from '@/components/gridControls/TupletForm';
import { Choice } from '@/components/ui/Choice';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import type { BarChange } from '@/lib/editing/bars';
import { mapEach } from '@/lib/lists';
import { gridsOf } from '@/lib/model/step';

import type { GridPage, PageProps } from './pages';
import { SavePatternForm } from './SavePatternForm';

/** The Grid Editor's own controls, on one part of a bar. */
export function GridPages(props: PageProps & { readonly page: GridPage }): ReactNode {
  const { program, step, edits, page, onPage } = props;
  const { target, part } = page;
  const { bar, pickup } = step.written;
  const grid = gridsOf(step.written, (id) => program.patterns.get(id))?.[part];
  if (!grid) return null;

  const onEdit: GridProps['onEdit'] = (edit) => {
    const change: BarChange = (grids) =>
      mapEach(grids, (one, at) => (at === part ? edit(one) : one));
    if (edits.edit(target.changing(change))) onPage((current) => current, target.stepId);
  };
  const index = Math.min(page.index, grid.beats.length - 1);
  const beat = { grid, onEdit, stepId: step.id, part, pickup: pickup && part === 0, index };
  const turn = (fields: Partial<GridPage>): void =>
    onPage((current) => ({ ...page, ...current, ...fields }));
  const onIndex = (touched: number): void => turn({ index: touched });

  switch (page.name) {
    case 'beat':
      return <BeatForm {...beat} onIndex={onIndex} onTuplet={() => turn({ name: 'tuplet' })} />;
    case 'tuplet':
      return <TupletForm {...beat} />;
    case 'layers':
      return <LayersForm {...beat} />;
    case 'save':
      return <SavePatternForm step={step} grid={grid} onSaved={() => turn({ name: 'beats' })} />;
    case 'beats':
      return (
        <>
          <Text variant="caption">{target.label}</Text>
          {bar.length > 1 && (
            <Choice
              label="Part of the bar"
              options={bar.map((_, at) => at)}
              value={part}
              textOf={(at) => `Part ${at + 1}`}
              onChange={(at) => turn({ part: at, index: 0 })}
            />
          )}
          <Beats key={part} {...beat} onIndex={onIndex} onOpen={() => turn({ name: 'beat' })} />
          <FeelForm grid={grid} onEdit={onEdit} />
          <LinkRow
            label="Layers"
            value={layersLabel(grid)}
            onPress={() => turn({ name: 'layers' })}
          />
          <LinkRow label="Save as a pattern" onPress={() => turn({ name: 'save' })} />
        </>
      );
  }
}
