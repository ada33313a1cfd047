import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType, ReactNode } from 'react';

import { ICON_FONT } from '@/components/ui/Icon';
import { MUSIC_FONT } from '@/components/ui/musicSymbols';
import type { Services } from '@/services/createServices';

import { Providers } from './Providers';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

export function createApp(services: Services, routes: Routes): ComponentType {
  void launch(services, routes);

  return function App(): ReactNode {
    return (
      <Providers services={services}>
        <ExpoRoot context={routes} />
      </Providers>
    );
  };
}

async function launch(services: Services, routes: Routes): Promise<void> {
  // The first screen shows once the library has loaded, and can do without a font that fails.
  await Promise.allSettled([loadFonts({ ...ICON_FONT, ...MUSIC_FONT })]);
  await services.load();
  // Each screen's code runs after the first is painted, and not on the tap that opens it.
  requestAnimationFrame(() => routes.keys().forEach((key) => setTimeout(() => routes(key))));
}
