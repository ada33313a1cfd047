import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '@/components/hooks/services';
import { usePalette } from '@/components/theme/theme';
import { useGoKeys } from '@/components/transport/useGoKeys';

import { CrashScreen } from './CrashScreen';
import { Notices } from './Notices';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, so a drag that just missed a slider would leave.
  fullScreenGestureEnabled: false,
};

export function RootLayout(): ReactNode {
  const { background } = usePalette();
  const loaded = useStore(useServices().library.state, (library) => library.loaded);
  useGoKeys();
  if (!loaded) return null;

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
