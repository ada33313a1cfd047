import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/services/ports';

/** Props for the child of a gesture detector, so that a finger on it can still scroll the page. */
export const LETS_SCROLL = { dataSet: { letsScroll: true } };

const TAP_SLOP = 10;
const PRESSABLE = 'button, input, textarea, [role=switch], [role=radio], [role=tab]';
const MARKED = '[data-lets-scroll]';
const RULE = `${MARKED}, :has(> ${MARKED}) { touch-action: pan-y !important }`;

/** A detector's own `touchAction` would do, but it is forgotten whenever its gesture changes. */
export function TouchScrollRule(): ReactNode {
  useEffect(() => (Platform.OS === 'web' ? keepTapsAfterFlicks() : undefined), []);
  return Platform.OS === 'web' && <style>{RULE}</style>;
}

/**
 * Chromium follows a flick with a fling, seen or not, and spends the next tap on ending it, wherever
 * that tap lands. As on a phone, only a tap on a list that is still moving should be spent so.
 */
function keepTapsAfterFlicks(): Unsubscribe {
  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true };
  let moving: Node | undefined;
  let start: Touch | undefined;
  let dragged = false;
  let owed = false;

  function onStart({ touches, target }: TouchEvent): void {
    owed = dragged && !moving?.contains(target as Node);
    start = touches[0];
    dragged = false;
  }

  function onEnd(event: TouchEvent): void {
    const end = event.changedTouches[0];
    if (!start || !end) return;
    const { clientX, clientY } = end;
    dragged = Math.hypot(clientX - start.clientX, clientY - start.clientY) > TAP_SLOP;
    const control = (event.target as Element).closest<HTMLElement>(PRESSABLE);
    if (!owed || dragged || !control || event.defaultPrevented) return;
    event.preventDefault();
    control.focus();
    control.dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
  }

  addEventListener('scroll', ({ target }) => (moving = target as Node), options);
  addEventListener('scrollend', () => (moving = undefined), options);
  addEventListener('touchstart', onStart, options);
  addEventListener('touchend', onEnd, { ...options, capture: false });
  return () => listening.abort();
}
