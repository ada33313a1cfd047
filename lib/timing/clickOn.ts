import { plainBeat, withSubdivisions, type Accent, type Beat } from '@/lib/model/beat';
import type { Grid } from '@/lib/model/grid';
import { groupStarts } from '@/lib/model/groups';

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
  readonly part: number;
  readonly pickup: boolean;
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
  const chosen = chosenBeats(clickOn, grid, place);
  return grid.beats.map(({ accent, sound, hold, kriya }, index) => {
    const beat = { ...plainBeat(accentHeard(accent, chosen?.includes(index))), sound, hold, kriya };
    return typeof clickOn === 'number' ? withSubdivisions(beat, clickOn) : beat;
  });
}

/** A beat that was asked for is heard, even if it was written muted. */
function accentHeard(written: Accent, chosen: boolean | undefined): Accent {
  if (chosen === undefined) return written === 'muted' ? 'none' : written;
  if (!chosen) return 'muted';
  return written === 'strong' ? written : 'normal';
}

/** Undefined where every beat clicks. */
function chosenBeats(
  clickOn: ClickOn,
  grid: Grid,
  { part, pickup }: PlaceInBar,
): number[] | undefined {
  const starts = groupStarts(grid.groups);
  if (clickOn === 'bars') return part === 0 && !pickup ? [0] : [];
  if (clickOn === 'groups') return starts;
  if (clickOn !== 'backbeat') return undefined;
  // A grouped bar such as 12/8 is counted by its groups, and a pickup from its end.
  const counted = starts.length > 1 ? starts : grid.beats.map((_, index) => index);
  return counted.filter((_, at) => (pickup ? counted.length - at : at) % 2 === 1);
}
