import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/lib/model/settings';
import { isSilent } from '@/lib/timing/bar';
import type { TimedBeat } from '@/lib/timing/beat';
import type { Seconds } from '@/lib/timing/units';
import type { Haptics } from '@/services/ports';

interface Rate {
  readonly atMost: number;
  readonly withinSeconds: number;
}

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
  onBeat(beat: TimedBeat, time: Seconds): void;
}

interface Dependencies {
  readonly haptics: Haptics;
  readonly settings: StoreApi<Settings>;
}

export function createFlashAndHaptics({ haptics, settings }: Dependencies): FlashAndHaptics {
  const flashes = createStore<Flash>(() => ({ strong: false }));
  const mayFlash = limitTo(FLASH_RATE);
  const mayVibrate = limitTo(HAPTIC_RATE);

  function onBeat(beat: TimedBeat, time: Seconds): void {
    const accent = beat.grid.beats[beat.index]?.accent;
    if (isSilent(beat.bar) || accent === 'muted' || time - beat.start > TOO_LATE) return;
    const wanted = settings.getState();
    const strong = accent === 'strong';
    if (wanted.flash && mayFlash(beat, time)) flashes.setState({ strong });
    if (wanted.haptics && accent !== 'none' && mayVibrate(beat, time)) {
      haptics.vibrate(strong ? 'firm' : 'light');
    }
  }

  return { flashes, onBeat };
}

/** When beats come too fast for the rate, only strong ones pass, and under the same rate. */
function limitTo({ atMost, withinSeconds }: Rate): (beat: TimedBeat, time: Seconds) => boolean {
  let recent: { readonly time: Seconds; readonly start: Seconds }[] = [];

  return ({ grid, index, start, end }, time) => {
    // A new audio context counts from zero again, so earlier times can lie ahead.
    recent = recent.filter((passed) => Math.abs(time - passed.time) < withinSeconds);
    const crowded = (end - start) * atMost < withinSeconds + FRAME_JITTER;
    const tooSoon = recent.some((passed) => start - passed.start < withinSeconds / atMost);
    if ((crowded && grid.beats[index]?.accent !== 'strong') || tooSoon || recent.length >= atMost) {
      return false;
    }
    recent.push({ time, start });
    return true;
  };
}
