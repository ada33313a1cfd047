import { isNonEmpty, type NonEmpty } from '@/lib/lists';
import { sum } from '@/lib/numbers';
import { musicOf } from '@/lib/timing/bar';
import { shareHeard, type TimedBeat } from '@/lib/timing/beat';
import { barLength } from '@/lib/timing/program';

/** What studios work in. Some readers refuse the large numbers that a finer file comes to. */
export const QUARTER_TICKS = 960;
const WHOLE_TICKS = 4 * QUARTER_TICKS;
/** In microseconds. A tempo has 24 bits, and a signature's upper number 8. */
const LONGEST_QUARTER = 0xffffff;
const MOST_BEATS = 0xff;
const ROUNDING_ERROR = 1e-6;

export interface MidiBeat {
  readonly heard: TimedBeat;
  readonly ticks: number;
  /** The microseconds to a quarter note that make it last as long as it is heard. Not rounded. */
  readonly tempo: number;
}

export interface MidiBar {
  readonly count: number;
  readonly unit: number;
  readonly beats: readonly MidiBeat[];
}

/** A count-in that stops for a pickup makes one bar with it. */
export function* inBars(beats: Iterable<TimedBeat>): Generator<NonEmpty<TimedBeat>, void> {
  let bar: TimedBeat[] = [];
  for (const beat of beats) {
    if (beat.inBar === 0 && isNonEmpty(bar) && isFull(bar)) {
      yield bar;
      bar = [];
    }
    bar.push(beat);
  }
  if (isNonEmpty(bar)) yield bar;
}

/**
 * A bar with more beats than MIDI can count is counted in longer notes, and one that is slower than
 * MIDI's tempos is written in longer notes. Undefined if not even whole notes will do.
 */
export function midiBarOf(heard: NonEmpty<TimedBeat>): MidiBar | undefined {
  const lengths = heard.map((beat) => shareHeard(beat) / midiUnit(beat.grid.beatUnit));
  let unit = Math.max(...musicOf(heard[0].bar).grids.map(({ beatUnit }) => midiUnit(beatUnit)));
  let count = Math.round(sum(lengths) * unit);
  while (count > MOST_BEATS) [count, unit] = [Math.ceil(count / 2), Math.ceil(unit / 2)];

  while (count <= MOST_BEATS) {
    const beats = spread(heard, lengths, (count * WHOLE_TICKS) / unit);
    if (beats.every(({ tempo }) => tempo <= LONGEST_QUARTER)) return { count, unit, beats };
    [count, unit] = unit > 1 ? [count, unit / 2] : [2 * count, unit];
  }
  return undefined;
}

/** MIDI has only powers of two. The beats of 2/6 are printed as quarters, so it becomes 2/4. */
function midiUnit(beatUnit: number): number {
  return 2 ** Math.floor(Math.log2(beatUnit));
}

function isFull(bar: NonEmpty<TimedBeat>): boolean {
  const length = sum(bar.map((beat) => shareHeard(beat) / beat.grid.beatUnit));
  return length > barLength(musicOf(bar[0].bar)) - ROUNDING_ERROR;
}

/** Shares a bar's ticks out among its beats, in proportion to their `lengths`. */
function spread(
  beats: readonly TimedBeat[],
  lengths: readonly number[],
  barTicks: number,
): MidiBeat[] {
  const scale = barTicks / sum(lengths);
  let end = 0;
  return beats.map((heard, index) => {
    const start = end;
    end += (lengths[index] ?? 0) * scale;
    const ticks = Math.round(end) - Math.round(start);
    return { heard, ticks, tempo: ((heard.end - heard.start) * 1e6 * QUARTER_TICKS) / ticks };
  });
}
