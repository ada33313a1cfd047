import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { themed } from '@/components/theme/theme';
import { RADIUS, SPACE } from '@/components/theme/tokens';
import { Text } from '@/components/ui/Text';
import { FERMATA } from '@/lib/text/symbols';
import type { TileLabels } from '@/lib/text/tileLabels';

export const TILE_HEIGHT = 80;
export const TILE_GAP = SPACE.xs;

/** Tiles are pictures of a fixed size, whose text a screen reader gets from their button. */
const FIXED = { allowFontScaling: false, numberOfLines: 1 } as const;
const LONGEST_SIGNATURE = '20/16'.length;

interface Props extends TileLabels, Pick<ViewProps, 'style'> {
  readonly current: boolean;
}

/** One bar at a glance: its number and mark, its metre as a score stacks it, and its tempo. */
export function BarTile(props: Props): ReactNode {
  const { barNumber, label, metre, fermata, tempo, current, style } = props;
  const styles = useStyles();
  const stacked = metre.includes('+') ? metre.replace('+', '\n+') : metre.replace(/[/ ]/, '\n');

  return (
    <View testID="bar-tile" style={[styles.tile, style, current && styles.current]}>
      <View style={styles.top}>
        <Text {...FIXED} variant="caption" style={styles.number}>
          {barNumber ?? 'pickup'}
        </Text>
        {!!label && (
          <Text {...FIXED} variant="label" style={styles.label}>
            {label}
          </Text>
        )}
      </View>
      <Text
        {...FIXED}
        variant="title"
        numberOfLines={2}
        style={[styles.metre, metre.length > LONGEST_SIGNATURE && styles.longMetre]}
      >
        {stacked}
      </Text>
      <Text {...FIXED} variant="label" tone="action" style={styles.tempo}>
        {fermata ? `${FERMATA} ${tempo}`.trim() : tempo}
      </Text>
    </View>
  );
}

const useStyles = themed((palette) => ({
  tile: {
    height: TILE_HEIGHT,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  current: { borderColor: palette.action },
  top: {
    height: 18,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: 3,
  },
  number: { flexShrink: 0, fontSize: 12, lineHeight: 15 },
  label: {
    flexShrink: 1,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: palette.text,
    borderRadius: 3,
    fontSize: 12,
    lineHeight: 13,
  },
  metre: { fontSize: 21, lineHeight: 20, paddingTop: 1, textAlign: 'center' },
  longMetre: { fontSize: 14 },
  tempo: { marginHorizontal: -2, fontSize: 11, lineHeight: 16, textAlign: 'center' },
}));
