import { ExpoRoot } from 'expo-router';
import { useEffect, type ComponentProps, type ComponentType, type ReactNode } from 'react';

import type { Services } from '@/services/createServices';

import { Providers } from './Providers';
import { useIsReady } from './RootLayout';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

export function createApp(services: Services, routes: Routes): ComponentType {
  void services.load();

  return function App(): ReactNode {
    return (
      <Providers services={services}>
        <ExpoRoot context={routes} />
        <Preloader routes={routes} />
      </Providers>
    );
  };
}

/** Runs each screen's code after the first is painted, and not on the tap that opens it. */
function Preloader({ routes }: { readonly routes: Routes }): null {
  const isReady = useIsReady();
  useEffect(() => {
    if (!isReady) return;
    requestAnimationFrame(() => routes.keys().forEach((key) => setTimeout(() => routes(key))));
  }, [isReady, routes]);
  return null;
}
