import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { createQueue } from '@/services/jobs';
import type { WakeLock } from '@/services/ports';

export function createWakeLock(): WakeLock {
  let holds = 0;

  return {
    hold() {
      const tag = `playback-${++holds}`;
      const enqueue = createQueue();

      // A browser may refuse the lock, and cannot release one that it has yet to grant.
      function request(change: (tag: string) => Promise<void>): void {
        enqueue(() => change(tag)).catch(() => {});
      }

      request(activateKeepAwakeAsync);
      // A browser drops the lock whenever the tab is hidden.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') request(activateKeepAwakeAsync);
      });
      return () => {
        subscription.remove();
        request(deactivateKeepAwake);
      };
    },
  };
}
