import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

import { useSize } from '@/components/hooks/useSize';
import { COLUMN_WIDTH, SPACE } from '@/components/theme/tokens';
import { screenReaderProps } from '@/components/ui/access';
import { Touch } from '@/components/ui/Touch';
import { LETS_SCROLL } from '@/components/ui/touchScroll';

import { cellName, type Lane } from './cells';
import { Grid } from './Grid';
import { CELL_GAP, touchLayout, type Rect } from './layout';
import { grown, placed } from './shapes';

const HOLD_MS = 400;

interface Props {
  readonly lane: Lane;
  /** Both are given the index of the cell's first beat. */
  readonly onTap: (index: number) => void;
  readonly onHold?: (index: number) => void;
}

export function EditableGrid(props: Props): ReactNode {
  const [size, measured] = useSize();
  // A first guess at the width. It is exact on an upright phone, which is spared a second drawing.
  const expected = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * SPACE.l;
  return (
    <View {...measured}>
      <Cells {...props} width={size?.width ?? expected} />
    </View>
  );
}

function Cells(props: Props & { readonly width: number }): ReactNode {
  const { lane, width, onTap, onHold } = props;
  // A browser follows a hold with a click, which must neither count as a tap nor hit what opened.
  const [held, setHeld] = useState(false);
  const layout = touchLayout(lane, width);
  const targets = layout.cells.map((frame) => grown(frame, CELL_GAP / 2));

  const hold = useLongPressGesture({
    disableReanimated: true,
    enabled: onHold !== undefined,
    minDuration: HOLD_MS,
    onActivate({ x, y }) {
      const cell = lane.cells[targets.findIndex((target) => contains(target, x, y))];
      setHeld(true);
      if (cell) onHold?.(cell.first);
    },
    onFinalize: () => requestAnimationFrame(() => setHeld(false)),
  });

  return (
    <GestureDetector gesture={hold}>
      <View {...LETS_SCROLL} onTouchEnd={(event) => held && event.preventDefault()}>
        <Grid lane={lane} layout={layout} editable />
        {lane.cells.map((cell, index) => {
          const target = targets[index];
          const edit = onHold ? [{ label: 'Edit beat', run: () => onHold(cell.first) }] : [];
          return (
            target && (
              <Touch
                key={index}
                rapid
                aria-label={cellName(lane, cell)}
                style={placed(target)}
                onPress={() => held || onTap(cell.first)}
                {...screenReaderProps(edit)}
              />
            )
          );
        })}
      </View>
    </GestureDetector>
  );
}

function contains(rect: Rect, x: number, y: number): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}
