import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import { useShallow } from 'zustand/react/shallow';

import { usePlayback } from '@/components/hooks/services';
import { useSize } from '@/components/hooks/useSize';
import { LETS_SCROLL } from '@/components/ui/touchScroll';
import { insertAt } from '@/lib/lists';
import { sectionLabels, stepLabels, type UnderWay } from '@/lib/text/listLabels';
import type { Program } from '@/lib/timing/program';
import type { PlaybackState } from '@/services/playback/playbackState';

import type { RowActions } from './DragHandle';
import { LiftedRow, SwipedRow } from './MovingRow';
import { isSameRow, rowsOf, type Row, type RowRef } from './rows';
import { SectionHeading } from './SectionHeading';
import { StepRow } from './StepRow';
import { useKeepInView } from './useKeepInView';
import { useReorder } from './useReorder';
import { useRowEdits } from './useRowEdits';
import { useRowWindow } from './useRowWindow';
import { useSwipeToRemove } from './useSwipeToRemove';

const ROW_HEIGHT = 52;
const STATUS = { playing: 'Playing', paused: 'Paused', countIn: 'Count-in' };

interface Props {
  readonly sequenceId: string;
  readonly program: Program;
  /** The row whose sheet is open. */
  readonly opened: RowRef | undefined;
  readonly onOpen: (row: RowRef) => void;
}

export function StepList({ sequenceId, program, opened, onOpen }: Props): ReactNode {
  const { sections } = program.written;
  const screen = useWindowDimensions();
  const [size, measured] = useSize();
  const height = ROW_HEIGHT * Math.max(1, screen.fontScale);
  const focused = useIsFocused();
  const underWay = usePlayback(useShallow((state) => (focused ? underWayIn(state) : undefined)));
  const { moved, move, drop, remove, fold, isFolded } = useRowEdits(sequenceId);
  const rows = rowsOf(sections, isFolded);
  const [window, near, scrollProps] = useRowWindow(
    rows.length,
    height,
    size?.height ?? screen.height / 2,
  );

  const { gesture: reorder, hover, top } = useReorder(rows, window, drop);
  const { gesture: swipe, swiped, shift, isSwiping } = useSwipeToRemove(rows, height, remove);
  const gesture = useCompetingGestures(reorder, swipe);
  const held = hover?.row ?? swiped;
  const revealAdded = useKeepInView(rows, window, {
    sections,
    moved,
    opened,
    playing: held ? undefined : underWay?.position,
  });
  const actions: RowActions = { open: (row) => isSwiping() || onOpen(row), move, remove, fold };

  const shown = hover ? insertAt(hover.others, hover.slot, hover.row) : rows;
  const slots = new Map(
    shown.slice(near.from, near.to + 1).map((row, index) => [row, near.from + index]),
  );
  if (hover) slots.set(hover.row, hover.slot);
  // Rows keep their stored order here, since moving one would drop the touch that holds it.
  const drawn = [...slots].sort(([one], [other]) => one.slot - other.slot);

  function draw([row, slot]: [Row, number]): ReactNode {
    const { kind, id, number } = row;
    const common = { id, number, slot, height, vacant: isSameRow(row, held), actions };
    return kind === 'section' ? (
      <SectionHeading
        key={kind + id}
        {...common}
        {...sectionLabels(row, underWay)}
        folded={row.folded}
      />
    ) : (
      <StepRow
        key={kind + id}
        {...common}
        {...stepLabels(row.step, program, underWay)}
        first={shown[slot - 1]?.kind !== 'step'}
        last={shown[slot + 1]?.kind !== 'step'}
      />
    );
  }

  const moving = { program, underWay, height };
  return (
    <View style={styles.fill} {...measured}>
      <ScrollView
        style={styles.fill}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={revealAdded}
        {...scrollProps}
      >
        <GestureDetector gesture={gesture}>
          <View
            role="list"
            aria-label="Steps"
            collapsable={false}
            style={{ height: rows.length * height }}
            {...LETS_SCROLL}
          >
            {drawn.map(draw)}
          </View>
        </GestureDetector>
        {swiped && <SwipedRow row={swiped} shift={shift} {...moving} />}
      </ScrollView>
      {hover && <LiftedRow row={hover.row} shift={top} {...moving} />}
    </View>
  );
}

function underWayIn({ status, position, nextStep }: PlaybackState): UnderWay | undefined {
  if (status === 'idle' || status === 'starting' || !position) return undefined;
  return { status: STATUS[status], position, nextStep };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
