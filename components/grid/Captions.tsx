import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/components/theme/theme';
import { Text } from '@/components/ui/Text';
import type { Beat, Kriya } from '@/lib/model/beat';
import { FERMATA } from '@/lib/text/labels';

import type { Lane } from './cells';
import { CAPTION, CELL_GAP, type GridLayout, type Rect } from './layout';
import { placed, type CellShape } from './shapes';

const ROOM_FOR_A_WORD = 54;
const ROOM_FOR_A_HOLD = 30;
const OVERHANG = 10;
const SIGN_STROKE = 3.5;

/** Each sign reaches `r` from its centre: a cross for a clap, a wave, and a stroke for a finger. */
const SIGNS: Readonly<Record<Kriya, (r: number) => string>> = {
  clap: (r) => `m${-r} ${-r}l${2 * r} ${2 * r}m0 ${-2 * r}l${-2 * r} ${2 * r}`,
  wave: (r) => `m${-1.2 * r} 0q${0.6 * r} ${-1.2 * r} ${1.2 * r} 0t${1.2 * r} 0`,
  finger: (r) => `m0 ${-r / 4}v${r / 2}`,
};

interface Props {
  readonly lane: Lane;
  readonly shapes: readonly CellShape[];
  readonly layout: GridLayout;
}

/** What stands under each beat: its number, then its tāla sign and its fermata. */
export function Captions({ lane, shapes, layout }: Props): ReactNode {
  const palette = usePalette();
  const slots = shapes.flatMap((shape) => slotsUnder(shape, lane.beats));
  const signs = slots.map(({ beat, box }) => (beat.kriya ? sign(beat.kriya, box) : '')).join('');
  const firstNumber = (lane.beatsBefore ?? 0) + 1;
  const fermataDrop = CAPTION.number + (signs ? CAPTION.kriya : 0);

  return (
    <>
      {slots.map(({ beat: { kriya, hold }, box }, index) => (
        <Fragment key={index}>
          <Caption box={box}>
            {kriya && box.width >= ROOM_FOR_A_WORD
              ? `${firstNumber + index} ${kriya}`
              : `${firstNumber + index}`}
          </Caption>
          {hold && (
            <Caption box={{ ...box, y: box.y + fermataDrop, height: CAPTION.fermata }}>
              {box.width >= ROOM_FOR_A_HOLD
                ? `${FERMATA} ${hold === 'cue' ? 'Go' : `×${hold}`}`
                : FERMATA}
            </Caption>
          )}
        </Fragment>
      ))}
      {signs !== '' && (
        <Svg width={layout.width} height={layout.height} style={StyleSheet.absoluteFill}>
          <Path
            d={signs}
            fill="none"
            stroke={palette.text}
            strokeWidth={SIGN_STROKE}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </>
  );
}

function Caption({ box, children }: { readonly box: Rect; readonly children: string }): ReactNode {
  const room = placed({ ...box, x: box.x - OVERHANG, width: box.width + 2 * OVERHANG });
  return (
    <Text
      variant="caption"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.caption, room, { lineHeight: box.height }]}
    >
      {children}
    </Text>
  );
}

/** The place for the number of each beat that a cell takes up. */
function slotsUnder(
  { cell, frame }: CellShape,
  beats: readonly Beat[],
): { beat: Beat; box: Rect }[] {
  const width = frame.width / cell.span;
  const y = frame.y + frame.height + CELL_GAP;
  return beats.slice(cell.first, cell.first + cell.span).map((beat, index) => ({
    beat,
    box: { x: frame.x + index * width, y, width, height: CAPTION.number },
  }));
}

function sign(kriya: Kriya, { x, y, width, height }: Rect): string {
  const reach = Math.min(width, CAPTION.kriya) / 3;
  return `M${x + width / 2} ${y + height + CAPTION.kriya / 2}${SIGNS[kriya](reach)}`;
}

const styles = StyleSheet.create({ caption: { fontSize: 12, textAlign: 'center' } });
