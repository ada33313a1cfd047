import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { usePlayback, useServices } from '@/components/hooks/services';

import { counterText } from './status';
import { TransportBar } from './TransportBar';

/** Shows on a screen that has no transport of its own, while anything plays or is paused. */
export function NowPlaying(): ReactNode {
  const { subject, title } = useStore(useServices().openMusic.state);
  const focused = useIsFocused();
  const detail = usePlayback((state) =>
    focused && state.status !== 'idle' ? (counterText(state) ?? 'Playing') : undefined,
  );
  return (
    subject && detail && <TransportBar subject={subject} title={title} detail={detail} quiet />
  );
}
