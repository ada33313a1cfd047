import { plainBeat, withSubdivisions, type Accent, type Beat } from '@/lib/model/beat';
import type { Grid } from '@/lib/model/grid';
import { groupStarts } from '@/lib/model/groups';
import { roundTo, sum } from '@/lib/numbers';

const LENGTH_DECIMALS = 9;

/** `backbeat` is 2 and 4. A number divides every beat. */
export type ClickOn = 'bars' | 'groups' | 'beats' | 'backbeat' | number;

export interface ClickChoice {
  /** Absent: as written. */
  readonly clickOn?: ClickOn;
  /** By a layer's place, whether it is muted, whatever was saved. */
  readonly layersMuted?: Readonly<Record<number, boolean>>;
}

/** Where a grid lies in its bar. */
interface PlaceInBar {
  readonly grids: readonly Grid[];
  readonly part: number;
  /** The same grids or, for a pickup, those of the bar that it leads into. */
  readonly full: readonly Grid[];
}

/** The grid as the musician has chosen to hear it. Its beats last as long as they did. */
export function gridAsHeard(
  grid: Grid,
  { clickOn, layersMuted }: ClickChoice,
  place: PlaceInBar,
): Grid {
  if (!clickOn && !layersMuted) return grid;
  return {
    ...grid,
    beats: clickOn ? beatsClickingOn(clickOn, grid, place) : grid.beats,
    layers: grid.layers?.map((layer, at) => ({
      ...layer,
      muted: layersMuted?.[at] ?? layer.muted,
    })),
  };
}

function beatsClickingOn(clickOn: ClickOn, grid: Grid, place: PlaceInBar): Beat[] {
  const { grids, part, full } = place;
  const chosen = chosenBeats(clickOn, full)?.map((beat) => lengthLeft(full, beat));
  return grid.beats.map(({ accent, sound, hold, kriya }, index) => {
    const isChosen = chosen?.includes(lengthLeft(grids, { part, index }));
    const beat = { ...plainBeat(accentHeard(accent, isChosen)), sound, hold, kriya };
    return typeof clickOn === 'number' ? withSubdivisions(beat, clickOn) : beat;
  });
}

/** A beat that was asked for is heard, even if it was written muted. */
function accentHeard(written: Accent, chosen: boolean | undefined): Accent {
  if (chosen === undefined) return written === 'muted' ? 'none' : written;
  if (!chosen) return 'muted';
  return written === 'strong' ? written : 'normal';
}

interface BeatOfBar {
  readonly part: number;
  readonly index: number;
}

/** Undefined where every beat clicks. */
function chosenBeats(clickOn: ClickOn, grids: readonly Grid[]): BeatOfBar[] | undefined {
  if (clickOn === 'bars') return [{ part: 0, index: 0 }];
  if (clickOn !== 'groups' && clickOn !== 'backbeat') return undefined;
  const counted = grids.flatMap(({ groups, beats }, part) => {
    // In a grouped bar such as 12/8, 2 and 4 are groups.
    const byGroups = clickOn === 'groups' || groups.length > 1;
    return (byGroups ? groupStarts(groups) : [...beats.keys()]).map((index) => ({ part, index }));
  });
  return clickOn === 'groups' ? counted : counted.filter((_, at) => at % 2 === 1);
}

/** Whole notes from a beat to the bar line, by which a pickup's beats match a full bar's. */
function lengthLeft(grids: readonly Grid[], { part, index }: BeatOfBar): number {
  const lengths = grids
    .slice(part)
    .map(({ beats, beatUnit }, at) => (beats.length - (at === 0 ? index : 0)) / beatUnit);
  return roundTo(sum(lengths), LENGTH_DECIMALS);
}
