import { AppState } from 'react-native';

import type { FrameLoop } from '@/services/ports';

/** A timer can ring a frame late, so a sleep ends this much early. */
const WAKE_EARLY_MS = 16;

export function createFrameLoop(): FrameLoop {
  return {
    run(onFrame) {
      let request: number | undefined;
      let alarm: ReturnType<typeof setTimeout> | undefined;
      let ended = false;

      function wake(): void {
        request = requestAnimationFrame(draw);
      }

      function draw(): void {
        const sleepMs = (onFrame() ?? 0) * 1000 - WAKE_EARLY_MS;
        if (ended || sleepMs === Infinity) return;
        if (sleepMs > 0) alarm = setTimeout(wake, sleepMs);
        else wake();
      }

      function halt(): void {
        clearTimeout(alarm);
        if (request !== undefined) cancelAnimationFrame(request);
      }

      // iOS keeps serving frames to an app that plays in the background.
      function followAppState(): void {
        halt();
        if (AppState.currentState !== 'background') wake();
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
