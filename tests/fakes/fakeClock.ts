/** An audio clock that moves only when told, and keeps the clicks that its time has passed. */
export function fakeClock({ startsAt = 0 } = {}) {
  let now = startsAt;
  let queued = [];
  let pending = [];
  let wakeUp;
  const stallListeners = new Set();

  function moveTo(time) {
    now = Math.max(now, time);
    const due = pending.findLastIndex((click) => click.time <= now) + 1;
    pending.splice(0, due).forEach((click) => clock.heard.push(click));
  }

  const clock = {
    heard: [],
    running: false,
    volume: 1,

    start: async () => void (clock.running = true),
    now: () => now,
    playAt(voice, time, gain) {
      const latest = queued.at(-1) ?? pending.at(-1);
      if (latest && time < latest.time) throw new Error('Clicks must be queued in order');
      queued.push({ voice, time, gain });
    },
    flush() {
      pending = pending.concat(queued.filter((click) => click.time >= now));
      queued = [];
    },
    flushWhole() {
      const inTime = queued.every((click) => click.time >= now);
      if (!inTime) queued = [];
      clock.flush();
      return inTime;
    },
    revokeFrom(time) {
      pending = pending.filter((click) => click.time < time);
    },
    wakeAt(time, wake) {
      wakeUp = { time, wake };
    },
    silence() {
      [queued, pending, wakeUp] = [[], [], undefined];
    },
    release: () => void (clock.running = false),
    setVolume: (volume) => void (clock.volume = volume),
    onStall(listener) {
      stallListeners.add(listener);
      return () => stallListeners.delete(listener);
    },

    /** Time passes, and wake-ups arrive when due. */
    advance(duration) {
      const until = now + duration;
      while (wakeUp && wakeUp.time <= until) {
        const { time, wake } = wakeUp;
        wakeUp = undefined;
        moveTo(time);
        wake();
      }
      moveTo(until);
    },
    /** Time passes while JavaScript stands still. The overdue wake-up waits for `advance`. */
    freeze: (duration) => moveTo(now + duration),
    stall: () => stallListeners.forEach((listener) => listener()),
    isQuiet: () => pending.length === 0 && queued.length === 0 && !wakeUp,
  };
  return clock;
}
