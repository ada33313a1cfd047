import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import { useShallow } from 'zustand/react/shallow';

import { usePlayback } from '@/components/hooks/services';
import { useSize } from '@/components/hooks/useSize';
import { RADIUS } from '@/components/theme/tokens';
import { LETS_SCROLL } from '@/components/ui/touchScroll';
import type { UnderWay } from '@/lib/text/listLabels';
import type { Program } from '@/lib/timing/program';
import type { PlaybackState } from '@/services/playback/playbackState';

import type { RowActions } from './DragHandle';
import { LiftedRow, SwipedRow } from './MovingRow';
import { NearRows } from './NearRows';
import { rowsOf, type RowRef } from './rows';
import { useKeepInView } from './useKeepInView';
import { useReorder } from './useReorder';
import { useRowEdits } from './useRowEdits';
import { useRowWindow } from './useRowWindow';
import { useSwipeToRemove } from './useSwipeToRemove';

const ROW_HEIGHT = 52;
/** A narrower list leaves the pictures out, to make room for the text. */
const ROOM_FOR_PICTURES = 300;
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
  const pictured = (size ?? screen).width / screen.fontScale >= ROOM_FOR_PICTURES;
  const focused = useIsFocused();
  const underWay = usePlayback(useShallow((state) => (focused ? underWayIn(state) : undefined)));
  const { handled, move, drop, remove, fold, isFolded } = useRowEdits(sequenceId);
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
    handled,
    opened,
    playing: held ? undefined : underWay?.position,
  });
  const actions: RowActions = { open: (row) => isSwiping() || onOpen(row), move, remove, fold };
  const setting = { program, underWay, pictured, height };

  return (
    <View style={styles.fill} {...measured}>
      <ScrollView
        style={styles.scroller}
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
            <NearRows
              rows={rows}
              {...near}
              hover={hover}
              held={held}
              actions={actions}
              {...setting}
            />
          </View>
        </GestureDetector>
        {swiped && <SwipedRow row={swiped} shift={shift} {...setting} />}
      </ScrollView>
      {hover && <LiftedRow row={hover.row} shift={top} {...setting} />}
    </View>
  );
}

function underWayIn({ status, position, nextStep }: PlaybackState): UnderWay | undefined {
  if (status === 'idle' || status === 'starting' || !position) return undefined;
  return { status: STATUS[status], position, nextStep };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scroller: { flex: 1, borderRadius: RADIUS.card },
});
