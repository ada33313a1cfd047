import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/hooks/services';
import { usePalette } from '@/components/theme/theme';
import { ICON_FONT } from '@/components/ui/Icon';

import { CrashScreen } from './CrashScreen';
import { Notices } from './Notices';

export function RootLayout(): ReactNode {
  const { background } = usePalette();
  const loaded = useStore(useServices().library.state, (library) => library.loaded);
  const [iconsLoaded, iconsFailed] = useFonts(ICON_FONT);
  if (!loaded || !(iconsLoaded || iconsFailed)) return null;

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen} />
      <Notices />
    </ThemeProvider>
  );
}
