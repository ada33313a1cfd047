import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import type { Light } from '@/lib/timing/lights';
import type { PlayheadState } from '@/services/playback/playhead';

import { useServices } from './services';

/** Undefined on a hidden screen, so that it is not redrawn while the music plays. */
export function usePlayhead<T>(select: (playhead: PlayheadState) => T): T | undefined {
  const focused = useIsFocused();
  return useStore(useServices().playhead, (playhead) => (focused ? select(playhead) : undefined));
}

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
