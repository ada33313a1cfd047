import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';

import type { Light } from '@/services/playback/playhead';

import { useServices } from './services';

/** Hands each move of the light to `show` without rendering, while the screen is in front. */
export function useLight(show: (light: Light | undefined) => void): void {
  const { playhead } = useServices();
  const focused = useIsFocused();

  useLayoutEffect(() => {
    if (!focused) return undefined;
    show(playhead.getState().light);
    return playhead.subscribe(({ light }) => show(light));
  }, [playhead, focused, show]);
}
