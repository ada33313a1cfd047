/** A frame loop that draws only when told. */
export function fakeFrames() {
  const loops = new Set();
  return {
    run(onFrame) {
      const loop = { onFrame };
      loops.add(loop);
      return () => loops.delete(loop);
    },

    draw: () => [...loops].forEach(({ onFrame }) => onFrame()),
    isRunning: () => loops.size > 0,
  };
}
