import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '@/components/hooks/services';
import { usePalette } from '@/components/theme/theme';
import { useGoKeys } from '@/components/transport/useGoKeys';
import { ICON_FONT } from '@/components/ui/Icon';
import { MUSIC_FONT } from '@/components/ui/musicSymbols';

import { CrashScreen } from './CrashScreen';
import { Notices } from './Notices';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, so a drag that just missed a slider would leave.
  fullScreenGestureEnabled: false,
};

/** Whether the library and the fonts have loaded, which the first screen waits for. */
export function useIsReady(): boolean {
  const loaded = useStore(useServices().library.state, (library) => library.loaded);
  const [fontsLoaded, fontsFailed] = useFonts({ ...ICON_FONT, ...MUSIC_FONT });
  return loaded && (fontsLoaded || fontsFailed !== null);
}

export function RootLayout(): ReactNode {
  const { background } = usePalette();
  const isReady = useIsReady();
  useGoKeys();
  if (!isReady) return null;

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      {/* The router's own provider gives a browser no insets. */}
      <SafeAreaProvider>
        <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={CrashScreen} />
        <Notices />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
