import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/components/hooks/room';
import { usePlayback, useServices } from '@/components/hooks/services';
import { themed } from '@/components/theme/theme';
import { SPACE } from '@/components/theme/tokens';
import { GoButton } from '@/components/transport/GoButton';
import { spoken } from '@/components/ui/musicSymbols';
import { Touch } from '@/components/ui/Touch';
import { times } from '@/lib/lists';
import { tileLabels, tileName } from '@/lib/text/tileLabels';
import { cursorAfterSection } from '@/lib/timing/cursor';
import { itemOf } from '@/lib/timing/order';
import { hasCue, isLonePattern } from '@/lib/timing/program';

import { BarTile, TILE_GAP, TILE_HEIGHT } from './BarTile';

interface Props {
  readonly onPress: () => void;
}

/** This bar and the next four. While the music waits, Go stands in their place. */
export function BarsAhead({ onPress }: Props): ReactNode {
  const styles = useStyles();
  const waits = usePlayback(({ cue }) => cue !== undefined);
  const mayWait = usePlayback(({ program }) => hasCue(program));
  const hasBars = usePlayback(({ program, position }) => !!position && !isLonePattern(program));
  if (!hasBars && !mayWait && !waits) return null;
  return <View style={styles.room}>{waits ? <Go /> : hasBars && <Tiles onPress={onPress} />}</View>;
}

function Tiles({ onPress }: Props): ReactNode {
  const styles = useStyles();
  const { position, barsAhead } = usePlayback((state) => state);
  const places = useIsNarrow() ? 2 : 5;
  const bars = position ? [position, ...barsAhead] : [];
  const tiles = bars.map((bar, index) => tileLabels(bar, bars[index - 1]));

  return (
    <Touch
      aria-label="Go to"
      accessibilityHint={spoken(tiles.map(tileName).join('. '))}
      style={styles.tiles}
      onPress={onPress}
    >
      {times(places, (index) => {
        const tile = tiles[index];
        return (
          <View key={index} style={styles.fill}>
            {tile && <BarTile {...tile} current={index === 0} style={styles.tile} />}
          </View>
        );
      })}
    </Touch>
  );
}

function Go(): ReactNode {
  const { transport } = useServices();
  const styles = useStyles();
  const hint = usePlayback((state) => {
    const cursor = transport.currentBeat()?.bar.cursor;
    if (!cursor || state.cue === 'fermata') return 'Holds until you go on';
    const next = cursorAfterSection(cursor, state);
    if (!next) return 'Repeats until you end the piece';
    const name = itemOf(state.program.sections, next.pass.sectionId)?.name;
    return `Repeats until you go on${name ? ` to ${name}` : ''}`;
  });
  return <GoButton hint={hint} style={styles.fill} />;
}

const useStyles = themed((palette) => ({
  room: { height: TILE_HEIGHT, marginTop: SPACE.s },
  tiles: { flexDirection: 'row', gap: TILE_GAP },
  fill: { flex: 1 },
  tile: { backgroundColor: palette.surface },
}));
