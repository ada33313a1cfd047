/** A frame loop that draws only when told, and sleeps by `clock` for as long as it is asked to. */
export function fakeFrames(clock) {
  const loops = new Set();
  return {
    run(onFrame) {
      const loop = { onFrame, wakesAt: -Infinity };
      loops.add(loop);
      return () => loops.delete(loop);
    },

    wakings: 0,
    draw() {
      for (const loop of [...loops].filter(({ wakesAt }) => wakesAt < clock.now() + 1e-9)) {
        this.wakings++;
        loop.wakesAt = clock.now() + (loop.onFrame() ?? 0);
      }
    },
    isRunning: () => loops.size > 0,
  };
}
