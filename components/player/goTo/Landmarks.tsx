import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE, TOUCH } from '@/components/theme/tokens';
import { Chip } from '@/components/ui/Chip';
import { lastIndexWhere } from '@/lib/lists';
import { groupStarts } from '@/lib/model/groups';
import { clamp, sum } from '@/lib/numbers';
import { compareBars, type BarRef } from '@/lib/timing/barNumbers';
import { landmarksOf } from '@/lib/timing/chart';
import type { Program } from '@/lib/timing/program';

import { choosingProps, type Choosing } from './choosing';

const LETTER_WIDTH = 9;

interface Props {
  readonly program: Program;
  readonly choosing: Choosing;
  readonly here: BarRef;
}

/** A row of the named sections and rehearsal marks. It opens at those round the bar `here`. */
export function Landmarks({ program, choosing, here }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const landmarks = landmarksOf(program);
  const room = { min: TOUCH + SPACE.xs, max: 0.6 * width };
  const widths = landmarks.map(({ name }) =>
    clamp(name.length * LETTER_WIDTH * fontScale + SPACE.xl, room),
  );
  const offsets = groupStarts(widths);
  const passed = lastIndexWhere(landmarks, ({ from }) => compareBars(program, from, here) <= 0);

  return (
    <FlatList
      horizontal
      data={landmarks}
      getItemLayout={(_, index) => ({
        index,
        length: widths[index] ?? 0,
        offset: offsets[index] ?? 0,
      })}
      // A list that cannot scroll would never draw what lies before this.
      initialScrollIndex={sum(widths) > width ? Math.max(0, passed - 1) : 0}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: { name, from, to }, index }) => (
        <View style={[styles.place, { width: widths[index] }]}>
          <Chip text={name} {...choosingProps(choosing, { from, to })} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ place: { paddingRight: SPACE.xs } });
