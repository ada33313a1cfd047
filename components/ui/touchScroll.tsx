import type { ReactNode } from 'react';
import { Platform } from 'react-native';

/** Props for the child of a gesture detector, so that a finger on it can still scroll the page. */
export const LETS_SCROLL = { dataSet: { letsScroll: true } };

const RULE = '[data-lets-scroll], :has(> [data-lets-scroll]) { touch-action: pan-y !important }';

/** A detector's own `touchAction` would do, but it is forgotten whenever its gesture changes. */
export function TouchScrollRule(): ReactNode {
  return Platform.OS === 'web' && <style>{RULE}</style>;
}
