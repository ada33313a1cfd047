import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { beatLane } from '@/components/grid/cells';
import { Grid } from '@/components/grid/Grid';
import { fittedLayout } from '@/components/grid/layout';
import { useSize } from '@/components/hooks/useSize';
import { ChoiceTable } from '@/components/ui/Choice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StepperRow } from '@/components/ui/StepperRow';
import { times } from '@/lib/lists';
import { splitsOf, withSplit, withSubdivisions, type Beat } from '@/lib/model/beat';
import { cellAt } from '@/lib/model/cells';
import { withBeat, withSpread } from '@/lib/model/gridEdits';
import { SUBDIVISIONS } from '@/lib/model/limits';

import { gridShown, type BeatProps } from './gridProps';

/** Spreads a beat's subdivisions over several beats, and divides them again. */
export function TupletForm(props: BeatProps): ReactNode {
  const { index, onEdit } = props;
  const [size, measured] = useSize();
  const [chosenNote, setChosenNote] = useState(1);
  const grid = gridShown(props);
  const cell = cellAt(grid, index);
  if (!cell) return null;
  const { beat, first, span } = cell;
  const lane = beatLane(grid, props);
  const note = Math.min(chosenNote, beat.subdivisions);

  function change(update: (beat: Beat) => Beat): void {
    onEdit((draft) => withBeat(draft, first, update));
  }

  return (
    <>
      <View style={styles.picture} {...measured}>
        {size && <Grid lane={lane} layout={fittedLayout(lane, size)} />}
      </View>
      <ChoiceTable
        label="Notes"
        hint="Spread evenly over the beats below"
        columns={5}
        options={upTo(SUBDIVISIONS.max)}
        value={beat.subdivisions}
        onChange={(count) => change((old) => withSubdivisions(old, count))}
      />
      <ChoiceTable
        label="Over beats"
        hint={`From beat ${first + 1}`}
        columns={5}
        options={upTo(grid.beats.length - first)}
        value={span}
        onChange={(count) => onEdit((draft) => withSpread(draft, first, count))}
      />
      {beat.subdivisions > 1 && (
        <>
          <SectionTitle>Divide a note again</SectionTitle>
          <StepperRow
            label="Note"
            buttonLabels={['Previous note', 'Next note']}
            value={note}
            limits={{ min: 1, max: beat.subdivisions }}
            onChange={setChosenNote}
          />
          <StepperRow
            label="Divided by"
            value={splitsOf(beat)[note - 1] ?? 1}
            limits={SUBDIVISIONS}
            onChange={(count) => change((old) => withSplit(old, note - 1, count))}
          />
        </>
      )}
    </>
  );
}

function upTo(last: number): number[] {
  return times(last, (index) => index + 1);
}

// The height is fixed, so that no control moves when the bar wraps differently.
const styles = StyleSheet.create({ picture: { height: 128 } });
