import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import Toast from 'react-native-toast-message';

import { useServices } from '@/components/hooks/services';
import type { Notice } from '@/services/notices';
import type { Unsubscribe } from '@/services/ports';

import { ToastHost } from './ToastHost';

const SHOWN_MS = { done: 1200, info: 6000, error: 6000 };

/** Shows notices as toasts. One posted in the background, as during a call, waits to be seen. */
export function Notices(): ReactNode {
  const { notices } = useServices();
  const onScreen = useSyncExternalStore(onAppStateChange, isOnScreen);
  const [notice, setNotice] = useState<Notice>();
  /** Notices that arrive together, as at launch, share a toast so that none hides another. */
  const unshown = useRef<string[]>([]);

  useEffect(() => {
    if (!onScreen) return undefined;
    return notices.showWith((posted) => {
      unshown.current.push(posted.message);
      setNotice(posted);
    });
  }, [notices, onScreen]);

  // Waiting for the render means that a sheet closing with the notice cannot take it along.
  useEffect(() => {
    if (!notice || unshown.current.length === 0) return;
    const message = [...new Set(unshown.current.splice(0))].join('\n');
    const position = notice.action ? 'bottom' : 'top';
    Toast.show({
      type: 'notice',
      props: { ...notice, message },
      position,
      visibilityTime: SHOWN_MS[notice.tone],
    });
    AccessibilityInfo.announceForAccessibility(message);
  }, [notice]);

  return <ToastHost />;
}

function isOnScreen(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

function onAppStateChange(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
