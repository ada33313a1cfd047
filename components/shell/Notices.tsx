import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useServices } from '@/components/hooks/services';
import type { Notice } from '@/services/notices';
import type { Unsubscribe } from '@/services/ports';

import { showToast, ToastHost } from './ToastHost';

const BRIEFLY_MS = 1200;
const TO_READ_MS = 6000;

/** Shows notices as toasts. One posted in the background, as during a call, waits to be seen. */
export function Notices(): ReactNode {
  const { notices } = useServices();
  const onScreen = useSyncExternalStore(onAppStateChange, isOnScreen);
  const [toast, setToast] = useState<readonly Notice[]>([]);
  const seen = useRef(true);

  useEffect(() => {
    if (!onScreen) return undefined;

    // Notices that arrive together, as at launch, share a toast so that none hides another.
    function show(notice: Notice): void {
      const alone = seen.current;
      seen.current = false;
      setToast((others) => (alone ? [notice] : [...others, notice]));
    }

    function hide(topic: string): void {
      const stays = (notice: Notice): boolean => notice.topic !== topic;
      setToast((shown) => (shown.every(stays) ? shown : shown.filter(stays)));
    }

    return notices.showWith(show, hide);
  }, [notices, onScreen]);

  // Shown after the render, or a sheet that opens at the same time would cover the toast.
  useEffect(() => {
    seen.current = true;
    const last = toast.at(-1);
    if (!last) return undefined;
    const message = [...new Set(toast.map((notice) => notice.message))].join('\n');
    const dismiss = (): void => setToast((shown) => (shown === toast ? [] : shown));
    const hide = showToast({ ...last, message, dismiss });
    AccessibilityInfo.announceForAccessibility(message);
    const isBrief = toast.every(({ tone, action }) => tone === 'done' && !action);
    const timer = setTimeout(dismiss, isBrief ? BRIEFLY_MS : TO_READ_MS);
    return () => {
      clearTimeout(timer);
      hide();
    };
  }, [toast]);

  return <ToastHost />;
}

function isOnScreen(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

function onAppStateChange(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
