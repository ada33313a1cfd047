import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/components/hooks/services';
import { FIELD } from '@/components/hooks/useShortcuts';
import { isCued, isSounding } from '@/services/playback/playbackState';

/** What pedals send. */
const GO_KEYS = ['Enter', 'PageDown', 'ArrowRight'];

/**
 * While a piece with a cue sounds in a browser, these keys are Go on every screen and sheet. They
 * come before the control with the focus, which is only whatever was tapped last.
 */
export function useGoKeys(): void {
  const { transport } = useServices();

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;

    function onKeyDown(event: KeyboardEvent): void {
      const playback = transport.state.getState();
      if (!isSounding(playback) || !isCued(playback) || !isGo(event)) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) transport.go();
    }

    window.addEventListener('keydown', onKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', onKeyDown, { capture: true });
  }, [transport]);
}

function isGo({ key, target, altKey, ctrlKey, metaKey }: KeyboardEvent): boolean {
  const typing = key !== 'PageDown' && target instanceof Element && target.matches(FIELD);
  return GO_KEYS.includes(key) && !(typing || altKey || ctrlKey || metaKey);
}
