import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType, ReactNode } from 'react';

import type { Services } from '@/services/createServices';

import { Providers } from './Providers';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

export function createApp(services: Services, routes: Routes): ComponentType {
  void services.load();
  // Loads each screen's code while the icons and library load, not on the tap that opens it.
  setTimeout(() => routes.keys().forEach((key) => routes(key)));

  return function App(): ReactNode {
    return (
      <Providers services={services}>
        <ExpoRoot context={routes} />
      </Providers>
    );
  };
}
