import { AppState } from 'react-native';

import type { FrameLoop } from '@/services/ports';

export function createFrameLoop(): FrameLoop {
  return {
    run(onFrame) {
      let request: number | undefined;

      function draw(): void {
        // Asked for first, so that `onFrame` can end the loop.
        request = requestAnimationFrame(draw);
        onFrame();
      }

      function halt(): void {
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
        subscription.remove();
        halt();
      };
    },
  };
}
