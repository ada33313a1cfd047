import { createStore, type StoreApi } from 'zustand/vanilla';

import { subAccentsOf, type Accent } from '@/lib/model/beat';
import { isCovered } from '@/lib/model/cells';
import type { Settings } from '@/lib/model/settings';
import { isSilent } from '@/lib/timing/bar';
import type { TimedBeat } from '@/lib/timing/beat';
import type { Following } from '@/lib/timing/flight';
import type { Seconds } from '@/lib/timing/units';
import type { Haptics } from '@/services/ports';

interface Rate {
  readonly atMost: number;
  readonly withinSeconds: number;
}

/** Whether a beat that is seen at `time` may be shown. */
type Limit = (beat: TimedBeat, time: Seconds, following: Following) => boolean;

/** WCAG 2.3.1: faster flashing can cause seizures. */
const FLASH_RATE: Rate = { atMost: 3, withinSeconds: 1 };
const HAPTIC_RATE: Rate = { atMost: 1, withinSeconds: 0.1 };
/** A vibration this far behind its click would mislead. */
const TOO_LATE = 0.05;
/** How much closer than their beats two frames can fall. */
const FRAME_JITTER = 0.03;

/** Each new state is one flash. */
export interface Flash {
  readonly strong: boolean;
}

/** Turns beats into flashes and vibrations. */
export interface FlashAndHaptics {
  readonly flashes: StoreApi<Flash>;
  onBeat(beat: TimedBeat, time: Seconds, following: Following): void;
}

interface Dependencies {
  readonly haptics: Haptics;
  readonly settings: StoreApi<Settings>;
}

export function createFlashAndHaptics({ haptics, settings }: Dependencies): FlashAndHaptics {
  const flashes = createStore<Flash>(() => ({ strong: false }));
  const mayFlash = limitTo(FLASH_RATE);
  const mayVibrate = limitTo(HAPTIC_RATE);

  function onBeat(beat: TimedBeat, time: Seconds, following: Following): void {
    const accent = accentHeard(beat);
    if (accent === 'muted' || time - beat.start > TOO_LATE) return;
    const wanted = settings.getState();
    const strong = accent === 'strong';
    if (wanted.flash && mayFlash(beat, time, following)) flashes.setState({ strong });
    if (wanted.haptics && accent !== 'none' && mayVibrate(beat, time, following)) {
      haptics.vibrate(strong ? 'firm' : 'light');
    }
  }

  return { flashes, onBeat };
}

/** A beat without a click of its own counts as muted. */
function accentHeard({ bar, grid, index }: TimedBeat): Accent {
  const beat = grid.beats[index];
  const clicks = beat && beat.accent !== 'muted' && !isCovered(grid, index) && !isSilent(bar);
  return (clicks && subAccentsOf(beat)[0]) || 'muted';
}

/** When beats come too fast for the rate, only strong ones pass, and downbeats before the rest. */
function limitTo({ atMost, withinSeconds }: Rate): Limit {
  const leastGap = withinSeconds / atMost;
  const safeGap = (withinSeconds + FRAME_JITTER) / atMost;
  let recent: { readonly time: Seconds; readonly start: Seconds }[] = [];

  function crowdsDownbeat(beat: TimedBeat, following: Following): boolean {
    let next = beat.inBar > 0 ? following(beat) : undefined;
    for (; next && next.start - beat.start < safeGap; next = following(next)) {
      if (next.inBar === 0 && accentHeard(next) === 'strong') return true;
    }
    return false;
  }

  return (beat, time, following) => {
    const { start, end } = beat;
    // A new audio context counts from zero again, so earlier times can lie ahead.
    recent = recent.filter((passed) => Math.abs(time - passed.time) < withinSeconds);
    const tooSoon = recent.length >= atMost || recent.some((last) => start - last.start < leastGap);
    const tooWeak = end - start < safeGap && accentHeard(beat) !== 'strong';
    if (tooSoon || tooWeak || crowdsDownbeat(beat, following)) return false;
    recent.push({ time, start });
    return true;
  };
}
