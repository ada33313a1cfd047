import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, VirtualizedList } from 'react-native';

import { usePlayback } from '@/components/hooks/services';
import { useSize } from '@/components/hooks/useSize';
import { themed } from '@/components/theme/theme';
import { spoken } from '@/components/ui/musicSymbols';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { times } from '@/lib/lists';
import { tileLabels, tileName, type StepBar } from '@/lib/text/tileLabels';
import { isInRange, numberOfBar, type BarRef } from '@/lib/timing/barNumbers';
import { chartOf } from '@/lib/timing/chart';
import { stepById, type Program } from '@/lib/timing/program';

import { BarTile, TILE_GAP, TILE_HEIGHT } from '../BarTile';
import { chartRows, HEADING_HEIGHT, type ChartRow } from './chartRows';
import { choosingProps, type Choosing } from './choosing';

const NARROWEST_TILE = 60;

interface Props {
  readonly program: Program;
  readonly choosing: Choosing;
}

/** The whole piece as tiles. It opens at the bar `here`. */
export function BarChart({
  program,
  choosing,
  here,
}: Props & { readonly here: BarRef }): ReactNode {
  const styles = useStyles();
  const [size, measured] = useSize();
  const columns = Math.max(1, Math.floor((size?.width ?? 0) / (NARROWEST_TILE + TILE_GAP)));
  const rows = chartRows(program, columns, TILE_HEIGHT + TILE_GAP);
  const rowBefore = Math.max(0, rows.indexOf(chartOf(program).indexOf(here)) - 1);

  function renderRow({ heading, bars }: ChartRow): ReactElement {
    return (
      <>
        {heading !== undefined && (
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.heading}
          >
            {heading}
          </Text>
        )}
        <View style={styles.row}>
          {times(columns, (column) => {
            const index = bars[column];
            return (
              <View key={column} style={styles.fill}>
                {index !== undefined && <Bar program={program} choosing={choosing} index={index} />}
              </View>
            );
          })}
        </View>
      </>
    );
  }

  return (
    <View style={styles.fill} {...measured}>
      {/* A sheet has no height at first, and a list in it could then not be scrolled. */}
      {size && size.height > 0 && (
        <VirtualizedList
          key={columns}
          style={StyleSheet.absoluteFill}
          data={rows}
          getItemCount={() => rows.count}
          getItem={(_, index) => rows.at(index)}
          getItemLayout={(_, index) => rows.at(index)}
          keyExtractor={({ index }) => String(index)}
          renderItem={({ item }) => renderRow(item)}
          // A list that cannot scroll would never draw what lies before this.
          initialScrollIndex={rows.height > size.height ? rowBefore : 0}
          initialNumToRender={5}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </View>
  );
}

function Bar({ program, choosing, index }: Props & { readonly index: number }): ReactNode {
  const styles = useStyles();
  const chart = chartOf(program);
  const ref = chart.at(index);
  const current = usePlayback(({ position }) => !!position && chart.indexOf(position) === index);
  const looped = usePlayback(
    ({ practice: { range } }) => !!range && !!ref && isInRange(program, range, ref),
  );
  const bar = asWritten(program, ref);
  if (!ref || !bar) return null;
  const tile = tileLabels(bar, asWritten(program, chart.at(index - 1)));

  return (
    <Touch
      aria-label={spoken(tileName(tile)) + (looped ? ', in the loop' : '')}
      {...choosingProps(choosing, { from: ref, to: ref })}
    >
      <BarTile {...tile} current={current} style={[styles.tile, looped && styles.looped]} />
    </Touch>
  );
}

function asWritten(program: Program, bar: BarRef | undefined): StepBar | undefined {
  const step = bar && stepById(program, bar.stepId);
  if (!step) return undefined;
  const label = bar.repeat === 0 ? step.written.label : undefined;
  return { step, repeat: bar.repeat, barNumber: numberOfBar(program, bar), label, speed: 1 };
}

const useStyles = themed((palette) => ({
  fill: { flex: 1 },
  heading: { height: HEADING_HEIGHT, paddingTop: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  tile: { backgroundColor: palette.background },
  looped: {
    borderStyle: 'dashed',
    borderColor: palette.normalBeat,
    backgroundColor: palette.looped,
  },
}));
