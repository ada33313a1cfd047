const LOOK_EVERY_MS = 400;

/** A stall takes this many looks and this much time, so a frozen thread or a burst of looks is none. */
const STILL_LOOKS = 3;
const STILL_MS = 250;

export interface StallWatch {
  /** Looks at the clock now, besides the regular looks. */
  look(): void;
  /** Whether the clock has lost time since it was last seen to move. It needs no timer. */
  isBehind(): boolean;
  stop(): void;
}

/** Calls back once if the clock stands still. A stalled engine sends no event, so this polls. */
export function watchForStall(readClock: () => number, onStall: () => void): StallWatch {
  const timer = setInterval(look, LOOK_EVERY_MS);
  let watching = true;
  let reading = readClock();
  let since = performance.now();
  let stillLooks = 0;

  function look(): void {
    if (!watching) return;
    const latest = readClock();
    if (latest !== reading) {
      reading = latest;
      since = performance.now();
      stillLooks = 0;
    } else if (++stillLooks >= STILL_LOOKS && performance.now() - since >= STILL_MS) {
      stop();
      onStall();
    }
  }

  function isBehind(): boolean {
    const movedMs = (readClock() - reading) * 1000;
    return watching && performance.now() - since - movedMs >= STILL_MS;
  }

  function stop(): void {
    watching = false;
    clearInterval(timer);
  }

  return { look, isBehind, stop };
}
