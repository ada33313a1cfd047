import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/components/theme/theme';
import { Text } from '@/components/ui/Text';
import type { Beat, Kriya } from '@/lib/model/beat';
import { FERMATA } from '@/lib/text/symbols';

import type { Lane } from './cells';
import { CAPTION, CELL_GAP, type GridLayout, type Rect } from './layout';
import { placed, type CellShape } from './shapes';

const FONT_SIZE = 12;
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

/** A beat, and the top of the room under it. */
interface Slot extends Omit<Rect, 'height'> {
  readonly beat: Beat;
}

/** What stands under each beat: its number, then its tāla sign and its fermata. */
export function Captions({ lane, shapes, layout }: Props): ReactNode {
  const palette = usePalette();
  const scale = layout.captionScale;
  const slots = shapes.flatMap((shape) => slotsUnder(shape, lane.beats, scale));
  const signs = slots.map((slot) => signOf(slot, scale)).join('');
  const firstNumber = (lane.beatsBefore ?? 0) + 1;
  const fermataDrop = (CAPTION.number + (signs ? CAPTION.kriya : 0)) * scale;

  return (
    <>
      {slots.map((slot, index) => (
        <Fragment key={index}>
          <Caption box={{ ...slot, height: CAPTION.number * scale }} size={FONT_SIZE * scale}>
            {slot.beat.kriya && slot.width >= ROOM_FOR_A_WORD * scale
              ? `${firstNumber + index} ${slot.beat.kriya}`
              : `${firstNumber + index}`}
          </Caption>
          {slot.beat.hold && (
            <Caption
              box={{ ...slot, y: slot.y + fermataDrop, height: CAPTION.fermata * scale }}
              size={FONT_SIZE * scale}
            >
              {slot.width >= ROOM_FOR_A_HOLD * scale
                ? `${FERMATA} ${slot.beat.hold === 'cue' ? 'Go' : `×${slot.beat.hold}`}`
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
            strokeWidth={SIGN_STROKE * scale}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </>
  );
}

interface CaptionProps {
  readonly box: Rect;
  readonly size: number;
  readonly children: string;
}

function Caption({ box, size, children }: CaptionProps): ReactNode {
  const room = placed({ ...box, x: box.x - OVERHANG, width: box.width + 2 * OVERHANG });
  return (
    <Text
      variant="caption"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.caption, room, { fontSize: size, lineHeight: box.height }]}
    >
      {children}
    </Text>
  );
}

/** One for each beat that a cell takes up. */
function slotsUnder({ cell, frame }: CellShape, beats: readonly Beat[], scale: number): Slot[] {
  const width = frame.width / cell.span;
  const y = frame.y + frame.height + CELL_GAP * scale;
  return beats
    .slice(cell.first, cell.first + cell.span)
    .map((beat, index) => ({ beat, x: frame.x + index * width, y, width }));
}

function signOf({ beat: { kriya }, x, y, width }: Slot, scale: number): string {
  const reach = Math.min(width, CAPTION.kriya * scale) / 3;
  const middle = y + (CAPTION.number + CAPTION.kriya / 2) * scale;
  return kriya ? `M${x + width / 2} ${middle}${SIGNS[kriya](reach)}` : '';
}

const styles = StyleSheet.create({ caption: { textAlign: 'center' } });
