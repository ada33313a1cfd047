import { AppState } from 'react-native';

import type { FrameLoop } from '@/services/ports';

/** A sleep is worked out from the audio clock, which moves in steps and so lags by about this. */
const CLOCK_LAG_MS = 4;

export function createFrameLoop(): FrameLoop {
  return {
    run(onFrame) {
      let request: number | undefined;
      let alarm: ReturnType<typeof setTimeout> | undefined;
      let ended = false;

      function draw(): void {
        const sleepMs = (onFrame() ?? 0) * 1000;
        if (ended || sleepMs === Infinity) return;
        if (sleepMs > 0) alarm = setTimeout(draw, Math.max(CLOCK_LAG_MS, sleepMs - CLOCK_LAG_MS));
        else request = requestAnimationFrame(draw);
      }

      function halt(): void {
        clearTimeout(alarm);
        if (request !== undefined) cancelAnimationFrame(request);
      }

      // iOS keeps serving frames to an app that plays in the background.
      function followAppState(): void {
        halt();
        if (AppState.currentState !== 'background') request = requestAnimationFrame(draw);
      }

      const subscription = AppState.addEventListener('change', followAppState);
      followAppState();
      return () => {
        ended = true;
        subscription.remove();
        halt();
      };
    },
  };
}
