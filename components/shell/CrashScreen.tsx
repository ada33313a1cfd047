import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { StopAndGo } from '@/components/transport/StopAndGo';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';

import { Header } from './Header';
import { Screen } from './Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title="Something went wrong">
      <Header title="Something went wrong">
        <StopAndGo />
      </Header>
      <Message text="This screen ran into a problem. Your library is safe.">
        <Button label="Try again" variant="primary" onPress={() => void retry()} />
      </Message>
    </Screen>
  );
}
