import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType, ReactNode } from 'react';

import type { Services } from '@/services/createServices';

import { Providers } from './Providers';

type Routes = ComponentProps<typeof ExpoRoot>['context'];

export function createApp(services: Services, routes: Routes): ComponentType {
  void services.load();
  return function App(): ReactNode {
    return (
      <Providers services={services}>
        <ExpoRoot context={routes} />
      </Providers>
    );
  };
}
