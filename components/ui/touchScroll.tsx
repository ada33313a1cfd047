import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/services/ports';

/** Props for the child of a gesture detector, so that a finger on it can still scroll the page. */
export const LETS_SCROLL = { dataSet: { letsScroll: true } };

/** Props for a handle, which keeps every drag that begins on it. */
export const KEEPS_DRAG = { dataSet: { keepsDrag: true } };

const MARKED = '[data-lets-scroll]';
const RULE = `${MARKED}, :has(> ${MARKED}) { touch-action: pan-y !important }`;

/** A detector's own `touchAction` would do, but it is forgotten whenever its gesture changes. */
export function TouchScrollRule(): ReactNode {
  useEffect(() => (Platform.OS === 'web' ? claimDrags() : undefined), []);
  return Platform.OS === 'web' && <style>{RULE}</style>;
}

/** Otherwise Chromium follows a flick with an unseen fling, and spends the next tap on ending it. */
function claimDrags(): Unsubscribe {
  const listening = new AbortController();
  const { signal } = listening;
  let start: Touch | undefined;

  function onMove(event: TouchEvent): void {
    const { target, touches, cancelable } = event;
    const now = touches[0];
    if (!start || !now || !cancelable || !(target instanceof Element)) return;
    const sideways = Math.abs(now.pageX - start.pageX) > Math.abs(now.pageY - start.pageY);
    if (target.closest('[data-keeps-drag]') || (sideways && target.closest(MARKED)))
      event.preventDefault();
  }

  document.addEventListener('touchstart', ({ touches }) => (start = touches[0]), { signal });
  document.addEventListener('touchmove', onMove, { signal, passive: false });
  return () => listening.abort();
}
