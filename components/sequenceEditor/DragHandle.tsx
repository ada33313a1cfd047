import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { SUMMARY_HEIGHT } from '@/components/grid/MusicSummary';
import { keyProps, screenReaderProps, type NamedAction } from '@/components/ui/access';
import { Icon } from '@/components/ui/Icon';
import { KEEPS_DRAG } from '@/components/ui/touchScroll';

import type { Dragging } from './useReorder';

interface Props {
  readonly index: number;
  readonly dragging: Dragging;
  readonly moves: readonly [up: NamedAction, down: NamedAction];
  readonly onOpen: () => void;
}

export function DragHandle({ index, dragging, moves, onOpen }: Props): ReactNode {
  const [up, down] = moves;
  const drag = usePanGesture({
    disableReanimated: true,
    // The drag must begin before the list can start to scroll.
    minDistance: 1,
    onBegin: ({ absoluteY }) => dragging.lift(index, absoluteY),
    onActivate: ({ absoluteY }) => dragging.move(absoluteY),
    onUpdate: ({ absoluteY }) => dragging.move(absoluteY),
    onFinalize: ({ canceled }) => dragging.drop(canceled),
  });

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        tabIndex={0}
        role="button"
        aria-label={`Reorder step ${index + 1}`}
        style={styles.handle}
        {...KEEPS_DRAG}
        {...keyProps({ ArrowUp: up.run, ArrowDown: down.run, Enter: onOpen, ' ': onOpen })}
        {...screenReaderProps([...moves, { name: 'activate', label: 'Open step', run: onOpen }])}
      >
        <Icon name="reorder-two" size={26} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: 52,
    height: SUMMARY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
