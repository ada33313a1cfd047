import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/components/hooks/services';
import { usePalette } from '@/components/theme/theme';
import { ICON_FONT } from '@/components/ui/Icon';
import { MUSIC_FONT } from '@/components/ui/musicSymbols';

import { CrashScreen } from './CrashScreen';
import { Notices } from './Notices';

export function RootLayout(): ReactNode {
  const { background } = usePalette();
  const loaded = useStore(useServices().library.state, (library) => library.loaded);
  const [fontsLoaded, fontsFailed] = useFonts({ ...ICON_FONT, ...MUSIC_FONT });
  if (!loaded || !(fontsLoaded || fontsFailed)) return null;

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen} />
      <Notices />
    </ThemeProvider>
  );
}
