import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { beatLane, captionLines } from '@/components/grid/cells';
import { EditableGrid } from '@/components/grid/EditableGrid';
import { useServices } from '@/components/hooks/services';
import { SPACE } from '@/components/theme/tokens';
import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { accentAfter, withAccent } from '@/lib/model/beat';
import { BEATS } from '@/lib/model/limits';
import { signatureOf } from '@/lib/model/grid';
import { withBeat, withBeatCount } from '@/lib/model/gridEdits';
import { groupsLabel } from '@/lib/text/labels';

import type { GridProps } from './gridProps';

interface Props extends GridProps {
  /** The beat that was touched last. */
  readonly index: number;
  readonly onIndex: (index: number) => void;
  readonly onOpen: () => void;
}

export function Beats(props: Props): ReactNode {
  const { grid, onEdit, index: current, onIndex, onOpen } = props;
  const { notices } = useServices();
  const lane = beatLane(grid, props);
  const say = (message: string): void => notices.post({ tone: 'info', message });

  function cycleAccent(index: number): void {
    onIndex(index);
    onEdit((draft) => withBeat(draft, index, (beat) => withAccent(beat, accentAfter(beat.accent))));
  }

  function openSheet(index: number): void {
    onIndex(index);
    onOpen();
  }

  return (
    <>
      <View style={styles.line}>
        <Text variant="title">{signatureOf(grid)}</Text>
        <Text variant="caption" numberOfLines={2} style={styles.fill}>
          {groupsLabel(grid)}
        </Text>
        <Stepper
          label="Beats"
          buttonLabels={['Remove beat', 'Add beat']}
          value={grid.beats.length}
          limits={BEATS}
          onChange={(count) => onEdit((draft) => withBeatCount(draft, count))}
          onRefused={() => say('A grid needs at least one beat.')}
          onClamped={() => say(`A grid holds up to ${BEATS.max} beats.`)}
        />
      </View>
      <EditableGrid
        lane={lane}
        captionLines={captionLines(lane)}
        onTap={cycleAccent}
        onHold={openSheet}
      />
      <View style={[styles.line, styles.hint]}>
        <Text variant="caption" style={styles.fill}>
          Tap a beat to change its accent. Hold it for more.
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
    paddingVertical: SPACE.m,
  },
  hint: { paddingVertical: SPACE.xs },
  fill: { flex: 1, minWidth: 0 },
});
