import Head from 'expo-router/head';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext } from '@/components/hooks/services';
import { PaletteContext, paletteOf } from '@/components/theme/theme';
import { useCommitOnKeyboardHide } from '@/components/ui/pendingEntry';
import { SecondTapCover } from '@/components/ui/secondTap';
import { TouchScrollRule } from '@/components/ui/touchScroll';
import type { Services } from '@/services/createServices';

interface Props {
  readonly services: Services;
  readonly children: ReactNode;
}

/** Stands above the router, so that sound and drafts outlive a screen that crashes. */
export function Providers({ services, children }: Props): ReactNode {
  const palette = paletteOf(useColorScheme());
  useCommitOnKeyboardHide();
  // Swiped out of Android's Recents, the app loses its screens while its JavaScript runs on.
  useEffect(() => {
    const { transport, drafts } = services;
    return () => {
      transport.stop();
      drafts.setAside(drafts.unsaved());
    };
  }, [services]);
  return (
    <ServicesContext value={services}>
      <PaletteContext value={palette}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
          <TouchScrollRule />
          <Head.Provider>{children}</Head.Provider>
          <SecondTapCover />
        </GestureHandlerRootView>
      </PaletteContext>
    </ServicesContext>
  );
}
