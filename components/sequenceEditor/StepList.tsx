import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { SUMMARY_HEIGHT } from '@/components/grid/MusicSummary';
import { themed } from '@/components/theme/theme';
import { RADIUS } from '@/components/theme/tokens';
import { clamp } from '@/lib/numbers';
import { mixesBeatUnits } from '@/lib/text/playbackLabels';
import { stepById } from '@/lib/timing/program';

import { slotOf } from './dragGeometry';
import type { Listing } from './listing';
import { Slot } from './Slot';
import { StepRow } from './StepRow';
import { useReorder } from './useReorder';
import { useRowWindow } from './useRowWindow';

interface Props extends Listing {
  readonly onOpen: (stepId: string) => void;
}

export function StepList({ steps, program, edits, onOpen }: Props): ReactNode {
  const styles = useStyles();
  const rowHeight = SUMMARY_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const height = steps.length * rowHeight;
  const [rows, isNear, scrollProps] = useRowWindow(steps.length, rowHeight);
  const [hover, dragging] = useReorder(rows, move);
  const lastSeen = useRef(steps);
  const nameNote = mixesBeatUnits(program);

  function move(from: number, wanted: number): void {
    const to = clamp(wanted, { min: 0, max: steps.length - 1 });
    const stepId = steps[from]?.[0].id;
    if (stepId) edits.move(stepId, to);
    rows.reveal(to);
  }

  function revealAddedSteps(): void {
    const known = new Set(lastSeen.current.map(([head]) => head.id));
    const firstNew = steps.findIndex(([head]) => !known.has(head.id));
    if (firstNew >= 0) rows.reveal(firstNew);
    lastSeen.current = steps;
  }

  return (
    <ScrollView
      style={[styles.card, { maxHeight: height, minHeight: Math.min(height, 1.5 * rowHeight) }]}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealAddedSteps}
      {...scrollProps}
    >
      <View role="list" aria-label="Steps" style={{ height }}>
        {/* Rows keep their stored order here, since moving one would drop the pointer that holds it. */}
        {steps.flatMap(([head], index) => {
          const slot = hover ? slotOf(index, hover.from, hover.to) : index;
          const lifted = index === hover?.from;
          if (!lifted && !isNear(slot)) return [];
          return (
            <Slot key={head.id} slot={slot} height={rowHeight} lifted={lifted} top={dragging.top}>
              <StepRow
                index={index}
                head={head}
                playable={stepById(program, head.id)}
                nameNote={nameNote}
                dragging={dragging}
                onOpen={onOpen}
                onMove={move}
                onRemove={edits.remove}
              />
            </Slot>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  card: { flex: 1, borderRadius: RADIUS.card, backgroundColor: palette.surface },
}));
