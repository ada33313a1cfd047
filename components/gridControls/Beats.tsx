import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { beatLane } from '@/components/grid/cells';
import { EditableGrid } from '@/components/grid/EditableGrid';
import { useServices } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { withAccent } from '@/lib/model/beat';
import { BEATS } from '@/lib/model/limits';
import { withBeat, withBeatCount, withEndRestored } from '@/lib/model/gridEdits';
import { feelLabel, groupingLabel, isTala, metreLabel } from '@/lib/text/gridLabels';
import { joinedByDots } from '@/lib/text/labels';

import { gridShown, nextAccent, type GridProps } from './gridProps';

/** Room for "20/16", or for a tāla's "14 beats". With less, the stepper drops below. */
const METRE_WIDTH = { signature: 88, tala: 120 };

interface Props extends GridProps {
  /** The beat that was touched last. */
  readonly index: number;
  readonly onIndex: (index: number) => void;
  readonly onOpen: () => void;
}

export function Beats(props: Props): ReactNode {
  const { grid, onEdit, index: current, onIndex, onOpen } = props;
  const { notices } = useServices();
  const { fontScale } = useWindowDimensions();
  const minWidth = METRE_WIDTH[isTala([grid]) ? 'tala' : 'signature'] * Math.min(fontScale, 2);
  const uncut = useRef(grid);
  const lane = beatLane(gridShown(props), props);
  const say = (message: string): void => notices.post({ tone: 'info', message });

  // Adding a beat gives back the one that was removed, with its group, accent and subdivisions.
  function setCount(count: number): void {
    const earlier = uncut.current;
    uncut.current = withEndRestored(grid, earlier);
    onEdit((draft) => withBeatCount(withEndRestored(draft, earlier), count));
  }

  function cycleAccent(index: number): void {
    onIndex(index);
    onEdit((draft) =>
      withBeat(draft, index, (beat) =>
        withAccent(beat, nextAccent({ ...props, index }, beat.accent)),
      ),
    );
  }

  function openSheet(index: number): void {
    onIndex(index);
    onOpen();
  }

  return (
    <>
      <View style={styles.line}>
        <View style={[styles.fill, styles.metre, { minWidth }]}>
          <Text variant="title">{metreLabel([grid])}</Text>
          <Text variant="caption" numberOfLines={1}>
            {joinedByDots(groupingLabel([grid]), feelLabel(grid))}
          </Text>
        </View>
        <Stepper
          label="Beats"
          buttonLabels={['Remove beat', 'Add beat']}
          value={grid.beats.length}
          limits={BEATS}
          onChange={setCount}
          onRefused={() => say('A grid needs at least one beat.')}
          onClamped={() => say(`A grid holds up to ${BEATS.max} beats.`)}
        />
      </View>
      <EditableGrid lane={lane} onTap={cycleAccent} onHold={openSheet} />
      <View style={styles.line}>
        <Text variant="caption" style={styles.fill}>
          Tap a beat to accent it. Hold for more.
        </Text>
        <Button
          label={`Edit beat ${current + 1}`}
          variant="plain"
          onPress={() => openSheet(current)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
    paddingVertical: SPACE.xs,
  },
  metre: { minHeight: 60, justifyContent: 'center' },
  fill: { flex: 1, minWidth: 0 },
});
